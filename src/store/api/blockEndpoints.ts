import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { FRIENDSHIP_TAGS } from './friendEndpoints';
import { generatedApi, type RelatedPlayerPage } from './generated/blocks';

const BLOCK_TAGS = [...FRIENDSHIP_TAGS, 'Blocks', 'Messages'] as const;

const { listBlockedPlayers } = generatedApi.endpoints;

export const {
  useBlockedPlayerPagesInfiniteQuery,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      blockPlayer: { invalidatesTags: BLOCK_TAGS },
      unblockPlayer: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      blockedPlayerPages: build.infiniteQuery<
        RelatedPlayerPage,
        void,
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam: cursor }, { dispatch }) =>
          fetchUncached(dispatch, listBlockedPlayers, { cursor }),
        providesTags: ['Blocks'],
      }),
    }),
  });
