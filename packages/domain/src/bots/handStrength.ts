import { evaluateCards, type Card } from '../holdem/index.ts';
import type { KnownCards } from './equity.ts';
import { formatStartingHand, listPossibleHoleCards } from './holeCards.ts';
import { PREFLOP_EQUITIES } from './preflopEquities.generated.ts';

/** Orders hole cards on one board: by equity preflop, then by the made hand. */
export function scoreHoleCards(
  holeCards: readonly Card[],
  boardCards: readonly Card[],
): number {
  return boardCards.length === 0
    ? PREFLOP_EQUITIES[formatStartingHand(holeCards)]
    : evaluateCards(boardCards.concat(holeCards));
}

/** The share of possible hands that the hole cards beat; a tie counts half. */
export function calculateHandStrength({
  holeCards,
  boardCards,
}: KnownCards): number {
  const score = scoreHoleCards(holeCards, boardCards);
  const otherHands = listPossibleHoleCards([...holeCards, ...boardCards]);
  let beatenCount = 0;
  for (const otherCards of otherHands) {
    const otherScore = scoreHoleCards(otherCards, boardCards);
    if (score >= otherScore) {
      beatenCount += score === otherScore ? 0.5 : 1;
    }
  }
  return beatenCount / otherHands.length;
}
