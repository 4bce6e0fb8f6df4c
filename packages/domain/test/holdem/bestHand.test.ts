import { describe, expect, it } from 'vitest';
import { findBestHand } from '../../src/index.ts';
import { parseCards } from '../support/handFactories.ts';

describe('findBestHand', () => {
  it.each([
    ['As Jd', 'Ace high'],
    ['6s 6d', 'Pair of sixes'],
    ['As Jd Ah 9c 4d Js', 'Two pair, aces and jacks'],
    ['9s 9d 9h Kc 4d', 'Three of a kind, nines'],
    ['As 2d 3h 4c 5d', 'Straight, five high'],
    ['Qs 9s 7s 4s 2s', 'Flush, queen high'],
    ['4s 4d 4h Kc Kd', 'Full house, fours over kings'],
    ['Ts Td Th Tc 2d', 'Four of a kind, tens'],
    ['9s 8s 7s 6s 5s', 'Straight flush, nine high'],
    ['As Ks Qs Js Ts', 'Royal flush'],
  ])('names %s "%s"', (cards, expectedName) => {
    expect(findBestHand(parseCards(cards)).name).toBe(expectedName);
  });

  it.each([
    ['As Jd Ah 9c 4d Js 2c', 'As Jd Ah 9c Js'],
    ['As Kd 2h 3c 4d 5s Kc', 'As 2h 3c 4d 5s'],
    ['2s Qs 9s 7s 4s Ks Kd', 'Qs 9s 7s 4s Ks'],
    ['5s 5d Ac Ad Kh Ks Qc', 'Ac Ad Kh Ks Qc'],
  ])('plays from %s the cards %s', (cards, expectedCards) => {
    expect(findBestHand(parseCards(cards)).cards).toEqual(
      parseCards(expectedCards),
    );
  });
});
