import { describe, expect, it } from 'vitest';
import { estimateEquity } from '../../src/bots/equity.ts';
import { calculateHandStrength } from '../../src/bots/handStrength.ts';
import {
  formatStartingHand,
  listPossibleHoleCards,
} from '../../src/bots/holeCards.ts';
import { PREFLOP_EQUITIES } from '../../src/bots/preflopEquities.generated.ts';
import { createSeededRandom } from '../../src/index.ts';
import { parseCards } from '../support/handFactories.ts';

const TOLERANCE = 0.003;

describe.each([
  ['As Ah', 0.852],
  ['As Ks', 0.67],
  ['7s 2h', 0.346],
])('the equity of %s against a random hand', (codes, publishedEquity) => {
  const holeCards = parseCards(codes);

  it('is tabulated within 0.3 points of the published value', () => {
    const equity = PREFLOP_EQUITIES[formatStartingHand(holeCards)];

    expect(Math.abs(equity - publishedEquity)).toBeLessThan(TOLERANCE);
  });

  it('is estimated within 0.3 points of the published value', () => {
    const equity = estimateEquity(
      { holeCards, boardCards: [] },
      listPossibleHoleCards(holeCards),
      200_000,
      createSeededRandom(1),
    );

    expect(Math.abs(equity - publishedEquity)).toBeLessThan(TOLERANCE);
  });
});

describe('the preflop table', () => {
  it('covers all 169 starting hands', () => {
    const startingHands = new Set(
      listPossibleHoleCards([]).map(formatStartingHand),
    );

    expect(startingHands.size).toBe(169);
    expect(new Set(Object.keys(PREFLOP_EQUITIES))).toEqual(startingHands);
  });
});

describe('calculateHandStrength', () => {
  it.each([
    ['As Ah', '', 1],
    ['3s 2h', '', 0],
    ['As Ks', 'Qs Js Ts', 1],
    ['3d 2h', 'As Ks Qs Js Ts', 0.5],
  ])('rates %s on the board "%s" as %d', (holeCards, board, expected) => {
    const strength = calculateHandStrength({
      holeCards: parseCards(holeCards),
      boardCards: parseCards(board),
    });

    expect(strength).toBeCloseTo(expected, 2);
  });
});
