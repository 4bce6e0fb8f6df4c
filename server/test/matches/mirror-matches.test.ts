import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addTestFriend,
  createTestFriends,
} from '../support/friend-factories.js';
import {
  advanceMatchTime,
  getLiveMatch,
  playAction,
  startTestMatch,
  startTestMirrorMatch,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

function requestMirrorMatch(
  user: TestUser,
  owner: TestUser,
  id: string = randomUUID(),
) {
  return user.api.post('/mirror-matches').send({ id, ownerId: owner.id });
}

describe('POST /mirror-matches', () => {
  it('returns the same match for a repeated id', async () => {
    const [user, owner] = await createTestFriends(server);
    const firstResponse = await requestMirrorMatch(user, owner).expect(200);

    const secondResponse = await requestMirrorMatch(
      user,
      owner,
      firstResponse.body.id,
    );

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("refuses a stranger's mirror", async () => {
    const [user, stranger] = [
      await createTestUser(server),
      await createTestUser(server),
    ];

    const response = await requestMirrorMatch(user, stranger);

    expect(response.body.code).toBe('NOT_FRIENDS');
  });

  it('refuses a user who is in a match', async () => {
    const [first, second] = await startTestMatch(server);

    const response = await requestMirrorMatch(second, first);

    expect(response.body.code).toBe('ALREADY_IN_MATCH');
  });

  it('plays the mirror of an owner who is in a match', async () => {
    const [, owner] = await startTestMatch(server);
    const user = await addTestFriend(server, owner);

    const response = await requestMirrorMatch(user, owner);

    expect(response.body).toMatchObject({
      kind: 'mirror',
      opponent: { id: owner.id },
    });
  });
});

describe('a mirror match', () => {
  it('has the mirror act while its owner is offline', async () => {
    const player = await startTestMirrorMatch(
      server,
      ...(await createTestFriends(server)),
    );
    await playAction(player, { type: 'call' });

    await advanceMatchTime(server, 1500, [player]);

    const { view } = await getLiveMatch(player);
    expect(view.hand.actions.map(action => action.seatIndex)).toEqual([0, 1]);
  });

  it('is forfeited by a silent player', async () => {
    const player = await startTestMirrorMatch(
      server,
      ...(await createTestFriends(server)),
    );

    await advanceMatchTime(server, 30_001, []);

    const { outcome } = await getLiveMatch(player);
    expect(outcome).toEqual({ winnerSeatIndex: 1, reason: 'forfeit' });
  });

  it("cannot be read by the mirror's owner", async () => {
    const [user, owner] = await createTestFriends(server);
    const { matchId } = await startTestMirrorMatch(server, user, owner);

    const response = await owner.api.get(`/matches/${matchId}`);

    expect(response.status).toBe(404);
  });

  it("sends no frame to the mirror's owner", async () => {
    const [user, owner] = await createTestFriends(server);
    const ownerSocket = await connectTestSocket(server, owner);
    const player = await startTestMirrorMatch(server, user, owner);

    await playAction(player, { type: 'call' });

    await ownerSocket.flushEvents(server);
    expect(ownerSocket.listEvents('match.action')).toEqual([]);
  });
});
