import {
  calculateRaiseTo,
  getCheckOrCall,
  getCheckOrFold,
  type ActionRecord,
  type HandView,
  type LegalActions,
  type PlayerAction,
} from '../holdem/index.ts';
import type { BotView } from './botView.ts';

/** A check counts as a call, and a bet as a raise. */
export const ACTION_KINDS = ['fold', 'call', 'raise'] as const;
export type ActionKind = (typeof ACTION_KINDS)[number];

// A raise of this share of the effective stack leaves too little to fold.
const COMMITMENT_SHARE = 0.6;

export function isBetOrRaise({ type }: ActionRecord): boolean {
  return type === 'bet' || type === 'raise';
}

export function requireLegalActions(hand: HandView): LegalActions {
  if (hand.legalActions === null) {
    throw new Error(
      `seatIndex ${hand.seatIndex} is not actingSeatIndex ${hand.actingSeatIndex}`,
    );
  }
  return hand.legalActions;
}

/** The street total at which the shorter stack is all-in. */
export function getEffectiveStack({ bets, stacks }: HandView): number {
  return Math.min(bets[0] + stacks[0], bets[1] + stacks[1]);
}

/** The call as a share of the pot that it can win; 0 when there is no bet. */
export function calculatePotOdds(hand: HandView): number {
  const { callAmount } = requireLegalActions(hand);
  const matchedBet = hand.bets[hand.seatIndex] + callAmount;
  return callAmount / (hand.pot + 2 * matchedBet);
}

/** As `calculateRaiseTo`, but a committing raise takes the effective stack. */
export function chooseRaiseTo(
  hand: HandView,
  potFraction: number,
): number | null {
  const raiseTo = calculateRaiseTo(hand, potFraction);
  const { minRaiseTo } = requireLegalActions(hand);
  if (raiseTo === null || minRaiseTo === null) {
    return null;
  }
  const effectiveStack = getEffectiveStack(hand);
  return raiseTo >= effectiveStack * COMMITMENT_SHARE
    ? Math.max(effectiveStack, minRaiseTo)
    : raiseTo;
}

/** The legal action nearest to `kind`. In overtime a fold loses, so it calls. */
export function resolveAction(
  { hand, isOvertimeHand }: BotView,
  kind: ActionKind,
  potFraction: number,
): PlayerAction {
  const legalActions = requireLegalActions(hand);
  if (kind === 'fold' && !isOvertimeHand) {
    return getCheckOrFold(legalActions);
  }
  const raiseTo = kind === 'raise' ? chooseRaiseTo(hand, potFraction) : null;
  return raiseTo === null
    ? getCheckOrCall(legalActions)
    : { type: 'raise', raiseTo };
}
