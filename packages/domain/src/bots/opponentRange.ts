import {
  BOARD_CARD_COUNTS,
  type ActionRecord,
  type Card,
  type HandView,
  type RandomSource,
} from '../holdem/index.ts';
import { isBetOrRaise } from './betting.ts';
import type { BotView } from './botView.ts';
import { scoreRange } from './handStrength.ts';
import { listPossibleHoleCards, type HandRange } from './holeCards.ts';

// An unknown opponent counts as this many actions at the prior rates.
const PRIOR_ACTION_COUNT = 4;
const PRIOR_RAISE_RATE = 0.35;
const PRIOR_FOLD_RATE = 0.3;

const DEFAULT_BLUFF_RATE = 0.15;
const MAX_READABLE_POT_FRACTION = 2;

interface SizedAction extends ActionRecord {
  /** A raise's increment over the pot after calling; 0 for other actions. */
  potFraction: number;
}

interface OpponentRates {
  /** Bets and raises, as a share of all actions. */
  raiseRate: number;
  /** Folds, as a share of the actions that faced a bet. */
  foldRate: number;
}

function estimateRate(count: number, total: number, priorRate: number): number {
  return (
    (count + priorRate * PRIOR_ACTION_COUNT) / (total + PRIOR_ACTION_COUNT)
  );
}

function estimateOpponentRates(view: BotView): OpponentRates {
  const counts = { fold: 0, check: 0, call: 0, bet: 0, raise: 0 };
  for (const action of view.recentHands.flatMap(hand => hand.actions)) {
    if (action.seatIndex !== view.hand.seatIndex) {
      counts[action.type] += 1;
    }
  }
  const { fold, check, call, bet, raise } = counts;
  const facedBetCount = fold + call + raise;
  const actionCount = facedBetCount + check + bet;
  return {
    raiseRate: estimateRate(bet + raise, actionCount, PRIOR_RAISE_RATE),
    foldRate: estimateRate(fold, facedBetCount, PRIOR_FOLD_RATE),
  };
}

function listSizedActions(hand: HandView): SizedAction[] {
  let matchedPot = 2 * hand.bigBlind;
  let currentBet = hand.bigBlind;
  return hand.actions.map(action => {
    if (!isBetOrRaise(action)) {
      return { ...action, potFraction: 0 };
    }
    const increment = action.amount - (action.type === 'bet' ? 0 : currentBet);
    const potFraction = increment / matchedPot;
    matchedPot += 2 * increment;
    currentBet = action.amount;
    return { ...action, potFraction };
  });
}

/** Keeps the strongest `strongShare`, and each other hand at `weakHandRate`. */
function narrowRange(
  range: HandRange,
  boardCards: readonly Card[],
  { strongShare, weakHandRate }: { strongShare: number; weakHandRate: number },
  random: RandomSource,
): HandRange {
  const scores = scoreRange(range, boardCards);
  const cutoffIndex = Math.floor((range.length - 1) * (1 - strongShare));
  const cutoffScore = new Float64Array(scores).sort()[cutoffIndex];
  return range.filter(
    (_, index) => scores[index] >= cutoffScore || random() < weakHandRate,
  );
}

/**
 * Narrows all possible hands by each of the opponent's calls and raises. The
 * more often the opponent has taken an action, the less it narrows.
 * `postflopBluffRate` is how often a weak hand is assumed to bet or raise.
 */
export function estimateOpponentRange(
  view: BotView,
  random: RandomSource,
  postflopBluffRate = DEFAULT_BLUFF_RATE,
): HandRange {
  const { hand } = view;
  const { raiseRate, foldRate } = estimateOpponentRates(view);
  let range = listPossibleHoleCards([...hand.holeCards, ...hand.boardCards]);
  for (const action of listSizedActions(hand)) {
    if (action.seatIndex === hand.seatIndex || action.type === 'check') {
      continue;
    }
    // 1 for a pot-sized raise. A larger raise represents fewer hands.
    const sizeExponent =
      (1 + Math.min(action.potFraction, MAX_READABLE_POT_FRACTION)) / 2;
    const isRaise = isBetOrRaise(action);
    const isPostflopRaise = isRaise && action.street !== 'preflop';
    range = narrowRange(
      range,
      hand.boardCards.slice(0, BOARD_CARD_COUNTS[action.street]),
      {
        strongShare: isRaise ? raiseRate ** sizeExponent : 1 - foldRate,
        weakHandRate: isPostflopRaise ? postflopBluffRate : DEFAULT_BLUFF_RATE,
      },
      random,
    );
  }
  return range;
}
