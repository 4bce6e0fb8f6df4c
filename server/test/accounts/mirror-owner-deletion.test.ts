import { expect, it } from 'vitest';
import { createTestFriends } from '../support/friend-factories.js';
import { startTestMirrorMatch } from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

it('gives a live match against the account’s mirror to its opponent', async () => {
  const [user, owner] = await createTestFriends(server);
  const player = await startTestMirrorMatch(server, user, owner);

  await owner.api.delete('/me').expect(204);

  const { match } = await player.socket.waitForEvent('match.action');
  expect(match.outcome).toEqual({ reason: 'left', winnerSeatIndex: 0 });
});
