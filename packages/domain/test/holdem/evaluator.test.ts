import { evaluate } from '@pokertools/evaluator';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createSeededRandom,
  dealCards,
  DECK_SIZE,
  decodeScore,
  evaluateCards,
  type Card,
} from '../../src/index.ts';
import { parseCards } from '../support/handFactories.ts';
import { convertToOracleCards } from '../support/oracle.ts';

describe('evaluateCards over all five-card hands', () => {
  const handCountByScore = new Map<number, number>();

  function countHands(cards: Card[], firstCard: Card): void {
    if (cards.length === 5) {
      const score = evaluateCards(cards);
      handCountByScore.set(score, (handCountByScore.get(score) ?? 0) + 1);
      return;
    }
    for (let card = firstCard; card < DECK_SIZE; card += 1) {
      cards.push(card);
      countHands(cards, card + 1);
      cards.pop();
    }
  }

  beforeAll(() => countHands([], 0));

  it('gives 7,462 distinct scores', () => {
    expect(handCountByScore.size).toBe(7462);
  });

  it.each([
    ['highCard', 1_302_540],
    ['pair', 1_098_240],
    ['twoPair', 123_552],
    ['threeOfAKind', 54_912],
    ['straight', 10_200],
    ['flush', 5108],
    ['fullHouse', 3744],
    ['fourOfAKind', 624],
    ['straightFlush', 40],
  ])('scores %s %i times', (category, expectedCount) => {
    const handCount = [...handCountByScore]
      .filter(([score]) => decodeScore(score).category === category)
      .reduce((sum, [, count]) => sum + count, 0);

    expect(handCount).toBe(expectedCount);
  });
});

describe('evaluateCards with seven cards', () => {
  it('agrees with @pokertools/evaluator on 20,000 showdowns', () => {
    const random = createSeededRandom(1);
    const deals = Array.from({ length: 20_000 }, () => dealCards(random));

    const disagreements = deals.filter(({ holeCards, boardCards }) => {
      const hands = holeCards.map(cards => [...cards, ...boardCards]);
      const scores = hands.map(evaluateCards);
      // The oracle ranks the best hand lowest.
      const ranks = hands.map(convertToOracleCards).map(evaluate);
      return (
        Math.sign(scores[0] - scores[1]) !== Math.sign(ranks[1] - ranks[0])
      );
    });

    expect(disagreements).toEqual([]);
  });

  it.each([
    ['a six-high straight above a wheel', '6d 9c', 'Ad 9h', '2c 3d 4h 5s Kc'],
    ['a kicker above a third pair', 'Qd 2c', '5d 5h', 'Ac Ad Kh Ks 3c'],
    ['a flush by its fifth card', '4h 2c', '3h Ac', 'Ah Kh 9h 7h 2s'],
    ['a full house by its pair', 'Qd Qc', '4d 2c', '9c 9d 9h 4s 4c'],
    ['four of a kind by its kicker', 'Ad 2c', 'Kd Kc', '9c 9d 9h 9s 4c'],
  ])('ranks %s', (_, winnerCards, loserCards, board) => {
    const winnerScore = evaluateCards(parseCards(`${winnerCards} ${board}`));
    const loserScore = evaluateCards(parseCards(`${loserCards} ${board}`));

    expect(winnerScore).toBeGreaterThan(loserScore);
  });
});
