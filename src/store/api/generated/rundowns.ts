import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getCurrentRundowns: build.query<
      GetCurrentRundownsApiResponse,
      GetCurrentRundownsApiArg
    >({
      query: () => ({ url: `/me/rundowns` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetCurrentRundownsApiResponse = /** status 200  */ CurrentRundowns;
export type GetCurrentRundownsApiArg = void;
export type RundownSummary = {
  id: string;
  dueAt: string;
  matchCount: number;
  winCount: number;
  lossCount: number;
  handCount: number;
};
export type CurrentRundowns = {
  today: RundownSummary | null;
  upcoming: RundownSummary | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
