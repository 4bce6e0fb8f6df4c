import type { EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';
import type { EntryRow } from './entry.entity.js';

const SELECT_ENTRY_ID = {
  name: 'selectEntryId',
  text: 'SELECT id FROM entry WHERE id = $1',
};

const SAVE_NEW_ENTRY = {
  name: 'saveNewEntry',
  text: `
    WITH revised_session AS (UPDATE session SET revision = $11 WHERE id = $2)
    INSERT INTO entry (id, "sessionId", "membershipId", type, amount, "authorMembershipId",
      "createdAt", "wasQueuedOffline", deleted, "createdRevision", revision)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
};

export async function isEntryStored(
  manager: EntityManager,
  entryId: string,
): Promise<boolean> {
  const rows = await runPreparedStatement(manager, SELECT_ENTRY_ID, [entryId]);
  return rows.length > 0;
}

/** Inserts `entry` and gives its `revision` to its session, in one round trip. */
export async function saveNewEntry(
  manager: EntityManager,
  entry: EntryRow,
): Promise<void> {
  await runPreparedStatement(manager, SAVE_NEW_ENTRY, [
    entry.id,
    entry.sessionId,
    entry.membershipId,
    entry.type,
    entry.amount,
    entry.authorMembershipId,
    entry.createdAt,
    entry.wasQueuedOffline,
    entry.deleted,
    entry.createdRevision,
    entry.revision,
  ]);
}
