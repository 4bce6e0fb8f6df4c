import { useChannel } from '../../realtime/useChannel';
import { hasErrorStatus } from '../../store/api/apiError';
import type { League } from '../../store/api/generated/leagues';
import { useGetLeagueQuery } from '../../store/api/leagueEndpoints';
import type { QueryResult } from '../Feedback/QueryView';
import { useSeasonDayRefetch } from './useSeasonDayRefetch';

/** Loads a league, and keeps everything cached about it current while the caller is mounted. */
export function useLeague(leagueId: string): QueryResult<League> {
  const query = useGetLeagueQuery({ leagueId });
  const isMember = !hasErrorStatus(query.error, 404);
  // The server drops a removed member's subscription, so one who rejoins must subscribe again.
  useChannel(isMember ? `league:${leagueId}` : null);
  useSeasonDayRefetch(query.refetch);
  return isMember ? query : { ...query, data: undefined };
}
