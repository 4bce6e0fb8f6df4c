import { getCalendarMonth, getPreviousMonth } from '@homefelt/domain';
import type { PlayerResult } from './player-results.js';
import type { MonthlyValue } from './profile.schemas.js';

const MONTH_COUNT = 12;

/**
 * Adds `field` of each of `results` to its month, and returns the twelve months that end with the
 * latest one, oldest first. `results` must not be empty.
 */
export function addToMonthlyValues(
  monthlyValues: MonthlyValue[],
  results: PlayerResult[],
  field: 'net' | 'hoursTenths',
): MonthlyValue[] {
  const sumsByMonth = new Map(
    monthlyValues.map(({ month, value }) => [month, value]),
  );
  for (const result of results) {
    const month = getCalendarMonth(result.date);
    sumsByMonth.set(month, (sumsByMonth.get(month) ?? 0) + result[field]);
  }

  const months = [...sumsByMonth.keys()].sort().slice(-1);
  while (months.length < MONTH_COUNT) {
    months.unshift(getPreviousMonth(months[0]));
  }
  return months.map(month => ({ month, value: sumsByMonth.get(month) ?? 0 }));
}
