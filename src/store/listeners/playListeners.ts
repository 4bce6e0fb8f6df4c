import { isAnyOf } from '@reduxjs/toolkit';
import { TrainingDraft } from '../../offline/TrainingDraft';
import { matchEvent } from '../../realtime/realtimeActions';
import { cacheChallenge, challengeEndpoints } from '../api/challengeEndpoints';
import type { Challenge } from '../api/generated/challenges';
import type { LiveMatch } from '../api/generated/matches';
import { head2headEndpoints } from '../api/head2headEndpoints';
import {
  cacheCurrentMatchId,
  cacheMatch,
  matchEndpoints,
} from '../api/matchEndpoints';
import { serverApi } from '../api/serverApi';
import type { AppDispatch, StartListening } from '../createStore';
import {
  selectQueuedWrites,
  writeQueueRestored,
  writeRefused,
  writeRemoved,
} from '../slices/writeQueueSlice';

const isChallengeResponse = isAnyOf(
  challengeEndpoints.endpoints.acceptChallenge.matchFulfilled,
  challengeEndpoints.endpoints.cancelChallenge.matchFulfilled,
  challengeEndpoints.endpoints.createChallenge.matchFulfilled,
  challengeEndpoints.endpoints.declineChallenge.matchFulfilled,
);
const isMatchResponse = isAnyOf(
  matchEndpoints.endpoints.leaveMatch.matchFulfilled,
  matchEndpoints.endpoints.submitMatchAction.matchFulfilled,
);
const isChallengeEvent = matchEvent('challenge.updated');
const isMatchEvent = matchEvent('match.action');
const isPresenceEvent = matchEvent('presence.changed');

function handleChallenge(challenge: Challenge, dispatch: AppDispatch): void {
  dispatch(cacheChallenge(challenge));
  if (challenge.matchId !== null) {
    dispatch(cacheCurrentMatchId(challenge.matchId));
  }
}

function handleMatch(match: LiveMatch, dispatch: AppDispatch): void {
  dispatch(cacheMatch(match));
  if (match.outcome !== null) {
    dispatch(serverApi.util.invalidateTags(['Head2Head', 'Mirror']));
  }
}

function addChallengeListeners(startListening: StartListening): void {
  startListening({
    matcher: isChallengeResponse,
    effect: ({ payload }, { dispatch }) => handleChallenge(payload, dispatch),
  });
  startListening({
    matcher: isChallengeEvent,
    effect: ({ payload }, { dispatch }) =>
      handleChallenge(payload.challenge, dispatch),
  });
}

function addMatchListeners(startListening: StartListening): void {
  startListening({
    matcher: isMatchResponse,
    effect: ({ payload }, { dispatch }) => handleMatch(payload, dispatch),
  });
  startListening({
    matcher: isMatchEvent,
    effect: ({ payload }, { dispatch }) => handleMatch(payload.match, dispatch),
  });
  startListening({
    matcher: matchEndpoints.endpoints.startMirrorMatch.matchFulfilled,
    effect: ({ payload: match }, { dispatch }) => {
      dispatch(cacheMatch(match));
      dispatch(cacheCurrentMatchId(match.id));
    },
  });
}

function addPresenceListener(startListening: StartListening): void {
  startListening({
    matcher: isPresenceEvent,
    effect: ({ payload: { userId, isOnline, lastSeenAt } }, { dispatch }) => {
      dispatch(
        head2headEndpoints.util.updateQueryData(
          'listFriendRecords',
          undefined,
          records => {
            const record = records.find(({ friend }) => friend.id === userId);
            if (record) {
              record.isOnline = isOnline;
              record.lastSeenAt = lastSeenAt;
            }
          },
        ),
      );
    },
  });
}

function addTrainingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: writeQueueRestored,
    effect: async (_action, { dispatch, extra: { services, credentials } }) => {
      if (credentials !== null) {
        await new TrainingDraft(
          services,
          credentials.userId,
          dispatch,
        ).submitStored();
      }
    },
  });
  // No screen lists training uploads, so the user could not dismiss a refused one.
  startListening({
    actionCreator: writeRefused,
    effect: ({ payload }, { dispatch, getState }) => {
      const write = selectQueuedWrites(getState()).find(
        ({ id }) => id === payload.id,
      );
      if (write?.kind === 'uploadTrainingMatch') {
        dispatch(writeRemoved(write.id));
      }
    },
  });
}

export function addPlayListeners(startListening: StartListening): void {
  addChallengeListeners(startListening);
  addMatchListeners(startListening);
  addPresenceListener(startListening);
  addTrainingListeners(startListening);
}
