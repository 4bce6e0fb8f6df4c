import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import {
  createTestBlock,
  createTestFriendship,
} from '../support/friend-factories.js';
import { createTestHistory } from '../support/history-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import { getRelationship } from '../support/profile-queries.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();
let blocker: TestUser;
let blockedUser: TestUser;

beforeEach(async () => {
  blocker = await createTestUser(server);
  blockedUser = await createTestUser(server);
});

it('ends the friendship without revealing the block', async () => {
  await createTestFriendship(blocker, blockedUser);

  await createTestBlock(blocker, blockedUser);

  expect(await getRelationship(blocker, blockedUser)).toBe('blocked');
  expect(await getRelationship(blockedUser, blocker)).toBe('none');
});

it('lists a player once after two blocks', async () => {
  await createTestBlock(blocker, blockedUser);
  await createTestBlock(blocker, blockedUser);

  const response = await blocker.api.get('/blocks');

  expect(response.body.items).toMatchObject([{ id: blockedUser.id }]);
});

it('refuses a friend request from a blocked player', async () => {
  await createTestBlock(blocker, blockedUser);

  const response = await blockedUser.api.post(
    `/users/${blocker.id}/friend-request`,
  );

  expect(response.body.code).toBe('FRIEND_REQUEST_REFUSED');
});

it('refuses a join request from a player whom the commissioner has blocked', async () => {
  const league = await createTestLeague(server, {
    commissioner: blocker,
    isPublic: true,
  });
  await createTestBlock(blocker, blockedUser);

  const response = await blockedUser.api
    .post('/join-requests')
    .send({ leagueId: league.id });

  expect(response.body.code).toBe('JOIN_REQUEST_REFUSED');
});

it('leaves no request when one races the block', async () => {
  await Promise.all([
    blockedUser.api.post(`/users/${blocker.id}/friend-request`),
    createTestBlock(blocker, blockedUser),
  ]);

  const response = await blocker.api.get('/friend-requests');

  expect(response.body.items).toEqual([]);
});

it('refuses a challenge from a blocked former friend', async () => {
  await createTestFriendship(blocker, blockedUser);
  await createTestBlock(blocker, blockedUser);

  const response = await blockedUser.api
    .post('/challenges')
    .send({ id: randomUUID(), opponentId: blocker.id });

  expect(response.body.code).toBe('NOT_FRIENDS');
});

it('keeps a blocked player in the standings', async () => {
  const { league, player, opponent } = await createTestHistory(server, [500]);
  await createTestBlock(player, opponent);

  const response = await player.api.get(`/leagues/${league.id}/standings`);

  expect(response.body).toMatchObject([
    { userId: player.id },
    { userId: opponent.id, net: -500 },
  ]);
});

it('allows requests again after an unblock', async () => {
  await createTestBlock(blocker, blockedUser);
  await blocker.api.delete(`/blocks/${blockedUser.id}`);

  await blockedUser.api.post(`/users/${blocker.id}/friend-request`);

  expect(await getRelationship(blocker, blockedUser)).toBe('requestReceived');
});

it('ignores an unblock by the blocked player', async () => {
  await createTestBlock(blocker, blockedUser);

  await blockedUser.api.delete(`/blocks/${blocker.id}`);

  expect(await getRelationship(blocker, blockedUser)).toBe('blocked');
});
