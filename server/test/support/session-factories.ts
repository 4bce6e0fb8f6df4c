import { randomUUID } from 'node:crypto';
import type { Response, Test } from 'supertest';
import { HOUR_MS } from '../../src/clock/durations.js';
import type {
  CreateEntryRequest,
  EditEntryRequest,
  EntryResponse,
  Ledger,
} from '../../src/entries/entry.schemas.js';
import type {
  EndSessionRequest,
  StartSessionRequest,
} from '../../src/sessions/session.schemas.js';
import {
  addTestMember,
  createTestLeague,
  type TestLeague,
  type TestMember,
} from './league-factories.js';
import type { TestServer } from './test-server.js';

interface Player {
  membershipId: string;
}

export interface TestSession {
  id: string;
  league: TestLeague;
}

export interface TestTable {
  league: TestLeague;
  session: TestSession;
  commissioner: TestMember;
  member: TestMember;
}

export interface TestOutcome {
  player: Player;
  net: number;
}

export function sendStartSession(
  league: TestLeague,
  fields: Partial<StartSessionRequest> = {},
): Test {
  return league.commissioner.api
    .post(`/leagues/${league.id}/sessions`)
    .send({ id: randomUUID(), ...fields });
}

/** Logs a buy-in for each of `players`. */
export async function startTestSession(
  league: TestLeague,
  players: Player[] = [],
): Promise<TestSession> {
  const { body } = await sendStartSession(league, {
    membershipIds: players.map(player => player.membershipId),
  }).expect(201);
  return { id: body.id, league };
}

/** A new league of two members, with an open session that has no entries. */
export async function createTestTable(server: TestServer): Promise<TestTable> {
  const league = await createTestLeague(server);
  const member = await addTestMember(server, league);
  const session = await startTestSession(league);
  return { league, session, commissioner: league.commissioner, member };
}

/** Sends a buy-in of 2000 for `author`, unless `fields` says otherwise. */
export function sendEntry(
  session: TestSession,
  author: TestMember,
  fields: Partial<CreateEntryRequest> = {},
): Test {
  return author.api.post(`/sessions/${session.id}/entries`).send({
    id: randomUUID(),
    membershipId: author.membershipId,
    type: 'buyin',
    amount: 2000,
    ...fields,
  });
}

export async function createTestEntry(
  session: TestSession,
  author: TestMember,
  fields: Partial<CreateEntryRequest> = {},
): Promise<EntryResponse> {
  const { body } = await sendEntry(session, author, fields).expect(201);
  return body;
}

export function sendEntryEdit(
  entry: EntryResponse,
  author: TestMember,
  fields: Partial<EditEntryRequest> = {},
): Test {
  return author.api
    .patch(`/sessions/${entry.sessionId}/entries/${entry.id}`)
    .send({ editId: randomUUID(), amount: 3000, ...fields });
}

export function sendEntryDeletion(
  entry: EntryResponse,
  author: TestMember,
): Test {
  return author.api.delete(`/sessions/${entry.sessionId}/entries/${entry.id}`);
}

export async function getLedger(
  { id, league }: TestSession,
  since?: number,
): Promise<Ledger> {
  const { body } = await league.commissioner.api
    .get(`/sessions/${id}/entries`)
    .query({ since })
    .expect(200);
  return body;
}

/** Names the current revision, unless `fields` says otherwise. */
export async function sendEndSession(
  session: TestSession,
  fields: Partial<EndSessionRequest> = {},
): Promise<Response> {
  const revision = fields.revision ?? (await getLedger(session)).revision;
  return session.league.commissioner.api
    .post(`/sessions/${session.id}/end`)
    .send({ ...fields, revision });
}

/** Logs for each player a buy-in, of 2000 or their loss if larger, and a cash-out. */
export async function logOutcomes(
  session: TestSession,
  outcomes: TestOutcome[],
): Promise<void> {
  const { commissioner } = session.league;
  for (const { player, net } of outcomes) {
    const { membershipId } = player;
    const amount = Math.max(2000, -net);
    await createTestEntry(session, commissioner, { membershipId, amount });
    await createTestEntry(session, commissioner, {
      membershipId,
      type: 'cashout',
      amount: amount + net,
    });
  }
}

/** Logs `outcomes`, whose nets must sum to zero, and ends the session. */
export async function lockTestSession(
  session: TestSession,
  outcomes: TestOutcome[] = [],
): Promise<void> {
  await logOutcomes(session, outcomes);
  const { status, body } = await sendEndSession(session);
  if (body.status !== 'locked') {
    throw new Error(`end answered ${status}: ${JSON.stringify(body)}`);
  }
}

/** Plays a session that starts at the clock's time, and advances the clock by `hours`. */
export async function playTestSession(
  server: TestServer,
  league: TestLeague,
  outcomes: TestOutcome[],
  { hours = 1 } = {},
): Promise<TestSession> {
  const session = await startTestSession(league);
  server.clock.advanceBy(hours * HOUR_MS);
  await lockTestSession(session, outcomes);
  return session;
}

export async function createTestGuest(
  league: TestLeague,
  displayName = 'Cousin Ray',
): Promise<Player> {
  const { body } = await league.commissioner.api
    .post(`/leagues/${league.id}/guests`)
    .send({ id: randomUUID(), displayName })
    .expect(201);
  return body;
}

export function sendGuestLink(
  league: TestLeague,
  guest: Player,
  member: Player,
): Test {
  return league.commissioner.api
    .post(`/leagues/${league.id}/guests/${guest.membershipId}/link`)
    .send({ membershipId: member.membershipId });
}
