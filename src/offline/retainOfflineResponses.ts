import type { Middleware } from '@reduxjs/toolkit';
import { serverApi } from '../store/api/serverApi';
import type { RootState } from '../store/createStore';
import { OFFLINE_ENDPOINT_NAMES } from './offlineEndpoints';

/**
 * RTK Query drops a response that no screen uses once it expires or is
 * invalidated. An offline response stays, and its next screen refetches it.
 */
export const retainOfflineResponses: Middleware<object, RootState> =
  store => next => action => {
    if (serverApi.internalActions.removeQueryResult.match(action)) {
      const { queries } = store.getState().serverApi;
      const query = queries[action.payload.queryCacheKey];
      if (OFFLINE_ENDPOINT_NAMES.has(query?.endpointName)) {
        return action;
      }
    }
    return next(action);
  };
