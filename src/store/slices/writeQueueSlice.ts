import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Write } from '../../offline/sendWrite';
import { reachabilityChanged } from './connectionSlice';

/** This shape is stored on phones: changing it needs a new format version and a migration. */
export type QueuedWrite = Write & {
  id: string;
  /** Writes with the same key reach the server in order. */
  orderingKey: string;
  /** Server time. */
  enqueuedAt: string;
  /** Whether the write has waited for a connection. */
  wasOffline: boolean;
  /** The server's message once it has refused the write; null while pending. */
  refusalMessage: string | null;
};

const initialState: QueuedWrite[] = [];

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    writeQueueRestored: (_writes, action: PayloadAction<QueuedWrite[]>) =>
      action.payload,
    writeEnqueued(writes, action: PayloadAction<QueuedWrite>) {
      writes.push(action.payload);
    },
    writeRefused(
      writes,
      action: PayloadAction<{ id: string; message: string }>,
    ) {
      const write = writes.find(({ id }) => id === action.payload.id);
      if (write) {
        write.refusalMessage = action.payload.message;
      }
    },
    /** The write with this id was saved, or the user dismissed its refusal. */
    writeRemoved: (writes, action: PayloadAction<string>) =>
      writes.filter(({ id }) => id !== action.payload),
  },
  extraReducers: builder => {
    builder.addCase(reachabilityChanged, (writes, { payload: isReachable }) => {
      for (const write of writes) {
        write.wasOffline ||= !isReachable;
      }
    });
  },
  selectors: { selectQueuedWrites: writes => writes },
});

export const { writeEnqueued, writeQueueRestored, writeRefused, writeRemoved } =
  writeQueueSlice.actions;

export const { selectQueuedWrites } = writeQueueSlice.selectors;

export const selectPendingWrites = createSelector(selectQueuedWrites, writes =>
  writes.filter(write => write.refusalMessage === null),
);

/** Pending and refused writes, oldest first. */
export const selectWritesByOrderingKey = createSelector(
  [selectQueuedWrites, (_state, orderingKey: string) => orderingKey],
  (writes, orderingKey) =>
    writes.filter(write => write.orderingKey === orderingKey),
);
