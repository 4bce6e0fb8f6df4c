import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type PublicLeaguePage } from './generated/leagues';
import { provideLeagueTag } from './leagueTags';

/** `leagueListeners` stores the reply as the result of `getLeague`. */
const LEAGUE_MUTATION = {
  invalidatesTags: ['LeagueList', 'Members'],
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
          fetchUncached(dispatch, generatedApi.endpoints.listPublicLeagues, {
            ...queryArg,
            cursor: pageParam,
          }),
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
