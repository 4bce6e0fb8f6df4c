import type { RootState } from '../createStore';
import { mergeLedger } from '../ledger/mergeLedger';
import { fetchUncached } from './cursorPaging';
import { generatedApi, type Ledger } from './generated/entries';
import { provideSessionTag } from './sessionTags';

export const entryEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getEntryHistory: { providesTags: provideSessionTag('EntryHistory') },
      balanceSession: { invalidatesTags: provideSessionTag('Session') },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      /** Every entry of a session. A refetch asks only for the writes after the cached revision. */
      getLedger: build.query<Ledger, { sessionId: string }>({
        queryFn: ({ sessionId }, { dispatch, getState }) => {
          const since = selectLedger(
            getState() as RootState,
            sessionId,
          )?.revision;
          return fetchUncached(dispatch, generatedApi.endpoints.listEntries, {
            sessionId,
            since,
          });
        },
        merge: mergeLedger,
        providesTags: provideSessionTag('Session'),
      }),
    }),
  });

export function selectLedger(
  state: RootState,
  sessionId: string,
): Ledger | undefined {
  return entryEndpoints.endpoints.getLedger.select({ sessionId })(state).data;
}

export const {
  useBalanceSessionMutation,
  useGetLedgerQuery,
  useGetEntryHistoryQuery,
} = entryEndpoints;
