import { groupBy } from '../common/group-by.js';
import type { LifetimeTotalsRow } from './lifetime-totals.entity.js';
import { addToMonthlyValues } from './monthly-values.js';
import type { PlayerResult } from './player-results.js';
import { addProfitPoints } from './profit-points.js';

export function createEmptyTotals(userId: string): LifetimeTotalsRow {
  return {
    userId,
    lastStartedAt: null,
    sessionCount: 0,
    winCount: 0,
    lossCount: 0,
    dinnerCount: 0,
    hoursTenths: 0,
    currentWinStreak: 0,
    longestWinStreak: 0,
    monthlyHoursTenths: [],
    totalsByLeagueId: {},
    chartsByCurrencyCode: {},
  };
}

function addToCounts(totals: LifetimeTotalsRow, result: PlayerResult): void {
  const { leagueId, net } = result;
  totals.lastStartedAt = result.startedAt;
  totals.sessionCount += 1;
  totals.winCount += Number(net > 0);
  totals.lossCount += Number(net < 0);
  totals.dinnerCount += Number(result.isDinner);
  totals.hoursTenths += result.hoursTenths;
  totals.currentWinStreak = net > 0 ? totals.currentWinStreak + 1 : 0;
  totals.longestWinStreak = Math.max(
    totals.longestWinStreak,
    totals.currentWinStreak,
  );

  totals.totalsByLeagueId[leagueId] ??= { net: 0, sessionCount: 0 };
  totals.totalsByLeagueId[leagueId].net += net;
  totals.totalsByLeagueId[leagueId].sessionCount += 1;
}

function addToCharts(totals: LifetimeTotalsRow, results: PlayerResult[]): void {
  totals.monthlyHoursTenths = addToMonthlyValues(
    totals.monthlyHoursTenths,
    results,
    'hoursTenths',
  );

  const resultsByCode = groupBy(results, result => result.currencyCode);
  for (const [code, currencyResults] of resultsByCode) {
    const { profitPoints = [], monthlyNets = [] } =
      totals.chartsByCurrencyCode[code] ?? {};
    totals.chartsByCurrencyCode[code] = {
      profitPoints: addProfitPoints(profitPoints, currencyResults),
      monthlyNets: addToMonthlyValues(monthlyNets, currencyResults, 'net'),
    };
  }
}

/** Changes `totals` in place. `results` must follow those that it includes, oldest first. */
export function addResults(
  totals: LifetimeTotalsRow,
  results: PlayerResult[],
): void {
  if (results.length === 0) {
    return;
  }
  for (const result of results) {
    addToCounts(totals, result);
  }
  addToCharts(totals, results);
}
