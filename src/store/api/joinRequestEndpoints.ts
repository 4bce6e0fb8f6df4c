import { generatedApi } from './generated/joinRequests';

export const {
  useCreateJoinRequestMutation,
  useGetJoinRequestQuery,
  useListJoinRequestsQuery,
  useWithdrawJoinRequestMutation,
} = generatedApi.enhanceEndpoints({
  endpoints: {
    listJoinRequests: { providesTags: ['LeagueList'] },
    getJoinRequest: { providesTags: ['LeagueList'] },
    createJoinRequest: { invalidatesTags: ['LeagueList'] },
    withdrawJoinRequest: { invalidatesTags: ['LeagueList'] },
  },
});
