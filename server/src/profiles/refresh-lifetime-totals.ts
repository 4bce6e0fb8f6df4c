import type { EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import type { LifetimeTotalsRow } from './lifetime-totals.entity.js';
import { addResults, createEmptyTotals } from './lifetime-totals.js';
import { listLaterResults } from './player-results.js';

// A migration runs this file too, so it uses no entity.

const BACKFILL_BATCH_SIZE = 500;

/** Locks the users, because each of a user's leagues can be writing results. Omits a deleted user. */
async function loadTotalsForUpdate(
  manager: EntityManager,
  userIds: string[],
): Promise<LifetimeTotalsRow[]> {
  const users = await manager.query<{ id: string }[]>(
    'SELECT id FROM "user" WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
  const storedRows = await manager.query<LifetimeTotalsRow[]>(
    'SELECT * FROM lifetime_totals WHERE "userId" = ANY($1)',
    [userIds],
  );
  return users.map(
    ({ id }) =>
      storedRows.find(row => row.userId === id) ?? createEmptyTotals(id),
  );
}

async function countSessionsByUserId(
  manager: EntityManager,
  userIds: string[],
): Promise<Map<string, number>> {
  const rows = await manager.query<{ userId: string; sessionCount: number }[]>(
    `SELECT membership."userId", sum(standing."sessionCount")::integer AS "sessionCount"
     FROM membership
     JOIN standing ON standing."membershipId" = membership.id
     WHERE membership."userId" = ANY($1)
     GROUP BY membership."userId"`,
    [userIds],
  );
  return new Map(rows.map(row => [row.userId, row.sessionCount]));
}

async function addLaterResults(
  manager: EntityManager,
  rows: LifetimeTotalsRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const resultsByUserId = groupBy(
    await listLaterResults(manager, rows),
    result => result.userId,
  );
  for (const row of rows) {
    addResults(row, resultsByUserId.get(row.userId) ?? []);
  }
}

/**
 * Brings the totals of `userIds` up to date with their results. Call it in the transaction that
 * changes results, after `StandingsService`.
 */
export async function refreshLifetimeTotals(
  manager: EntityManager,
  userIds: string[],
): Promise<void> {
  const rows = await loadTotalsForUpdate(manager, userIds);
  await addLaterResults(manager, rows);

  // The counts differ if an earlier result was added or deleted. Only then is a whole history read.
  const sessionCounts = await countSessionsByUserId(manager, userIds);
  const staleRows = rows.filter(
    row => row.sessionCount !== (sessionCounts.get(row.userId) ?? 0),
  );
  for (const row of staleRows) {
    Object.assign(row, createEmptyTotals(row.userId));
  }
  await addLaterResults(manager, staleRows);

  await manager.query('DELETE FROM lifetime_totals WHERE "userId" = ANY($1)', [
    userIds,
  ]);
  await manager.query(
    'INSERT INTO lifetime_totals SELECT * FROM json_populate_recordset(NULL::lifetime_totals, $1)',
    [JSON.stringify(rows)],
  );
}

/** Refreshes the totals of every user who has a result. */
export async function backfillLifetimeTotals(
  manager: EntityManager,
): Promise<void> {
  const players = await manager.query<{ userId: string }[]>(
    `SELECT DISTINCT membership."userId"
     FROM membership
     JOIN standing ON standing."membershipId" = membership.id
     WHERE membership."userId" IS NOT NULL`,
  );
  const userIds = players.map(player => player.userId);
  for (let index = 0; index < userIds.length; index += BACKFILL_BATCH_SIZE) {
    await refreshLifetimeTotals(
      manager,
      userIds.slice(index, index + BACKFILL_BATCH_SIZE),
    );
  }
}
