import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listStandings: build.query<ListStandingsApiResponse, ListStandingsApiArg>({
      query: queryArg => ({ url: `/leagues/${queryArg.leagueId}/standings` }),
    }),
    listAllTimeStandings: build.query<
      ListAllTimeStandingsApiResponse,
      ListAllTimeStandingsApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/all-time-standings`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListStandingsApiResponse = /** status 200  */ Standing[];
export type ListStandingsApiArg = {
  leagueId: string;
};
export type ListAllTimeStandingsApiResponse = /** status 200  */ Standing[];
export type ListAllTimeStandingsApiArg = {
  leagueId: string;
};
export type Standing = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  /** From 1, by net and then by name. */
  rank: number;
  net: number;
  /** From 0 to 1. */
  winRate: number;
  /** Null when no result has hours. */
  hours: number | null;
  dinnerCount: number;
  sessionCount: number;
};
export type ErrorBody = {
  code: string;
  message: string;
};
