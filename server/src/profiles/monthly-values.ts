import { DateTime } from 'luxon';
import type { PlayerResult } from './player-results.js';
import type { MonthlyValue } from './profile.schemas.js';

const MONTH_COUNT = 12;
const MONTH_FORMAT = 'yyyy-MM';

/** Sums `field` over the twelve months that end with the last of `results`, oldest first. */
export function sumByMonth(
  results: PlayerResult[],
  field: 'net' | 'hoursTenths',
): MonthlyValue[] {
  const lastResult = results.at(-1);
  if (!lastResult) {
    return [];
  }

  const sumsByMonth = new Map<string, number>();
  for (const result of results) {
    const month = result.date.slice(0, MONTH_FORMAT.length);
    sumsByMonth.set(month, (sumsByMonth.get(month) ?? 0) + result[field]);
  }

  const firstMonth = DateTime.fromISO(lastResult.date, { zone: 'utc' })
    .startOf('month')
    .minus({ months: MONTH_COUNT - 1 });
  return Array.from({ length: MONTH_COUNT }, (_, monthIndex) => {
    const month = firstMonth
      .plus({ months: monthIndex })
      .toFormat(MONTH_FORMAT);
    return { month, value: sumsByMonth.get(month) ?? 0 };
  });
}
