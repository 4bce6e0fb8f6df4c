import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock/durations.js';
import { Result } from '../../src/sessions/result.entity.js';
import {
  createTestHistory,
  type TestHistory,
} from '../support/history-factories.js';
import {
  createHistoryCsv,
  createTestImport,
  sendImportUndo,
} from '../support/import-factories.js';
import { getProfile } from '../support/profile-queries.js';
import {
  createTestGuest,
  logOutcomes,
  playTestSession,
  sendEndSession,
  sendGuestLink,
  startTestSession,
  type TestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function listGraphedNets(player: TestUser): Promise<number[]> {
  const { money } = await getProfile(player);
  return money?.[0]?.profitPoints.map(point => point.net) ?? [];
}

/** Starts a session that is ready to end with `net` for `player`, and lets an hour pass. */
async function startBalancedSession(
  { league, player, opponent }: TestHistory,
  net: number,
): Promise<TestSession> {
  const session = await startTestSession(league);
  await logOutcomes(session, [
    { player, net },
    { player: opponent, net: -net },
  ]);
  server.clock.advanceBy(HOUR_MS);
  return session;
}

function importEarlierWin({ league, player }: TestHistory) {
  return createTestImport(league, {
    text: createHistoryCsv({
      '2025-06-14': { [player.displayName]: 7, Ben: -7 },
    }),
  });
}

describe('a player’s lifetime totals', () => {
  it('add a new session without reading the earlier results again', async () => {
    const history = await createTestHistory(server, [500]);
    const { membershipId } = history.player;
    await server.manager.update(Result, { membershipId }, { net: 1 });

    await sendEndSession(await startBalancedSession(history, 200));

    expect(await listGraphedNets(history.player)).toEqual([500, 200]);
  });

  it('order sessions by their start, not by their end', async () => {
    const history = await createTestHistory(server, []);
    const earlierSession = await startBalancedSession(history, 100);
    await createTestHistory(server, [200], { commissioner: history.player });

    await sendEndSession(earlierSession);

    expect(await listGraphedNets(history.player)).toEqual([100, 200]);
  });

  it('include the sessions of two leagues that end at once', async () => {
    const history = await createTestHistory(server, []);
    const otherHistory = await createTestHistory(server, [], {
      commissioner: history.player,
    });
    const sessions = [
      await startBalancedSession(history, 100),
      await startBalancedSession(otherHistory, 200),
    ];

    await Promise.all(sessions.map(session => sendEndSession(session)));

    expect(await listGraphedNets(history.player)).toEqual([100, 200]);
  });

  it('put an imported night before later sessions', async () => {
    const history = await createTestHistory(server, [500]);

    await importEarlierWin(history);

    expect(await listGraphedNets(history.player)).toEqual([700, 500]);
  });

  it.each([[[]], [[500]]])(
    'return to the nets %j when an import is undone',
    async nets => {
      const history = await createTestHistory(server, nets);
      const { id } = await importEarlierWin(history);

      await sendImportUndo(history.league, id).expect(204);

      expect(await listGraphedNets(history.player)).toEqual(nets);
    },
  );

  it('include the results of a linked guest', async () => {
    const { league, player, opponent } = await createTestHistory(server, []);
    const guest = await createTestGuest(league);
    await playTestSession(server, league, [
      { player: guest, net: 300 },
      { player: opponent, net: -300 },
    ]);

    await sendGuestLink(league, guest, player).expect(204);

    expect(await listGraphedNets(player)).toEqual([300]);
  });
});
