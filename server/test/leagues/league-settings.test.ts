import { describe, expect, it } from 'vitest';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  getLeagueDetails,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  startTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { CITY_IDS, createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

function editLeague(league: TestLeague, fields: object) {
  return league.commissioner.api.patch(`/leagues/${league.id}`).send(fields);
}

function handOverLeague(league: TestLeague, membershipId: string) {
  return league.commissioner.api
    .put(`/leagues/${league.id}/commissioner`)
    .send({ membershipId });
}

function closeLeague(league: TestLeague) {
  return league.commissioner.api.delete(`/leagues/${league.id}`);
}

async function joinAsNewUser(inviteCode: string) {
  const user = await createTestUser(server);
  return user.api.post('/join-requests').send({ inviteCode });
}

describe('editing a league', () => {
  it('changes only the fields that are sent', async () => {
    const league = await createTestLeague(server, { buyIn: 2000 });

    const { body } = await editLeague(league, {
      name: 'Friday Game',
      isPublic: true,
    });

    expect(body).toMatchObject({
      name: 'Friday Game',
      isPublic: true,
      buyIn: 2000,
    });
  });

  it('takes the time zone of a new city', async () => {
    const league = await createTestLeague(server);

    const { body } = await editLeague(league, { cityId: CITY_IDS.berlin });

    expect(body.timeZone).toBe('Europe/Berlin');
  });

  it('keeps the whole units of the buy-in when the currency changes', async () => {
    const league = await createTestLeague(server, { buyIn: 2000 });

    const { body } = await editLeague(league, { currency: 'KWD' });

    expect(body.buyIn).toBe(20_000);
  });

  it('refuses a new currency once the league has a session', async () => {
    const league = await createTestLeague(server);
    await startTestSession(league);

    const { body } = await editLeague(league, { currency: 'EUR' });

    expect(body.code).toBe('CURRENCY_LOCKED');
  });

  it('accepts the unchanged currency once the league has a session', async () => {
    const league = await createTestLeague(server, { currency: 'USD' });
    await startTestSession(league);

    const { body } = await editLeague(league, { currency: 'USD', buyIn: 5000 });

    expect(body.buyIn).toBe(5000);
  });

  it('tells the members', async () => {
    const league = await createTestLeague(server);
    const socket = await connectTestSocket(
      server,
      await addTestMember(server, league),
    );
    await socket.subscribe(`league:${league.id}`);

    await editLeague(league, { name: 'Friday Game' });

    const event = await socket.waitForEvent('league.updated');
    expect(event.leagueId).toBe(league.id);
  });
});

describe('replacing the invite code', () => {
  it('stops the old code from working', async () => {
    const league = await createTestLeague(server);
    await league.commissioner.api.post(`/leagues/${league.id}/invite-code`);

    const response = await joinAsNewUser(league.inviteCode);

    expect(response.status).toBe(404);
  });

  it('returns a code that works', async () => {
    const league = await createTestLeague(server);
    const { body } = await league.commissioner.api.post(
      `/leagues/${league.id}/invite-code`,
    );

    const response = await joinAsNewUser(body.inviteCode);

    expect(response.body.league.id).toBe(league.id);
  });
});

describe('handing over the role', () => {
  it('swaps who is the commissioner', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    const { body } = await handOverLeague(league, member.membershipId);

    const successorView = await getLeagueDetails(league, member);
    expect(body.isCommissioner).toBe(false);
    expect(successorView.isCommissioner).toBe(true);
  });

  it('notifies the new commissioner', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    await handOverLeague(league, member.membershipId);

    const { body } = await member.api.get('/notifications');
    expect(body.items).toContainEqual(
      expect.objectContaining({ kind: 'commissionerAssigned' }),
    );
  });

  it.each([
    [
      'a pending player',
      (league: TestLeague) => addPendingMember(server, league),
    ],
    ['a guest', (league: TestLeague) => createTestGuest(league)],
    [
      'a member of another league',
      async () => (await createTestLeague(server)).commissioner,
    ],
  ])('refuses %s', async (_description, createSuccessor) => {
    const league = await createTestLeague(server);
    const successor = await createSuccessor(league);

    const { body } = await handOverLeague(league, successor.membershipId);

    expect(body.code).toBe('NOT_A_MEMBER');
  });

  it('refuses one of a hand-over and the successor’s leaving when they race', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    const responses = await Promise.all([
      handOverLeague(league, member.membershipId),
      member.api.delete(`/memberships/${member.membershipId}`),
    ]);

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  });
});

describe('closing a league', () => {
  it('removes it from its last member’s list', async () => {
    const league = await createTestLeague(server);

    await closeLeague(league);

    const { body } = await league.commissioner.api.get('/leagues');
    expect(body).toEqual([]);
  });

  it('stops its code from working', async () => {
    const league = await createTestLeague(server);
    await closeLeague(league);

    const response = await joinAsNewUser(league.inviteCode);

    expect(response.status).toBe(404);
  });

  it('ends its pending requests', async () => {
    const league = await createTestLeague(server);
    const requester = await addPendingMember(server, league);

    await closeLeague(league);

    const { body } = await requester.api.get('/join-requests');
    expect(body).toEqual([]);
  });

  it('is refused while it has other members', async () => {
    const league = await createTestLeague(server);
    await addTestMember(server, league);

    const { body } = await closeLeague(league);

    expect(body.code).toBe('HAND_OVER_REQUIRED');
  });
});
