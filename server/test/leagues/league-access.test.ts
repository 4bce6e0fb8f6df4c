import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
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
];

const LEAGUE_ROUTES = [...MEMBER_ROUTES, ...COMMISSIONER_ROUTES];

// Every request below is refused, so the tests can share one league.
const server = await startTestServer();
const league = await createTestLeague(server);
const member = await addTestMember(server, league);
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
    .replace(/{\w+}/g, () => randomUUID());
  return user.api[method](url).send(body);
}

describe.each(Object.entries(nonMembers))('%s', (_description, user) => {
  it.each(LEAGUE_ROUTES)('finds no league at %s %s', async (...route) => {
    const response = await sendRequest(user, route);

    expect(response).toMatchObject({
      status: 404,
      body: { code: 'LEAGUE_NOT_FOUND' },
    });
  });

  it('cannot subscribe to the league channel', async () => {
    const socket = await connectTestSocket(server, user);

    const replyType = await socket.subscribe(`league:${league.id}`);

    expect(replyType).toBe('refused');
  });
});

describe('a member who is not the commissioner', () => {
  it.each(COMMISSIONER_ROUTES)('is forbidden to %s %s', async (...route) => {
    const response = await sendRequest(member, route);

    expect(response.status).toBe(403);
  });
});

it('covers every route of a league or a membership in openapi.json', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths)
    .filter(([path]) => /^\/(leagues|memberships)\/{/.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method} ${path}`),
    );

  const testedRoutes = LEAGUE_ROUTES.map(
    ([method, path]) => `${method} ${path}`,
  );

  expect(testedRoutes.sort()).toEqual(documentedRoutes.sort());
});
