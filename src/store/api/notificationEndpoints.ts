import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type InboxPage } from './generated/notifications';

export const {
  useGetInboxSummaryQuery,
  useInboxPagesInfiniteQuery,
  useMarkInboxItemReadMutation,
  useMarkInboxReadMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getInboxSummary: { providesTags: ['Notifications'] },
      markInboxItemRead: { invalidatesTags: ['Notifications'] },
      markInboxRead: { invalidatesTags: ['Notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      inboxPages: build.infiniteQuery<InboxPage, void, PageCursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listNotifications, {
            cursor: pageParam,
          }),
        providesTags: ['Notifications'],
      }),
    }),
  });
