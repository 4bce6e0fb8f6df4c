import { randomUUID } from 'node:crypto';
import { BOT_STYLES } from '@homefelt/domain';
import { expect, it } from 'vitest';
import { createTestMessage } from '../support/chat-factories.js';
import { createTestBadBeat } from '../support/feed-factories.js';
import {
  createTestBlock,
  createTestFriends,
  createTestFriendship,
} from '../support/friend-factories.js';
import { createTestHistory } from '../support/history-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import {
  startTestMatch,
  startTestMirrorMatch,
} from '../support/match-factories.js';
import { sendReport } from '../support/report-factories.js';
import { playTestSession } from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { uploadTestTraining } from '../support/training-factories.js';
import {
  createTestAccount,
  createTestUser,
  type TestAccount,
  type TestUser,
} from '../support/user-factories.js';

const server = await startTestServer();

async function deleteAccount(account: TestAccount): Promise<void> {
  await account.api.delete('/me').expect(204);
}

/** Searches every column of every table, so that a new table is covered without a change here. */
async function listTablesMentioning({
  id,
  email,
  displayName,
}: TestUser): Promise<string[]> {
  const patterns = [id, email, displayName].map(text => `%${text}%`);
  const tableNames = [];
  for (const { tableName } of server.manager.dataSource.entityMetadatas) {
    const rows = await server.manager.query(
      `SELECT FROM "${tableName}" AS entity WHERE entity::text ILIKE ANY($1)`,
      [patterns],
    );
    if (rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

/** A former commissioner who has used each feature that stores something about them. */
async function createActivePlayer(): Promise<TestUser> {
  const { league, player, opponent } = await createTestHistory(server, [9000]);
  await createTestFriendship(player, opponent);
  await createTestBlock(player, await createTestUser(server));
  await createTestMessage(league, player);
  await createTestBadBeat(player);
  await player.api
    .post('/me/verification')
    .send({ note: 'I host the Thursday game.' })
    .expect(200);
  await sendReport(opponent, { kind: 'player', id: player.id }).expect(204);
  await player.api
    .put(`/bots/${randomUUID()}`)
    .send({ name: 'Uncle Ray', dials: BOT_STYLES[0].dials })
    .expect(200);
  await uploadTestTraining(player);
  await startTestMatch(server, [player, opponent]);
  await player.api
    .put(`/leagues/${league.id}/commissioner`)
    .send({ membershipId: opponent.membershipId });
  return player;
}

it('refuses the account’s token', async () => {
  const user = await createTestUser(server);

  await deleteAccount(user);

  const response = await user.api.get('/me');
  expect(response.status).toBe(401);
});

it('closes the account’s sockets', async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(server, user);

  await deleteAccount(user);

  expect(await socket.waitForClose()).toBe(4401);
});

it('leaves the id, email and name in no table', async () => {
  const player = await createActivePlayer();
  const tablesBefore = await listTablesMentioning(player);

  await deleteAccount(player);

  expect(tablesBefore).toEqual(
    expect.arrayContaining(['user', 'message', 'feed_post', 'friendship']),
  );
  expect(await listTablesMentioning(player)).toEqual([]);
});

it('keeps results under "Former player", so the session still sums to zero', async () => {
  const { league, player, opponent } = await createTestHistory(server, []);
  const session = await playTestSession(server, league, [
    { player, net: 500 },
    { player: opponent, net: -500 },
  ]);

  await deleteAccount(opponent);

  const recap = await player.api.get(`/sessions/${session.id}/recap`);
  expect(recap.body.results).toMatchObject([
    { userId: player.id, net: 500 },
    { userId: null, displayName: 'Former player', net: -500 },
  ]);
});

it('gives a live match to the opponent', async () => {
  const [player, opponent] = await startTestMatch(server);

  await deleteAccount(player);

  const { match } = await opponent.socket.waitForEvent('match.action');
  expect(match.outcome).toMatchObject({ reason: 'left', winnerSeatIndex: 1 });
});

it('gives a live match against the account’s mirror to its opponent', async () => {
  const [user, owner] = await createTestFriends(server);
  const player = await startTestMirrorMatch(server, user, owner);

  await owner.api.delete('/me').expect(204);

  const { match } = await player.socket.waitForEvent('match.action');
  expect(match.outcome).toEqual({ reason: 'left', winnerSeatIndex: 0 });
});

it('refuses a commissioner whose league has other members', async () => {
  const { player } = await createTestHistory(server, []);

  const response = await player.api.delete('/me');

  expect(response.status).toBe(409);
  expect(response.body.message).toContain('Thursday Game');
});

it('deletes a commissioner who is alone in their league', async () => {
  const { commissioner } = await createTestLeague(server);

  await deleteAccount(commissioner);

  expect(await listTablesMentioning(commissioner)).toEqual([]);
});

it('starts a new account when the same email signs in again', async () => {
  const user = await createTestUser(server);
  await deleteAccount(user);

  const account = await createTestAccount(server, user.email);

  const response = await account.api.get('/me');
  expect(response.body.profile).toBeNull();
});
