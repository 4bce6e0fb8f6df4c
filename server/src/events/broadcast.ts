import type { Channel } from './channels.js';
import type { RealtimeEvent } from './realtime-event.js';

/** The PostgreSQL channel on which every server process listens. */
export const NOTIFY_CHANNEL = 'homefelt_broadcast';

export interface EventBroadcast {
  kind: 'event';
  channels: Channel[];
  event: RealtimeEvent;
  excludedUserIds: string[];
}

/** A message from one server process to all of them. */
export type Broadcast =
  EventBroadcast | { kind: 'revalidateAccess'; userId: string };

export type NotifyPayload =
  Broadcast | { kind: 'stored'; storedBroadcastId: string };
