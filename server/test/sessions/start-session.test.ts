import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Session } from '../../src/sessions/session.entity.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import {
  createTestTable,
  getLedger,
  sendStartSession,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe('POST /leagues/:leagueId/sessions', () => {
  it('logs the league buy-in for each listed member', async () => {
    const league = await createTestLeague(server, { buyIn: 5000 });
    const member = await addTestMember(server, league);

    const session = await startTestSession(league, [member]);

    expect((await getLedger(session)).entries).toMatchObject([
      { membershipId: member.membershipId, type: 'buyin', amount: 5000 },
    ]);
  });

  it('makes one session from two concurrent starts', async () => {
    const league = await createTestLeague(server);

    const responses = await Promise.all([
      sendStartSession(league),
      sendStartSession(league),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await server.manager.countBy(Session, { leagueId: league.id })).toBe(
      1,
    );
  });

  it('logs the buy-ins of a replayed start once', async () => {
    const league = await createTestLeague(server);
    const id = randomUUID();
    const request = { id, membershipIds: [league.commissioner.membershipId] };
    await sendStartSession(league, request).expect(201);

    await sendStartSession(league, request).expect(201);

    expect((await getLedger({ id, league })).entries).toHaveLength(1);
  });

  it('starts nothing when a listed player is not a member', async () => {
    const league = await createTestLeague(server);
    const { membershipId } = await addPendingMember(server, league);

    await sendStartSession(league, { membershipIds: [membershipId] }).expect(
      404,
    );

    expect(await server.manager.countBy(Session, { leagueId: league.id })).toBe(
      0,
    );
  });

  it('keeps its buy-in when the league buy-in changes', async () => {
    const { league, session, commissioner } = await createTestTable(server);
    await commissioner.api
      .patch(`/leagues/${league.id}`)
      .send({ buyIn: 5000 })
      .expect(200);

    const { body } = await commissioner.api.get(`/sessions/${session.id}`);

    expect(body.buyIn).toBe(2000);
  });

  it('dates the session in the league time zone', async () => {
    const league = await createTestLeague(server);
    server.clock.setTime('2026-02-01T03:00:00Z');

    const { body } = await sendStartSession(league);

    expect(body.localDate).toBe('2026-01-31');
  });

  it('publishes session.started on the league channel', async () => {
    const league = await createTestLeague(server);
    const socket = await connectTestSocket(server, league.commissioner);
    await socket.subscribe(`league:${league.id}`);

    const session = await startTestSession(league);

    expect(await socket.waitForEvent('session.started')).toMatchObject({
      sessionId: session.id,
    });
  });

  it('notifies the other members', async () => {
    const { session, member } = await createTestTable(server);

    const { body } = await member.api.get('/notifications');

    expect(body.items).toContainEqual(
      expect.objectContaining({
        kind: 'sessionStarted',
        link: `homefelt://sessions/${session.id}`,
      }),
    );
  });
});
