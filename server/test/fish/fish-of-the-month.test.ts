import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestLeague,
  getLeagueDetails,
  removeTestMember,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  lockTestSession,
  playTestSession,
  startTestSession,
  type TestOutcome,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { CITY_IDS } from '../support/user-factories.js';

const MARCH_EVENING = '2026-03-05T20:00:00-08:00';
const LAST_MARCH_EVENING = '2026-03-31T20:00:00-07:00';
const APRIL_START = '2026-04-01T00:00:00-07:00';

const server = await startTestServer();

async function createMarchLeague() {
  server.clock.setTime(MARCH_EVENING);
  const league = await createTestLeague(server, {
    cityId: CITY_IDS.losAngeles,
  });
  return { league, member: await addTestMember(server, league) };
}

/** Each of `losers` loses `loss` to the commissioner. */
function createOutcomes(
  league: TestLeague,
  losers: { membershipId: string }[],
  loss = 500,
) {
  return [
    ...losers.map(player => ({ player, net: -loss })),
    { player: league.commissioner, net: loss * losers.length },
  ];
}

async function playTwice(league: TestLeague, outcomes: TestOutcome[]) {
  await playTestSession(server, league, outcomes);
  await playTestSession(server, league, outcomes);
}

async function getFishAt(time: string, league: TestLeague) {
  server.clock.setTime(time);
  await server.runJobs();
  const { fishOfTheMonth } = await getLeagueDetails(league);
  return fishOfTheMonth;
}

describe('the Fish of the Month', () => {
  it('is the member with the lowest net, from the 1st', async () => {
    const { league, member } = await createMarchLeague();
    await playTwice(league, createOutcomes(league, [member], 500));

    const fish = await getFishAt(APRIL_START, league);

    expect(fish).toMatchObject({
      month: '2026-03',
      net: -1000,
      players: [{ userId: member.id }],
    });
  });

  it('is not named before the month ends in the league’s zone', async () => {
    const { league } = await createMarchLeague();

    const fish = await getFishAt('2026-03-31T23:59:59-07:00', league);

    expect(fish).toBeNull();
  });

  it('is nobody when no member has two sessions', async () => {
    const { league, member } = await createMarchLeague();
    await playTestSession(server, league, createOutcomes(league, [member]));

    const fish = await getFishAt(APRIL_START, league);

    expect(fish).toEqual({ month: '2026-03', net: null, players: [] });
  });

  it('passes over a bigger loser with one session', async () => {
    const { league, member } = await createMarchLeague();
    const biggerLoser = await addTestMember(server, league);
    await playTwice(league, createOutcomes(league, [member], 500));
    await playTestSession(
      server,
      league,
      createOutcomes(league, [biggerLoser], 9000),
    );

    const fish = await getFishAt(APRIL_START, league);

    expect(fish?.players).toMatchObject([{ userId: member.id }]);
  });

  it('is shared by tied players', async () => {
    const { league, member } = await createMarchLeague();
    const tiedMember = await addTestMember(server, league);
    await playTwice(league, createOutcomes(league, [member, tiedMember]));

    const fish = await getFishAt(APRIL_START, league);

    const userIds = fish?.players.map(player => player.userId);
    expect(new Set(userIds)).toEqual(new Set([member.id, tiedMember.id]));
  });

  it('is never a guest', async () => {
    const { league, member } = await createMarchLeague();
    const guest = await createTestGuest(league);
    await playTwice(league, createOutcomes(league, [member, guest]));

    const fish = await getFishAt(APRIL_START, league);

    expect(fish?.players).toMatchObject([{ userId: member.id }]);
  });

  it('is never a removed member', async () => {
    const { league, member } = await createMarchLeague();
    const removedMember = await addTestMember(server, league);
    await playTwice(league, createOutcomes(league, [member, removedMember]));
    await removeTestMember(league, removedMember);

    const fish = await getFishAt(APRIL_START, league);

    expect(fish?.players).toMatchObject([{ userId: member.id }]);
  });

  it('counts a Los Angeles game on the evening of March 31 in March', async () => {
    const { league, member } = await createMarchLeague();
    server.clock.setTime(LAST_MARCH_EVENING);
    await playTwice(league, createOutcomes(league, [member]));

    const fish = await getFishAt(APRIL_START, league);

    expect(fish).toMatchObject({
      month: '2026-03',
      players: [{ userId: member.id }],
    });
  });

  it('leaves a game of April 1 out of March', async () => {
    const { league, member } = await createMarchLeague();
    server.clock.setTime(APRIL_START);
    await playTwice(league, createOutcomes(league, [member]));

    const fish = await getFishAt('2026-04-02T00:00:00-07:00', league);

    expect(fish).toMatchObject({ month: '2026-03', players: [] });
  });

  it('is computed again when a session that was open at the month’s end locks', async () => {
    const { league, member } = await createMarchLeague();
    const outcomes = createOutcomes(league, [member]);
    await playTestSession(server, league, outcomes);
    server.clock.setTime(LAST_MARCH_EVENING);
    const session = await startTestSession(league);
    const fishBeforeLock = await getFishAt(APRIL_START, league);

    await lockTestSession(session, outcomes);

    const { fishOfTheMonth } = await getLeagueDetails(league);
    expect(fishBeforeLock?.players).toEqual([]);
    expect(fishOfTheMonth?.players).toMatchObject([{ userId: member.id }]);
  });
});

describe('the Fish history', () => {
  async function listFish(league: TestLeague, query: object = {}) {
    const { body } = await league.commissioner.api
      .get(`/leagues/${league.id}/fish`)
      .query(query);
    return body;
  }

  it('has every month that ended during downtime, newest first', async () => {
    const { league, member } = await createMarchLeague();
    await playTwice(league, createOutcomes(league, [member]));
    server.clock.setTime('2026-06-15T12:00:00Z');
    await server.runJobs();

    const { items } = await listFish(league);

    expect(items).toMatchObject([
      { month: '2026-05', players: [] },
      { month: '2026-04', players: [] },
      { month: '2026-03', players: [{ userId: member.id }] },
    ]);
  });

  it('continues with older months on the next page', async () => {
    const { league } = await createMarchLeague();
    server.clock.setTime('2026-05-15T12:00:00Z');
    await server.runJobs();
    const { nextCursor } = await listFish(league, { limit: 1 });

    const page = await listFish(league, { cursor: nextCursor });

    expect(page).toMatchObject({
      items: [{ month: '2026-03' }],
      nextCursor: null,
    });
  });
});
