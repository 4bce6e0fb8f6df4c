import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    createJoinRequest: build.mutation<
      CreateJoinRequestApiResponse,
      CreateJoinRequestApiArg
    >({
      query: queryArg => ({
        url: `/join-requests`,
        method: 'POST',
        body: queryArg.joinTarget,
      }),
    }),
    listJoinRequests: build.query<
      ListJoinRequestsApiResponse,
      ListJoinRequestsApiArg
    >({
      query: () => ({ url: `/join-requests` }),
    }),
    getJoinRequest: build.query<
      GetJoinRequestApiResponse,
      GetJoinRequestApiArg
    >({
      query: queryArg => ({ url: `/join-requests/${queryArg.membershipId}` }),
    }),
    withdrawJoinRequest: build.mutation<
      WithdrawJoinRequestApiResponse,
      WithdrawJoinRequestApiArg
    >({
      query: queryArg => ({
        url: `/join-requests/${queryArg.membershipId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type CreateJoinRequestApiResponse = /** status 201  */ JoinRequest;
export type CreateJoinRequestApiArg = {
  joinTarget: JoinTarget;
};
export type ListJoinRequestsApiResponse = /** status 200  */ JoinRequest[];
export type ListJoinRequestsApiArg = void;
export type GetJoinRequestApiResponse = /** status 200  */ JoinRequest;
export type GetJoinRequestApiArg = {
  membershipId: string;
};
export type WithdrawJoinRequestApiResponse = unknown;
export type WithdrawJoinRequestApiArg = {
  membershipId: string;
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
export type LeagueProfile = {
  id: string;
  name: string;
  city: City;
  buyIn: number;
  currency: Currency;
};
export type JoinRequest = {
  membershipId: string;
  status: 'pending' | 'active' | 'removed';
  league: LeagueProfile;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type JoinTarget =
  | {
      inviteCode: string;
    }
  | {
      /** A public league. */
      leagueId: string;
    };
