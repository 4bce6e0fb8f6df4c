import {
  describeDials,
  getDifficultyLabel,
} from '../../../src/components/Bot/botText';

const MIDDLE_DIALS = {
  tight: 50,
  aggr: 50,
  bluff: 50,
  sticky: 50,
  sizing: 50,
  tilt: 50,
};

it.each([
  [{}, 'Does a bit of everything.'],
  [{ sticky: 90 }, 'Hates to fold.'],
  [
    { tight: 100, sizing: 90, tilt: 20, bluff: 30 },
    'Picks its spots, bets big and keeps its cool.',
  ],
])('describes the dials %j as "%s"', (dials, expected) => {
  expect(describeDials({ ...MIDDLE_DIALS, ...dials })).toBe(expected);
});

it.each([
  [1, 'Pushover'],
  [7, 'Tough'],
  [10, 'Ruthless'],
])('labels difficulty %i as %s', (difficulty, expected) => {
  expect(getDifficultyLabel(difficulty)).toBe(expected);
});
