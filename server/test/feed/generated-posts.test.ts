import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/clock/durations.js';
import type { StatVisibility } from '../../src/users/user.entity.js';
import {
  createTestBadBeat,
  listFeedItems,
  postTestRecap,
  sendRecapPostState,
} from '../support/feed-factories.js';
import {
  createTestBlock,
  createTestFriendship,
} from '../support/friend-factories.js';
import {
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  createTestTable,
  playTestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

/** Plays a session with a buy-in of 2000. `friend` is the winner's friend outside the league. */
async function createLockedSession({ net = 1300, playerCount = 3 } = {}) {
  const league = await createTestLeague(server);
  const winner = league.commissioner;
  const loser = await addTestMember(server, league);
  const member = await addTestMember(server, league);
  const friend = await createTestUser(server);
  await createTestFriendship(winner, friend);
  const outcomes = [
    { player: winner, net },
    { player: loser, net: -net },
    { player: member, net: 0 },
  ].slice(0, playerCount);
  const session = await playTestSession(server, league, outcomes, { hours: 2 });
  return { league, sessionId: session.id, winner, loser, member, friend };
}

async function setVisibility(
  user: TestUser,
  statVisibility: StatVisibility,
): Promise<void> {
  await user.api.patch('/me/profile').send({ statVisibility }).expect(200);
}

describe('recaps', () => {
  it('starts with "Post to feed" off', async () => {
    const { sessionId, winner } = await createLockedSession();

    const response = await winner.api.get(`/feed/recaps/${sessionId}`);

    expect(response.body).toEqual({ isPosted: false });
    expect(await listFeedItems(winner, 'recap')).toEqual([]);
  });

  it('reports "Post to feed" as on after it is turned on twice', async () => {
    const { sessionId, winner } = await createLockedSession();
    await postTestRecap(winner, sessionId);
    await postTestRecap(winner, sessionId);

    const response = await winner.api.get(`/feed/recaps/${sessionId}`);

    expect(response.body).toEqual({ isPosted: true });
  });

  it('removes the post when "Post to feed" is turned off', async () => {
    const { sessionId, winner, member } = await createLockedSession();
    await postTestRecap(winner, sessionId);

    await sendRecapPostState(winner, sessionId, false).expect(204);

    expect(await listFeedItems(member, 'recap')).toEqual([]);
  });

  it('refuses the recap of an open session', async () => {
    const { session, member } = await createTestTable(server);

    const response = await sendRecapPostState(member, session.id);

    expect(response.body.code).toBe('SESSION_STILL_OPEN');
  });

  it('refuses a recap from outside the league', async () => {
    const { sessionId, friend } = await createLockedSession();

    const response = await sendRecapPostState(friend, sessionId);

    expect(response.status).toBe(404);
  });

  it('shows a member the dinner and the net, whatever the author’s setting', async () => {
    const { sessionId, winner, loser, member } = await createLockedSession({
      net: 1300,
    });
    await setVisibility(loser, 'me');

    await postTestRecap(loser, sessionId);

    expect(await listFeedItems(member, 'recap')).toMatchObject([
      { dinnerWinnerNames: [winner.displayName], authorResult: { net: -1300 } },
    ]);
  });

  it('shows a friend outside the league the duration, player count and the author’s net only', async () => {
    const { sessionId, winner, friend } = await createLockedSession({
      net: 1300,
    });

    await postTestRecap(winner, sessionId);

    expect(await listFeedItems(friend, 'recap')).toMatchObject([
      {
        durationMs: 2 * HOUR_MS,
        playerCount: 3,
        authorResult: { net: 1300 },
        dinnerWinnerNames: [],
        session: null,
      },
    ]);
  });

  it('applies a changed setting to an old recap', async () => {
    const { sessionId, winner, friend } = await createLockedSession();
    await postTestRecap(winner, sessionId);

    await setVisibility(winner, 'me');

    expect(await listFeedItems(friend, 'recap')).toMatchObject([
      { authorResult: { net: null, currency: null } },
    ]);
  });

  it.each([
    ['friends', null],
    ['everyone', 1300],
  ] as const)(
    'with two players and the opponent’s setting "%s", shows a friend the net %s',
    async (statVisibility, expectedNet) => {
      const { sessionId, winner, loser, friend } = await createLockedSession({
        net: 1300,
        playerCount: 2,
      });
      await setVisibility(loser, statVisibility);

      await postTestRecap(winner, sessionId);

      expect(await listFeedItems(friend, 'recap')).toMatchObject([
        { authorResult: { net: expectedNet } },
      ]);
    },
  );

  it('has no result for an author who did not play', async () => {
    const { sessionId, member } = await createLockedSession({ playerCount: 2 });

    await postTestRecap(member, sessionId);

    expect(await listFeedItems(member, 'recap')).toMatchObject([
      { authorResult: null },
    ]);
  });
});

describe('a session whose recap the loser and then the winner posted', () => {
  async function createSessionWithTwoRecaps() {
    const players = await createLockedSession();
    await postTestRecap(players.loser, players.sessionId);
    server.clock.advanceBy(MINUTE_MS);
    await postTestRecap(players.winner, players.sessionId);
    return players;
  }

  it.each([
    ['member', 'loser'],
    ['winner', 'winner'],
    ['friend', 'winner'],
  ] as const)(
    'shows the %s one recap, the %s’s',
    async (viewerRole, authorRole) => {
      const players = await createSessionWithTwoRecaps();

      const recaps = await listFeedItems(players[viewerRole], 'recap');

      expect(recaps).toMatchObject([
        { author: { id: players[authorRole].id } },
      ]);
    },
  );

  it('shows the later recap to a member who blocked the loser', async () => {
    const { winner, loser, member } = await createSessionWithTwoRecaps();

    await createTestBlock(member, loser);

    expect(await listFeedItems(member, 'recap')).toMatchObject([
      { author: { id: winner.id } },
    ]);
  });
});

describe('big wins', () => {
  it.each([
    [5999, 0],
    [6000, 1],
  ])(
    'with a buy-in of 2000, a net of %i makes %i cards',
    async (net, expectedCount) => {
      const { winner } = await createLockedSession({ net });

      expect(await listFeedItems(winner, 'bigWin')).toHaveLength(expectedCount);
    },
  );

  it('states the net in buy-ins and hours', async () => {
    const { friend } = await createLockedSession({ net: 10_400 });

    expect(await listFeedItems(friend, 'bigWin')).toMatchObject([
      { net: 10_400, currency: { code: 'USD' }, buyInMultiple: 5.2, hours: 2 },
    ]);
  });

  it.each([
    ['friend', 0],
    ['member', 1],
  ] as const)(
    'with the setting "me", shows the %s %i cards',
    async (viewerRole, expectedCount) => {
      const players = await createLockedSession({ net: 6000 });

      await setVisibility(players.winner, 'me');

      expect(await listFeedItems(players[viewerRole], 'bigWin')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('posts none for a guest', async () => {
    const league = await createTestLeague(server);

    await playTestSession(server, league, [
      { player: await createTestGuest(league), net: 6000 },
      { player: league.commissioner, net: -6000 },
    ]);

    expect(await listFeedItems(league.commissioner, 'bigWin')).toEqual([]);
  });

  it('pages past a card that would reveal the only opponent’s net', async () => {
    const { league, winner, loser, friend } = await createLockedSession();
    server.clock.advanceBy(MINUTE_MS);
    const badBeatId = await createTestBadBeat(winner);
    await playTestSession(server, league, [
      { player: winner, net: 6000 },
      { player: loser, net: -6000 },
    ]);

    const response = await friend.api.get('/feed').query({ limit: 1 });

    expect(response.body.items).toMatchObject([{ id: badBeatId }]);
  });
});

describe('achievements', () => {
  it.each([
    ['friends', 'friend', ['firstDinner', 'theHaul']],
    ['me', 'friend', ['firstDinner']],
    ['friends', 'member', ['firstDinner']],
    ['everyone', 'member', ['firstDinner', 'theHaul']],
    ['me', 'winner', ['firstDinner', 'theHaul']],
  ] as const)(
    'with the setting "%s", shows the %s %j',
    async (statVisibility, viewerRole, expectedCodes) => {
      const players = await createLockedSession({ net: 20_000 });
      await setVisibility(players.winner, statVisibility);

      const items = await listFeedItems(players[viewerRole], 'achievement');

      expect(
        items.map(item => 'badge' in item && item.badge.code).sort(),
      ).toEqual(expectedCodes);
    },
  );
});
