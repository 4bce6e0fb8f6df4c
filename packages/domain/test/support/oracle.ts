import { getCardCodes } from '@pokertools/evaluator';
import { formatCard, type Card } from '../../src/index.ts';

/** Converts to the encoding of `@pokertools/evaluator`. */
export function convertToOracleCards(cards: readonly Card[]): number[] {
  return getCardCodes(cards.map(formatCard));
}
