import { generatedApi } from './generated/exports';

export const { useLazyExportResultsQuery } = generatedApi.enhanceEndpoints({
  endpoints: { exportResults: { keepUnusedDataFor: 0 } },
});
