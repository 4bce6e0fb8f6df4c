import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createTestLeague,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  playTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function sendGuest(
  league: TestLeague,
  displayName: string,
  id: string = randomUUID(),
): Test {
  return league.commissioner.api
    .post(`/leagues/${league.id}/guests`)
    .send({ id, displayName });
}

describe('POST /leagues/:leagueId/guests', () => {
  it('returns the same guest when replayed', async () => {
    const league = await createTestLeague(server);
    const guest = await createTestGuest(league, 'Al');

    const { body } = await sendGuest(league, 'Al', guest.membershipId);

    expect(body).toEqual(guest);
  });

  it('refuses a second guest of the same name', async () => {
    const league = await createTestLeague(server);
    await createTestGuest(league, 'Cousin Ray');

    const { body } = await sendGuest(league, ' cousin  ray');

    expect(body.code).toBe('GUEST_NAME_TAKEN');
  });

  it.each([' ', '\u200B', 'x'.repeat(21)])(
    'refuses the name "%s"',
    async displayName => {
      const league = await createTestLeague(server);

      const { body } = await sendGuest(league, displayName);

      expect(body.message).toBe('Use 1 to 20 characters.');
    },
  );
});

describe('a guest who has played', () => {
  it.each(['guests', 'standings'])(
    'appears in the %s with their totals',
    async resource => {
      const league = await createTestLeague(server);
      await playTestSession(server, league, [
        { player: await createTestGuest(league, 'Cousin Ray'), net: 700 },
        { player: league.commissioner, net: -700 },
      ]);

      const { body } = await league.commissioner.api.get(
        `/leagues/${league.id}/${resource}`,
      );

      expect(body[0]).toMatchObject({
        displayName: 'Cousin Ray',
        kind: 'guest',
        sessionCount: 1,
        net: 700,
      });
    },
  );
});
