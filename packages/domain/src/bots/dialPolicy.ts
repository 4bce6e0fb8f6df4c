import type { HandView, PlayerAction, RandomSource } from '../holdem/index.ts';
import { calculatePotOdds, resolveAction, type ActionKind } from './betting.ts';
import type { BotView } from './botView.ts';
import { DIAL_MAX, type BotDials } from './dials.ts';
import { estimateEquity } from './equity.ts';
import { calculateHandStrength } from './handStrength.ts';
import { estimateOpponentRange } from './opponentRange.ts';
import { applyTilt } from './tilt.ts';

export const EQUITY_SAMPLE_COUNT = 200;

const SHORT_STACK_BIG_BLINDS = 10;
const MAX_BLUFF_EQUITY = 0.45;
const RERAISE_EQUITY_MARGIN = 0.1;
const RERAISE_BLUFF_FACTOR = 0.3;

interface Strategy {
  /** The hand strength below which it puts in no chips preflop. */
  openingStrength: number;
  /** The share of its opening hands that raise instead of calling. */
  openRaiseShare: number;
  valueRaiseEquity: number;
  /** How often a hand below `MAX_BLUFF_EQUITY` bets. */
  bluffRate: number;
  /** The equity above the pot odds that a call needs. */
  callMargin: number;
  potFraction: number;
}

function interpolateDial(dial: number, atZero: number, atMax: number): number {
  return atZero + ((atMax - atZero) * dial) / DIAL_MAX;
}

function createStrategy(dials: BotDials): Strategy {
  return {
    // Squared, because sound heads-up play opens most hands at mid-dial.
    openingStrength: interpolateDial(dials.tight, 0, 0.88) ** 2,
    openRaiseShare: interpolateDial(dials.aggr, 0.1, 1.1),
    valueRaiseEquity: interpolateDial(dials.aggr, 0.85, 0.5),
    bluffRate: interpolateDial(dials.bluff, 0, 0.75),
    callMargin: interpolateDial(dials.sticky, 0.15, -0.2),
    potFraction: interpolateDial(dials.sizing, 0.3, 1.2),
  };
}

function chooseByEquity(
  strategy: Strategy,
  view: BotView,
  random: RandomSource,
): ActionKind {
  const range = estimateOpponentRange(view, random);
  const equity = estimateEquity(view.hand, range, EQUITY_SAMPLE_COUNT, random);
  const potOdds = calculatePotOdds(view.hand);
  const isFacingBet = potOdds > 0;

  const valueMargin = isFacingBet ? RERAISE_EQUITY_MARGIN : 0;
  if (equity >= strategy.valueRaiseEquity + valueMargin) {
    return 'raise';
  }
  // Against an all-in, a bluff would resolve to a call.
  const canBluff =
    equity < MAX_BLUFF_EQUITY && view.hand.legalActions?.minRaiseTo !== null;
  const bluffFactor = isFacingBet ? RERAISE_BLUFF_FACTOR : 1;
  if (canBluff && random() < strategy.bluffRate * bluffFactor) {
    return 'raise';
  }
  return equity >= potOdds + strategy.callMargin ? 'call' : 'fold';
}

/** Falls from 1 to 0 as the blinds leave less time to wait for a good hand. */
function calculateStackFactor(hand: HandView): number {
  const bigBlindCount = Math.min(...hand.startingStacks) / hand.bigBlind;
  return Math.min(1, bigBlindCount / SHORT_STACK_BIG_BLINDS);
}

function choosePreflop(
  strategy: Strategy,
  view: BotView,
  random: RandomSource,
): ActionKind {
  const { hand } = view;
  const strength = calculateHandStrength(hand);
  const openingStrength = strategy.openingStrength * calculateStackFactor(hand);
  if (strength < openingStrength) {
    return 'fold';
  }
  if (hand.actions.length > 0) {
    return chooseByEquity(strategy, view, random);
  }
  const raiseStrength = 1 - (1 - openingStrength) * strategy.openRaiseShare;
  return strength >= raiseStrength ? 'raise' : 'call';
}

/** The policy behind every style and custom bot. It must be the bot's turn. */
export function chooseBotAction(
  dials: BotDials,
  view: BotView,
  random: RandomSource,
): PlayerAction {
  const strategy = createStrategy(applyTilt(dials, view.recentHands));
  const kind =
    view.hand.street === 'preflop'
      ? choosePreflop(strategy, view, random)
      : chooseByEquity(strategy, view, random);
  return resolveAction(view, kind, strategy.potFraction);
}
