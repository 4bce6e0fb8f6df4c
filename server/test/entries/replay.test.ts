import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { EntryResponse } from '../../src/entries/entry.schemas.js';
import {
  createTestEntry,
  createTestTable,
  getLedger,
  lockTestSession,
  sendEntry,
  sendEntryDeletion,
  sendEntryEdit,
  type TestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

/** `entry` is the member's buy-in. */
async function createLockedTable(): Promise<
  TestTable & { entry: EntryResponse }
> {
  const table = await createTestTable(server);
  await lockTestSession(table.session, [{ player: table.member, net: 0 }]);
  const { entries } = await getLedger(table.session);
  return { ...table, entry: entries[0] };
}

describe('a replayed create', () => {
  it('is saved once when sent concurrently', async () => {
    const { session, member } = await createTestTable(server);
    const id = randomUUID();

    await Promise.all(
      Array.from({ length: 5 }, () => createTestEntry(session, member, { id })),
    );

    expect(await getLedger(session)).toMatchObject({
      revision: 1,
      entries: [{ id }],
    });
  });

  it('publishes nothing', async () => {
    const { session, member } = await createTestTable(server);
    const { id } = await createTestEntry(session, member);
    const socket = await connectTestSocket(server, member);
    await socket.subscribe(`session:${session.id}`);

    await createTestEntry(session, member, { id });
    await socket.flushEvents(server);

    expect(socket.listEvents('entry.created')).toEqual([]);
  });

  it.each([
    ['an edit', sendEntryEdit],
    ['a deletion', sendEntryDeletion],
  ])('returns the stored entry after %s', async (_, sendChange) => {
    const { session, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);
    const { body: storedEntry } = await sendChange(entry, member);

    const replayedEntry = await createTestEntry(session, member, {
      id: entry.id,
    });

    expect(replayedEntry).toEqual(storedEntry);
  });

  it('returns the stored entry after the lock', async () => {
    const { session, member, entry } = await createLockedTable();

    const replayedEntry = await createTestEntry(session, member, {
      id: entry.id,
    });

    expect(replayedEntry).toEqual(entry);
  });

  it('does not reveal an entry of another session', async () => {
    const { entry } = await createLockedTable();
    const { session, member } = await createTestTable(server);

    const { body } = await sendEntry(session, member, { id: entry.id });

    expect(body.code).toBe('ID_TAKEN');
  });
});

describe('a replayed edit', () => {
  it('does not overwrite a later edit', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);
    const firstEdit = { editId: randomUUID(), amount: 3000 };
    await sendEntryEdit(entry, member, firstEdit);
    await sendEntryEdit(entry, commissioner, { amount: 4000 });

    const { body } = await sendEntryEdit(entry, member, firstEdit);

    expect(body).toMatchObject({ amount: 4000, revision: 3 });
  });
});

describe('a replayed deletion', () => {
  it('succeeds without a new revision', async () => {
    const { session, member } = await createTestTable(server);
    const entry = await createTestEntry(session, member);
    await sendEntryDeletion(entry, member);

    const { body } = await sendEntryDeletion(entry, member);

    expect(body).toMatchObject({ deleted: true, revision: 2 });
  });
});

describe('a locked session', () => {
  it('refuses a queued entry that arrives after the lock', async () => {
    const { session, member } = await createLockedTable();

    const response = await sendEntry(session, member, {
      wasQueuedOffline: true,
    });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('SESSION_LOCKED');
  });

  it.each([
    ['an edit', sendEntryEdit],
    ['a deletion', sendEntryDeletion],
  ])('refuses %s by the commissioner', async (_, sendChange) => {
    const { commissioner, entry } = await createLockedTable();

    const { body } = await sendChange(entry, commissioner);

    expect(body.code).toBe('SESSION_LOCKED');
  });
});
