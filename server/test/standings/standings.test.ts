import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import {
  addTestMember,
  createTestLeague,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  playTestSession,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { generateDisplayName } from '../support/user-factories.js';

const server = await startTestServer();

async function getStandings(league: TestLeague, path = 'standings') {
  const { body } = await league.commissioner.api
    .get(`/leagues/${league.id}/${path}`)
    .expect(200);
  return body;
}

/** `player` wins `net` from the commissioner. */
function playSession(
  league: TestLeague,
  player: { membershipId: string },
  net: number,
  hours = 1,
) {
  const outcomes = [
    { player, net },
    { player: league.commissioner, net: -net },
  ];
  return playTestSession(server, league, outcomes, { hours });
}

describe('season standings', () => {
  it('list nobody without a locked result', async () => {
    const league = await createTestLeague(server);
    await startTestSession(league, [league.commissioner]);

    expect(await getStandings(league)).toEqual([]);
  });

  it('sum net, hours, dinners and sessions', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSession(league, member, 1500, 2.5);
    await playSession(league, member, -500, 1.2);

    const [leader] = await getStandings(league);

    expect(leader).toMatchObject({
      membershipId: member.membershipId,
      net: 1000,
      hours: 3.7,
      dinnerCount: 1,
      sessionCount: 2,
    });
  });

  it('count only a net above zero as a win', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSession(league, member, 500);
    await playSession(league, member, 0);

    const [leader] = await getStandings(league);

    expect(leader.winRate).toBe(0.5);
  });

  it('rank by money, then by name whatever its case', async () => {
    const league = await createTestLeague(server);
    await playTestSession(server, league, [
      { player: league.commissioner, net: -1000 },
      { player: await createTestGuest(league, 'Zoe'), net: 500 },
      { player: await createTestGuest(league, 'adam'), net: 500 },
    ]);

    expect(await getStandings(league)).toMatchObject([
      { rank: 1, displayName: 'adam' },
      { rank: 2, displayName: 'Zoe' },
      { rank: 3, displayName: league.commissioner.displayName },
    ]);
  });

  it('show a player’s current name', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playSession(league, member, 500);
    const displayName = generateDisplayName();

    await member.api.patch('/me/profile').send({ displayName });

    const [leader] = await getStandings(league);
    expect(leader.displayName).toBe(displayName);
  });

  it('start empty in the next season, before the rollover job has run', async () => {
    const league = await createTestLeague(server);
    await playSession(league, await createTestGuest(league), 500);

    server.clock.advanceBy(100 * DAY_MS);

    expect(await getStandings(league)).toEqual([]);
  });
});

describe('all-time standings', () => {
  it('add up every season', async () => {
    const league = await createTestLeague(server);
    const guest = await createTestGuest(league);
    await playSession(league, guest, 1500);
    server.clock.advanceBy(100 * DAY_MS);
    await playSession(league, guest, -500);

    expect(await getStandings(league, 'all-time-standings')).toMatchObject([
      { kind: 'guest', net: 1000, sessionCount: 2, winRate: 0.5, hours: 2 },
      { kind: 'member', net: -1000, sessionCount: 2, winRate: 0.5, hours: 2 },
    ]);
  });
});
