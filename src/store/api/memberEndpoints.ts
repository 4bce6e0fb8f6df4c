import { generatedApi } from './generated/members';
import { provideLeagueTag } from './leagueTags';

const MEMBERSHIP_MUTATION = {
  invalidatesTags: ['League', 'LeagueList', 'Members'],
} as const;

export const memberEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listMembers: { providesTags: provideLeagueTag('Members') },
    listPendingMembers: { providesTags: provideLeagueTag('Members') },
    approveMembership: MEMBERSHIP_MUTATION,
    declineMembership: MEMBERSHIP_MUTATION,
    endMembership: MEMBERSHIP_MUTATION,
  },
});

export const {
  useApproveMembershipMutation,
  useDeclineMembershipMutation,
  useEndMembershipMutation,
  useListMembersQuery,
  useListPendingMembersQuery,
} = memberEndpoints;
