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

/** The two parts of a channel name such as `league:<id>`. */
interface Channel {
  kind: string;
  id: string;
}

/**
 * The server has started or stopped delivering a channel's events. Either way
 * its data must be fetched: to get earlier changes, or to learn that access has ended.
 */
export const subscriptionChanged = createAction(
  'realtime/subscriptionChanged',
  (channelName: string): { payload: Channel } => {
    const [kind, id] = channelName.split(':');
    return { payload: { kind, id } };
  },
);

/** A listener `matcher` for `subscriptionChanged` actions about a channel of `kind`. */
export function matchSubscription(
  kind: 'league' | 'session',
): (action: unknown) => action is PayloadAction<Channel> {
  return (action): action is PayloadAction<Channel> =>
    subscriptionChanged.match(action) && action.payload.kind === kind;
}

/** A listener `matcher` for `eventReceived` actions with one of `types`. */
export function matchEvent<Type extends EventType>(
  ...types: Type[]
): (action: unknown) => action is PayloadAction<EventOfType<Type>> {
  return (action): action is PayloadAction<EventOfType<Type>> =>
    eventReceived.match(action) &&
    types.some(type => type === action.payload.type);
}
