import { generatedApi } from './generated/joinRequests';

export const joinRequestEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    listJoinRequests: { providesTags: ['LeagueList'] },
    getJoinRequest: { providesTags: ['LeagueList'] },
    createJoinRequest: { invalidatesTags: ['LeagueList'] },
    withdrawJoinRequest: { invalidatesTags: ['LeagueList'] },
  },
});

export const {
  useCreateJoinRequestMutation,
  useGetJoinRequestQuery,
  useListJoinRequestsQuery,
  useWithdrawJoinRequestMutation,
} = joinRequestEndpoints;
