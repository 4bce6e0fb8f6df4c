import type { EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';

// A migration runs this file too, so it uses no entity.

// `unit.size` is one minor unit, such as 0.01, so a product with it has the currency's decimals.
// `concat` writes a null as an empty cell.
const FORMAT_LINES = `(
  SELECT string_agg(
    concat("membershipId", ',', "buyInTotal" * unit.size, ',', "cashOut" * unit.size, ',',
      net * unit.size, ',', trim_scale("hoursTenths" * 0.1), ',', league."currencyCode", E'\\r\\n'),
    '' ORDER BY net DESC, "membershipId")
  FROM league, trim_scale(0.1 ^ league."currencyExponent") AS unit (size), result
  WHERE league.id = session."leagueId" AND result."sessionId" = session.id)`;

// A session has no stored lines if a process of an earlier release locked it after the migration.
const SELECT_LINES = {
  name: 'selectExportLines',
  text: `
    SELECT "localDate"::text,
      coalesce((SELECT text FROM export_lines WHERE "sessionId" = session.id), ${FORMAT_LINES}) AS text
    FROM session
    WHERE "leagueId" = $1 AND status = 'locked'
    ORDER BY "startedAt", id`,
};

interface SessionLines {
  localDate: string;
  text: string;
}

/** Call it in the transaction that writes or changes the results of `sessionIds`. */
export async function saveExportLines(
  manager: EntityManager,
  sessionIds: string[],
): Promise<void> {
  await manager.query(
    `INSERT INTO export_lines ("sessionId", text)
     SELECT id, ${FORMAT_LINES} FROM session WHERE id = ANY($1)
     ON CONFLICT ("sessionId") DO UPDATE SET text = excluded.text`,
    [sessionIds],
  );
}

export async function backfillExportLines(
  manager: EntityManager,
): Promise<void> {
  const sessions = await manager.query<{ id: string }[]>(
    `SELECT id FROM session WHERE status = 'locked'`,
  );
  await saveExportLines(
    manager,
    sessions.map(session => session.id),
  );
}

/** Oldest session first. */
export function listExportLines(
  manager: EntityManager,
  leagueId: string,
): Promise<SessionLines[]> {
  return runPreparedStatement<SessionLines>(manager, SELECT_LINES, [leagueId]);
}
