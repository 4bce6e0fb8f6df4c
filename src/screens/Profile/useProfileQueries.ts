import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { QueryResult } from '../../components/Feedback/QueryView';
import type {
  PlayerBadge,
  PlayerProfile,
} from '../../store/api/generated/profiles';
import {
  useGetPlayerProfileQuery,
  useListPlayerBadgesQuery,
} from '../../store/api/profileEndpoints';

interface ProfileQueries {
  profileQuery: QueryResult<PlayerProfile>;
  badgeQuery: QueryResult<PlayerBadge[]>;
  refetchAll(): Promise<unknown>;
}

export function useProfileQueries(userId: string): ProfileQueries {
  const profileQuery = useGetPlayerProfileQuery({ userId });
  const badgeQuery = useListPlayerBadgesQuery({ userId });
  const refetchAll = (): Promise<unknown> =>
    Promise.all([profileQuery.refetch(), badgeQuery.refetch()]);
  // Sessions also lock in leagues whose channels this phone is not subscribed to.
  useRefetchOnFocus(refetchAll);

  return { profileQuery, badgeQuery, refetchAll };
}
