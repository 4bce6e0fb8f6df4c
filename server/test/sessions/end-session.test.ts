import { describe, expect, it } from 'vitest';
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/clock/durations.js';
import {
  createTestEntry,
  createTestTable,
  getLedger,
  lockTestSession,
  logOutcomes,
  sendEndSession,
  sendEntry,
  sendEntryDeletion,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe('POST /sessions/:sessionId/end', () => {
  it('returns each net, the hours and the dinner', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await logOutcomes(session, [
      { player: commissioner, net: -1500 },
      { player: member, net: 1500 },
    ]);
    server.clock.advanceBy(4 * HOUR_MS + 18 * MINUTE_MS);

    const { body } = await sendEndSession(session);

    expect(body.results).toMatchObject([
      { userId: member.id, net: 1500, hours: 4.3, isDinner: true },
      { userId: commissioner.id, net: -1500, hours: 4.3, isDinner: false },
    ]);
  });

  it.each([
    [-1000, 'Off by 10'],
    [50, 'Off by 0.50'],
  ])('refuses an imbalance of %i with "%s"', async (net, message) => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net }]);

    const { body } = await sendEndSession(session);

    expect(body).toEqual({ code: 'SESSION_UNBALANCED', message });
  });

  it('reports an imbalance before a missing cash-out', async () => {
    const { session, member } = await createTestTable(server);
    await createTestEntry(session, member, { amount: 2000 });

    const { body } = await sendEndSession(session);

    expect(body.message).toBe('Off by 20');
  });

  it('refuses a balanced session with a missing cash-out', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await createTestEntry(session, member, { amount: 2000 });
    await logOutcomes(session, [{ player: commissioner, net: 2000 }]);

    const { body } = await sendEndSession(session);

    expect(body.code).toBe('CASH_OUT_MISSING');
  });

  it('refuses a revision that is not the latest', async () => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net: 0 }]);

    const { body } = await sendEndSession(session, { revision: 1 });

    expect(body.code).toBe('STALE_REVISION');
  });

  it('returns the same results when repeated', async () => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net: 0 }]);
    const firstResponse = await sendEndSession(session);
    server.clock.advanceBy(HOUR_MS);

    const secondResponse = await sendEndSession(session);

    expect(secondResponse.status).toBe(200);
    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('discards a session whose entries are all deleted', async () => {
    const { session, member } = await createTestTable(server);
    await sendEntryDeletion(await createTestEntry(session, member), member);

    const { body } = await sendEndSession(session);

    expect(body).toEqual({ status: 'discarded', results: [] });
    await member.api.get(`/sessions/${session.id}`).expect(404);
  });

  it('counts the hours up to endedAt', async () => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net: 0 }]);
    const endedAt = addMilliseconds(server.clock.now(), 3 * HOUR_MS);
    server.clock.advanceBy(14 * HOUR_MS);

    const { body } = await sendEndSession(session, {
      endedAt: endedAt.toISOString(),
    });

    expect(body.results).toMatchObject([{ hours: 3 }]);
  });

  it.each([
    ['before the start', -MINUTE_MS],
    ['in the future', MINUTE_MS],
  ])('refuses an endedAt %s', async (_, offsetMs) => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net: 0 }]);
    const endedAt = addMilliseconds(server.clock.now(), offsetMs).toISOString();

    const { body } = await sendEndSession(session, { endedAt });

    expect(body.code).toBe('INVALID_END_TIME');
  });

  it.each(['session', 'league'] as const)(
    'publishes session.locked on the %s channel',
    async channelKind => {
      const table = await createTestTable(server);
      const socket = await connectTestSocket(server, table.member);
      await socket.subscribe(`${channelKind}:${table[channelKind].id}`);

      await lockTestSession(table.session, [{ player: table.member, net: 0 }]);

      expect(await socket.waitForEvent('session.locked')).toMatchObject({
        sessionId: table.session.id,
      });
    },
  );

  it(
    'accepts either End or a racing entry, never both',
    { repeats: 9 },
    async () => {
      const { session, member } = await createTestTable(server);
      await logOutcomes(session, [{ player: member, net: 0 }]);

      await Promise.all([
        sendEndSession(session, { revision: 2 }),
        sendEntry(session, member, { type: 'rebuy' }),
      ]);

      const { status, entries } = await getLedger(session);
      expect({ status, entryCount: entries.length }).toBeOneOf([
        { status: 'locked', entryCount: 2 },
        { status: 'open', entryCount: 3 },
      ]);
    },
  );
});
