import { drawIndex, type RandomSource } from './random.ts';

/** An integer from 0 to 51: `rankIndex * 4 + suitIndex`. */
export type Card = number;

export const SUITS = ['clubs', 'diamonds', 'hearts', 'spades'] as const;
export type Suit = (typeof SUITS)[number];

export const RANK_COUNT = 13;
export const DECK_SIZE = RANK_COUNT * SUITS.length;

const RANK_CODES = '23456789TJQKA';
const SUIT_CODES = 'cdhs';

/** 0 for a two, 12 for an ace. */
export function getRankIndex(card: Card): number {
  return card >> 2;
}

export function getSuitIndex(card: Card): number {
  return card & 3;
}

export function getSuit(card: Card): Suit {
  return SUITS[getSuitIndex(card)];
}

/** The rank as printed on the card: `2` to `10`, `J`, `Q`, `K` or `A`. */
export function getRankLabel(card: Card): string {
  return RANK_CODES[getRankIndex(card)].replace('T', '10');
}

/** Parses a two-character code such as `As` or `Td`. */
export function parseCard(code: string): Card {
  const rankIndex = RANK_CODES.indexOf(code[0]);
  const suitIndex = SUIT_CODES.indexOf(code[1]);
  if (code.length !== 2 || rankIndex < 0 || suitIndex < 0) {
    throw new RangeError(
      `card code "${code}" is not a rank in ${RANK_CODES} followed by a suit in ${SUIT_CODES}`,
    );
  }
  return rankIndex * SUITS.length + suitIndex;
}

export function formatCard(card: Card): string {
  return RANK_CODES[getRankIndex(card)] + SUIT_CODES[getSuitIndex(card)];
}

export function assertDistinctCards(cards: readonly Card[]): void {
  cards.forEach((card, index) => {
    if (!Number.isInteger(card) || card < 0 || card >= DECK_SIZE) {
      throw new RangeError(
        `card ${card} is not an integer from 0 to ${DECK_SIZE - 1}`,
      );
    }
    if (cards.indexOf(card) !== index) {
      throw new RangeError(`card ${formatCard(card)} is dealt twice`);
    }
  });
}

export function createDeck(excludedCards: readonly Card[] = []): Card[] {
  return Array.from({ length: DECK_SIZE }, (_, card) => card).filter(
    card => !excludedCards.includes(card),
  );
}

/** The first `count` cards of a Fisher-Yates shuffle of `deck`. */
export function drawCards(
  deck: readonly Card[],
  count: number,
  random: RandomSource,
): Card[] {
  const cards = [...deck];
  for (let index = 0; index < count; index += 1) {
    const swapIndex = index + drawIndex(cards.length - index, random);
    [cards[index], cards[swapIndex]] = [cards[swapIndex], cards[index]];
  }
  return cards.slice(0, count);
}
