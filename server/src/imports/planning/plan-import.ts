import type { Currency } from '@homefelt/domain';
import { getLocalDate } from '../../leagues/league-time.js';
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
import { estimateStartTimes } from './start-times.js';
import {
  indexStoredSessions,
  type StoredSessionRow,
} from './stored-sessions.js';

export interface PlanInput extends PreviewImportRequest {
  currency: Currency;
  leagueBuyIn: number;
  timeZone: string;
  now: Date;
  roster: LeaguePlayer[];
  storedSessionRows: StoredSessionRow[];
}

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
export function planImport(input: PlanInput): ImportPlan {
  const { text, options, currency, leagueBuyIn, timeZone, now, roster } = input;
  const { columns, questions, sessions, warningLog } = parseHistory(text, {
    ...options,
    currency,
    leagueBuyIn,
    timeZone,
    today: getLocalDate(now, timeZone),
  });
  if (sessions === null) {
    return { columns, questions, changes: null };
  }

  const results = sessions.flatMap(session => session.results);
  const players = matchPlayers(results, roster, options.assignments ?? []);

  const storedSessions = indexStoredSessions(input.storedSessionRows, roster);
  const newSessions = planNewSessions(sessions, players, storedSessions);
  logSessionRemarks(
    newSessions,
    storedSessions.listUnmatchedDates(),
    currency,
    warningLog,
  );

  const changes = {
    newSessions: estimateStartTimes(newSessions, timeZone, now),
    knownSessionCount: sessions.length - newSessions.length,
    players,
    candidates: listCandidates(roster),
    warnings: warningLog.listWarnings(),
  };
  return { columns, questions, changes };
}
