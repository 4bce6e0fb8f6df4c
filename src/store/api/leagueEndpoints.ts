import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import {
  CURSOR_PAGING,
  toQueryResult,
  UNCACHED,
  type PageCursor,
} from './cursorPaging';
import {
  generatedApi,
  type League,
  type PublicLeaguePage,
} from './generated/leagues';
import { provideLeagueTag } from './leagueTags';

interface LeagueMutationLifecycle {
  dispatch: ThunkDispatch<unknown, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: League }>;
}

/** Stores a mutation's reply as the result of `getLeague`, so that screens show it without a refetch. */
async function cacheReturnedLeague(
  _request: unknown,
  { dispatch, queryFulfilled }: LeagueMutationLifecycle,
): Promise<void> {
  // The caller of the mutation reports a failure.
  const reply = await queryFulfilled.catch(() => null);
  if (reply) {
    const { data: league } = reply;
    dispatch(
      generatedApi.util.upsertQueryEntries([
        {
          endpointName: 'getLeague',
          arg: { leagueId: league.id },
          value: league,
        },
      ]),
    );
  }
}

const LEAGUE_MUTATION = {
  invalidatesTags: ['LeagueList', 'Members'],
  onQueryStarted: cacheReturnedLeague,
} as const;

export const leagueEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listLeagues: { providesTags: ['LeagueList'] },
      getLeague: { providesTags: provideLeagueTag('League') },
      createLeague: LEAGUE_MUTATION,
      editLeague: LEAGUE_MUTATION,
      replaceInviteCode: LEAGUE_MUTATION,
      handOverLeague: LEAGUE_MUTATION,
      closeLeague: { invalidatesTags: ['LeagueList'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      publicLeaguePages: build.infiniteQuery<
        PublicLeaguePage,
        { cityId: number },
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ queryArg, pageParam }, { dispatch }) =>
          toQueryResult(
            dispatch(
              generatedApi.endpoints.listPublicLeagues.initiate(
                { ...queryArg, cursor: pageParam },
                UNCACHED,
              ),
            ),
          ),
        providesTags: ['LeagueList'],
      }),
    }),
  });

export const {
  useCloseLeagueMutation,
  useCreateLeagueMutation,
  useEditLeagueMutation,
  useGetLeagueQuery,
  useHandOverLeagueMutation,
  useListCurrenciesQuery,
  useListLeaguesQuery,
  usePublicLeaguePagesInfiniteQuery,
  useReplaceInviteCodeMutation,
} = leagueEndpoints;
