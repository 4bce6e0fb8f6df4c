import { sumByMonth } from './monthly-values.js';
import type { PlayedLeague } from './played-leagues.js';
import { type PlayerResult, sumNets } from './player-results.js';
import type { LeagueNet, MoneyStats } from './profile.schemas.js';
import { calculateProfitPoints } from './profit-points.js';

function filterByLeagues(
  results: PlayerResult[],
  leagues: PlayedLeague[],
): PlayerResult[] {
  const leagueIds = new Set(leagues.map(league => league.id));
  return results.filter(result => leagueIds.has(result.leagueId));
}

function toLeagueNet(
  league: LeagueNet['league'],
  results: PlayerResult[],
): LeagueNet {
  return { league, net: sumNets(results), sessionCount: results.length };
}

function calculateLeagueNets(
  results: PlayerResult[],
  leagues: PlayedLeague[],
): LeagueNet[] {
  const visibleNets = leagues
    .filter(league => league.isVisible)
    .map(league =>
      toLeagueNet(
        { id: league.id, name: league.name },
        filterByLeagues(results, [league]),
      ),
    );
  const hiddenLeagues = leagues.filter(league => !league.isVisible);
  const hiddenNet = toLeagueNet(null, filterByLeagues(results, hiddenLeagues));

  return [...visibleNets, hiddenNet]
    .filter(leagueNet => leagueNet.sessionCount > 0)
    .sort((first, second) => second.net - first.net);
}

/** Returns one item per currency with results, most played first. Nothing is added across currencies. */
export function calculateMoneyStats(
  results: PlayerResult[],
  leagues: PlayedLeague[],
): MoneyStats[] {
  const currenciesByCode = new Map(
    leagues.map(({ currency }) => [currency.code, currency]),
  );

  return [...currenciesByCode.values()]
    .map(currency => {
      const currencyLeagues = leagues.filter(
        league => league.currency.code === currency.code,
      );
      const currencyResults = filterByLeagues(results, currencyLeagues);
      return {
        currency,
        net: sumNets(currencyResults),
        sessionCount: currencyResults.length,
        profitPoints: calculateProfitPoints(currencyResults),
        monthlyNets: sumByMonth(currencyResults, 'net'),
        leagueNets: calculateLeagueNets(currencyResults, currencyLeagues),
      };
    })
    .filter(stats => stats.sessionCount > 0)
    .sort((first, second) => second.sessionCount - first.sessionCount);
}
