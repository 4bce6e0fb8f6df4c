import { describe, expect, it } from 'vitest';
import { ChallengeExpiryService } from '../../src/challenges/challenge-expiry.service.js';
import {
  addTestFriend,
  createTestBlock,
  createTestFriends,
} from '../support/friend-factories.js';
import {
  createTestChallenge,
  getLiveMatch,
  sendChallenge,
  startTestMatch,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

function answerChallenge(
  user: TestUser,
  challengeId: string,
  answer: 'accept' | 'decline' | 'cancel',
) {
  return user.api.post(`/challenges/${challengeId}/${answer}`);
}

describe('sending a challenge', () => {
  it('reaches the friend', async () => {
    const [user, friend] = await createTestFriends(server);
    const socket = await connectTestSocket(server, friend);

    const { id } = await createTestChallenge(user, friend);

    const { challenge } = await socket.waitForEvent('challenge.updated');
    expect(challenge).toMatchObject({
      id,
      status: 'pending',
      challenger: { displayName: user.displayName },
    });
  });

  it('is listed for a friend who was offline', async () => {
    const [user, friend] = await createTestFriends(server);
    const challenge = await createTestChallenge(user, friend);

    const response = await friend.api.get('/challenges');

    expect(response.body).toEqual([challenge]);
  });

  it('announces a repeated request once', async () => {
    const [user, friend] = await createTestFriends(server);
    const socket = await connectTestSocket(server, friend);
    const { id } = await createTestChallenge(user, friend);

    await sendChallenge(user, friend, id).expect(200);

    await socket.flushEvents(server);
    expect(socket.listEvents('challenge.updated')).toHaveLength(1);
  });

  it("replaces the user's pending challenge", async () => {
    const [user, friend] = await createTestFriends(server);
    await createTestChallenge(user, friend);

    const secondChallenge = await createTestChallenge(
      user,
      await addTestFriend(server, user),
    );

    const response = await user.api.get('/challenges');
    expect(response.body).toEqual([secondChallenge]);
  });

  it('refuses a stranger', async () => {
    const [user, stranger] = [
      await createTestUser(server),
      await createTestUser(server),
    ];

    const response = await sendChallenge(user, stranger);

    expect(response.body.code).toBe('NOT_FRIENDS');
  });

  it('refuses a friend who is in a match', async () => {
    const [, busyPlayer] = await startTestMatch(server);
    const user = await addTestFriend(server, busyPlayer);

    const response = await sendChallenge(user, busyPlayer);

    expect(response.body.code).toBe('OPPONENT_BUSY');
  });

  it('refuses a challenger who is in a match', async () => {
    const [busyPlayer] = await startTestMatch(server);
    const friend = await addTestFriend(server, busyPlayer);

    const response = await sendChallenge(busyPlayer, friend);

    expect(response.body.code).toBe('ALREADY_IN_MATCH');
  });

  it('makes one match of crossed challenges', async () => {
    const [user, friend] = await createTestFriends(server);

    const challenges = await Promise.all([
      createTestChallenge(user, friend),
      createTestChallenge(friend, user),
    ]);

    const [first, second] = await Promise.all(
      challenges.map(({ id }) => user.api.get(`/challenges/${id}`)),
    );
    expect(first.body).toMatchObject({
      status: 'accepted',
      matchId: expect.any(String),
    });
    expect(second.body).toMatchObject({
      status: 'accepted',
      matchId: first.body.matchId,
    });
  });
});

describe('answering a challenge', () => {
  it('starts a match with 1,000 chips each and blinds of 10/20', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);

    const response = await answerChallenge(friend, id, 'accept');

    const { view } = await getLiveMatch({
      api: user.api,
      matchId: response.body.matchId,
    });
    expect(view.hand).toMatchObject({
      startingStacks: [1000, 1000],
      smallBlind: 10,
      bigBlind: 20,
    });
  });

  it.each([
    { answer: 'accept', expectedStatus: 'accepted' },
    { answer: 'decline', expectedStatus: 'declined' },
  ] as const)(
    'tells the challenger that it was $expectedStatus',
    async ({ answer, expectedStatus }) => {
      const [user, friend] = await createTestFriends(server);
      const socket = await connectTestSocket(server, user);
      const { id } = await createTestChallenge(user, friend);

      await answerChallenge(friend, id, answer);

      const event = await socket.waitForEvent(
        'challenge.updated',
        ({ challenge }) => challenge.status !== 'pending',
      );
      expect(event.challenge.status).toBe(expectedStatus);
    },
  );

  it('returns the same match when accepted twice', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);

    const [first, second] = await Promise.all([
      answerChallenge(friend, id, 'accept'),
      answerChallenge(friend, id, 'accept'),
    ]);

    expect(first.status).toBe(200);
    expect(second.body).toEqual(first.body);
  });

  it('starts one match when a user accepts two challenges at once', async () => {
    const [user, friend] = await createTestFriends(server);
    const challenges = [
      await createTestChallenge(friend, user),
      await createTestChallenge(await addTestFriend(server, user), user),
    ];

    const responses = await Promise.all(
      challenges.map(({ id }) => answerChallenge(user, id, 'accept')),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  it('does not let the challenger accept', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);

    const response = await answerChallenge(user, id, 'accept');

    expect(response.status).toBe(404);
  });

  it('refuses to accept a cancelled challenge', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);
    await answerChallenge(user, id, 'cancel');

    const response = await answerChallenge(friend, id, 'accept');

    expect(response.body.code).toBe('CHALLENGE_CLOSED');
  });

  it('refuses to accept after a block', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);
    await createTestBlock(user, friend);

    const response = await answerChallenge(friend, id, 'accept');

    expect(response.body.code).toBe('NOT_FRIENDS');
  });

  it('stays accepted when the cancellation comes too late', async () => {
    const [user, friend] = await createTestFriends(server);
    const { id } = await createTestChallenge(user, friend);
    await answerChallenge(friend, id, 'accept');

    const response = await answerChallenge(user, id, 'cancel');

    expect(response.body.status).toBe('accepted');
  });
});

describe('expiry', () => {
  it.each([
    { ageMs: 59_999, expectedStatus: 200 },
    { ageMs: 60_000, expectedStatus: 409 },
  ])(
    'answers $expectedStatus to an acceptance after $ageMs ms',
    async ({ ageMs, expectedStatus }) => {
      const [user, friend] = await createTestFriends(server);
      const { id } = await createTestChallenge(user, friend);
      server.clock.advanceBy(ageMs);

      const response = await answerChallenge(friend, id, 'accept');

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('tells the challenger', async () => {
    const [user, friend] = await createTestFriends(server);
    const socket = await connectTestSocket(server, user);
    await createTestChallenge(user, friend);
    server.clock.advanceBy(60_000);

    await server.app.get(ChallengeExpiryService).expireChallenges();

    const event = await socket.waitForEvent(
      'challenge.updated',
      ({ challenge }) => challenge.status !== 'pending',
    );
    expect(event.challenge.status).toBe('expired');
  });
});
