import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import { Session } from '../../src/sessions/session.entity.js';
import {
  createTestLeague,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestTable,
  lockTestSession,
  playTestSession,
  type TestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function playEvenSession(league: TestLeague): Promise<TestSession> {
  return playTestSession(server, league, [
    { player: league.commissioner, net: 0 },
  ]);
}

describe('GET /leagues/:leagueId/sessions', () => {
  it('summarizes a locked session for the viewer', async () => {
    const { league, session, commissioner, member } =
      await createTestTable(server);
    await lockTestSession(session, [
      { player: commissioner, net: 500 },
      { player: member, net: -500 },
    ]);

    const { body } = await member.api.get(`/leagues/${league.id}/sessions`);

    expect(body.items).toMatchObject([
      {
        playerCount: 2,
        winners: [{ displayName: commissioner.displayName }],
        viewerNet: -500,
      },
    ]);
  });

  it('omits the open session', async () => {
    const { league, member } = await createTestTable(server);

    const { body } = await member.api.get(`/leagues/${league.id}/sessions`);

    expect(body.items).toEqual([]);
  });

  it('continues with older sessions from nextCursor', async () => {
    const league = await createTestLeague(server);
    const { api } = league.commissioner;
    const path = `/leagues/${league.id}/sessions`;
    const olderSession = await playEvenSession(league);
    await playEvenSession(league);
    const firstPage = await api.get(path).query({ limit: 1 });

    const { body } = await api
      .get(path)
      .query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({
      items: [{ id: olderSession.id }],
      nextCursor: null,
    });
  });

  it('filters by seasonId', async () => {
    const league = await createTestLeague(server);
    const { id } = await playEvenSession(league);
    server.clock.advanceBy(100 * DAY_MS);
    await playEvenSession(league);
    const { seasonId } = await server.manager.findOneByOrFail(Session, { id });

    const { body } = await league.commissioner.api
      .get(`/leagues/${league.id}/sessions`)
      .query({ seasonId });

    expect(body.items).toMatchObject([{ id }]);
  });
});

describe('GET /sessions/:sessionId/recap', () => {
  it('lists the results with the highest net first', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await lockTestSession(session, [
      { player: commissioner, net: -500 },
      { player: member, net: 500 },
    ]);

    const { body } = await member.api.get(`/sessions/${session.id}/recap`);

    expect(body.results).toMatchObject([
      { userId: member.id, buyInTotal: 2000, cashOut: 2500 },
      { userId: commissioner.id, buyInTotal: 2000, cashOut: 1500 },
    ]);
  });

  it('refuses an open session', async () => {
    const { session, member } = await createTestTable(server);

    const { body } = await member.api.get(`/sessions/${session.id}/recap`);

    expect(body.code).toBe('SESSION_STILL_OPEN');
  });
});
