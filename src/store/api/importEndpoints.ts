import { toQueryResult } from './cursorPaging';
import {
  generatedApi,
  type ImportPreview,
  type PreviewImportApiArg,
} from './generated/imports';
import { listLeagueTags } from './leagueTags';

const RESULT_TAGS = ['Imports', 'SessionList', 'Profile', 'Badges'] as const;

const HISTORY_MUTATION = {
  invalidatesTags: (
    _response: unknown,
    _error: unknown,
    { leagueId }: { leagueId: string },
  ) => [...RESULT_TAGS, ...listLeagueTags(leagueId)],
};

const importEndpoints = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getLatestImport: { providesTags: ['Imports'] },
      createImport: HISTORY_MUTATION,
      undoImport: HISTORY_MUTATION,
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      // `previewImport` is a POST only for its body. As a query, it follows its options.
      importPreview: build.query<ImportPreview, PreviewImportApiArg>({
        queryFn: (request, { dispatch }) =>
          toQueryResult(
            dispatch(
              generatedApi.endpoints.previewImport.initiate(request, {
                track: false,
              }),
            ),
          ),
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useCreateImportMutation,
  useGetLatestImportQuery,
  useImportPreviewQuery,
  useUndoImportMutation,
} = importEndpoints;
