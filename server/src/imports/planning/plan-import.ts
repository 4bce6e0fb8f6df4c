import type { EntityManager } from 'typeorm';
import { toCurrency } from '../../leagues/currency.schemas.js';
import { getLocalDate } from '../../leagues/league-time.js';
import type { League } from '../../leagues/league.entity.js';
import type { LeaguePlayer } from '../../memberships/league-player.schemas.js';
import type { PreviewImportRequest } from '../import.schemas.js';
import type { ImportQuestion } from '../parsing/history.types.js';
import { parseHistory } from '../parsing/parse-history.js';
import type { ImportColumn } from '../parsing/table/assign-columns.js';
import type { ImportWarning } from '../parsing/warning-log.js';
import {
  listCandidates,
  matchPlayers,
  type MatchedPlayer,
} from './match-players.js';
import {
  logSessionRemarks,
  planNewSessions,
  type PlannedSession,
} from './plan-sessions.js';
import { listRoster } from './roster.js';
import { loadStoredSessions } from './stored-sessions.js';

export interface ImportChanges {
  newSessions: PlannedSession[];
  knownSessionCount: number;
  players: MatchedPlayer[];
  /** The league's players that a name can be assigned to. */
  candidates: LeaguePlayer[];
  warnings: ImportWarning[];
}

export interface ImportPlan {
  columns: ImportColumn[];
  questions: ImportQuestion[];
  /** Null until the columns suffice and every question has an answer. */
  changes: ImportChanges | null;
}

/** Works out what an import would write. The preview shows this plan, and the import stores it. */
export async function planImport(
  manager: EntityManager,
  league: League,
  { text, options }: PreviewImportRequest,
  now: Date,
): Promise<ImportPlan> {
  const currency = toCurrency(league);
  const { columns, questions, sessions, warningLog } = parseHistory(text, {
    ...options,
    currency,
    timeZone: league.timeZone,
    today: getLocalDate(now, league.timeZone),
  });
  if (sessions === null) {
    return { columns, questions, changes: null };
  }

  const roster = await listRoster(manager, league.id);
  const results = sessions.flatMap(session => session.results);
  const players = matchPlayers(results, roster, options.assignments ?? []);

  const localDates = [...new Set(sessions.map(session => session.localDate))];
  const storedSessions = await loadStoredSessions(
    manager,
    league.id,
    localDates,
    roster,
  );
  const newSessions = planNewSessions(sessions, players, storedSessions);
  logSessionRemarks(
    newSessions,
    storedSessions.listUnmatchedDates(),
    currency,
    warningLog,
  );

  const changes = {
    newSessions,
    knownSessionCount: sessions.length - newSessions.length,
    players,
    candidates: listCandidates(roster),
    warnings: warningLog.listWarnings(),
  };
  return { columns, questions, changes };
}
