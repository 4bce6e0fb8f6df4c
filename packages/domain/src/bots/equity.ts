import {
  DECK_SIZE,
  drawIndex,
  evaluateCards,
  type Card,
  type RandomSource,
} from '../holdem/index.ts';
import type { HandRange } from './holeCards.ts';

const SHOWDOWN_CARD_COUNT = 7;

export interface KnownCards {
  holeCards: readonly Card[];
  boardCards: readonly Card[];
}

/**
 * The Monte Carlo share of the pot won at showdown. `opponentRange` must not
 * contain a known card.
 */
export function estimateEquity(
  { holeCards, boardCards }: KnownCards,
  opponentRange: HandRange,
  sampleCount: number,
  random: RandomSource,
): number {
  const knownCards = [...holeCards, ...boardCards];
  let potsWon = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const opponentCards =
      opponentRange[drawIndex(opponentRange.length, random)];
    const cards = knownCards.slice();
    while (cards.length < SHOWDOWN_CARD_COUNT) {
      const card = drawIndex(DECK_SIZE, random);
      if (!cards.includes(card) && !opponentCards.includes(card)) {
        cards.push(card);
      }
    }
    const score = evaluateCards(cards);
    cards[0] = opponentCards[0];
    cards[1] = opponentCards[1];
    const opponentScore = evaluateCards(cards);
    if (score >= opponentScore) {
      potsWon += score === opponentScore ? 0.5 : 1;
    }
  }
  return potsWon / sampleCount;
}
