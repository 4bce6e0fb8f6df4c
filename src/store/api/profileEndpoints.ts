import { generatedApi as accountsApi } from './generated/accounts';
import { generatedApi } from './generated/profiles';

export const profileEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    getPlayerProfile: { providesTags: ['Profile'] },
    listPlayerBadges: { providesTags: ['Badges'] },
  },
});

export const { useDeleteAccountMutation } = accountsApi;

export const { useGetPlayerProfileQuery, useListPlayerBadgesQuery } =
  profileEndpoints;
