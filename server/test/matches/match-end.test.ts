import { describe, expect, it } from 'vitest';
import { createTestFriends } from '../support/friend-factories.js';
import {
  advanceMatchTime,
  leaveTestMatch,
  playAction,
  playAllIn,
  startTestMatch,
  startTestMirrorMatch,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function getHandsTrained(user: TestUser): Promise<number> {
  const response = await user.api.get('/me/mirror').expect(200);
  return response.body.handsTrained;
}

describe('a finished challenge', () => {
  it("trains both players' mirrors", async () => {
    const [first, second] = await startTestMatch(server);

    await playAllIn(first, second);

    expect([
      await getHandsTrained(first),
      await getHandsTrained(second),
    ]).toEqual([1, 1]);
  });

  it('trains nothing from a turn that timed out', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'raise', raiseTo: 60 });
    await advanceMatchTime(server, 30_001, [first, second]);

    await leaveTestMatch(second);

    expect([
      await getHandsTrained(first),
      await getHandsTrained(second),
    ]).toEqual([1, 0]);
  });

  it('awards the winner a badge', async () => {
    const [first, second] = await startTestMatch(server);

    await playAllIn(first, second);

    const { badge } = await first.socket.waitForEvent('badge.earned');
    expect(badge.code).toBe('firstKnockout');
  });
});

describe('a finished mirror match', () => {
  it("trains the player's mirror and not the one that played", async () => {
    const [user, owner] = await createTestFriends(server);
    const player = await startTestMirrorMatch(server, user, owner);
    await playAction(player, { type: 'call' });
    await advanceMatchTime(server, 1500, [player]);

    await leaveTestMatch(player);

    expect([await getHandsTrained(user), await getHandsTrained(owner)]).toEqual(
      [1, 0],
    );
  });

  it("counts in the owner's rundown", async () => {
    const [user, owner] = await createTestFriends(server);
    const player = await startTestMirrorMatch(server, user, owner);

    await leaveTestMatch(player);

    const response = await owner.api.get('/me/rundowns');
    expect(response.body.upcoming).toMatchObject({ winCount: 1, lossCount: 0 });
  });
});
