import { describe, expect, it } from 'vitest';
import {
  createTestEntry,
  createTestTable,
  getLedger,
  sendEntry,
  sendEntryDeletion,
  sendEntryEdit,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe.each([
  ['an edit', sendEntryEdit],
  ['a deletion', sendEntryDeletion],
])('%s', (_, sendChange) => {
  it('is allowed to the player of an entry that the commissioner logged', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const { membershipId } = member;
    const entry = await createTestEntry(session, commissioner, {
      membershipId,
    });

    expect((await sendChange(entry, member)).status).toBe(200);
  });

  it('is allowed to the commissioner on any entry', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);

    expect((await sendChange(entry, commissioner)).status).toBe(200);
  });

  it('is refused to another player', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const entry = await createTestEntry(session, commissioner);

    expect((await sendChange(entry, member)).status).toBe(403);
  });

  it('is refused through a session that does not hold the entry', async () => {
    const { session, commissioner } = await createTestTable(server);
    const otherTable = await createTestTable(server);
    const entry = await createTestEntry(otherTable.session, otherTable.member);

    const { status } = await sendChange(
      { ...entry, sessionId: session.id },
      commissioner,
    );

    expect(status).toBe(404);
  });

  it('publishes entry.updated', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);
    const socket = await connectTestSocket(server, commissioner);
    await socket.subscribe(`session:${session.id}`);

    const { body } = await sendChange(entry, member);

    expect((await socket.waitForEvent('entry.updated')).entry).toEqual(body);
  });
});

describe('a deleted entry', () => {
  it('cannot be edited', async () => {
    const { session, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);
    await sendEntryDeletion(entry, member);

    const { body } = await sendEntryEdit(entry, member);

    expect(body.code).toBe('ENTRY_DELETED');
  });

  it('cannot be the only buy-in before a cash-out', async () => {
    const { session, member } = await createTestTable(server);
    const buyIn = await createTestEntry(session, member);
    await createTestEntry(session, member, { type: 'cashout' });

    const { body } = await sendEntryDeletion(buyIn, member);

    expect(body.code).toBe('BUY_IN_REQUIRED');
  });

  it('does not count as the one cash-out', async () => {
    const { session, member } = await createTestTable(server);
    await createTestEntry(session, member);
    const cashOut = await createTestEntry(session, member, { type: 'cashout' });
    await sendEntryDeletion(cashOut, member);

    const { status } = await sendEntry(session, member, { type: 'cashout' });

    expect(status).toBe(201);
  });
});

describe('GET /sessions/:sessionId/entries', () => {
  it('returns the entries created, edited or deleted after since', async () => {
    const { session, member } = await createTestTable(server);
    await createTestEntry(session, member);
    const editedEntry = await createTestEntry(session, member);
    const deletedEntry = await createTestEntry(session, member);
    await sendEntryEdit(editedEntry, member, { amount: 500 });
    await sendEntryDeletion(deletedEntry, member);
    const createdEntry = await createTestEntry(session, member);

    expect(await getLedger(session, 3)).toMatchObject({
      revision: 6,
      status: 'open',
      entries: [
        { id: editedEntry.id, amount: 500 },
        { id: deletedEntry.id, deleted: true },
        { id: createdEntry.id },
      ],
    });
  });
});

describe('GET /sessions/:sessionId/history', () => {
  it('lists who logged, changed and deleted an entry, with both values', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member, { amount: 2000 });
    await sendEntryEdit(entry, commissioner, { amount: 3000 });
    await sendEntryEdit(entry, member, { amount: 2500 });
    await sendEntryDeletion(entry, commissioner);

    const { body } = await member.api.get(`/sessions/${session.id}/history`);

    const byMember = { author: { userId: member.id } };
    const byCommissioner = { author: { userId: commissioner.id } };
    expect(body.items).toMatchObject([
      { ...byCommissioner, action: 'deleted', amount: 2500 },
      { ...byMember, action: 'edited', previousAmount: 3000, amount: 2500 },
      {
        ...byCommissioner,
        action: 'edited',
        previousAmount: 2000,
        amount: 3000,
      },
      { ...byMember, action: 'created', amount: 2000 },
    ]);
  });
});
