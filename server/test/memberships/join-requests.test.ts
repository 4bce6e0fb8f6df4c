import { describe, expect, it } from 'vitest';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  getLeagueDetails,
  type TestLeague,
  type TestMember,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

function sendJoinRequest(user: TestUser, target: object) {
  return user.api.post('/join-requests').send(target);
}

function answerRequest(
  league: TestLeague,
  requester: TestMember,
  answer: string,
) {
  return league.commissioner.api.post(
    `/memberships/${requester.membershipId}/${answer}`,
  );
}

function withdrawRequest(requester: TestMember) {
  return requester.api.delete(`/join-requests/${requester.membershipId}`);
}

async function listPendingMembers({ id, commissioner }: TestLeague) {
  const { body } = await commissioner.api.get(`/leagues/${id}/pending-members`);
  return body;
}

describe('requesting a seat', () => {
  it('shows the request to the commissioner', async () => {
    const league = await createTestLeague(server);
    const user = await createTestUser(server);

    await sendJoinRequest(user, { inviteCode: league.inviteCode });

    expect(await listPendingMembers(league)).toMatchObject([
      { userId: user.id },
    ]);
  });

  it('lists the request for its sender', async () => {
    const league = await createTestLeague(server);
    const requester = await addPendingMember(server, league);

    const { body } = await requester.api.get('/join-requests');

    expect(body).toMatchObject([
      { status: 'pending', league: { id: league.id } },
    ]);
  });

  it('accepts a pasted link in lower case', async () => {
    const league = await createTestLeague(server);
    const { inviteUrl } = await getLeagueDetails(league);

    const { body } = await sendJoinRequest(await createTestUser(server), {
      inviteCode: inviteUrl.toLowerCase(),
    });

    expect(body.league.id).toBe(league.id);
  });

  it.each(['ZZZZZZ', 'not a code'])(
    'answers "No league found" to %j',
    async inviteCode => {
      const response = await sendJoinRequest(await createTestUser(server), {
        inviteCode,
      });

      expect(response).toMatchObject({
        status: 404,
        body: { message: 'No league found' },
      });
    },
  );

  it.each([
    { isPublic: true, expectedStatus: 201 },
    { isPublic: false, expectedStatus: 404 },
  ])(
    'answers $expectedStatus to a league id when isPublic is $isPublic',
    async ({ isPublic, expectedStatus }) => {
      const league = await createTestLeague(server, { isPublic });

      const response = await sendJoinRequest(await createTestUser(server), {
        leagueId: league.id,
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('notifies the commissioner once of parallel requests', async () => {
    const league = await createTestLeague(server);
    const user = await createTestUser(server);

    await Promise.all([
      addPendingMember(server, league, user),
      addPendingMember(server, league, user),
    ]);

    const { body } = await league.commissioner.api.get('/notifications');
    expect(body.items).toMatchObject([{ kind: 'joinRequested' }]);
  });

  it('leaves a member active', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    const { body } = await sendJoinRequest(member, {
      inviteCode: league.inviteCode,
    });

    expect(body.status).toBe('active');
  });

  it('reuses the membership after a decline', async () => {
    const league = await createTestLeague(server);
    const requester = await addPendingMember(server, league);
    await answerRequest(league, requester, 'decline').expect(204);

    const { body } = await sendJoinRequest(requester, {
      inviteCode: league.inviteCode,
    });

    expect(body).toMatchObject({
      membershipId: requester.membershipId,
      status: 'pending',
    });
  });
});

describe('withdrawing a request', () => {
  it('removes it from the commissioner’s list', async () => {
    const league = await createTestLeague(server);

    await withdrawRequest(await addPendingMember(server, league));

    expect(await listPendingMembers(league)).toEqual([]);
  });

  it('is refused after an approval', async () => {
    const member = await addTestMember(server, await createTestLeague(server));

    const { body } = await withdrawRequest(member);

    expect(body.code).toBe('JOIN_REQUEST_CLOSED');
  });

  it.each(['get', 'delete'] as const)(
    'does not let another user %s it',
    async method => {
      const { membershipId } = await addPendingMember(
        server,
        await createTestLeague(server),
      );
      const stranger = await createTestUser(server);

      const response = await stranger.api[method](
        `/join-requests/${membershipId}`,
      );

      expect(response.status).toBe(404);
    },
  );
});

describe.each([
  { answer: 'approve', status: 'active', memberCount: 2, kind: 'joinApproved' },
  {
    answer: 'decline',
    status: 'removed',
    memberCount: 1,
    kind: 'joinDeclined',
  },
])('answering with $answer', ({ answer, status, memberCount, kind }) => {
  it(`leaves a member list of ${memberCount}`, async () => {
    const league = await createTestLeague(server);

    await answerRequest(league, await addPendingMember(server, league), answer);

    const { body } = await league.commissioner.api.get(
      `/leagues/${league.id}/members`,
    );
    expect(body).toHaveLength(memberCount);
  });

  it('reaches the waiting player live', async () => {
    const league = await createTestLeague(server);
    const requester = await addPendingMember(server, league);
    const socket = await connectTestSocket(server, requester);

    await answerRequest(league, requester, answer);

    const event = await socket.waitForEvent('membership.updated');
    expect(event).toMatchObject({ leagueId: league.id, status });
  });

  it('notifies the player once when it is repeated', async () => {
    const league = await createTestLeague(server);
    const requester = await addPendingMember(server, league);
    await answerRequest(league, requester, answer);

    await answerRequest(league, requester, answer).expect(204);

    const { body } = await requester.api.get('/notifications');
    expect(body.items).toMatchObject([{ kind }]);
  });
});

it('refuses to approve a withdrawn request', async () => {
  const league = await createTestLeague(server);
  const requester = await addPendingMember(server, league);
  await withdrawRequest(requester);

  const { body } = await answerRequest(league, requester, 'approve');

  expect(body.code).toBe('JOIN_REQUEST_CLOSED');
});

it('lists the commissioner first, then approved members by name', async () => {
  const league = await createTestLeague(server);
  for (const displayName of ['Zoe', 'adam']) {
    await addTestMember(
      server,
      league,
      await createTestUser(server, { displayName }),
    );
  }

  const { body } = await league.commissioner.api.get(
    `/leagues/${league.id}/members`,
  );

  expect(body).toMatchObject([
    { isCommissioner: true },
    { displayName: 'adam' },
    { displayName: 'Zoe' },
  ]);
});
