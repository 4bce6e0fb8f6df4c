import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listBlockedPlayers: build.query<
      ListBlockedPlayersApiResponse,
      ListBlockedPlayersApiArg
    >({
      query: queryArg => ({
        url: `/blocks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
      query: queryArg => ({ url: `/blocks/${queryArg.userId}`, method: 'PUT' }),
    }),
    unblockPlayer: build.mutation<
      UnblockPlayerApiResponse,
      UnblockPlayerApiArg
    >({
      query: queryArg => ({
        url: `/blocks/${queryArg.userId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListBlockedPlayersApiResponse =
  /** status 200  */ RelatedPlayerPage;
export type ListBlockedPlayersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  userId: string;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  userId: string;
};
export type Relationship =
  'self' | 'none' | 'friend' | 'requestSent' | 'requestReceived' | 'blocked';
export type RelatedPlayer = {
  id: string;
  displayName: string;
  verified: boolean;
  cityName: string;
  relationship: Relationship;
};
export type RelatedPlayerPage = {
  items: RelatedPlayer[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
