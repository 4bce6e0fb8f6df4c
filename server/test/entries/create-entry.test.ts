import { describe, expect, it } from 'vitest';
import {
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import {
  createTestEntry,
  createTestTable,
  sendEntry,
} from '../support/session-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe('POST /sessions/:sessionId/entries', () => {
  it('delivers the entry to a subscriber on another server process', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const socket = await connectTestSocket(
      await startSecondServer(server),
      commissioner,
    );
    await socket.subscribe(`session:${session.id}`);

    const entry = await createTestEntry(session, member, { type: 'rebuy' });

    expect(await socket.waitForEvent('entry.created')).toMatchObject({ entry });
  });

  it('gives concurrent entries consecutive revisions', async () => {
    const { session, member } = await createTestTable(server);

    const entries = await Promise.all(
      Array.from({ length: 5 }, () => createTestEntry(session, member)),
    );

    expect(entries.map(entry => entry.revision).sort()).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });

  it.each([
    ['buyin', 0, 400],
    ['rebuy', 0, 400],
    ['cashout', 0, 201],
    ['cashout', -1, 400],
    ['rebuy', 0.5, 400],
    ['rebuy', 1_000_000_000, 201],
    ['rebuy', 1_000_000_001, 400],
  ] as const)(
    'answers a %s of %d with %i',
    async (type, amount, expectedStatus) => {
      const { session, member } = await createTestTable(server);
      await createTestEntry(session, member);

      const { status } = await sendEntry(session, member, { type, amount });

      expect(status).toBe(expectedStatus);
    },
  );

  it('refuses an entry by a member about another player', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const { membershipId } = commissioner;

    const { body } = await sendEntry(session, member, { membershipId });

    expect(body.code).toBe('OWN_ENTRIES_ONLY');
  });

  it('refuses a membership of another league', async () => {
    const { session, commissioner } = await createTestTable(server);
    const { membershipId } = (await createTestLeague(server)).commissioner;

    const { body } = await sendEntry(session, commissioner, { membershipId });

    expect(body.code).toBe('PLAYER_NOT_FOUND');
  });

  it('refuses a cash-out without a buy-in', async () => {
    const { session, member } = await createTestTable(server);

    const { body } = await sendEntry(session, member, { type: 'cashout' });

    expect(body.code).toBe('BUY_IN_REQUIRED');
  });

  it('accepts one of two concurrent cash-outs', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const { membershipId } = await createTestEntry(session, member);

    const responses = await Promise.all([
      sendEntry(session, member, { type: 'cashout' }),
      sendEntry(session, commissioner, { type: 'cashout', membershipId }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['cashout', 201],
    ['rebuy', 404],
  ] as const)(
    'answers a %s for a removed participant with %i',
    async (type, expectedStatus) => {
      const { league, session, commissioner, member } =
        await createTestTable(server);
      const { membershipId } = await createTestEntry(session, member);
      await removeTestMember(league, member);

      const { status } = await sendEntry(session, commissioner, {
        type,
        membershipId,
      });

      expect(status).toBe(expectedStatus);
    },
  );
});
