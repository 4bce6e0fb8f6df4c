import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    createProfile: build.mutation<
      CreateProfileApiResponse,
      CreateProfileApiArg
    >({
      query: queryArg => ({
        url: `/me/profile`,
        method: 'POST',
        body: queryArg.createProfileRequest,
      }),
    }),
    editProfile: build.mutation<EditProfileApiResponse, EditProfileApiArg>({
      query: queryArg => ({
        url: `/me/profile`,
        method: 'PATCH',
        body: queryArg.editProfileRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200  */ Account;
export type GetAccountApiArg = void;
export type CreateProfileApiResponse = /** status 200  */ Account;
export type CreateProfileApiArg = {
  createProfileRequest: CreateProfileRequest;
};
export type EditProfileApiResponse = /** status 200  */ Account;
export type EditProfileApiArg = {
  editProfileRequest: EditProfileRequest;
};
export type City = {
  id: number;
  name: string;
  region: string;
  country: string;
};
export type StatVisibility = 'everyone' | 'friends' | 'me';
export type AccountProfile = {
  displayName: string;
  city: City;
  timeZone: string;
  verified: boolean;
  statVisibility: StatVisibility;
};
export type Account = {
  id: string;
  email: string;
  isAdmin: boolean;
  profile: AccountProfile | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type CreateProfileRequest = {
  displayName: string;
  cityId: number;
  timeZone: string;
};
export type EditProfileRequest = {
  displayName?: string;
  cityId?: number;
  timeZone?: string;
  statVisibility?: StatVisibility;
};
