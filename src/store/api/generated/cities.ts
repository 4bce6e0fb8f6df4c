import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    searchCities: build.query<SearchCitiesApiResponse, SearchCitiesApiArg>({
      query: queryArg => ({
        url: `/cities`,
        params: {
          query: queryArg.query,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SearchCitiesApiResponse = /** status 200  */ City[];
export type SearchCitiesApiArg = {
  query: string;
};
export type City = {
  id: number;
  name: string;
  region: string;
  country: string;
};
export type ErrorBody = {
  code: string;
  message: string;
};
