import { describe, expect, it } from 'vitest';
import { calculateDifficulty } from '../../src/index.ts';

const ZERO_DIALS = {
  tight: 0,
  aggr: 0,
  bluff: 0,
  sticky: 0,
  sizing: 0,
  tilt: 0,
};

describe('calculateDifficulty', () => {
  it.each([
    [{}, 3],
    [{ aggr: 100 }, 6],
    [{ sticky: 100 }, 3],
    [{ tilt: 100 }, 1],
    [{ aggr: 100, sizing: 100, bluff: 100, tight: 100 }, 10],
  ])('rates the dials %j as %i', (dials, expected) => {
    expect(calculateDifficulty({ ...ZERO_DIALS, ...dials })).toBe(expected);
  });

  it('rounds an exact half up', () => {
    const dials = {
      tight: 49,
      aggr: 51,
      bluff: 50,
      sticky: 0,
      sizing: 50,
      tilt: 51,
    };

    expect(calculateDifficulty(dials)).toBe(6);
  });
});
