import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { OPERATIONS } from '../api/support/operations.js';
import {
  addPendingMember,
  addTestMember,
  removeTestMember,
} from '../support/league-factories.js';
import {
  createTestEntry,
  createTestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

type Route = [
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  body?: object,
];

const IMPORT_REQUEST = {
  id: randomUUID(),
  fileName: 'history.csv',
  text: 'Date,Player,Net',
  options: {},
};

const ENTRY_REQUEST = {
  id: randomUUID(),
  membershipId: randomUUID(),
  type: 'buyin',
  amount: 2000,
};

const MEMBER_ROUTES: Route[] = [
  ['get', '/leagues/{leagueId}'],
  ['get', '/leagues/{leagueId}/members'],
  ['get', '/leagues/{leagueId}/standings'],
  ['get', '/leagues/{leagueId}/all-time-standings'],
  ['get', '/leagues/{leagueId}/seasons'],
  ['get', '/leagues/{leagueId}/seasons/{seasonId}'],
  ['get', '/leagues/{leagueId}/fish'],
  ['get', '/leagues/{leagueId}/sessions'],
  ['get', '/leagues/{leagueId}/guests'],
  ['get', '/leagues/{leagueId}/export'],
  ['get', '/leagues/{leagueId}/messages'],
  ['get', '/leagues/{leagueId}/messages/unread'],
  ['post', '/leagues/{leagueId}/messages', { id: randomUUID(), text: 'Hi' }],
  ['delete', '/leagues/{leagueId}/messages/{messageId}'],
  ['put', '/leagues/{leagueId}/messages/{messageId}/like', { isLiked: true }],
  ['put', '/leagues/{leagueId}/messages/{messageId}/read'],
  ['get', '/sessions/{sessionId}'],
  ['get', '/sessions/{sessionId}/recap'],
  ['get', '/sessions/{sessionId}/history'],
  ['get', '/sessions/{sessionId}/entries'],
  ['post', '/sessions/{sessionId}/entries', ENTRY_REQUEST],
  [
    'patch',
    '/sessions/{sessionId}/entries/{entryId}',
    { editId: randomUUID(), amount: 3000 },
  ],
  ['delete', '/sessions/{sessionId}/entries/{entryId}'],
];

const COMMISSIONER_ROUTES: Route[] = [
  ['patch', '/leagues/{leagueId}', { name: 'Friday Game' }],
  ['delete', '/leagues/{leagueId}'],
  ['post', '/leagues/{leagueId}/invite-code'],
  ['put', '/leagues/{leagueId}/commissioner', { membershipId: randomUUID() }],
  ['get', '/leagues/{leagueId}/pending-members'],
  ['post', '/leagues/{leagueId}/sessions', { id: randomUUID() }],
  [
    'post',
    '/leagues/{leagueId}/guests',
    { id: randomUUID(), displayName: 'Ray' },
  ],
  [
    'post',
    '/leagues/{leagueId}/guests/{guestId}/link',
    { membershipId: randomUUID() },
  ],
  ['get', '/leagues/{leagueId}/imports/latest'],
  ['post', '/leagues/{leagueId}/imports/preview', IMPORT_REQUEST],
  ['post', '/leagues/{leagueId}/imports', IMPORT_REQUEST],
  ['delete', '/leagues/{leagueId}/imports/{importId}'],
  ['post', '/memberships/{membershipId}/approve'],
  ['post', '/memberships/{membershipId}/decline'],
  ['delete', '/memberships/{membershipId}'],
  ['post', '/sessions/{sessionId}/balance', { revision: 1 }],
  ['post', '/sessions/{sessionId}/end', { revision: 1 }],
];

const LEAGUE_ROUTES = [...MEMBER_ROUTES, ...COMMISSIONER_ROUTES];

// Every request below is refused, so the tests can share one league.
const server = await startTestServer();
const { league, session, member } = await createTestTable(server);
const entry = await createTestEntry(session, member);
const { membershipId } = await addPendingMember(server, league);
const nonMembers = {
  'a stranger': await createTestUser(server),
  'a pending player': await addPendingMember(server, league),
  'a removed member': await addTestMember(server, league),
};
await removeTestMember(league, nonMembers['a removed member']);

function sendRequest(user: TestUser, [method, path, body]: Route) {
  const url = path
    .replace('{leagueId}', league.id)
    .replace('{membershipId}', membershipId)
    .replace('{sessionId}', session.id)
    .replace('{entryId}', entry.id)
    .replace(/{\w+}/g, () => randomUUID());
  return user.api[method](url).send(body);
}

describe.each(Object.entries(nonMembers))('%s', (_description, user) => {
  it.each(LEAGUE_ROUTES)('finds nothing at %s %s', async (...route) => {
    const response = await sendRequest(user, route);

    expect(response).toMatchObject({
      status: 404,
      body: {
        code: expect.toBeOneOf(['LEAGUE_NOT_FOUND', 'SESSION_NOT_FOUND']),
      },
    });
  });

  it.each([
    ['league', league.id],
    ['session', session.id],
  ])('cannot subscribe to the %s channel', async (channelKind, id) => {
    const socket = await connectTestSocket(server, user);

    const replyType = await socket.subscribe(`${channelKind}:${id}`);

    expect(replyType).toBe('refused');
  });
});

describe('a member who is not the commissioner', () => {
  it.each(COMMISSIONER_ROUTES)('is forbidden to %s %s', async (...route) => {
    const response = await sendRequest(member, route);

    expect(response.status).toBe(403);
  });
});

it('covers every route of a league, membership or session in openapi.json', () => {
  const documentedRoutes = OPERATIONS.filter(({ path }) =>
    /^\/(leagues|memberships|sessions)\/{/.test(path),
  ).map(({ method, path }) => `${method} ${path}`);

  const testedRoutes = LEAGUE_ROUTES.map(
    ([method, path]) => `${method} ${path}`,
  );

  expect(testedRoutes.sort()).toEqual(documentedRoutes.sort());
});
