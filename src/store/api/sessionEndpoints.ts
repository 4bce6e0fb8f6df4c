import { CURSOR_PAGING, fetchUncached, type PageCursor } from './cursorPaging';
import { generatedApi, type SessionPage } from './generated/sessions';
import { provideSessionTag } from './sessionTags';

export const sessionEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getSession: { providesTags: provideSessionTag('Session') },
      getSessionRecap: { providesTags: provideSessionTag('Session') },
      startSession: { invalidatesTags: ['League', 'LeagueList'] },
      endSession: {
        invalidatesTags: [
          'League',
          'LeagueList',
          'Session',
          'SessionList',
          'Standings',
        ],
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listSessionPages: build.infiniteQuery<
        SessionPage,
        { leagueId: string; seasonId?: string },
        PageCursor
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: ({ queryArg, pageParam }, { dispatch }) =>
          fetchUncached(dispatch, generatedApi.endpoints.listSessions, {
            ...queryArg,
            cursor: pageParam,
          }),
        providesTags: ['SessionList'],
      }),
    }),
  });

export const {
  useEndSessionMutation,
  useGetSessionQuery,
  useGetSessionRecapQuery,
  useListSessionPagesInfiniteQuery,
  useStartSessionMutation,
} = sessionEndpoints;
