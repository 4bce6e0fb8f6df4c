import type { AppThunk } from '../createStore';
import { generatedApi, type Challenge } from './generated/challenges';

export const challengeEndpoints = generatedApi.enhanceEndpoints({
  endpoints: {
    getChallenge: {
      // Every status except `pending` is final, so a late response cannot undo an event.
      merge: (cached, received) =>
        cached.status === 'pending' ? received : cached,
    },
    listChallenges: { providesTags: ['Challenges'] },
    acceptChallenge: {
      invalidatesTags: (_challenge, error) =>
        error ? ['Challenges', 'Match'] : [],
    },
    // A refusal means that either player is in a match, or that they are no longer friends.
    createChallenge: {
      invalidatesTags: (_challenge, error) =>
        error ? ['Head2Head', 'Match'] : [],
    },
  },
});

export function cacheChallenge(challenge: Challenge): AppThunk {
  return (dispatch, getState) => {
    const { endpoints, util } = challengeEndpoints;
    const { data: cachedChallenges = [] } =
      endpoints.listChallenges.select()(getState());
    const otherChallenges = cachedChallenges.filter(
      ({ id }) => id !== challenge.id,
    );
    const pendingChallenges =
      challenge.status === 'pending'
        ? [...otherChallenges, challenge]
        : otherChallenges;
    dispatch(
      util.upsertQueryEntries([
        {
          endpointName: 'getChallenge',
          arg: { challengeId: challenge.id },
          value: challenge,
        },
        {
          endpointName: 'listChallenges',
          arg: undefined,
          value: pendingChallenges,
        },
      ]),
    );
  };
}

export const {
  useAcceptChallengeMutation,
  useCancelChallengeMutation,
  useCreateChallengeMutation,
  useDeclineChallengeMutation,
  useGetChallengeQuery,
  useListChallengesQuery,
} = challengeEndpoints;
