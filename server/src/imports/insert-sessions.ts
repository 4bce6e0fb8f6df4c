import { randomUUID } from 'node:crypto';
import { markDinners } from '@homefelt/domain';
import type { EntityManager } from 'typeorm';
import { saveExportLines } from '../exports/export-lines.js';
import type { League } from '../leagues/league.entity.js';
import type { Season } from '../seasons/season.entity.js';
import type { HistoryImport } from './history-import.entity.js';
import type { PlannedSession } from './planning/plan-sessions.js';

const INSERT_BATCH_SIZE = 250;

export interface ImportDestination {
  league: League;
  currentSeason: Season;
  historyImport: HistoryImport;
  membershipIdsByName: Map<string, string>;
}

/** Sends each table's rows as one JSON value, because a statement takes at most 65,535 parameters. */
async function insertBatch(
  manager: EntityManager,
  plannedSessions: PlannedSession[],
  destination: ImportDestination,
): Promise<void> {
  const { league, currentSeason, historyImport, membershipIdsByName } =
    destination;
  const sessionRows = plannedSessions.map(session => ({
    id: randomUUID(),
    seasonId:
      session.localDate >= currentSeason.startDate ? currentSeason.id : null,
    localDate: session.localDate,
    startedAt: session.startedAt,
    imbalance: session.imbalance,
  }));
  const importedSessionRows = plannedSessions.map((session, index) => ({
    sessionId: sessionRows[index].id,
    historyImportId: historyImport.id,
    fileFingerprint: session.fileFingerprint,
  }));
  const resultRows = plannedSessions.flatMap((session, index) =>
    markDinners(session.results).map(result => ({
      sessionId: sessionRows[index].id,
      membershipId: membershipIdsByName.get(result.playerName),
      net: result.net,
      buyInTotal: result.buyInTotal,
      cashOut: result.cashOut,
      hoursTenths: result.hoursTenths,
      isDinner: result.isDinner,
    })),
  );

  await manager.query(
    `INSERT INTO session (id, "seasonId", "localDate", "startedAt", imbalance,
                          "leagueId", "buyIn", status, "isImported")
     SELECT id, "seasonId", "localDate", "startedAt", imbalance, $2, $3, 'locked', true
     FROM json_populate_recordset(NULL::session, $1)`,
    [JSON.stringify(sessionRows), league.id, league.buyIn],
  );
  await manager.query(
    'INSERT INTO imported_session SELECT * FROM json_populate_recordset(NULL::imported_session, $1)',
    [JSON.stringify(importedSessionRows)],
  );
  await manager.query(
    'INSERT INTO result SELECT * FROM json_populate_recordset(NULL::result, $1)',
    [JSON.stringify(resultRows)],
  );
  await saveExportLines(
    manager,
    sessionRows.map(session => session.id),
  );
}

/** Inserts in batches, because serializing all rows of a large import at once blocks the event loop. */
export async function insertSessions(
  manager: EntityManager,
  plannedSessions: PlannedSession[],
  destination: ImportDestination,
): Promise<void> {
  for (
    let index = 0;
    index < plannedSessions.length;
    index += INSERT_BATCH_SIZE
  ) {
    await insertBatch(
      manager,
      plannedSessions.slice(index, index + INSERT_BATCH_SIZE),
      destination,
    );
  }
}
