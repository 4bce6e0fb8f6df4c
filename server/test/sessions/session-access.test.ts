import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addPendingMember,
  removeTestMember,
} from '../support/league-factories.js';
import {
  createTestEntry,
  createTestGuest,
  createTestTable,
  type TestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';
import type { TestUser } from '../support/user-factories.js';

const server = await startTestServer();

type Route = ['get' | 'post' | 'patch' | 'delete', string];

const COMMISSIONER_ROUTES: Route[] = [
  ['post', '/leagues/:leagueId/sessions'],
  ['post', '/leagues/:leagueId/guests'],
  ['post', '/leagues/:leagueId/guests/:guestId/link'],
  ['post', '/sessions/:sessionId/balance'],
  ['post', '/sessions/:sessionId/end'],
];

const MEMBER_ROUTES: Route[] = [
  ['get', '/leagues/:leagueId/sessions'],
  ['get', '/leagues/:leagueId/guests'],
  ['get', '/sessions/:sessionId'],
  ['get', '/sessions/:sessionId/recap'],
  ['get', '/sessions/:sessionId/history'],
  ['get', '/sessions/:sessionId/entries'],
  ['post', '/sessions/:sessionId/entries'],
  ['patch', '/sessions/:sessionId/entries/:entryId'],
  ['delete', '/sessions/:sessionId/entries/:entryId'],
];

/** Calls `route` on existing resources, with a body that every route accepts. */
async function getResponseStatus(
  { league, session, member }: TestTable,
  user: TestUser,
  [method, pattern]: Route,
): Promise<number> {
  const entry = await createTestEntry(session, member);
  const guest = await createTestGuest(league);
  const path = pattern
    .replace(':leagueId', league.id)
    .replace(':sessionId', session.id)
    .replace(':entryId', entry.id)
    .replace(':guestId', guest.membershipId);
  const body = {
    ...entry,
    id: randomUUID(),
    editId: randomUUID(),
    displayName: 'Uncle Lou',
  };
  const response = await user.api[method](path).send(body);
  return response.status;
}

describe('session access', () => {
  it.each([...MEMBER_ROUTES, ...COMMISSIONER_ROUTES])(
    'answers 404 to a non-member on %s %s',
    async (...route) => {
      const table = await createTestTable(server);
      const requester = await addPendingMember(server, table.league);

      expect(await getResponseStatus(table, requester, route)).toBe(404);
    },
  );

  it.each(COMMISSIONER_ROUTES)(
    'answers 403 to an ordinary member on %s %s',
    async (...route) => {
      const table = await createTestTable(server);

      expect(await getResponseStatus(table, table.member, route)).toBe(403);
    },
  );

  it('refuses the session channel to a non-member', async () => {
    const { league, session } = await createTestTable(server);
    const requester = await addPendingMember(server, league);
    const socket = await connectTestSocket(server, requester);

    expect(await socket.subscribe(`session:${session.id}`)).toBe('refused');
  });

  it('sends no further entry to a removed member', async () => {
    const { league, session, commissioner, member } =
      await createTestTable(server);
    const socket = await connectTestSocket(server, member);
    await socket.subscribe(`session:${session.id}`);
    await removeTestMember(league, member);

    await createTestEntry(session, commissioner);
    await socket.flushEvents(server);

    expect(socket.listEvents('entry.created')).toEqual([]);
  });
});
