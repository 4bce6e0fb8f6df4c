import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listCurrencies: build.query<
      ListCurrenciesApiResponse,
      ListCurrenciesApiArg
    >({
      query: () => ({ url: `/currencies` }),
    }),
    listPublicLeagues: build.query<
      ListPublicLeaguesApiResponse,
      ListPublicLeaguesApiArg
    >({
      query: queryArg => ({
        url: `/public-leagues`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          cityId: queryArg.cityId,
        },
      }),
    }),
    listLeagues: build.query<ListLeaguesApiResponse, ListLeaguesApiArg>({
      query: () => ({ url: `/leagues` }),
    }),
    createLeague: build.mutation<CreateLeagueApiResponse, CreateLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues`,
        method: 'POST',
        body: queryArg.createLeagueRequest,
      }),
    }),
    getLeague: build.query<GetLeagueApiResponse, GetLeagueApiArg>({
      query: queryArg => ({ url: `/leagues/${queryArg.leagueId}` }),
    }),
    editLeague: build.mutation<EditLeagueApiResponse, EditLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}`,
        method: 'PATCH',
        body: queryArg.editLeagueRequest,
      }),
    }),
    closeLeague: build.mutation<CloseLeagueApiResponse, CloseLeagueApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}`,
        method: 'DELETE',
      }),
    }),
    replaceInviteCode: build.mutation<
      ReplaceInviteCodeApiResponse,
      ReplaceInviteCodeApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/invite-code`,
        method: 'POST',
      }),
    }),
    handOverLeague: build.mutation<
      HandOverLeagueApiResponse,
      HandOverLeagueApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/commissioner`,
        method: 'PUT',
        body: queryArg.handOverRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListCurrenciesApiResponse = /** status 200  */ CurrencyOption[];
export type ListCurrenciesApiArg = void;
export type ListPublicLeaguesApiResponse = /** status 200  */ PublicLeaguePage;
export type ListPublicLeaguesApiArg = {
  cursor?: string;
  limit?: number;
  cityId: number;
};
export type ListLeaguesApiResponse = /** status 200  */ LeagueSummary[];
export type ListLeaguesApiArg = void;
export type CreateLeagueApiResponse = /** status 201  */ League;
export type CreateLeagueApiArg = {
  createLeagueRequest: CreateLeagueRequest;
};
export type GetLeagueApiResponse = /** status 200  */ League;
export type GetLeagueApiArg = {
  leagueId: string;
};
export type EditLeagueApiResponse = /** status 200  */ League;
export type EditLeagueApiArg = {
  leagueId: string;
  editLeagueRequest: EditLeagueRequest;
};
export type CloseLeagueApiResponse = unknown;
export type CloseLeagueApiArg = {
  leagueId: string;
};
export type ReplaceInviteCodeApiResponse = /** status 200  */ League;
export type ReplaceInviteCodeApiArg = {
  leagueId: string;
};
export type HandOverLeagueApiResponse = /** status 200  */ League;
export type HandOverLeagueApiArg = {
  leagueId: string;
  handOverRequest: HandOverRequest;
};
export type CurrencyOption = {
  code: string;
  exponent: number;
  name: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type City = {
  id: number;
  name: string;
  region: string;
  country: string;
};
export type Currency = {
  code: string;
  exponent: number;
};
export type PublicLeague = {
  id: string;
  name: string;
  city: City;
  buyIn: number;
  currency: Currency;
  memberCount: number;
  requestStatus: 'none' | 'pending' | 'active';
};
export type PublicLeaguePage = {
  items: PublicLeague[];
  nextCursor: string | null;
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type CurrentSeason = {
  number: number;
  startDate: string;
  endDate: string;
  dayNumber: number;
};
export type ViewerStanding = {
  rank: number;
  playerCount: number;
  net: number;
  /** The running net over the latest sessions, ending at `net`. */
  netTrend: number[];
};
export type LeagueSummary = {
  id: string;
  name: string;
  city: City;
  buyIn: number;
  currency: Currency;
  isCommissioner: boolean;
  /** 0 unless `isCommissioner`. */
  pendingRequestCount: number;
  isLive: boolean;
  /** The first few to join. */
  otherMembers: LeaguePlayer[];
  season: CurrentSeason;
  viewerStanding: ViewerStanding | null;
};
export type FishOfTheMonth = {
  month: string;
  /** Everyone tied for the lowest net; empty if nobody qualified. */
  players: LeaguePlayer[];
  net: number | null;
};
export type League = {
  id: string;
  name: string;
  city: City;
  buyIn: number;
  currency: Currency;
  isPublic: boolean;
  timeZone: string;
  inviteCode: string;
  inviteUrl: string;
  /** The membership of the viewer. */
  membershipId: string;
  isCommissioner: boolean;
  memberCount: number;
  /** 0 unless `isCommissioner`. */
  pendingRequestCount: number;
  hasSessions: boolean;
  openSessionId: string | null;
  season: CurrentSeason;
  fishOfTheMonth: FishOfTheMonth | null;
};
export type CreateLeagueRequest = {
  name: string;
  /** In minor units of `currency`. */
  buyIn: number;
  /** An ISO 4217 code. */
  currency: string;
  isPublic: boolean;
  cityId: number;
  id: string;
};
export type EditLeagueRequest = {
  name?: string;
  /** In minor units of `currency`. */
  buyIn?: number;
  /** An ISO 4217 code. */
  currency?: string;
  isPublic?: boolean;
  cityId?: number;
};
export type HandOverRequest = {
  membershipId: string;
};
