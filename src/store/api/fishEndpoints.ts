import {
  CURSOR_PAGING,
  toQueryResult,
  UNCACHED,
  type PageCursor,
} from './cursorPaging';
import { generatedApi, type FishPage } from './generated/fish';
import { provideLeagueTag } from './leagueTags';

export const { useFishPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    fishPages: build.infiniteQuery<FishPage, { leagueId: string }, PageCursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: ({ queryArg, pageParam }, { dispatch }) =>
        toQueryResult(
          dispatch(
            generatedApi.endpoints.listFishHistory.initiate(
              { ...queryArg, cursor: pageParam },
              UNCACHED,
            ),
          ),
        ),
      providesTags: provideLeagueTag('Seasons'),
    }),
  }),
});
