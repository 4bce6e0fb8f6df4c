import { TENTHS_PER_HOUR } from '../sessions/hours.js';
import type { LifetimeTotalsRow } from './lifetime-totals.entity.js';
import type { LifetimeStats } from './profile.schemas.js';

export function toLifetimeStats(totals: LifetimeTotalsRow): LifetimeStats {
  const { sessionCount, winCount, lossCount, dinnerCount } = totals;
  return {
    sessionCount,
    winCount,
    lossCount,
    winRate: sessionCount === 0 ? 0 : winCount / sessionCount,
    dinnerCount,
    hours: totals.hoursTenths / TENTHS_PER_HOUR,
    monthlyHours: totals.monthlyHoursTenths.map(({ month, value }) => ({
      month,
      value: value / TENTHS_PER_HOUR,
    })),
  };
}
