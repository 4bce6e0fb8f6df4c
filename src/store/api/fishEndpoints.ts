import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type FishPage } from './generated/fish';
import { provideLeagueTag } from './leagueTags';

export const { useFishPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    fishPages: build.infiniteQuery<FishPage, { leagueId: string }, PageCursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: ({ queryArg, pageParam }, { dispatch }) =>
        fetchUncached(dispatch, generatedApi.endpoints.listFishHistory, {
          ...queryArg,
          cursor: pageParam,
        }),
      providesTags: provideLeagueTag('Seasons'),
    }),
  }),
});
