import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({ url: `/leagues/${queryArg.leagueId}/members` }),
    }),
    listPendingMembers: build.query<
      ListPendingMembersApiResponse,
      ListPendingMembersApiArg
    >({
      query: queryArg => ({
        url: `/leagues/${queryArg.leagueId}/pending-members`,
      }),
    }),
    approveMembership: build.mutation<
      ApproveMembershipApiResponse,
      ApproveMembershipApiArg
    >({
      query: queryArg => ({
        url: `/memberships/${queryArg.membershipId}/approve`,
        method: 'POST',
      }),
    }),
    declineMembership: build.mutation<
      DeclineMembershipApiResponse,
      DeclineMembershipApiArg
    >({
      query: queryArg => ({
        url: `/memberships/${queryArg.membershipId}/decline`,
        method: 'POST',
      }),
    }),
    endMembership: build.mutation<
      EndMembershipApiResponse,
      EndMembershipApiArg
    >({
      query: queryArg => ({
        url: `/memberships/${queryArg.membershipId}`,
        method: 'DELETE',
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ListMembersApiResponse = /** status 200  */ Member[];
export type ListMembersApiArg = {
  leagueId: string;
};
export type ListPendingMembersApiResponse = /** status 200  */ PendingMember[];
export type ListPendingMembersApiArg = {
  leagueId: string;
};
export type ApproveMembershipApiResponse = unknown;
export type ApproveMembershipApiArg = {
  membershipId: string;
};
export type DeclineMembershipApiResponse = unknown;
export type DeclineMembershipApiArg = {
  membershipId: string;
};
export type EndMembershipApiResponse = unknown;
export type EndMembershipApiArg = {
  membershipId: string;
};
export type Member = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  isCommissioner: boolean;
  joinedAt: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type PendingMember = {
  membershipId: string;
  userId: string | null;
  displayName: string;
  kind: 'member' | 'guest' | 'deleted';
  verified: boolean;
  requestedAt: string;
};
