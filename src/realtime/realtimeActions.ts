import { createAction, type PayloadAction } from '@reduxjs/toolkit';
import type { RealtimeEvent } from '../store/api/generated/realtime';

export type EventType = RealtimeEvent['type'];

export type EventOfType<Type extends EventType> = Extract<
  RealtimeEvent,
  { type: Type }
>;

export const eventReceived = createAction<RealtimeEvent>(
  'realtime/eventReceived',
);

/** The server delivers the channel's events from now on. Earlier ones must be fetched. */
export const channelSubscribed = createAction<string>(
  'realtime/channelSubscribed',
);

/** The user has no access to the channel, or has just lost it. */
export const channelRefused = createAction<string>('realtime/channelRefused');

/** A listener `matcher` for `eventReceived` actions with one of `types`. */
export function matchEvent<Type extends EventType>(
  ...types: Type[]
): (action: unknown) => action is PayloadAction<EventOfType<Type>> {
  return (action): action is PayloadAction<EventOfType<Type>> =>
    eventReceived.match(action) &&
    types.some(type => type === action.payload.type);
}
