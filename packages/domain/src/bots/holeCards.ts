import {
  createDeck,
  formatCard,
  getRankIndex,
  getSuitIndex,
  type Card,
} from '../holdem/index.ts';

/** The hole-card pairs that a player may hold, all equally likely. */
export type HandRange = readonly (readonly Card[])[];

const FULL_RANGE: HandRange = createDeck().flatMap((first, index, deck) =>
  deck.slice(index + 1).map(second => [first, second]),
);

export function listPossibleHoleCards(knownCards: readonly Card[]): HandRange {
  return FULL_RANGE.filter(
    cards => !knownCards.includes(cards[0]) && !knownCards.includes(cards[1]),
  );
}

/** One of the 169 starting hands, such as `AA`, `AKs` or `72o`. */
export function formatStartingHand(holeCards: readonly Card[]): string {
  const highCard = Math.max(holeCards[0], holeCards[1]);
  const lowCard = Math.min(holeCards[0], holeCards[1]);
  const ranks = formatCard(highCard)[0] + formatCard(lowCard)[0];
  if (getRankIndex(highCard) === getRankIndex(lowCard)) {
    return ranks;
  }
  return ranks + (getSuitIndex(highCard) === getSuitIndex(lowCard) ? 's' : 'o');
}
