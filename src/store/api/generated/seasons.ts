import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listArchivedSeasons: build.query<
      ListArchivedSeasonsApiResponse,
      ListArchivedSeasonsApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/seasons`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getArchivedSeason: build.query<
      GetArchivedSeasonApiResponse,
      GetArchivedSeasonApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/seasons/${queryArg.seasonId}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListArchivedSeasonsApiResponse =
  /** status 200  */ ArchivedSeasonPage;
export type ListArchivedSeasonsApiArg = {
  leagueId: string;
  cursor?: string;
  limit?: number;
};
export type GetArchivedSeasonApiResponse = /** status 200  */ ArchivedSeason;
export type GetArchivedSeasonApiArg = {
  leagueId: string;
  seasonId: string;
};
export type Currency = {
  code: string;
  exponent: number;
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
export type ArchivedSeasonSummary = {
  number: number;
  startDate: string;
  endDate: string;
  id: string;
  currency: Currency;
  /** Locked sessions. */
  sessionCount: number;
  /** Its last session is still open. */
  isProvisional: boolean;
  /** Everyone tied for the highest net. */
  champions: Standing[];
};
export type ArchivedSeasonPage = {
  items: ArchivedSeasonSummary[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type ArchivedSeason = {
  number: number;
  startDate: string;
  endDate: string;
  id: string;
  currency: Currency;
  /** Locked sessions. */
  sessionCount: number;
  /** Its last session is still open. */
  isProvisional: boolean;
  /** Everyone tied for the highest net. */
  champions: Standing[];
  standings: Standing[];
};
