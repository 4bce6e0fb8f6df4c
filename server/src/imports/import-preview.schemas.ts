import type { Currency } from '@homefelt/domain';
import { z } from 'zod';
import { groupBy } from '../common/group-by.js';
import { currencySchema } from '../leagues/currency.schemas.js';
import {
  comparePlayerNames,
  leaguePlayerSchema,
} from '../memberships/league-player.schemas.js';
import { importColumnRoleSchema } from './import.schemas.js';
import { sumNets } from './parsing/history.types.js';
import type { ImportChanges, ImportPlan } from './planning/plan-import.js';

const MAX_LISTED_SESSION_COUNT = 500;
const MAX_LISTED_WARNING_COUNT = 200;

const importColumnSchema = z
  .object({
    header: z.string(),
    sampleCells: z.string().array(),
    role: importColumnRoleSchema,
  })
  .meta({ id: 'ImportColumn' });

const importQuestionSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('dateOrder'),
      cellText: z.string(),
      readings: z.object({ dayFirst: z.string(), monthFirst: z.string() }),
    }),
    z.object({ kind: z.literal('year'), cellText: z.string() }),
    z.object({
      kind: z.literal('amountUnit'),
      cellText: z.string(),
      readings: z.object({ cents: z.string(), wholeUnits: z.string() }),
    }),
  ])
  .meta({ id: 'ImportQuestion' });

const importSessionSchema = z
  .object({
    localDate: z.iso.date(),
    playerCount: z.int32(),
    winnerName: z.string(),
    winnerNet: z.int(),
    imbalance: z.int(),
  })
  .meta({ id: 'ImportSession' });

const importPlayerSchema = z
  .object({
    name: z.string(),
    leaguePlayer: leaguePlayerSchema.nullable(),
    filePlayers: z
      .object({
        playerKey: z.string(),
        names: z.string().array(),
        guestName: z.string(),
      })
      .array(),
    net: z.int(),
    sessionCount: z.int32(),
  })
  .meta({ id: 'ImportPlayer' });

const importWarningSchema = z
  .object({ rowNumber: z.int32(), message: z.string(), isLeftOut: z.boolean() })
  .meta({ id: 'ImportWarning' });

const importSummarySchema = z
  .object({
    currency: currencySchema,
    newSessionCount: z.int32(),
    knownSessionCount: z.int32(),
    resultCount: z.int32(),
    firstDate: z.iso.date().nullable(),
    lastDate: z.iso.date().nullable(),
    sessions: importSessionSchema
      .array()
      .describe(`The newest ${MAX_LISTED_SESSION_COUNT} new sessions.`),
    players: importPlayerSchema.array(),
    candidates: leaguePlayerSchema.array(),
    warningCount: z.int32(),
    warnings: importWarningSchema
      .array()
      .describe(`The first ${MAX_LISTED_WARNING_COUNT} warnings.`),
  })
  .meta({ id: 'ImportSummary' });
type ImportSummary = z.infer<typeof importSummarySchema>;

export const importPreviewSchema = z
  .object({
    columns: importColumnSchema.array(),
    questions: importQuestionSchema.array(),
    summary: importSummarySchema.nullable(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** Newest first. */
function listSessions({
  newSessions,
}: ImportChanges): ImportSummary['sessions'] {
  return newSessions
    .map(({ localDate, results, imbalance }) => {
      const [winner] = results.toSorted(
        (first, second) => second.net - first.net,
      );
      return {
        localDate,
        playerCount: results.length,
        winnerName: winner.playerName,
        winnerNet: winner.net,
        imbalance,
      };
    })
    .sort((first, second) => first.localDate.localeCompare(second.localDate))
    .reverse();
}

/** The players of the new sessions, highest total first. */
function listPlayers({
  players,
  newSessions,
}: ImportChanges): ImportSummary['players'] {
  const resultsByName = groupBy(
    newSessions.flatMap(session => session.results),
    result => result.playerName,
  );
  return players
    .map(player => {
      const results = resultsByName.get(player.name) ?? [];
      return { ...player, net: sumNets(results), sessionCount: results.length };
    })
    .filter(player => player.sessionCount > 0)
    .sort((first, second) => second.net - first.net);
}

function toImportSummary(
  changes: ImportChanges,
  currency: Currency,
): ImportSummary {
  const sessions = listSessions(changes);
  return {
    currency,
    newSessionCount: sessions.length,
    knownSessionCount: changes.knownSessionCount,
    resultCount: sessions.reduce(
      (total, session) => total + session.playerCount,
      0,
    ),
    firstDate: sessions.at(-1)?.localDate ?? null,
    lastDate: sessions.at(0)?.localDate ?? null,
    sessions: sessions.slice(0, MAX_LISTED_SESSION_COUNT),
    players: listPlayers(changes),
    candidates: changes.candidates.toSorted(comparePlayerNames),
    warningCount: changes.warnings.length,
    warnings: changes.warnings.slice(0, MAX_LISTED_WARNING_COUNT),
  };
}

export function toImportPreview(
  { columns, questions, changes }: ImportPlan,
  currency: Currency,
): ImportPreview {
  return {
    columns,
    questions,
    summary: changes && toImportSummary(changes, currency),
  };
}
