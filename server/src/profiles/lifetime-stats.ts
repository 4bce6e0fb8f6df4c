import { TENTHS_PER_HOUR } from '../sessions/hours.js';
import { sumByMonth } from './monthly-values.js';
import type { PlayerResult } from './player-results.js';
import type { LifetimeStats } from './profile.schemas.js';

export function calculateLifetimeStats(results: PlayerResult[]): LifetimeStats {
  const hoursTenths = results.reduce(
    (sum, result) => sum + result.hoursTenths,
    0,
  );
  const winCount = results.filter(result => result.net > 0).length;
  return {
    sessionCount: results.length,
    winCount,
    lossCount: results.filter(result => result.net < 0).length,
    winRate: results.length === 0 ? 0 : winCount / results.length,
    dinnerCount: results.filter(result => result.isDinner).length,
    hours: hoursTenths / TENTHS_PER_HOUR,
    monthlyHours: sumByMonth(results, 'hoursTenths').map(
      ({ month, value }) => ({ month, value: value / TENTHS_PER_HOUR }),
    ),
  };
}
