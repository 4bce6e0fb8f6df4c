import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type FeedPage } from './generated/feed';

const FEED_PAGE_SIZE = 20;

export const feedEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createBadBeat: { invalidatesTags: ['Feed'] },
      deleteFeedPost: { invalidatesTags: ['Feed'] },
      getRecapPostState: { providesTags: ['Feed'] },
      setRecapPostState: {
        invalidatesTags: ['Feed'],
        // The switch moves at once, and moves back if the request fails.
        onQueryStarted(
          { sessionId, recapPostState },
          { dispatch, queryFulfilled },
        ) {
          const patch = dispatch(
            generatedApi.util.updateQueryData(
              'getRecapPostState',
              { sessionId },
              () => recapPostState,
            ),
          );
          queryFulfilled.catch(patch.undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      feedPages: build.infiniteQuery<FeedPage, void, PageCursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listFeedPosts, {
            cursor: pageParam,
            limit: FEED_PAGE_SIZE,
          }),
        providesTags: ['Feed'],
      }),
    }),
  });

export const {
  useCreateBadBeatMutation,
  useDeleteFeedPostMutation,
  useFeedPagesInfiniteQuery,
  useGetRecapPostStateQuery,
  useListLinkableSessionsQuery,
  useSetRecapPostStateMutation,
} = feedEndpoints;
