import {
  BOARD_CARD_COUNTS,
  evaluateCards,
  findBestHand,
  getRankIndex,
  STARTING_STACK,
  type BestHand,
  type Card,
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

/** Sets and pairs first, then by descending rank. The ace of a five-high straight is last. */
function sortForDisplay({ category, cards }: BestHand): Card[] {
  const countSameRank = (card: Card): number =>
    cards.filter(other => getRankIndex(other) === getRankIndex(card)).length;
  const [firstCard, ...otherCards] = [...cards].sort(
    (first, second) =>
      countSameRank(second) - countSameRank(first) || second - first,
  );
  const isStraight = category === 'straight' || category === 'straightFlush';
  const isAceLow =
    isStraight && getRankIndex(firstCard) > getRankIndex(otherCards[0]) + 1;
  return isAceLow ? [...otherCards, firstCard] : [firstCard, ...otherCards];
}

function findBestHandOfMatch(hands: readonly HandView[]): BestHand | null {
  const strongestCards = hands
    .filter(hand => hand.boardCards.length >= BOARD_CARD_COUNTS.flop)
    .map(hand => [...hand.holeCards, ...hand.boardCards])
    .sort((first, second) => evaluateCards(second) - evaluateCards(first))
    .at(0);
  if (strongestCards === undefined) {
    return null;
  }
  const bestHand = findBestHand(strongestCards);
  return { ...bestHand, cards: sortForDisplay(bestHand) };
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
