import {
  BOARD_CARD_COUNTS,
  DECK_SIZE,
  drawIndex,
  evaluateCards,
  type Card,
  type RandomSource,
} from '../holdem/index.ts';
import type { HandRange } from './holeCards.ts';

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
  let potsWon = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const opponentCards =
      opponentRange[drawIndex(opponentRange.length, random)];
    const board = boardCards.slice();
    while (board.length < BOARD_CARD_COUNTS.river) {
      const card = drawIndex(DECK_SIZE, random);
      const isDealt =
        board.includes(card) ||
        holeCards.includes(card) ||
        opponentCards.includes(card);
      if (!isDealt) {
        board.push(card);
      }
    }
    const score = evaluateCards(board.concat(holeCards));
    const opponentScore = evaluateCards(board.concat(opponentCards));
    if (score >= opponentScore) {
      potsWon += score === opponentScore ? 0.5 : 1;
    }
  }
  return potsWon / sampleCount;
}
