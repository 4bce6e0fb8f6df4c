import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type OpenReportPage } from './generated/reports';

export const {
  useCreateReportMutation,
  useDismissReportMutation,
  useOpenReportPagesInfiniteQuery,
  useUpholdReportMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      dismissReport: { invalidatesTags: ['Reports'] },
      upholdReport: { invalidatesTags: ['Reports'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      openReportPages: build.infiniteQuery<OpenReportPage, void, PageCursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listOpenReports, {
            cursor: pageParam,
          }),
        providesTags: ['Reports'],
      }),
    }),
  });
