import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import {
  lockTestSession,
  playTestSession,
  startTestSession,
} from '../support/session-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe('removing a member', () => {
  it.each([
    ['the same server', async () => server],
    ['a second server', () => startSecondServer(server)],
  ])(
    'ends league and session events on %s',
    async (_description, getSocketServer) => {
      const league = await createTestLeague(server);
      const member = await addTestMember(server, league);
      const session = await startTestSession(league);
      const socket = await connectTestSocket(await getSocketServer(), member);
      const replyTypes = [
        await socket.subscribe(`league:${league.id}`),
        await socket.subscribe(`session:${session.id}`),
      ];

      await removeTestMember(league, member);
      await lockTestSession(session, [{ player: league.commissioner, net: 0 }]);
      await socket.flushEvents(server);

      expect(replyTypes).toEqual(['subscribed', 'subscribed']);
      expect(socket.listEvents()).toMatchObject([
        { type: 'membership.updated', status: 'removed' },
      ]);
    },
  );

  it('keeps their results in the standings', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await playTestSession(server, league, [
      { player: member, net: 500 },
      { player: league.commissioner, net: -500 },
    ]);

    await removeTestMember(league, member);

    const { body } = await league.commissioner.api.get(
      `/leagues/${league.id}/standings`,
    );
    expect(body[0]).toMatchObject({
      displayName: member.displayName,
      net: 500,
    });
  });

  it('makes them wait for approval to rejoin', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await removeTestMember(league, member);

    const { body } = await member.api
      .post('/join-requests')
      .send({ inviteCode: league.inviteCode });

    expect(body.status).toBe('pending');
  });

  it('hides the league behind their old join request', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);
    await removeTestMember(league, member);

    const response = await member.api.get(
      `/join-requests/${member.membershipId}`,
    );

    expect(response.status).toBe(404);
  });
});

describe('leaving a league', () => {
  it('removes it from the member’s list', async () => {
    const member = await addTestMember(server, await createTestLeague(server));

    await member.api.delete(`/memberships/${member.membershipId}`);

    const { body } = await member.api.get('/leagues');
    expect(body).toEqual([]);
  });

  it('is refused to the commissioner', async () => {
    const league = await createTestLeague(server);
    const { commissioner } = league;
    await addTestMember(server, league);

    const { body } = await commissioner.api.delete(
      `/memberships/${commissioner.membershipId}`,
    );

    expect(body.code).toBe('HAND_OVER_REQUIRED');
  });
});
