import { randomUUID } from 'node:crypto';
import type { EntryType } from '@homefelt/domain';
import { EntriesService } from '../../src/entries/entries.service.js';
import { GuestsService } from '../../src/guests/guests.service.js';
import { MembersService } from '../../src/memberships/members.service.js';
import { SessionEndService } from '../../src/sessions/session-end.service.js';
import { SessionStartService } from '../../src/sessions/session-start.service.js';
import type { DemoContext } from './demo-context.js';
import { type DemoLeague, THURSDAY_GAME } from './demo-leagues.js';
import {
  createOpenSession,
  DEMO_GUEST_NAME,
  DEMO_OPEN_SESSION_ID,
  type DemoSession,
  generateLockedSessions,
} from './demo-sessions.js';

const GUEST_MEMBERSHIP_ID = 'd0000000-0000-4000-8000-000000000102';

interface DemoEntry {
  name: string;
  type: EntryType;
  amount: number;
}

async function getMembershipIdsByName(
  { app, userIds }: DemoContext,
  league: DemoLeague,
): Promise<Record<string, string>> {
  const members = await app
    .get(MembersService)
    .listMembers(userIds[league.commissioner], league.id);
  return Object.fromEntries([
    [DEMO_GUEST_NAME, GUEST_MEMBERSHIP_ID],
    ...members.map(member => [member.displayName, member.membershipId]),
  ]);
}

/** The entries that follow the initial buy-ins: rebuys, then cash-outs. */
function listLaterEntries({ league, participants }: DemoSession): DemoEntry[] {
  const rebuys = participants.flatMap(({ name, rebuyCount }) =>
    Array.from({ length: rebuyCount }, (): DemoEntry => ({
      name,
      type: 'rebuy',
      amount: league.buyIn,
    })),
  );
  const cashOuts = participants.flatMap(({ name, cashOut }): DemoEntry[] =>
    cashOut === null ? [] : [{ name, type: 'cashout', amount: cashOut }],
  );
  return [...rebuys, ...cashOuts];
}

/** Starts the session, spreads its entries over its duration, and returns its revision. */
async function playSession(
  context: DemoContext,
  sessionId: string,
  session: DemoSession,
): Promise<number> {
  const { app, clock, userIds } = context;
  const { league, startedAt, durationMinutes, participants } = session;
  const commissionerId = userIds[league.commissioner];
  const membershipIds = await getMembershipIdsByName(context, league);

  clock.setTime(startedAt.toJSDate());
  await app.get(SessionStartService).startSession(commissionerId, league.id, {
    id: sessionId,
    membershipIds: participants.map(({ name }) => membershipIds[name]),
  });

  const entries = listLaterEntries(session);
  for (const [index, { name, type, amount }] of entries.entries()) {
    const minutes = (durationMinutes * (index + 1)) / entries.length;
    clock.setTime(startedAt.plus({ minutes }).toJSDate());
    await app.get(EntriesService).createEntry(commissionerId, sessionId, {
      id: randomUUID(),
      membershipId: membershipIds[name],
      type,
      amount,
    });
  }
  return participants.length + entries.length;
}

export async function seedSessions(context: DemoContext): Promise<void> {
  const { app, now, userIds } = context;
  await app
    .get(GuestsService)
    .createGuest(userIds[THURSDAY_GAME.commissioner], THURSDAY_GAME.id, {
      id: GUEST_MEMBERSHIP_ID,
      displayName: DEMO_GUEST_NAME,
    });

  for (const session of generateLockedSessions(now)) {
    const sessionId = randomUUID();
    const revision = await playSession(context, sessionId, session);
    await app
      .get(SessionEndService)
      .endSession(userIds[session.league.commissioner], sessionId, {
        revision,
      });
  }
  await playSession(context, DEMO_OPEN_SESSION_ID, createOpenSession(now));
}
