import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/clock/durations.js';
import { User } from '../../src/users/user.entity.js';
import {
  listInbox,
  sendTestNotification,
} from '../support/notification-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function createNotifiedUser(titles: string[]): Promise<TestUser> {
  const user = await createTestUser(server);
  for (const title of titles) {
    server.clock.advanceBy(MINUTE_MS);
    await sendTestNotification(server, user, { title });
  }
  return user;
}

async function getUnreadCount(user: TestUser): Promise<number> {
  const { body } = await user.api.get('/notifications/summary').expect(200);
  return body.unreadCount;
}

it('delivers over the user’s socket on another server', async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(await startSecondServer(server), user);

  await sendTestNotification(server, user, { title: 'Game on' });

  const event = await socket.waitForEvent('notification.created');
  expect(event.notification.title).toBe('Game on');
});

it('pages the list, newest first', async () => {
  const user = await createNotifiedUser(['First', 'Second', 'Third']);

  const { body: firstPage } = await user.api
    .get('/notifications')
    .query({ limit: 2 });
  const { body: secondPage } = await user.api
    .get('/notifications')
    .query({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([
    { title: 'Third' },
    { title: 'Second' },
  ]);
  expect(secondPage).toMatchObject({
    items: [{ title: 'First' }],
    nextCursor: null,
  });
});

it('marks one notification as read', async () => {
  const user = await createNotifiedUser(['First', 'Second']);
  const [newest] = await listInbox(user);

  await user.api.post(`/notifications/${newest.id}/read`).expect(204);

  expect(await listInbox(user)).toMatchObject([
    { isRead: true },
    { isRead: false },
  ]);
  expect(await getUnreadCount(user)).toBe(1);
});

it('marks all of the user’s notifications as read, and no one else’s', async () => {
  const user = await createNotifiedUser(['First', 'Second']);
  const otherUser = await createNotifiedUser(['First']);

  await user.api.post('/notifications/read').expect(204);

  expect(await getUnreadCount(user)).toBe(0);
  expect(await getUnreadCount(otherUser)).toBe(1);
});

it('ignores a request to mark another user’s notification', async () => {
  const owner = await createNotifiedUser(['First']);
  const stranger = await createTestUser(server);
  const [notification] = await listInbox(owner);

  await stranger.api.post(`/notifications/${notification.id}/read`);

  expect(await getUnreadCount(owner)).toBe(1);
});

it('erases a notification that names a deleted user', async () => {
  const user = await createTestUser(server);
  const actor = await createTestUser(server);
  await sendTestNotification(server, user, { actorId: actor.id });

  await server.manager.delete(User, { id: actor.id });

  expect(await listInbox(user)).toEqual([]);
});

it('deletes notifications older than 90 days', async () => {
  const user = await createNotifiedUser(['Older', 'Newer']);
  server.clock.advanceBy(90 * DAY_MS);

  await server.runJobs();

  expect(await listInbox(user)).toMatchObject([{ title: 'Newer' }]);
});
