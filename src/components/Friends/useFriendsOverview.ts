import {
  useFriendPagesInfiniteQuery,
  useFriendRequestPagesInfiniteQuery,
  useListFriendSuggestionsQuery,
} from '../../store/api/friendEndpoints';
import type {
  FriendSuggestion,
  RelatedPlayer,
} from '../../store/api/generated/friends';
import type { QueryResult } from '../Feedback/QueryView';
import type { Paging } from '../Layout/NextPageStatus';

export interface FriendsOverview {
  friends: RelatedPlayer[];
  friendPaging: Paging;
  requests: RelatedPlayer[];
  requestPaging: Paging;
  suggestions: FriendSuggestion[];
}

/** Combines three queries, so that their sections appear together and a failure of any one shows. */
export function useFriendsOverview(): QueryResult<FriendsOverview> {
  const friendQuery = useFriendPagesInfiniteQuery();
  const requestQuery = useFriendRequestPagesInfiniteQuery();
  const suggestionQuery = useListFriendSuggestionsQuery();
  const queries = [friendQuery, requestQuery, suggestionQuery];

  return {
    data: friendQuery.data &&
      requestQuery.data &&
      suggestionQuery.data && {
        friends: friendQuery.data.pages.flatMap(page => page.items),
        friendPaging: friendQuery,
        requests: requestQuery.data.pages.flatMap(page => page.items),
        requestPaging: requestQuery,
        suggestions: suggestionQuery.data,
      },
    error: queries.find(query => query.error)?.error,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
