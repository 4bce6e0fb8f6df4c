import {
  BOARD_CARD_COUNTS,
  evaluateCards,
  findBestHand,
  STARTING_STACK,
  type BestHand,
  type HandView,
} from '@homefelt/domain';

export interface MatchSummary {
  wonHandCount: number;
  biggestWonPot: number;
  /** The viewer's stack at the start and after each hand. */
  stackHistory: number[];
  /** Null when no hand reached the flop. */
  bestHand: BestHand | null;
}

function findBestHandOfMatch(hands: readonly HandView[]): BestHand | null {
  const strongestCards = hands
    .filter(hand => hand.boardCards.length >= BOARD_CARD_COUNTS.flop)
    .map(hand =>
      [...hand.holeCards, ...hand.boardCards].sort(
        (first, second) => second - first,
      ),
    )
    .sort((first, second) => evaluateCards(second) - evaluateCards(first))
    .at(0);
  return strongestCards ? findBestHand(strongestCards) : null;
}

export function summarizeMatch(hands: readonly HandView[]): MatchSummary {
  const wonPots = hands.flatMap(({ result, seatIndex }) =>
    result?.winnerSeatIndex === seatIndex ? [result.pot] : [],
  );
  return {
    wonHandCount: wonPots.length,
    biggestWonPot: Math.max(0, ...wonPots),
    stackHistory: [
      STARTING_STACK,
      ...hands.map(hand => hand.stacks[hand.seatIndex]),
    ],
    bestHand: findBestHandOfMatch(hands),
  };
}
