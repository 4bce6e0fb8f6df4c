import { accountEndpoints } from '../store/api/accountEndpoints';
import type { ServerFrame } from '../store/api/generated/realtime';
import { serverApi } from '../store/api/serverApi';
import type { AppDispatch, AppThunk } from '../store/createStore';
import {
  selectIsOffline,
  serverTimeOffsetMeasured,
  socketConnected,
  socketDisconnected,
} from '../store/slices/connectionSlice';
import { eventReceived, subscriptionChanged } from './realtimeActions';
import type { RealtimeHandlers } from './RealtimeClient';

const refetchQueriesOnScreen = serverApi.internalActions.onOnline;

/** Requests can fail while the socket stays open, and no reconnect then refetches them. */
function refetchQueriesIfOffline(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsOffline(getState())) {
      dispatch(refetchQueriesOnScreen());
    }
  };
}

/** Translates what happens on the socket into store actions. */
export function createRealtimeHandlers(
  dispatch: AppDispatch,
): RealtimeHandlers {
  function measureTimeOffset(serverTime: string): void {
    dispatch(serverTimeOffsetMeasured(Date.parse(serverTime) - Date.now()));
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'authenticated':
        measureTimeOffset(frame.serverTime);
        dispatch(socketConnected());
        dispatch(refetchQueriesOnScreen());
        break;
      case 'heartbeat':
        // Runs first, because a measurement ends the offline state.
        dispatch(refetchQueriesIfOffline());
        measureTimeOffset(frame.serverTime);
        break;
      case 'subscribed':
      case 'refused':
        dispatch(subscriptionChanged(frame.channel));
        break;
      case 'event':
        dispatch(eventReceived(frame.event));
        break;
    }
  }

  function handleDisconnect(): void {
    dispatch(socketDisconnected());
    // The outcome tells a lost connection from a revoked token.
    dispatch(
      accountEndpoints.util.prefetch('getAccount', undefined, { force: true }),
    );
  }

  return { onFrame: handleFrame, onDisconnect: handleDisconnect };
}
