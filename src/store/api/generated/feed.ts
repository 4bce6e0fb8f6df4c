import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listFeedPosts: build.query<ListFeedPostsApiResponse, ListFeedPostsApiArg>({
      query: queryArg => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createBadBeat: build.mutation<
      CreateBadBeatApiResponse,
      CreateBadBeatApiArg
    >({
      query: queryArg => ({
        url: `/feed/bad-beats`,
        method: 'POST',
        body: queryArg.createBadBeatRequest,
      }),
    }),
    listLinkableSessions: build.query<
      ListLinkableSessionsApiResponse,
      ListLinkableSessionsApiArg
    >({
      query: () => ({ url: `/feed/linkable-sessions` }),
    }),
    deleteFeedPost: build.mutation<
      DeleteFeedPostApiResponse,
      DeleteFeedPostApiArg
    >({
      query: queryArg => ({
        url: `/feed/posts/${queryArg.postId}`,
        method: 'DELETE',
      }),
    }),
    getRecapPostState: build.query<
      GetRecapPostStateApiResponse,
      GetRecapPostStateApiArg
    >({
      query: queryArg => ({ url: `/feed/recaps/${queryArg.sessionId}` }),
    }),
    setRecapPostState: build.mutation<
      SetRecapPostStateApiResponse,
      SetRecapPostStateApiArg
    >({
      query: queryArg => ({
        url: `/feed/recaps/${queryArg.sessionId}`,
        method: 'PUT',
        body: queryArg.recapPostState,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListFeedPostsApiResponse = /** status 200  */ FeedPage;
export type ListFeedPostsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateBadBeatApiResponse = unknown;
export type CreateBadBeatApiArg = {
  createBadBeatRequest: CreateBadBeatRequest;
};
export type ListLinkableSessionsApiResponse = /** status 200  */ SessionLink[];
export type ListLinkableSessionsApiArg = void;
export type DeleteFeedPostApiResponse = unknown;
export type DeleteFeedPostApiArg = {
  postId: string;
};
export type GetRecapPostStateApiResponse = /** status 200  */ RecapPostState;
export type GetRecapPostStateApiArg = {
  sessionId: string;
};
export type SetRecapPostStateApiResponse = unknown;
export type SetRecapPostStateApiArg = {
  sessionId: string;
  recapPostState: RecapPostState;
};
export type PlayerSummary = {
  id: string;
  displayName: string;
  verified: boolean;
};
export type SessionLink = {
  id: string;
  status: 'open' | 'locked';
  localDate: string;
  leagueName: string;
};
export type BadBeatPost = {
  id: string;
  author: PlayerSummary;
  isOwn: boolean;
  /** Null for a viewer outside the session's league. */
  session: SessionLink | null;
  createdAt: string;
  kind: 'badBeat';
  body: string;
};
export type Currency = {
  code: string;
  exponent: number;
};
export type BigWinPost = {
  id: string;
  author: PlayerSummary;
  isOwn: boolean;
  /** Null for a viewer outside the session's league. */
  session: SessionLink | null;
  createdAt: string;
  kind: 'bigWin';
  net: number;
  currency: Currency;
  buyInMultiple: number;
  hours: number | null;
};
export type BadgeCode =
  | 'feltMileage'
  | 'theHaul'
  | 'firstDinner'
  | 'heater'
  | 'seasonChampion'
  | 'theRegular'
  | 'bigAppetite'
  | 'roadGambler'
  | 'firstKnockout'
  | 'suddenDeath'
  | 'silverMirror'
  | 'goldMirror'
  | 'platinumMirror'
  | 'diamondMirror'
  | 'fireMirror';
export type BadgeSummary = {
  code: BadgeCode;
  name: string;
  description: string;
};
export type AchievementPost = {
  id: string;
  author: PlayerSummary;
  isOwn: boolean;
  /** Null for a viewer outside the session's league. */
  session: SessionLink | null;
  createdAt: string;
  kind: 'achievement';
  badge: BadgeSummary;
};
export type RecapPost = {
  id: string;
  author: PlayerSummary;
  isOwn: boolean;
  /** Null for a viewer outside the session's league. */
  session: SessionLink | null;
  createdAt: string;
  kind: 'recap';
  playerCount: number;
  durationMs: number | null;
  /** Empty for a viewer outside the session's league. */
  dinnerWinnerNames: string[];
  /** Null if the author did not play. Its fields are null if hidden. */
  authorResult: {
    net: number | null;
    currency: Currency | null;
  } | null;
};
export type FeedItem = BadBeatPost | BigWinPost | AchievementPost | RecapPost;
export type FeedPage = {
  items: FeedItem[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type CreateBadBeatRequest = {
  id: string;
  body: string;
  sessionId?: string;
};
export type RecapPostState = {
  isPosted: boolean;
};
