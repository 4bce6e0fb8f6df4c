import { randomUUID } from 'node:crypto';
import type { RealtimeEvent } from '../../src/events/realtime-event.js';

/** A valid event for tests of the transport. `body` sets its size. */
export function createTestEvent(body = 'Body'): RealtimeEvent {
  return {
    type: 'notification.created',
    notification: {
      id: randomUUID(),
      title: 'Title',
      body,
      link: 'homefelt://leagues',
    },
  };
}
