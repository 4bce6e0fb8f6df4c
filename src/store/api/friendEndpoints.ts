import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type RelatedPlayerPage } from './generated/friends';

/** Everything that lists friends, or shows more to a friend. */
export const FRIENDSHIP_TAGS = [
  'Badges',
  'Feed',
  'Friends',
  'Head2Head',
  'Mirror',
  'Profile',
] as const;

const { listFriendRequests, listFriends } = generatedApi.endpoints;

export const friendEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listFriendSuggestions: { providesTags: ['Friends'] },
      searchPlayers: { providesTags: ['Friends'] },
      sendFriendRequest: { invalidatesTags: FRIENDSHIP_TAGS },
      acceptFriendRequest: { invalidatesTags: FRIENDSHIP_TAGS },
      deleteFriendRequest: { invalidatesTags: FRIENDSHIP_TAGS },
      removeFriend: { invalidatesTags: FRIENDSHIP_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      friendPages: build.infiniteQuery<RelatedPlayerPage, void, PageCursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam: cursor }, { dispatch }) =>
          fetchUncached(dispatch, listFriends, { cursor }),
        providesTags: ['Friends'],
      }),
      friendRequestPages: build.infiniteQuery<
        RelatedPlayerPage,
        void,
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam: cursor }, { dispatch }) =>
          fetchUncached(dispatch, listFriendRequests, { cursor }),
        providesTags: ['Friends'],
      }),
    }),
  });

export const {
  useAcceptFriendRequestMutation,
  useDeleteFriendRequestMutation,
  useFriendPagesInfiniteQuery,
  useFriendRequestPagesInfiniteQuery,
  useListFriendSuggestionsQuery,
  useRemoveFriendMutation,
  useSearchPlayersQuery,
  useSendFriendRequestMutation,
} = friendEndpoints;
