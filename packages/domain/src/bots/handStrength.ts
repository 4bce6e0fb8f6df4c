import { createDeck, evaluateCards, type Card } from '../holdem/index.ts';
import type { KnownCards } from './equity.ts';
import {
  formatStartingHand,
  listPossibleHoleCards,
  type HandRange,
} from './holeCards.ts';
import { PREFLOP_EQUITIES } from './preflopEquities.generated.ts';

// Indexed by both cards: a decision looks up more than a thousand hands.
const PREFLOP_EQUITY_BY_CARDS = createDeck().map((first, _, deck) =>
  deck.map(second => PREFLOP_EQUITIES[formatStartingHand([first, second])]),
);

/** Comparable scores: the equity preflop, and the made hand on later streets. */
export function scoreRange(
  range: HandRange,
  boardCards: readonly Card[],
): number[] {
  if (boardCards.length === 0) {
    return range.map(cards => PREFLOP_EQUITY_BY_CARDS[cards[0]][cards[1]]);
  }
  // Reusing one array avoids an allocation for each hand.
  const cards = [...range[0], ...boardCards];
  return range.map(holeCards => {
    cards[0] = holeCards[0];
    cards[1] = holeCards[1];
    return evaluateCards(cards);
  });
}

/** The share of possible hands that the hole cards beat; a tie counts half. */
export function calculateHandStrength({
  holeCards,
  boardCards,
}: KnownCards): number {
  const [score] = scoreRange([holeCards], boardCards);
  const otherScores = scoreRange(
    listPossibleHoleCards([...holeCards, ...boardCards]),
    boardCards,
  );
  const beatenCount = otherScores.filter(other => other < score).length;
  const tiedCount = otherScores.filter(other => other === score).length;
  return (beatenCount + tiedCount / 2) / otherScores.length;
}
