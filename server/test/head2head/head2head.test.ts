import { describe, expect, it } from 'vitest';
import type { FriendRecord } from '../../src/head2head/head2head.schemas.js';
import {
  addTestFriend,
  createTestFriendRequest,
  createTestFriends,
} from '../support/friend-factories.js';
import {
  advanceMatchTime,
  leaveTestMatch,
  startTestMatch,
  startTestMirrorMatch,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const EMPTY_RECORD = { winCount: 0, lossCount: 0 };

const server = await startTestServer();

async function listFriendRecords(user: TestUser): Promise<FriendRecord[]> {
  const response = await user.api.get('/head2head').expect(200);
  return response.body;
}

async function playMatchWonByChallenger(
  challenger: TestUser,
  opponent: TestUser,
): Promise<void> {
  const [, loser] = await startTestMatch(server, [challenger, opponent]);
  await leaveTestMatch(loser);
}

describe('GET /head2head', () => {
  it('counts real matches from either seat', async () => {
    const [user, friend] = await createTestFriends(server);
    await playMatchWonByChallenger(user, friend);
    await playMatchWonByChallenger(user, friend);
    await playMatchWonByChallenger(friend, user);

    const records = await listFriendRecords(user);

    expect(records).toMatchObject([
      {
        friend: { id: friend.id },
        real: { winCount: 2, lossCount: 1 },
        mirror: EMPTY_RECORD,
      },
    ]);
  });

  it("counts the user's matches against the friend's mirror", async () => {
    const [user, friend] = await createTestFriends(server);
    await leaveTestMatch(await startTestMirrorMatch(server, user, friend));

    const records = await listFriendRecords(user);

    expect(records).toMatchObject([
      { real: EMPTY_RECORD, mirror: { winCount: 0, lossCount: 1 } },
    ]);
  });

  it("does not count the friend's matches against the user's mirror", async () => {
    const [user, friend] = await createTestFriends(server);
    await leaveTestMatch(await startTestMirrorMatch(server, friend, user));

    const records = await listFriendRecords(user);

    expect(records).toMatchObject([
      { real: EMPTY_RECORD, mirror: EMPTY_RECORD },
    ]);
  });

  it('does not count a void match', async () => {
    const [user] = await startTestMatch(server);
    await advanceMatchTime(server, 30_001, []);

    const records = await listFriendRecords(user);

    expect(records).toMatchObject([{ isInMatch: false, real: EMPTY_RECORD }]);
  });

  it('marks a friend who is in a match', async () => {
    const [, busyPlayer] = await startTestMatch(server);
    const user = await addTestFriend(server, busyPlayer);

    const records = await listFriendRecords(user);

    expect(records).toMatchObject([{ isInMatch: true }]);
  });

  it('lists online friends first, then by name', async () => {
    const user = await createTestUser(server);
    await addTestFriend(server, user, 'Bea');
    await addTestFriend(server, user, 'ada');
    await connectTestSocket(server, await addTestFriend(server, user, 'Zoe'));

    const records = await listFriendRecords(user);

    expect(
      records.map(record => [record.friend.displayName, record.isOnline]),
    ).toEqual([
      ['Zoe', true],
      ['ada', false],
      ['Bea', false],
    ]);
  });

  it('leaves out a pending friend', async () => {
    const user = await createTestUser(server);
    await createTestFriendRequest(user, await createTestUser(server));

    const records = await listFriendRecords(user);

    expect(records).toEqual([]);
  });
});
