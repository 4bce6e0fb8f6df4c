import { useChannel } from '../../realtime/useChannel';
import { hasErrorStatus } from '../../store/api/apiError';
import type { League } from '../../store/api/generated/leagues';
import { useGetLeagueQuery } from '../../store/api/leagueEndpoints';
import type { QueryResult } from '../Feedback/QueryView';

/** Loads a league, and keeps everything cached about it current while the caller is mounted. */
export function useLeague(leagueId: string): QueryResult<League> {
  useChannel(`league:${leagueId}`);
  const query = useGetLeagueQuery({ leagueId });
  // A 404 means that the user is no longer a member.
  return hasErrorStatus(query.error, 404)
    ? { ...query, data: undefined }
    : query;
}
