import type { AppThunk } from '../createStore';
import { generatedApi, type LiveMatch } from './generated/matches';

/** Responses and events can arrive in any order. */
function selectNewerMatch(cached: LiveMatch, received: LiveMatch): LiveMatch {
  return received.revision > cached.revision ? received : cached;
}

export const matchEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    getCurrentMatch: { providesTags: ['Match'] },
    getMatch: { merge: selectNewerMatch },
    // After a lost response or a refusal, the viewer may have a match that the app does not know.
    startMirrorMatch: {
      invalidatesTags: (_match, error) => (error ? ['Match'] : []),
    },
  },
});

export function cacheCurrentMatchId(matchId: string): AppThunk {
  return dispatch => {
    dispatch(
      matchEndpoints.util.upsertQueryEntries([
        { endpointName: 'getCurrentMatch', arg: undefined, value: { matchId } },
      ]),
    );
  };
}

/** If the server still runs `matchId`, the next fetch reports it as new. */
export function clearCurrentMatchId(matchId: string): AppThunk {
  return dispatch => {
    dispatch(
      matchEndpoints.util.updateQueryData(
        'getCurrentMatch',
        undefined,
        cached => (cached.matchId === matchId ? { matchId: null } : cached),
      ),
    );
  };
}

export function cacheMatch(match: LiveMatch): AppThunk {
  return (dispatch, getState) => {
    const { endpoints, util } = matchEndpoints;
    const arg = { matchId: match.id };
    // An upsert discards the response of a request in flight, which may be newer.
    if (endpoints.getMatch.select(arg)(getState()).data) {
      dispatch(
        util.updateQueryData('getMatch', arg, cached =>
          selectNewerMatch(cached, match),
        ),
      );
    } else {
      dispatch(
        util.upsertQueryEntries([
          { endpointName: 'getMatch', arg, value: match },
        ]),
      );
    }
  };
}

export const {
  useGetCurrentMatchQuery,
  useGetMatchQuery,
  useLeaveMatchMutation,
  useListMatchHandsQuery,
  useStartMirrorMatchMutation,
  useSubmitMatchActionMutation,
} = matchEndpoints;
