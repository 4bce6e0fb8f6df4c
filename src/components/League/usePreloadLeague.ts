import { useChannel } from '../../realtime/useChannel';
import { leagueEndpoints } from '../../store/api/leagueEndpoints';
import { standingEndpoints } from '../../store/api/standingEndpoints';

/** Keeps League home's data cached and current, without re-rendering the caller. */
export function usePreloadLeague(leagueId: string): void {
  leagueEndpoints.endpoints.getLeague.useQuerySubscription({ leagueId });
  standingEndpoints.endpoints.listStandings.useQuerySubscription({ leagueId });
  useChannel(`league:${leagueId}`);
}
