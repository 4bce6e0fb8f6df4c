import { generatedApi as accountsApi } from './generated/accounts';
import { generatedApi } from './generated/profiles';

export const { useGetPlayerProfileQuery, useListPlayerBadgesQuery } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      getPlayerProfile: { providesTags: ['Profile'] },
      listPlayerBadges: { providesTags: ['Badges'] },
    },
  });

export const { useDeleteAccountMutation } = accountsApi;
