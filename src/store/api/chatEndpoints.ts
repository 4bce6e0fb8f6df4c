import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type MessagePage } from './generated/chat';

export const chatEndpoints = generatedApi
  .injectEndpoints({
    endpoints: build => ({
      messagePages: build.infiniteQuery<
        MessagePage,
        { leagueId: string },
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ queryArg, pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listMessages, {
            ...queryArg,
            cursor: pageParam,
          }),
        providesTags: (_pages, _error, { leagueId }) => [
          { type: 'Messages', id: leagueId },
        ],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      countUnreadMessages: {
        providesTags: (_count, _error, { leagueId }) => [
          { type: 'Messages', id: leagueId },
          { type: 'UnreadMessages', id: leagueId },
        ],
      },
      markMessageRead: {
        invalidatesTags: (_result, _error, { leagueId }) => [
          { type: 'UnreadMessages', id: leagueId },
        ],
      },
    },
  });

export const {
  useCountUnreadMessagesQuery,
  useMarkMessageReadMutation,
  useMessagePagesInfiniteQuery,
} = chatEndpoints;
