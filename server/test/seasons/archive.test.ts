import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import {
  createTestLeague,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  lockTestSession,
  playTestSession,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function listSeasons(league: TestLeague, query: object = {}) {
  const { body } = await league.commissioner.api
    .get(`/leagues/${league.id}/seasons`)
    .query(query)
    .expect(200);
  return body;
}

async function advanceDays(dayCount: number) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await server.runJobs();
}

describe('the archive', () => {
  it('is empty during season 1', async () => {
    const { items } = await listSeasons(await createTestLeague(server));

    expect(items).toEqual([]);
  });

  it('lists a season without sessions with no champion', async () => {
    const league = await createTestLeague(server);
    await advanceDays(100);

    const { items } = await listSeasons(league);

    expect(items).toMatchObject([
      { number: 1, sessionCount: 0, champions: [] },
    ]);
  });

  it('names everyone tied for the highest net as champion', async () => {
    const league = await createTestLeague(server);
    await playTestSession(server, league, [
      { player: await createTestGuest(league, 'Ada'), net: 500 },
      { player: await createTestGuest(league, 'Ben'), net: 500 },
      { player: league.commissioner, net: -1000 },
    ]);
    await advanceDays(100);

    const { items } = await listSeasons(league);

    expect(items[0].champions).toMatchObject([
      { displayName: 'Ada' },
      { displayName: 'Ben' },
    ]);
  });

  it('keeps a season’s final standings after later sessions', async () => {
    const league = await createTestLeague(server);
    const outcomes = [
      { player: await createTestGuest(league), net: 500 },
      { player: league.commissioner, net: -500 },
    ];
    await playTestSession(server, league, outcomes);
    await advanceDays(100);
    await playTestSession(server, league, outcomes);
    const { items } = await listSeasons(league);

    const { body } = await league.commissioner.api.get(
      `/leagues/${league.id}/seasons/${items[0].id}`,
    );

    expect(body.standings).toMatchObject([{ net: 500 }, { net: -500 }]);
  });

  it('does not serve the season of another league', async () => {
    const league = await createTestLeague(server);
    const otherLeague = await createTestLeague(server);
    await advanceDays(100);
    const { items } = await listSeasons(otherLeague);

    const response = await league.commissioner.api.get(
      `/leagues/${league.id}/seasons/${items[0].id}`,
    );

    expect(response.status).toBe(404);
  });

  it('continues with older seasons on the next page', async () => {
    const league = await createTestLeague(server);
    await advanceDays(200);
    const { nextCursor } = await listSeasons(league, { limit: 1 });

    const page = await listSeasons(league, { cursor: nextCursor });

    expect(page).toMatchObject({ items: [{ number: 1 }], nextCursor: null });
  });
});

describe('a session that is open across the end of a season', () => {
  async function startOvernightSession() {
    const league = await createTestLeague(server);
    await advanceDays(99);
    const session = await startTestSession(league);
    await advanceDays(0.5);
    return { league, session };
  }

  it('makes the archived season provisional', async () => {
    const { league } = await startOvernightSession();

    const { items } = await listSeasons(league);

    expect(items).toMatchObject([{ isProvisional: true, sessionCount: 0 }]);
  });

  it('counts in the season in which it started', async () => {
    const { league, session } = await startOvernightSession();

    await lockTestSession(session, [
      { player: league.commissioner, net: 500 },
      { player: await createTestGuest(league), net: -500 },
    ]);

    const { items } = await listSeasons(league);
    const { body: currentStandings } = await league.commissioner.api.get(
      `/leagues/${league.id}/standings`,
    );
    expect(items).toMatchObject([
      { isProvisional: false, sessionCount: 1, champions: [{ net: 500 }] },
    ]);
    expect(currentStandings).toEqual([]);
  });
});
