import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listGuests: build.query<ListGuestsApiResponse, ListGuestsApiArg>({
      query: queryArg => ({ url: `/leagues/${queryArg.leagueId}/guests` }),
    }),
    createGuest: build.mutation<CreateGuestApiResponse, CreateGuestApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/guests`,
        method: 'POST',
        body: queryArg.createGuestRequest,
      }),
    }),
    linkGuest: build.mutation<LinkGuestApiResponse, LinkGuestApiArg>({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/guests/${queryArg.guestId}/link`,
        method: 'POST',
        body: queryArg.linkGuestRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListGuestsApiResponse = /** status 200  */ Guest[];
export type ListGuestsApiArg = {
  leagueId: string;
};
export type CreateGuestApiResponse = /** status 201  */ LeaguePlayer;
export type CreateGuestApiArg = {
  leagueId: string;
  createGuestRequest: CreateGuestRequest;
};
export type LinkGuestApiResponse = unknown;
export type LinkGuestApiArg = {
  leagueId: string;
  guestId: string;
  linkGuestRequest: LinkGuestRequest;
};
export type Guest = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  sessionCount: number;
  net: number;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type LeaguePlayer = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
};
export type CreateGuestRequest = {
  /** Becomes the guest’s membershipId. */
  id: string;
  displayName: string;
};
export type LinkGuestRequest = {
  /** The member who takes over the history. */
  membershipId: string;
};
