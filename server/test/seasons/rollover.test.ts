import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import { FishOutcome } from '../../src/fish/fish-outcome.entity.js';
import { Season } from '../../src/seasons/season.entity.js';
import { SeasonsService } from '../../src/seasons/seasons.service.js';
import {
  createTestLeague,
  getLeagueDetails,
  type TestLeague,
} from '../support/league-factories.js';
import { startTestSession } from '../support/session-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { CITY_IDS } from '../support/user-factories.js';

const server = await startTestServer();

async function listSeasonStatuses(league: TestLeague) {
  const seasons = await server.manager.find(Season, {
    where: { leagueId: league.id },
    order: { number: 'ASC' },
  });
  return seasons.map(season => season.status);
}

/** Season 1 runs from January 1 to April 10, across the change to daylight saving on March 8. */
function createLosAngelesLeague() {
  server.clock.setTime('2026-01-01T12:00:00-08:00');
  return createTestLeague(server, { cityId: CITY_IDS.losAngeles });
}

describe('the day count', () => {
  it.each([
    ['2026-01-01T23:59:59-08:00', 1],
    ['2026-01-02T00:00:00-08:00', 2],
    ['2026-03-08T23:59:59-07:00', 67],
    ['2026-03-09T00:00:00-07:00', 68],
    ['2026-04-10T23:59:59-07:00', 100],
  ])('at %s is %i', async (time, expectedDayNumber) => {
    const league = await createLosAngelesLeague();
    server.clock.setTime(time);

    const { season } = await getLeagueDetails(league);

    expect(season.dayNumber).toBe(expectedDayNumber);
  });
});

describe('the rollover job', () => {
  it.each([
    ['2026-04-10T23:59:59-07:00', ['active']],
    ['2026-04-11T00:00:00-07:00', ['archived', 'active']],
  ])(
    'at %s, after a daylight-saving change, leaves %j',
    async (time, expectedStatuses) => {
      const league = await createLosAngelesLeague();
      server.clock.setTime(time);

      await server.runJobs();

      expect(await listSeasonStatuses(league)).toEqual(expectedStatuses);
    },
  );

  it('follows a league that moves to another time zone', async () => {
    const league = await createLosAngelesLeague();
    await league.commissioner.api
      .patch(`/leagues/${league.id}`)
      .send({ cityId: CITY_IDS.tokyo });
    server.clock.setTime('2026-04-11T00:00:00+09:00');

    await server.runJobs();

    expect(await listSeasonStatuses(league)).toEqual(['archived', 'active']);
  });

  it('reaches season 3, day 51 after 250 days of downtime', async () => {
    const league = await createLosAngelesLeague();
    server.clock.advanceBy(250 * DAY_MS);

    await server.runJobs();

    const { season } = await getLeagueDetails(league);
    expect(season).toMatchObject({ number: 3, dayNumber: 51 });
    expect(await listSeasonStatuses(league)).toEqual([
      'archived',
      'archived',
      'active',
    ]);
  });

  it('tells the members', async () => {
    const league = await createTestLeague(server);
    server.clock.advanceBy(100 * DAY_MS);
    const socket = await connectTestSocket(server, league.commissioner);
    await socket.subscribe(`league:${league.id}`);

    await server.runJobs();

    const event = await socket.waitForEvent('league.updated');
    expect(event.leagueId).toBe(league.id);
  });

  it('creates one season when it races the start of a session', async () => {
    const league = await createTestLeague(server);
    server.clock.advanceBy(100 * DAY_MS);

    await Promise.all([
      server.app.get(SeasonsService).rollOverSeasons(server.clock.now()),
      startTestSession(league),
    ]);

    expect(await listSeasonStatuses(league)).toEqual(['archived', 'active']);
  });
});

describe('two servers that run the jobs at once', () => {
  it('write each season and each month once', async () => {
    const secondServer = await startSecondServer(server);
    const league = await createLosAngelesLeague();
    server.clock.advanceBy(250 * DAY_MS);

    await Promise.all([server.runJobs(), secondServer.runJobs()]);

    const where = { leagueId: league.id };
    expect(await server.manager.countBy(Season, where)).toBe(3);
    expect(await server.manager.countBy(FishOutcome, where)).toBe(8);
  });
});
