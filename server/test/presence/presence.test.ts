import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { OpenSocket } from '../../src/presence/open-socket.entity.js';
import { PresenceService } from '../../src/presence/presence.service.js';
import { TEST_START_TIME } from '../support/fake-clock.js';
import {
  createTestFriendRequest,
  createTestFriends,
} from '../support/friend-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser } from '../support/user-factories.js';
import { waitUntil } from '../support/wait-until.js';

const server = await startTestServer();

describe('presence.changed', () => {
  it('tells a friend when the user connects', async () => {
    const [user, friend] = await createTestFriends(server);
    const friendSocket = await connectTestSocket(server, friend);

    await connectTestSocket(server, user);

    expect(await friendSocket.waitForEvent('presence.changed')).toMatchObject({
      userId: user.id,
      isOnline: true,
    });
  });

  it('tells a friend when the user disconnects', async () => {
    const [user, friend] = await createTestFriends(server);
    const userSocket = await connectTestSocket(server, user);
    const friendSocket = await connectTestSocket(server, friend);
    server.clock.advanceBy(5000);

    await userSocket.close();

    const event = await friendSocket.waitForEvent(
      'presence.changed',
      ({ isOnline }) => !isOnline,
    );
    expect(event).toMatchObject({
      userId: user.id,
      lastSeenAt: server.clock.now().toISOString(),
    });
  });

  it('is not sent when a second device comes and goes', async () => {
    const [user, friend] = await createTestFriends(server);
    const friendSocket = await connectTestSocket(server, friend);
    await connectTestSocket(server, user);

    const secondSocket = await connectTestSocket(server, user);
    await secondSocket.close();
    await waitUntil(
      async () =>
        (await server.manager.countBy(OpenSocket, { userId: user.id })) === 1,
    );

    await friendSocket.flushEvents(server);
    expect(friendSocket.listEvents('presence.changed')).toMatchObject([
      { isOnline: true },
    ]);
  });

  it('is not sent to a pending friend', async () => {
    const [user, requester] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    await createTestFriendRequest(requester, user);
    const requesterSocket = await connectTestSocket(server, requester);

    await connectTestSocket(server, user);

    await requesterSocket.flushEvents(server);
    expect(requesterSocket.listEvents('presence.changed')).toEqual([]);
  });

  it('reports a user offline whose socket was left by a killed process', async () => {
    const [user, friend] = await createTestFriends(server);
    await server.app.get(PresenceService).addSocket(user.id, randomUUID());
    server.clock.advanceBy(MINUTE_MS);
    const friendSocket = await connectTestSocket(server, friend);

    await server.runJobs();

    const event = await friendSocket.waitForEvent(
      'presence.changed',
      ({ isOnline }) => !isOnline,
    );
    expect(event).toMatchObject({
      userId: user.id,
      lastSeenAt: TEST_START_TIME,
    });
  });
});
