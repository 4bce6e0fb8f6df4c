import type { HandView, PlayerAction, RandomSource } from '../holdem/index.ts';
import { calculatePotOdds, chooseRaiseTo, isBetOrRaise } from './betting.ts';
import type { BotView } from './botView.ts';
import { chooseBotAction, EQUITY_SAMPLE_COUNT } from './dialPolicy.ts';
import { estimateEquity } from './equity.ts';
import {
  isExploitable,
  measureBluffing,
  measureFolding,
  type Habit,
} from './habits.ts';
import type { MirrorProfileData } from './mirrorProfile.ts';
import { estimateOpponentRange } from './opponentRange.ts';
import { getSituationAfterRaise } from './situation.ts';
import { STRONGEST_BOT_STYLE } from './styles.ts';

// One size for each pot-odds bucket, cheapest first.
const STEAL_POT_FRACTIONS = [0.45, 0.7, 1.15];

export interface AntiMirrorChoice {
  action: PlayerAction;
  /** Set when a rule replaced the action of the strongest style. */
  attackedHabit: Habit | null;
}

function hasOpponentRaised({ actions, street }: HandView): boolean {
  return actions.some(
    action => action.street === street && isBetOrRaise(action),
  );
}

/** Raises into a situation in which the user folds too often. */
function attackFolding(
  profile: MirrorProfileData,
  { hand }: BotView,
): AntiMirrorChoice | null {
  // A key's fold rate mostly comes from hands that had not bet on the street.
  if (hasOpponentRaised(hand)) {
    return null;
  }
  for (const potFraction of STEAL_POT_FRACTIONS) {
    const raiseTo = chooseRaiseTo(hand, potFraction);
    if (raiseTo === null) {
      return null;
    }
    const habit = measureFolding(
      profile,
      getSituationAfterRaise(hand, raiseTo),
    );
    if (isExploitable(habit)) {
      return { action: { type: 'raise', raiseTo }, attackedHabit: habit };
    }
  }
  return null;
}

/** Calls a postflop bet if it pays against a range that keeps its weak hands. */
function attackBluffing(
  profile: MirrorProfileData,
  view: BotView,
  random: RandomSource,
): AntiMirrorChoice | null {
  const habit = measureBluffing(profile);
  if (view.hand.street === 'preflop' || !isExploitable(habit)) {
    return null;
  }
  // A user who bets every weak hand has a bluff share of one half.
  const weakHandBetRate = Math.min(1, 2 * habit.rate);
  const range = estimateOpponentRange(view, random, weakHandBetRate);
  const equity = estimateEquity(view.hand, range, EQUITY_SAMPLE_COUNT, random);
  return equity >= calculatePotOdds(view.hand)
    ? { action: { type: 'call' }, attackedHabit: habit }
    : null;
}

/** The strongest style, overridden where the user's profile shows a habit. */
export function chooseAntiMirrorAction(
  profile: MirrorProfileData,
  view: BotView,
  random: RandomSource,
): AntiMirrorChoice {
  const action = chooseBotAction(STRONGEST_BOT_STYLE.dials, view, random);
  const baseChoice = { action, attackedHabit: null };
  if (action.type === 'raise' || view.isOvertimeHand) {
    return baseChoice;
  }
  const bluffCatch =
    action.type === 'fold' ? attackBluffing(profile, view, random) : null;
  return bluffCatch ?? attackFolding(profile, view) ?? baseChoice;
}
