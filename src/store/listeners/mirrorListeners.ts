import { matchEvent } from '../../realtime/realtimeActions';
import { scheduleNotification } from '../../utils/scheduledNotifications';
import { authEndpoints } from '../api/accountEndpoints';
import { botEndpoints } from '../api/botEndpoints';
import type { RundownSummary } from '../api/generated/rundowns';
import { generatedApi as trainingApi } from '../api/generated/training';
import { mirrorEndpoints } from '../api/mirrorEndpoints';
import { rundownEndpoints } from '../api/rundownEndpoints';
import { serverApi } from '../api/serverApi';
import type { AppThunk, StartListening } from '../createStore';
import {
  selectServerTimeOffsetMs,
  socketConnected,
} from '../slices/connectionSlice';

const isRundownUpdate = matchEvent('rundown.updated');

function scheduleRundown(rundown: RundownSummary): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) => {
    const notification = {
      id: rundown.id,
      title: 'Your daily rundown',
      // A closed app does not learn of later matches, so the record may be partial.
      body: `At last count your mirror was ${rundown.winCount}–${rundown.lossCount}. See how it finished.`,
      url: 'homefelt://mirror',
    };
    const phoneTimeMs =
      Date.parse(rundown.dueAt) - selectServerTimeOffsetMs(getState());
    return scheduleNotification(services, notification, phoneTimeMs);
  };
}

export function addMirrorListeners(startListening: StartListening): void {
  // Offline training and the 09:00 notification need these before any screen asks.
  startListening({
    actionCreator: socketConnected,
    effect: (_action, { dispatch }) => {
      const options = { force: true };
      dispatch(botEndpoints.util.prefetch('listBots', undefined, options));
      dispatch(
        mirrorEndpoints.util.prefetch('getMyMirror', undefined, options),
      );
      dispatch(
        rundownEndpoints.util.prefetch(
          'getCurrentRundowns',
          undefined,
          options,
        ),
      );
    },
  });

  startListening({
    matcher: trainingApi.endpoints.uploadTrainingMatch.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(serverApi.util.invalidateTags(['Badges', 'Mirror']));
    },
  });

  const unsubscribeFromRundowns = startListening({
    matcher: rundownEndpoints.endpoints.getCurrentRundowns.matchFulfilled,
    effect: async ({ payload: { upcoming } }, { dispatch }) => {
      if (upcoming !== null) {
        await dispatch(scheduleRundown(upcoming));
      }
    },
  });

  // A reply that arrives after sign-out would schedule this user's record for the phone's next user.
  startListening({
    matcher: authEndpoints.endpoints.signOut.matchPending,
    effect: () => unsubscribeFromRundowns(),
  });

  startListening({
    matcher: isRundownUpdate,
    effect: async ({ payload: { rundown } }, { dispatch }) => {
      dispatch(serverApi.util.invalidateTags(['Mirror']));
      await dispatch(scheduleRundown(rundown));
    },
  });
}
