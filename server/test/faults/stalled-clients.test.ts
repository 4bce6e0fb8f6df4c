import { describe, expect, it } from 'vitest';
import { getUserChannel } from '../../src/events/channels.js';
import { EventPublisher } from '../../src/events/event-publisher.js';
import { createTestEvent } from '../support/event-factories.js';
import { createTestFriends } from '../support/friend-factories.js';
import {
  connectTestSocket,
  openAnonymousSocket,
} from '../support/test-socket.js';
import { waitUntil } from '../support/wait-until.js';
import {
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const ABNORMAL_CLOSE_CODE = 1006;
const LARGE_EVENT_BYTES = 512 * 1024;

const server = await startHealthyServer();

describe('a stalled client', () => {
  it('goes offline when its socket is half-open', async () => {
    const [user, friend] = await createTestFriends(server);
    const serverProcess = await startServerProcess(server, {
      SOCKET_TIMEOUT_MS: '2000',
      RUN_SCHEDULER: 'false',
    });
    const friendSocket = await connectTestSocket(server, friend);
    const socket = await connectTestSocket(serverProcess, user);

    socket.webSocket.pause();

    const event = await friendSocket.waitForEvent(
      'presence.changed',
      ({ isOnline }) => !isOnline,
    );
    expect(event.userId).toBe(user.id);
  });

  it('is disconnected when it never authenticates', async () => {
    const serverProcess = await startServerProcess(server, {
      SOCKET_TIMEOUT_MS: '100',
    });

    const socket = await openAnonymousSocket(serverProcess);

    expect(await socket.waitForClose()).toBe(ABNORMAL_CLOSE_CODE);
  });

  it('is disconnected when it stops reading, and costs other subscribers no event', async () => {
    const [user, friend] = await createTestFriends(server);
    const serverProcess = await startServerProcess(server);
    const friendSocket = await connectTestSocket(serverProcess, friend);
    const socket = await connectTestSocket(serverProcess, user);
    const channels = [user.id, friend.id].map(getUserChannel);
    let publishedCount = 0;

    socket.webSocket.pause();
    await waitUntil(async () => {
      await server.app
        .get(EventPublisher)
        .publish(
          server.manager,
          channels,
          createTestEvent('a'.repeat(LARGE_EVENT_BYTES)),
        );
      publishedCount += 1;
      await friendSocket.flushEvents(server);
      return friendSocket
        .listEvents('presence.changed')
        .some(event => !event.isOnline);
    });

    expect(friendSocket.listEvents('notification.created')).toHaveLength(
      publishedCount,
    );
  });
});
