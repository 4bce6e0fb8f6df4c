import { describe, expect, it } from 'vitest';
import {
  createDeck,
  createSeededRandom,
  drawCards,
  formatCard,
  getRankLabel,
  getSuit,
  parseCard,
} from '../../src/index.ts';

describe('parseCard', () => {
  it('reads back every formatted card', () => {
    const deck = createDeck();

    expect(deck.map(formatCard).map(parseCard)).toEqual(deck);
  });

  it('reads the rank and the suit', () => {
    const card = parseCard('Td');

    expect([getRankLabel(card), getSuit(card)]).toEqual(['10', 'diamonds']);
  });

  it.each(['', 'A', '1s', 'Ax', 'as', 'Asd', '10s'])(
    'names the malformed code "%s"',
    code => {
      expect(() => parseCard(code)).toThrow(`card code "${code}"`);
    },
  );
});

describe('drawCards', () => {
  it('draws no card twice', () => {
    const cards = drawCards(createDeck(), 52, createSeededRandom(1));

    expect(new Set(cards).size).toBe(52);
  });

  it('draws every order equally often', () => {
    const random = createSeededRandom(1);

    const orders = Array.from({ length: 12_000 }, () =>
      drawCards([0, 1, 2], 3, random).join(),
    );

    const counts = [...new Set(orders)].map(
      order => orders.filter(other => other === order).length,
    );
    expect(counts).toHaveLength(6);
    expect(Math.min(...counts)).toBeGreaterThan(1880);
  });
});
