import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import {
  generatedApi,
  type PendingVerificationPage,
} from './generated/verification';

export const {
  useApproveVerificationMutation,
  useGetVerificationStateQuery,
  usePendingVerificationPagesInfiniteQuery,
  useRejectVerificationMutation,
  useRequestVerificationMutation,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getVerificationState: { providesTags: ['Verification'] },
      requestVerification: {
        invalidatesTags: ['Verification'],
        // The form closes on the reply, so a slow or failed refetch does not offer it again.
        onQueryStarted(_arg, { dispatch, queryFulfilled }) {
          queryFulfilled.then(
            ({ data: state }) =>
              dispatch(
                generatedApi.util.updateQueryData(
                  'getVerificationState',
                  undefined,
                  () => state,
                ),
              ),
            () => undefined,
          );
        },
      },
      approveVerification: { invalidatesTags: ['Verification'] },
      rejectVerification: { invalidatesTags: ['Verification'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      pendingVerificationPages: build.infiniteQuery<
        PendingVerificationPage,
        void,
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ pageParam }, { dispatch }) =>
          fetchUncached(
            dispatch,
            generatedApi.endpoints.listPendingVerifications,
            { cursor: pageParam },
          ),
        providesTags: ['Verification'],
      }),
    }),
  });
