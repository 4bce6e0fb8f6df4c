import {
  getTotalPot,
  type HandView,
  type PlayerAction,
  type SeatView,
} from '../holdem/index.ts';
import { requireLegalActions, type ActionKind } from './betting.ts';
import { calculateHandStrength } from './handStrength.ts';
import {
  formatSituationKey,
  getSituation,
  type SituationKey,
} from './situation.ts';

export const DECILE_COUNT = 10;

/** Keeps one early all-in from dominating a situation's mean raise size. */
export const MAX_RAISE_POT_PERCENT = 300;

/** One choice by the user, reduced to what trains a mirror. It holds no card. */
export interface Decision {
  handNumber: number;
  situationKey: SituationKey;
  /** 0 for the weakest tenth of hands, 9 for the strongest. */
  strengthDecile: number;
  actionKind: ActionKind;
  /** A raise's size as a percentage of the pot; 0 for other actions. */
  raisePotPercent: number;
}

export function getStrengthDecile(strength: number): number {
  return Math.min(DECILE_COUNT - 1, Math.floor(strength * DECILE_COUNT));
}

function calculateRaisePotPercent(hand: HandView, raiseTo: number): number {
  const { callAmount } = requireLegalActions(hand);
  const increment = raiseTo - hand.bets[hand.seatIndex] - callAmount;
  const percent = (100 * increment) / (getTotalPot(hand) + callAmount);
  return Math.min(MAX_RAISE_POT_PERCENT, Math.round(percent));
}

/** `view` is the user's view before `action` is applied. */
export function createDecision(
  view: Pick<SeatView, 'hand' | 'handNumber'>,
  action: PlayerAction,
): Decision {
  const { hand, handNumber } = view;
  return {
    handNumber,
    situationKey: formatSituationKey(getSituation(hand)),
    strengthDecile: getStrengthDecile(calculateHandStrength(hand)),
    actionKind: action.type === 'check' ? 'call' : action.type,
    raisePotPercent:
      action.type === 'raise'
        ? calculateRaisePotPercent(hand, action.raiseTo)
        : 0,
  };
}
