import { v4 as createUuid } from 'uuid';
import type { AppThunk } from '../store/createStore';
import {
  selectIsOffline,
  selectServerTimeOffsetMs,
} from '../store/slices/connectionSlice';
import { writeEnqueued } from '../store/slices/writeQueueSlice';
import type { Write } from './sendWrite';

/** Stores `write` and sends it after the earlier writes with `orderingKey`. */
export function enqueueWrite(orderingKey: string, write: Write): AppThunk {
  return (dispatch, getState) => {
    const serverTimeMs = Date.now() + selectServerTimeOffsetMs(getState());
    dispatch(
      writeEnqueued({
        ...write,
        id: createUuid(),
        orderingKey,
        enqueuedAt: new Date(serverTimeMs).toISOString(),
        wasOffline: selectIsOffline(getState()),
        refusalMessage: null,
      }),
    );
  };
}
