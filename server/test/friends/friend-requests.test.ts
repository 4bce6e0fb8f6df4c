import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import { getRelationship } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import {
  createTestAccount,
  createTestUser,
  type TestUser,
} from '../support/user-factories.js';

const server = await startTestServer();
let requester: TestUser;
let recipient: TestUser;

beforeEach(async () => {
  requester = await createTestUser(server);
  recipient = await createTestUser(server);
});

it('lists a request as sent for one player and received for the other', async () => {
  await createTestFriendRequest(requester, recipient);

  const sent = await requester.api.get('/friend-requests');
  const received = await recipient.api.get('/friend-requests');

  expect(sent.body.items).toMatchObject([
    { id: recipient.id, relationship: 'requestSent' },
  ]);
  expect(received.body.items).toMatchObject([
    { id: requester.id, relationship: 'requestReceived' },
  ]);
});

it('makes both players friends when the recipient accepts', async () => {
  await createTestFriendship(requester, recipient);

  expect(await getRelationship(requester, recipient)).toBe('friend');
  expect(await getRelationship(recipient, requester)).toBe('friend');
});

it('refuses to let the requester accept their own request', async () => {
  await createTestFriendRequest(requester, recipient);

  const response = await requester.api.post(
    `/users/${recipient.id}/friend-request/accept`,
  );

  expect(response.body.code).toBe('FRIEND_REQUEST_NOT_FOUND');
});

it('turns two simultaneous crossed requests into a friendship', async () => {
  await Promise.all([
    createTestFriendRequest(requester, recipient),
    createTestFriendRequest(recipient, requester),
  ]);

  expect(await getRelationship(requester, recipient)).toBe('friend');
});

it('notifies the recipient once when a request is repeated', async () => {
  await createTestFriendRequest(requester, recipient);
  await createTestFriendRequest(requester, recipient);

  const response = await recipient.api.get('/notifications');

  expect(response.body.items).toMatchObject([
    { kind: 'friendRequested', link: `homefelt://players/${requester.id}` },
  ]);
});

it('notifies the requester of an acceptance', async () => {
  await createTestFriendship(requester, recipient);

  const response = await requester.api.get('/notifications');

  expect(response.body.items).toMatchObject([{ kind: 'friendAccepted' }]);
});

it('lets the recipient decline a request', async () => {
  await createTestFriendRequest(requester, recipient);

  await recipient.api.delete(`/users/${requester.id}/friend-request`);

  expect(await getRelationship(requester, recipient)).toBe('none');
});

it('lets the requester cancel a request', async () => {
  await createTestFriendRequest(requester, recipient);

  await requester.api.delete(`/users/${recipient.id}/friend-request`);

  expect(await getRelationship(recipient, requester)).toBe('none');
});

it('keeps the friendship when a cancellation arrives after the acceptance', async () => {
  await createTestFriendship(requester, recipient);

  await requester.api
    .delete(`/users/${recipient.id}/friend-request`)
    .expect(204);

  expect(await getRelationship(requester, recipient)).toBe('friend');
});

it('ends the friendship for both players when one removes the other', async () => {
  await createTestFriendship(requester, recipient);

  await recipient.api.delete(`/friends/${requester.id}`);

  expect(await getRelationship(requester, recipient)).toBe('none');
});

it('sends an event to a removed friend', async () => {
  await createTestFriendship(requester, recipient);
  const socket = await connectTestSocket(server, requester);

  await recipient.api.delete(`/friends/${requester.id}`);

  expect(await socket.waitForEvent('friendship.updated')).toEqual({
    type: 'friendship.updated',
  });
});

it('refuses a request to oneself', async () => {
  const response = await requester.api.post(
    `/users/${requester.id}/friend-request`,
  );

  expect(response.body.code).toBe('OWN_ACCOUNT');
});

it.each([
  ['an unknown user', async () => ({ id: randomUUID() })],
  ['a user without a profile', () => createTestAccount(server)],
])('refuses a request to %s', async (_description, createTarget) => {
  const target = await createTarget();

  const response = await requester.api.post(
    `/users/${target.id}/friend-request`,
  );

  expect(response.body.code).toBe('PLAYER_NOT_FOUND');
});

it('pages friends by name', async () => {
  for (const displayName of ['Cleo', 'abe', 'Bea']) {
    await createTestFriendship(
      requester,
      await createTestUser(server, { displayName }),
    );
  }

  const first = await requester.api.get('/friends').query({ limit: 2 });
  const second = await requester.api
    .get('/friends')
    .query({ cursor: first.body.nextCursor });

  expect(first.body.items).toMatchObject([
    { displayName: 'abe' },
    { displayName: 'Bea' },
  ]);
  expect(second.body).toMatchObject({
    items: [{ displayName: 'Cleo' }],
    nextCursor: null,
  });
});
