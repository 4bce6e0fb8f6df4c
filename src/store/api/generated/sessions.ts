import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    startSession: build.mutation<StartSessionApiResponse, StartSessionApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/sessions`,
        method: 'POST',
        body: queryArg.startSessionRequest,
      }),
    }),
    listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/sessions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          seasonId: queryArg.seasonId,
        },
      }),
    }),
    getSession: build.query<GetSessionApiResponse, GetSessionApiArg>({
      query: queryArg => ({ url: `/sessions/${queryArg.sessionId}` }),
    }),
    endSession: build.mutation<EndSessionApiResponse, EndSessionApiArg>({
      query: queryArg => ({
        url: `/sessions/${queryArg.sessionId}/end`,
        method: 'POST',
        body: queryArg.endSessionRequest,
      }),
    }),
    getSessionRecap: build.query<
      GetSessionRecapApiResponse,
      GetSessionRecapApiArg
    >({
      query: queryArg => ({ url: `/sessions/${queryArg.sessionId}/recap` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type StartSessionApiResponse = /** status 201  */ SessionDetail;
export type StartSessionApiArg = {
  leagueId: string;
  startSessionRequest: StartSessionRequest;
};
export type ListSessionsApiResponse = /** status 200  */ SessionPage;
export type ListSessionsApiArg = {
  leagueId: string;
  cursor?: string;
  limit?: number;
  seasonId?: string;
};
export type GetSessionApiResponse = /** status 200  */ SessionDetail;
export type GetSessionApiArg = {
  sessionId: string;
};
export type EndSessionApiResponse = /** status 200  */ EndSessionResponse;
export type EndSessionApiArg = {
  sessionId: string;
  endSessionRequest: EndSessionRequest;
};
export type GetSessionRecapApiResponse = /** status 200  */ SessionRecap;
export type GetSessionRecapApiArg = {
  sessionId: string;
};
export type Currency = {
  code: string;
  exponent: number;
};
export type SessionDetail = {
  id: string;
  currency: Currency;
  localDate: string;
  startedAt: string;
  endedAt: string | null;
  isImported: boolean;
  /** The sum of the nets of a locked session. */
  imbalance: number;
  leagueId: string;
  leagueName: string;
  buyIn: number;
  viewerMembershipId: string;
  isCommissioner: boolean;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type StartSessionRequest = {
  id: string;
  /** The players for whom a buy-in is logged. */
  membershipIds?: string[];
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type SessionSummary = {
  id: string;
  currency: Currency;
  localDate: string;
  startedAt: string;
  endedAt: string | null;
  isImported: boolean;
  /** The sum of the nets of a locked session. */
  imbalance: number;
  playerCount: number;
  winners: LeaguePlayer[];
  /** Null if the viewer did not play. */
  viewerNet: number | null;
};
export type SessionPage = {
  items: SessionSummary[];
  nextCursor: string | null;
};
export type SessionResult = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  net: number;
  buyInTotal: number | null;
  cashOut: number | null;
  hours: number | null;
  isDinner: boolean;
};
export type EndSessionResponse = {
  status: 'locked' | 'discarded';
  results: SessionResult[];
};
export type EndSessionRequest = {
  /** The revision that the caller saw. */
  revision: number;
  endedAt?: string;
};
export type SessionRecap = {
  id: string;
  currency: Currency;
  localDate: string;
  startedAt: string;
  endedAt: string | null;
  isImported: boolean;
  /** The sum of the nets of a locked session. */
  imbalance: number;
  leagueId: string;
  leagueName: string;
  buyIn: number;
  viewerMembershipId: string;
  isCommissioner: boolean;
  buyInTotal: number | null;
  /** Highest net first. */
  results: SessionResult[];
};
