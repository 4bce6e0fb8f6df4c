import type { Middleware } from '@reduxjs/toolkit';
import { serverApi } from '../store/api/serverApi';
import type { RootState } from '../store/createStore';
import { keepFirstPage } from './keepFirstPage';
import { OFFLINE_ENDPOINT_NAMES } from './offlineEndpoints';

const { queryResultPatched, removeQueryResult } = serverApi.internalActions;

/**
 * RTK Query drops a response that no screen uses once it expires or is
 * invalidated. An offline response stays, and its next screen refetches it.
 * A list keeps only its first page, since a refetch requests every cached page.
 */
export const retainOfflineResponses: Middleware<object, RootState> =
  store => next => action => {
    if (!removeQueryResult.match(action)) {
      return next(action);
    }
    const { queryCacheKey } = action.payload;
    const query = store.getState().serverApi.queries[queryCacheKey];
    if (
      query?.data === undefined ||
      !OFFLINE_ENDPOINT_NAMES.has(query.endpointName)
    ) {
      return next(action);
    }
    const value = keepFirstPage(query.data);
    if (value === query.data) {
      return action;
    }
    return next(
      queryResultPatched({
        queryCacheKey,
        patches: [{ op: 'replace', path: [], value }],
      }),
    );
  };
