import { serverApi as api } from '../serverApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    exportResults: build.query<ExportResultsApiResponse, ExportResultsApiArg>({
      query: queryArg => ({ url: `/leagues/${queryArg.leagueId}/export` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type ExportResultsApiResponse = /** status 200  */ ResultsExport;
export type ExportResultsApiArg = {
  leagueId: string;
};
export type ResultsExport = {
  fileName: string;
  csv: string;
  sessionCount: number;
};
export type ErrorBody = {
  code: string;
  message: string;
};
