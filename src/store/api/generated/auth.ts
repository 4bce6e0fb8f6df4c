import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/request`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifyCodeRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200  */ Credentials;
export type VerifyCodeApiArg = {
  verifyCodeRequest: VerifyCodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ErrorBody = {
  code: string;
  message: string;
};
export type CodeRequest = {
  email: string;
};
export type Credentials = {
  token: string;
  userId: string;
};
export type VerifyCodeRequest = {
  email: string;
  code: string;
};
