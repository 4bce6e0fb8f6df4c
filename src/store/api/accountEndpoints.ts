import { generatedApi } from './generated/account';
import { generatedApi as authEndpoints } from './generated/auth';
import { generatedApi as cityEndpoints } from './generated/cities';

export const accountEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    createProfile: { invalidatesTags: ['Account'] },
    editProfile: {
      invalidatesTags: [
        'Account',
        'Feed',
        'Members',
        'Profile',
        'Standings',
        'Verification',
      ],
    },
  },
});

export { authEndpoints };

export const {
  useCreateProfileMutation,
  useEditProfileMutation,
  useGetAccountQuery,
} = accountEndpoints;
export const { useRequestCodeMutation, useVerifyCodeMutation } = authEndpoints;
export const { useSearchCitiesQuery } = cityEndpoints;
