import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/clock/durations.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  type TestLeague,
  type TestMember,
} from '../support/league-factories.js';
import {
  playTestSession,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function listLeagues(user: TestUser) {
  const { body } = await user.api.get('/leagues').expect(200);
  return body;
}

/** Plays one session for each of `nets`, which `player` wins from the commissioner. */
async function playSessions(
  league: TestLeague,
  player: TestMember,
  nets: number[],
) {
  for (const net of nets) {
    await playTestSession(server, league, [
      { player, net },
      { player: league.commissioner, net: -net },
    ]);
  }
}

describe('GET /leagues', () => {
  it('leaves out a league in which the user is pending', async () => {
    const requester = await addPendingMember(
      server,
      await createTestLeague(server),
    );

    expect(await listLeagues(requester)).toEqual([]);
  });

  it('puts a league with an open session before older ones', async () => {
    const { commissioner } = await createTestLeague(server, { name: 'Older' });
    server.clock.advanceBy(HOUR_MS);
    await startTestSession(
      await createTestLeague(server, { commissioner, name: 'Newer' }),
    );

    expect(await listLeagues(commissioner)).toMatchObject([
      { name: 'Newer', isLive: true },
      { name: 'Older', isLive: false },
    ]);
  });

  it('gives the viewer’s rank and running net for the season', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSessions(league, member, [500, -1500]);

    const [{ viewerStanding }] = await listLeagues(member);

    expect(viewerStanding).toEqual({
      rank: 2,
      playerCount: 2,
      net: -1000,
      netTrend: [0, 500, -1000],
    });
  });

  it('limits the running net to the latest ten sessions', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSessions(league, member, Array(11).fill(1));

    const [{ viewerStanding }] = await listLeagues(member);

    expect(viewerStanding.netTrend).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
    ]);
  });

  it('shows a new, empty season before the rollover job has run', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSessions(league, member, [500]);

    server.clock.advanceBy(100 * DAY_MS);

    expect(await listLeagues(member)).toMatchObject([
      { season: { number: 2, dayNumber: 1 }, viewerStanding: null },
    ]);
  });

  it('names the other active members', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await addPendingMember(server, league);

    const [{ otherMembers }] = await listLeagues(league.commissioner);

    expect(otherMembers).toMatchObject([{ userId: member.id }]);
  });

  it('counts pending requests for the commissioner only', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await addPendingMember(server, league);

    expect(await listLeagues(league.commissioner)).toMatchObject([
      { pendingRequestCount: 1 },
    ]);
    expect(await listLeagues(member)).toMatchObject([
      { pendingRequestCount: 0 },
    ]);
  });
});
