import type { Card } from './cards.ts';
import {
  BOARD_CARD_COUNTS,
  getOpponentSeatIndex,
  getTotalPot,
  type ActionRecord,
  type HandResult,
  type HandState,
  type LegalActions,
  type Street,
} from './handState.ts';
import { getLegalActions } from './legalActions.ts';
import {
  getCompletedHands,
  getHandNumber,
  type MatchResult,
  type MatchState,
} from './match.ts';
import type { MatchClock } from './matchClock.ts';

/** One seat's knowledge of a hand. Shared fields are as in `HandState`. */
export interface HandView {
  /** The viewer's seat. */
  seatIndex: number;
  buttonSeatIndex: number;
  smallBlind: number;
  bigBlind: number;
  street: Street;
  holeCards: Card[];
  /** Null unless the hand reached a showdown. */
  opponentHoleCards: Card[] | null;
  /** Only the revealed cards. */
  boardCards: Card[];
  startingStacks: number[];
  stacks: number[];
  bets: number[];
  pot: number;
  actingSeatIndex: number | null;
  /** Null unless it is the viewer's turn. */
  legalActions: LegalActions | null;
  actions: ActionRecord[];
  result: HandResult | null;
}

export interface SeatView {
  clock: MatchClock;
  handNumber: number;
  /** Unless it is split, this hand decides the match. */
  isOvertimeHand: boolean;
  hand: HandView;
  result: MatchResult | null;
}

// Fields are listed one by one so that a new hidden field cannot leak.
export function getHandView(hand: HandState, seatIndex: number): HandView {
  const isShowdown = hand.result?.isShowdown ?? false;
  const boardCardCount = BOARD_CARD_COUNTS[isShowdown ? 'river' : hand.street];
  return {
    seatIndex,
    buttonSeatIndex: hand.buttonSeatIndex,
    smallBlind: hand.smallBlind,
    bigBlind: hand.bigBlind,
    street: hand.street,
    holeCards: hand.holeCards[seatIndex],
    opponentHoleCards: isShowdown
      ? hand.holeCards[getOpponentSeatIndex(seatIndex)]
      : null,
    boardCards: hand.boardCards.slice(0, boardCardCount),
    startingStacks: hand.startingStacks,
    stacks: hand.stacks,
    bets: hand.bets,
    pot: hand.pot,
    actingSeatIndex: hand.actingSeatIndex,
    legalActions:
      hand.actingSeatIndex === seatIndex ? getLegalActions(hand) : null,
    actions: hand.actions,
    result: hand.result,
  };
}

export function getSeatView(match: MatchState, seatIndex: number): SeatView {
  return {
    clock: match.clock,
    handNumber: getHandNumber(match),
    isOvertimeHand: match.isOvertimeHand,
    hand: getHandView(match.hand, seatIndex),
    result: match.result,
  };
}

/** The completed hands in order, as the seat saw them. */
export function getHandHistory(
  match: MatchState,
  seatIndex: number,
): HandView[] {
  return getCompletedHands(match).map(hand => getHandView(hand, seatIndex));
}

/**
 * The legal `raiseTo` nearest to a raise of `potFraction` times the pot after
 * calling, or null when the viewer may not raise.
 */
export function calculateRaiseTo(
  hand: HandView,
  potFraction: number,
): number | null {
  if (hand.legalActions === null) {
    return null;
  }
  const { callAmount, minRaiseTo, maxRaiseTo } = hand.legalActions;
  if (minRaiseTo === null || maxRaiseTo === null) {
    return null;
  }
  const increment = Math.round((getTotalPot(hand) + callAmount) * potFraction);
  const raiseTo = hand.bets[hand.seatIndex] + callAmount + increment;
  return Math.min(Math.max(raiseTo, minRaiseTo), maxRaiseTo);
}
