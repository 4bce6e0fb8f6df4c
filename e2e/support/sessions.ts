import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { Entry, Ledger } from '../../src/store/api/generated/entries';
import { HOUR_MS } from '../../src/utils/formatTime';
import {
  addMember,
  createLeague,
  type TestLeague,
  type TestMember,
} from './leagues';
import type { TestServer } from './TestServer';

export const DEMO_OPEN_SESSION_LINK =
  'sessions/d0000000-0000-4000-8000-000000000101';

export interface TestSession {
  id: string;
  /** The path after `homefelt://`. */
  link: string;
  league: TestLeague;
  players: TestMember[];
}

/** Logs the league's buy-in for each of `players`. */
export async function startSession(
  league: TestLeague,
  players: TestMember[],
): Promise<TestSession> {
  const id = randomUUID();
  await league.commissioner.api.post(`/leagues/${league.id}/sessions`, {
    id,
    membershipIds: players.map(player => player.membershipId),
  });
  return { id, link: `sessions/${id}`, league, players };
}

/** Creates a league of new players. The first of `names` is its commissioner. */
export async function createLeagueWithMembers(
  server: TestServer,
  [commissionerName, ...memberNames]: string[],
): Promise<{ league: TestLeague; members: TestMember[] }> {
  const league = await createLeague(
    await server.createPlayer(commissionerName),
  );
  const members = [league.commissioner];
  for (const name of memberNames) {
    members.push(await addMember(league, await server.createPlayer(name)));
  }
  return { league, members };
}

/** As `createLeagueWithMembers`, with an open session in which everyone has bought in for 20. */
export async function createOpenSession(
  server: TestServer,
  names: string[],
): Promise<TestSession> {
  const { league, members } = await createLeagueWithMembers(server, names);
  return startSession(league, members);
}

export function logEntry(
  session: TestSession,
  { api, membershipId }: TestMember,
  type: Entry['type'],
  amount: number,
): Promise<Entry> {
  return api.post(`/sessions/${session.id}/entries`, {
    id: randomUUID(),
    membershipId,
    type,
    amount,
  });
}

/** `amounts` is in the order of `session.players`. */
export async function logCashOuts(
  session: TestSession,
  amounts: number[],
): Promise<void> {
  for (const [index, amount] of amounts.entries()) {
    await logEntry(session, session.players[index], 'cashout', amount);
  }
}

export function getLedger({ id, league }: TestSession): Promise<Ledger> {
  return league.commissioner.api.get(`/sessions/${id}/entries`);
}

export async function endSession(session: TestSession): Promise<void> {
  const { revision } = await getLedger(session);
  await session.league.commissioner.api.post(`/sessions/${session.id}/end`, {
    revision,
  });
}

/**
 * Locks a session in which each player buys in once, and advances the server's clock by `hours`.
 * The nets must sum to zero, and no loss may exceed the league's buy-in.
 */
export async function playSession(
  server: TestServer,
  league: TestLeague,
  outcomes: { player: TestMember; net: number }[],
  { hours = 1 } = {},
): Promise<TestSession> {
  const session = await startSession(
    league,
    outcomes.map(({ player }) => player),
  );
  await server.advanceClock(hours * HOUR_MS);
  await logCashOuts(
    session,
    outcomes.map(({ net }) => league.buyIn + net),
  );
  await endSession(session);
  return session;
}

export function getParticipantRow(page: Page, player: TestMember): Locator {
  return page.getByTestId(`participant-${player.membershipId}`);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressSheetButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}
