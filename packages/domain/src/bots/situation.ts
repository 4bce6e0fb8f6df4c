import {
  getOpponentSeatIndex,
  STREETS,
  type HandView,
  type Street,
} from '../holdem/index.ts';
import {
  calculatePotOdds,
  getEffectiveStack,
  requireLegalActions,
} from './betting.ts';

const POSITIONS = ['button', 'bigBlind'] as const;
export type TablePosition = (typeof POSITIONS)[number];

const POT_ODDS_BUCKETS = [
  'noBet',
  'small',
  'medium',
  'large',
  'allIn',
] as const;
export type PotOddsBucket = (typeof POT_ODDS_BUCKETS)[number];

const MAX_SMALL_POT_ODDS = 0.25;
const MAX_MEDIUM_POT_ODDS = 0.34;

export interface Situation {
  street: Street;
  position: TablePosition;
  potOddsBucket: PotOddsBucket;
}

export type SituationKey = `${Street}:${TablePosition}:${PotOddsBucket}`;

export const SITUATIONS: readonly Situation[] = STREETS.flatMap(street =>
  POSITIONS.flatMap(position =>
    POT_ODDS_BUCKETS.map(potOddsBucket => ({
      street,
      position,
      potOddsBucket,
    })),
  ),
);

export const SITUATION_KEYS = SITUATIONS.map(formatSituationKey);

export function formatSituationKey(situation: Situation): SituationKey {
  return `${situation.street}:${situation.position}:${situation.potOddsBucket}`;
}

function getPosition(hand: HandView, seatIndex: number): TablePosition {
  return seatIndex === hand.buttonSeatIndex ? 'button' : 'bigBlind';
}

function getPotOddsBucket(potOdds: number, isAllIn: boolean): PotOddsBucket {
  if (potOdds === 0) {
    return 'noBet';
  }
  if (isAllIn) {
    return 'allIn';
  }
  if (potOdds <= MAX_SMALL_POT_ODDS) {
    return 'small';
  }
  return potOdds <= MAX_MEDIUM_POT_ODDS ? 'medium' : 'large';
}

/** The viewer's situation. A call that puts either seat all-in is `allIn`. */
export function getSituation(hand: HandView): Situation {
  const isAllIn = requireLegalActions(hand).minRaiseTo === null;
  return {
    street: hand.street,
    position: getPosition(hand, hand.seatIndex),
    potOddsBucket: getPotOddsBucket(calculatePotOdds(hand), isAllIn),
  };
}

/** The situation that the opponent faces if the viewer raises to `raiseTo`. */
export function getSituationAfterRaise(
  hand: HandView,
  raiseTo: number,
): Situation {
  const opponentSeatIndex = getOpponentSeatIndex(hand.seatIndex);
  const callAmount = raiseTo - hand.bets[opponentSeatIndex];
  const potOdds = callAmount / (hand.pot + 2 * raiseTo);
  const isAllIn = raiseTo >= getEffectiveStack(hand);
  return {
    street: hand.street,
    position: getPosition(hand, opponentSeatIndex),
    potOddsBucket: getPotOddsBucket(potOdds, isAllIn),
  };
}
