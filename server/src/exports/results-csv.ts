import { convertToWholeUnits, type Currency } from '@homefelt/domain';
import { stringify } from 'csv-stringify/sync';
import { formatNameCell } from '../imports/parsing/cells/name-cell.js';
import type { LeaguePlayer } from '../memberships/league-player.schemas.js';

/** Amounts are minor units, as the text that PostgreSQL sends for a `bigint`. */
export interface ExportedResult {
  localDate: string;
  /** Counts the league's sessions from 1, which keeps two games of one date apart. */
  gameNumber: number;
  membershipId: string;
  buyInTotal: string | null;
  cashOut: string | null;
  net: string;
  hoursTenths: number | null;
}

const COLUMNS = [
  'Date',
  'Game',
  'Player',
  'Buy-in',
  'Cash-out',
  'Net',
  'Hours',
  'Currency',
];

/** Unlike the app's formats, it has the ASCII minus sign, which a spreadsheet reads as a number. */
function formatAmountCell(amount: string | null, currency: Currency): string {
  return amount === null
    ? ''
    : convertToWholeUnits(Number(amount), currency).toFixed(currency.exponent);
}

export function formatResultsCsv(
  results: ExportedResult[],
  roster: LeaguePlayer[],
  currency: Currency,
): string {
  // csv-stringify's `escape_formulas` would also turn a negative net into text.
  const nameCellsById = new Map(
    roster.map(player => [
      player.membershipId,
      formatNameCell(player.displayName),
    ]),
  );
  const rows = results.map(result => [
    result.localDate,
    result.gameNumber,
    nameCellsById.get(result.membershipId),
    formatAmountCell(result.buyInTotal, currency),
    formatAmountCell(result.cashOut, currency),
    formatAmountCell(result.net, currency),
    result.hoursTenths === null ? '' : result.hoursTenths / 10,
    currency.code,
  ]);

  // Without a byte-order mark, Excel reads UTF-8 as the local code page.
  return stringify([COLUMNS, ...rows], {
    bom: true,
    record_delimiter: 'windows',
  });
}

/** "Büro Runde" gives "Büro-Runde-results-2026-03-05.csv". */
export function createExportFileName(
  leagueName: string,
  localDate: string,
): string {
  const words = leagueName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, 'results', localDate].join('-')}.csv`;
}
