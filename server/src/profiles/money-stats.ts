import { groupBy } from '../common/group-by.js';
import type {
  LeagueTotals,
  LifetimeTotalsRow,
} from './lifetime-totals.entity.js';
import type { PlayedLeague } from './played-leagues.js';
import type { LeagueNet, MoneyStats } from './profile.schemas.js';

function sumLeagueTotals(
  { totalsByLeagueId }: LifetimeTotalsRow,
  leagues: PlayedLeague[],
): LeagueTotals {
  const sum = { net: 0, sessionCount: 0 };
  for (const { id } of leagues) {
    sum.net += totalsByLeagueId[id].net;
    sum.sessionCount += totalsByLeagueId[id].sessionCount;
  }
  return sum;
}

function listLeagueNets(
  totals: LifetimeTotalsRow,
  leagues: PlayedLeague[],
): LeagueNet[] {
  const visibleNets = leagues
    .filter(league => league.isVisible)
    .map(({ id, name }) => ({
      league: { id, name },
      ...totals.totalsByLeagueId[id],
    }));
  const hiddenLeagues = leagues.filter(league => !league.isVisible);
  const hiddenNet = { league: null, ...sumLeagueTotals(totals, hiddenLeagues) };

  return [...visibleNets, hiddenNet]
    .filter(leagueNet => leagueNet.sessionCount > 0)
    .sort((first, second) => second.net - first.net);
}

/** Returns one item per currency with results, most played first. Nothing is added across currencies. */
export function toMoneyStats(
  totals: LifetimeTotalsRow,
  leagues: PlayedLeague[],
): MoneyStats[] {
  const leaguesByCurrencyCode = groupBy(
    leagues.filter(league => league.id in totals.totalsByLeagueId),
    league => league.currency.code,
  );

  return [...leaguesByCurrencyCode]
    .map(([currencyCode, currencyLeagues]) => ({
      currency: currencyLeagues[0].currency,
      ...sumLeagueTotals(totals, currencyLeagues),
      ...totals.chartsByCurrencyCode[currencyCode],
      leagueNets: listLeagueNets(totals, currencyLeagues),
    }))
    .sort((first, second) => second.sessionCount - first.sessionCount);
}
