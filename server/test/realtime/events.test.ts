import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getUserChannel } from '../../src/events/channels.js';
import { EventPublisher } from '../../src/events/event-publisher.js';
import type { RealtimeEvent } from '../../src/events/realtime-event.js';
import {
  addTestMember,
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestEvent } from '../support/event-factories.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer();
const publisher = server.app.get(EventPublisher);

describe('subscriptions', () => {
  it.each([
    `user:${randomUUID()}`,
    `table:${randomUUID()}`,
    'league:1',
    'league:\0',
    '',
  ])('refuses channel %#, which is foreign or malformed', async channel => {
    const socket = await connectTestSocket(
      server,
      await createTestUser(server),
    );

    expect(await socket.subscribe(channel)).toBe('refused');
  });

  it('delivers nothing after an unsubscribe', async () => {
    const league = await createTestLeague(server);
    const socket = await connectTestSocket(server, league.commissioner);
    await socket.subscribe(`league:${league.id}`);
    socket.sendFrame({ type: 'unsubscribe', channel: `league:${league.id}` });
    await socket.sendHeartbeat();

    await publisher.publish(
      server.manager,
      `league:${league.id}`,
      createTestEvent(),
    );

    await socket.flushEvents(server);
    expect(socket.listEvents('notification.created')).toEqual([]);
  });

  it('tells a subscriber who loses access', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    const socket = await connectTestSocket(server, member);
    await socket.subscribe(`league:${league.id}`);

    await removeTestMember(league, member);

    await socket.flushEvents(server);
    expect(socket.frames).toContainEqual({
      type: 'refused',
      channel: `league:${league.id}`,
    });
  });
});

describe('publishing', () => {
  it('delivers events above the NOTIFY limit to another process, in order', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(
      await startSecondServer(server),
      user,
    );
    const events: RealtimeEvent[] = [
      createTestEvent('♠'.repeat(5000)),
      createTestEvent('small'),
    ];

    await server.manager.transaction(async manager => {
      await publisher.publish(manager, getUserChannel(user.id), events[0]);
      await publisher.publish(manager, getUserChannel(user.id), events[1]);
    });

    await socket.flushEvents(server);
    expect(socket.listEvents()).toEqual(events);
  });

  it('delivers nothing from a transaction that rolls back', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    const transaction = server.manager.transaction(async manager => {
      await publisher.publish(
        manager,
        getUserChannel(user.id),
        createTestEvent(),
      );
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    await socket.flushEvents(server);
    expect(socket.listEvents()).toEqual([]);
  });

  it('skips an excluded subscriber', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);

    await publisher.publish(
      server.manager,
      getUserChannel(user.id),
      createTestEvent(),
      { excludedUserIds: [user.id] },
    );

    await socket.flushEvents(server);
    expect(socket.listEvents()).toEqual([]);
  });

  it('strips a field that the event does not declare', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);
    const eventWithEmail = { ...createTestEvent(), email: user.email };

    await publisher.publish(
      server.manager,
      getUserChannel(user.id),
      eventWithEmail,
    );

    expect(
      await socket.waitForEvent('notification.created'),
    ).not.toHaveProperty('email');
  });
});
