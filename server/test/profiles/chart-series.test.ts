import { describe, expect, it } from 'vitest';
import { sumByMonth } from '../../src/profiles/monthly-values.js';
import type { PlayerResult } from '../../src/profiles/player-results.js';
import {
  calculateProfitPoints,
  MAX_POINT_COUNT,
} from '../../src/profiles/profit-points.js';

function createResult(net: number, date = '2026-03-05'): PlayerResult {
  return { leagueId: 'league', date, net, hoursTenths: 40, isDinner: false };
}

describe('calculateProfitPoints', () => {
  const longHistory = Array.from({ length: 2500 }, () => createResult(1));

  it('reduces 2,500 sessions to the point limit', () => {
    expect(calculateProfitPoints(longHistory).length).toBeLessThanOrEqual(
      MAX_POINT_COUNT,
    );
  });

  it('ends a reduced graph at the lifetime total', () => {
    expect(calculateProfitPoints(longHistory).at(-1)).toMatchObject({
      sessionNumber: 2500,
      totalNet: 2500,
    });
  });

  it.each([9000, -9000])(
    'keeps a one-night swing of %d in a reduced graph',
    net => {
      const results = longHistory.toSpliced(
        1003,
        2,
        createResult(net),
        createResult(-net),
      );

      const points = calculateProfitPoints(results);

      expect(points).toContainEqual(
        expect.objectContaining({
          sessionNumber: 1004,
          net,
          totalNet: 1003 + net,
        }),
      );
    },
  );
});

describe('sumByMonth', () => {
  it('gives a month without sessions the value zero', () => {
    const results = [
      createResult(100, '2025-12-04'),
      createResult(50, '2025-12-31'),
      createResult(-20, '2026-02-01'),
    ];

    expect(sumByMonth(results, 'net').slice(-3)).toEqual([
      { month: '2025-12', value: 150 },
      { month: '2026-01', value: 0 },
      { month: '2026-02', value: -20 },
    ]);
  });

  it('starts eleven months before the last session', () => {
    const results = [
      createResult(100, '2025-03-31'),
      createResult(50, '2026-03-31'),
    ];

    expect(sumByMonth(results, 'net').at(0)).toEqual({
      month: '2025-04',
      value: 0,
    });
  });
});
