import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type ArchivedSeasonPage } from './generated/seasons';
import { provideLeagueTag } from './leagueTags';

export const {
  useArchivedSeasonPagesInfiniteQuery,
  useGetArchivedSeasonQuery,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getArchivedSeason: { providesTags: provideLeagueTag('Seasons') },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      archivedSeasonPages: build.infiniteQuery<
        ArchivedSeasonPage,
        { leagueId: string },
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ queryArg, pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listArchivedSeasons, {
            ...queryArg,
            cursor: pageParam,
          }),
        providesTags: provideLeagueTag('Seasons'),
      }),
    }),
  });
