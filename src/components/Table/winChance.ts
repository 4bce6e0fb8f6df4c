import {
  BOARD_CARD_COUNTS,
  createDeck,
  createSeededRandom,
  drawCards,
  evaluateCards,
  type Card,
} from '@homefelt/domain';

/** The 1,712,304 preflop boards are too many for a phone. This sample is within about 2 points. */
const PREFLOP_SAMPLE_COUNT = 2000;
const PREFLOP_SAMPLE_SEED = 1;

function listCombinations(cards: readonly Card[], size: number): Card[][] {
  if (size === 0) {
    return [[]];
  }
  return cards.flatMap((card, index) =>
    listCombinations(cards.slice(index + 1), size - 1).map(otherCards => [
      card,
      ...otherCards,
    ]),
  );
}

function listRunOuts(deck: readonly Card[], cardCount: number): Card[][] {
  if (cardCount < BOARD_CARD_COUNTS.river) {
    return listCombinations(deck, cardCount);
  }
  // A fixed seed gives both players of a match the same figures.
  const random = createSeededRandom(PREFLOP_SAMPLE_SEED);
  return Array.from({ length: PREFLOP_SAMPLE_COUNT }, () =>
    drawCards(deck, cardCount, random),
  );
}

/** The share of run-outs, from 0 to 1, that `holeCards` win. A split counts as half. */
export function calculateWinChance(
  holeCards: readonly Card[],
  opponentHoleCards: readonly Card[],
  boardCards: readonly Card[],
): number {
  const deck = createDeck([...holeCards, ...opponentHoleCards, ...boardCards]);
  const runOuts = listRunOuts(
    deck,
    BOARD_CARD_COUNTS.river - boardCards.length,
  );

  let winCount = 0;
  for (const runOut of runOuts) {
    const score = evaluateCards(holeCards.concat(boardCards, runOut));
    const opponentScore = evaluateCards(
      opponentHoleCards.concat(boardCards, runOut),
    );
    if (score >= opponentScore) {
      winCount += score === opponentScore ? 0.5 : 1;
    }
  }
  return winCount / runOuts.length;
}

/** Rounds `winChance` to a percentage. Only a certain outcome is 0 or 100. */
export function toWinPercent(winChance: number): number {
  const percent = Math.round(100 * winChance);
  const isCertain = winChance === 0 || winChance === 1;
  return isCertain ? percent : Math.min(Math.max(percent, 1), 99);
}
