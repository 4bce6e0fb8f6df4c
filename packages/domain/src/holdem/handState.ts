import type { Card } from './cards.ts';

export const SEAT_INDEXES = [0, 1] as const;
export const HOLE_CARD_COUNT = 2;

export const STREETS = ['preflop', 'flop', 'turn', 'river'] as const;
export type Street = (typeof STREETS)[number];

export const BOARD_CARD_COUNTS: Record<Street, number> = {
  preflop: 0,
  flop: 3,
  turn: 4,
  river: 5,
};

/** An opening bet is a `raise`. `raiseTo` is the seat's total for the street. */
export type PlayerAction =
  | { type: 'fold' }
  | { type: 'check' }
  | { type: 'call' }
  | { type: 'raise'; raiseTo: number };

export interface LegalActions {
  seatIndex: number;
  /** At 0 the seat may check. Above 0 it may call or fold. */
  callAmount: number;
  /** Both limits are null when the seat may not raise. */
  minRaiseTo: number | null;
  maxRaiseTo: number | null;
}

export const ACTION_RECORD_TYPES = [
  'fold',
  'check',
  'call',
  'bet',
  'raise',
] as const;

export interface ActionRecord {
  seatIndex: number;
  street: Street;
  type: (typeof ACTION_RECORD_TYPES)[number];
  /** The chips that a call adds, or the street total of a bet or raise. */
  amount: number;
  isAllIn: boolean;
}

export interface HandResult {
  /** Null for a split pot. */
  winnerSeatIndex: number | null;
  /** Excludes an uncalled bet, which is returned. */
  pot: number;
  isShowdown: boolean;
  /** The board cards dealt after an all-in closed the betting. */
  runOutCardCount: number;
}

/** `stacks` and `holeCards` are indexed by seat. */
export interface HandSetup {
  /** Posts the small blind, acts first preflop and last on later streets. */
  buttonSeatIndex: number;
  smallBlind: number;
  bigBlind: number;
  stacks: number[];
  holeCards: Card[][];
  /** All five cards, including those not yet revealed. */
  boardCards: Card[];
}

export interface HandState extends HandSetup {
  /** The stacks before the blinds. */
  startingStacks: number[];
  /** In a finished hand, the street on which the betting ended. */
  street: Street;
  /** Each seat's total on the current street. */
  bets: number[];
  /** The chips collected from earlier streets. */
  pot: number;
  minRaiseIncrement: number;
  /** Null once the hand is finished. */
  actingSeatIndex: number | null;
  actions: ActionRecord[];
  /** When set, `stacks` include the winnings. */
  result: HandResult | null;
}

export function getOpponentSeatIndex(seatIndex: number): number {
  return 1 - seatIndex;
}

/** The collected pot plus both seats' current bets. */
export function getTotalPot(hand: Pick<HandState, 'pot' | 'bets'>): number {
  return hand.pot + hand.bets[0] + hand.bets[1];
}

/** The chips that a seat won or lost in a finished hand. */
export function getHandNet(
  hand: Pick<HandState, 'stacks' | 'startingStacks'>,
  seatIndex: number,
): number {
  return hand.stacks[seatIndex] - hand.startingStacks[seatIndex];
}
