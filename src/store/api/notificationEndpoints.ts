import {
  CURSOR_PAGING,
  toQueryResult,
  UNCACHED,
  type PageCursor,
} from './cursorPaging';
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
          toQueryResult(
            dispatch(
              generatedApi.endpoints.listNotifications.initiate(
                { cursor: pageParam },
                UNCACHED,
              ),
            ),
          ),
        providesTags: ['Notifications'],
      }),
    }),
  });
