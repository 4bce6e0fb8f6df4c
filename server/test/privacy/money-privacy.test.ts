import { expect, it } from 'vitest';
import { Membership } from '../../src/memberships/membership.entity.js';
import { Session } from '../../src/sessions/session.entity.js';
import type { StatVisibility } from '../../src/users/user.entity.js';
import {
  createTestBadBeat,
  listFeedItems,
  postTestRecap,
} from '../support/feed-factories.js';
import {
  createTestFriendRequest,
  createTestFriendship,
} from '../support/friend-factories.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  removeTestMember,
  type TestLeague,
} from '../support/league-factories.js';
import { sendReport } from '../support/report-factories.js';
import {
  lockTestSession,
  startTestSession,
  type TestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import {
  createTestAdmin,
  createTestUser,
  type TestUser,
} from '../support/user-factories.js';
import { searchEvents, searchResponses } from './find-disclosures.js';

const server = await startTestServer();

const NET = 7_391_357;
/** The net, the cash-out of net + 2000 in minor or whole units, and the badge that such a win earns. */
const MONEY_PATTERN = /\b739[13]357\b|\b73,?9[13]3\.57\b|theHaul|The Haul/;

type Role =
  | 'stranger'
  | 'pending friend'
  | 'friend'
  | 'pending member'
  | 'active member'
  | 'removed member'
  | 'admin';

const PROFILE = '/users';
const FEED = '/feed';
const LEAGUE_SOURCES = ['/leagues', '/sessions', 'session events', FEED];

const EXPECTED_SOURCES: [Role, StatVisibility, string[]][] = [
  ['stranger', 'everyone', [PROFILE]],
  ['stranger', 'friends', []],
  ['stranger', 'me', []],
  ['pending friend', 'everyone', [PROFILE]],
  ['pending friend', 'friends', []],
  ['pending friend', 'me', []],
  ['friend', 'everyone', [PROFILE, FEED]],
  ['friend', 'friends', [PROFILE, FEED]],
  ['friend', 'me', []],
  ['pending member', 'everyone', [PROFILE]],
  ['pending member', 'friends', []],
  ['pending member', 'me', []],
  ['active member', 'everyone', [PROFILE, ...LEAGUE_SOURCES]],
  ['active member', 'friends', LEAGUE_SOURCES],
  ['active member', 'me', LEAGUE_SOURCES],
  ['removed member', 'everyone', [PROFILE]],
  ['removed member', 'friends', []],
  ['removed member', 'me', []],
  ['admin', 'everyone', [PROFILE]],
  ['admin', 'friends', []],
  ['admin', 'me', []],
];

/** Creates a user in `role` towards `league` and its commissioner. A removed member starts as an active one. */
async function createViewer(role: Role, league: TestLeague): Promise<TestUser> {
  const viewer = await createTestUser(server);
  switch (role) {
    case 'stranger':
      return viewer;
    case 'pending friend':
      await createTestFriendRequest(viewer, league.commissioner);
      return viewer;
    case 'friend':
      await createTestFriendship(viewer, league.commissioner);
      return viewer;
    case 'pending member':
      return addPendingMember(server, league, viewer);
    case 'active member':
    case 'removed member':
      return addTestMember(server, league, viewer);
    case 'admin':
      return createTestAdmin(server);
  }
}

/** The commissioner wins `NET` and posts about it, and a loser reports each post to the admins. */
async function playPublicizedWin(session: TestSession): Promise<void> {
  const winner = session.league.commissioner;
  const loser = await addTestMember(server, session.league);
  await lockTestSession(session, [
    { player: winner, net: NET },
    { player: loser, net: -4_000_000 },
    {
      player: await addTestMember(server, session.league),
      net: 4_000_000 - NET,
    },
  ]);
  await postTestRecap(winner, session.id);
  await createTestBadBeat(winner, { sessionId: session.id });

  for (const { id } of await listFeedItems(loser)) {
    await sendReport(loser, { kind: 'post', id }).expect(204);
  }
}

it.each(EXPECTED_SOURCES)(
  'shows the %s, under "%s", the player’s money only in %j',
  async (role, statVisibility, expectedSources) => {
    const player = await createTestUser(server, { statVisibility });
    const league = await createTestLeague(server, {
      commissioner: player,
      isPublic: true,
    });
    const session = await startTestSession(league);
    const viewer = await createViewer(role, league);
    const membership = await server.manager.findOneBy(Membership, {
      userId: viewer.id,
    });
    const socket = await connectTestSocket(server, viewer);
    for (const channel of [
      `league:${league.id}`,
      `session:${session.id}`,
      `user:${player.id}`,
    ]) {
      await socket.subscribe(channel);
    }
    if (role === 'removed member' && membership) {
      await removeTestMember(league, {
        ...viewer,
        membershipId: membership.id,
      });
    }

    await playPublicizedWin(session);

    await socket.flushEvents(server);
    const { seasonId } = await server.manager.findOneByOrFail(Session, {
      id: session.id,
    });
    const pathParameters = {
      userId: player.id,
      leagueId: league.id,
      sessionId: session.id,
      seasonId,
      membershipId: membership?.id,
    };
    const sources = [
      ...(await searchResponses(viewer, pathParameters, MONEY_PATTERN)),
      ...searchEvents(socket, MONEY_PATTERN),
    ];
    expect(sources.toSorted()).toEqual(expectedSources.toSorted());
  },
);
