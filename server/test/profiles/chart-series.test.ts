import { createSeededRandom, drawIndex } from '@homefelt/domain';
import { describe, expect, it } from 'vitest';
import { addToMonthlyValues } from '../../src/profiles/monthly-values.js';
import type { PlayerResult } from '../../src/profiles/player-results.js';
import type { ProfitPoint } from '../../src/profiles/profile.schemas.js';
import {
  addProfitPoints,
  MAX_POINT_COUNT,
} from '../../src/profiles/profit-points.js';

function createResult(net: number, date = '2026-03-05'): PlayerResult {
  return {
    userId: 'user',
    leagueId: 'league',
    currencyCode: 'USD',
    startedAt: new Date(date),
    date,
    net,
    hoursTenths: 40,
    isDinner: false,
  };
}

describe('addProfitPoints', () => {
  const longHistory = Array.from({ length: 2500 }, () => createResult(1));

  it('reduces 2,500 sessions to the point limit', () => {
    expect(addProfitPoints([], longHistory).length).toBeLessThanOrEqual(
      MAX_POINT_COUNT,
    );
  });

  it('ends a reduced graph at the lifetime total', () => {
    expect(addProfitPoints([], longHistory).at(-1)).toMatchObject({
      sessionNumber: 2500,
      totalNet: 2500,
    });
  });

  it('gives the same graph whether results are added singly or at once', () => {
    const random = createSeededRandom(1);
    const results = Array.from({ length: 1300 }, () =>
      createResult(drawIndex(5, random) - 2),
    );

    const points = results.reduce<ProfitPoint[]>(
      (earlierPoints, result) => addProfitPoints(earlierPoints, [result]),
      [],
    );

    expect(points).toEqual(addProfitPoints([], results));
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

      const points = addProfitPoints([], results);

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

describe('addToMonthlyValues', () => {
  it('gives a month without sessions the value zero', () => {
    const results = [
      createResult(100, '2025-12-04'),
      createResult(50, '2025-12-31'),
      createResult(-20, '2026-02-01'),
    ];

    expect(addToMonthlyValues([], results, 'net').slice(-3)).toEqual([
      { month: '2025-12', value: 150 },
      { month: '2026-01', value: 0 },
      { month: '2026-02', value: -20 },
    ]);
  });

  it('adds to the value that a month already has', () => {
    const monthlyValues = [{ month: '2026-03', value: 100 }];

    const values = addToMonthlyValues(
      monthlyValues,
      [createResult(50, '2026-03-31')],
      'net',
    );

    expect(values.at(-1)).toEqual({ month: '2026-03', value: 150 });
  });

  it('starts eleven months before the last session', () => {
    const results = [
      createResult(100, '2025-03-31'),
      createResult(50, '2026-03-31'),
    ];

    expect(addToMonthlyValues([], results, 'net').at(0)).toEqual({
      month: '2025-04',
      value: 0,
    });
  });
});
