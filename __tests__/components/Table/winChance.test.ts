import {
  calculateWinChance,
  toWinPercent,
} from '../../../src/components/Table/winChance';
import { parseCards } from '../../fixtures/play';

const KINGS = parseCards('Kh Kc');
const ACES = parseCards('As Ad');

it.each([
  { boardCards: '9c 4d 2s', expectedChance: 83 / 990 },
  { boardCards: '9c 4d 2s Jh', expectedChance: 2 / 44 },
  { boardCards: '9c 4d 2s Jh Kd', expectedChance: 1 },
  { boardCards: '9c 8d 7s 6h 5d', expectedChance: 0.5 },
])(
  'gives kings against aces their exact chance on $boardCards',
  ({ boardCards, expectedChance }) => {
    expect(calculateWinChance(KINGS, ACES, parseCards(boardCards))).toBe(
      expectedChance,
    );
  },
);

it('estimates the preflop chance of aces against kings within 2 points of 81.3%', () => {
  expect(Math.abs(calculateWinChance(ACES, KINGS, []) - 0.813)).toBeLessThan(
    0.02,
  );
});

it('gives the two players chances that sum to 1', () => {
  expect(
    calculateWinChance(ACES, KINGS, []) + calculateWinChance(KINGS, ACES, []),
  ).toBeCloseTo(1, 10);
});

it.each([
  { winChance: 0, expectedPercent: 0 },
  { winChance: 0.001, expectedPercent: 1 },
  { winChance: 0.456, expectedPercent: 46 },
  { winChance: 0.999, expectedPercent: 99 },
  { winChance: 1, expectedPercent: 100 },
])(
  'shows a chance of $winChance as $expectedPercent percent',
  ({ winChance, expectedPercent }) => {
    expect(toWinPercent(winChance)).toBe(expectedPercent);
  },
);
