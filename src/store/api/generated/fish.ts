import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listFishHistory: build.query<
      ListFishHistoryApiResponse,
      ListFishHistoryApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/fish`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListFishHistoryApiResponse = /** status 200  */ FishPage;
export type ListFishHistoryApiArg = {
  leagueId: string;
  cursor?: string;
  limit?: number;
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type FishOfTheMonth = {
  month: string;
  /** Everyone tied for the lowest net; empty if nobody qualified. */
  players: LeaguePlayer[];
  net: number | null;
};
export type FishPage = {
  items: FishOfTheMonth[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
