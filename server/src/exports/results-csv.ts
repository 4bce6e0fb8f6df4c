import { formatPlainAmount, type Currency } from '@homefelt/domain';
import { stringify } from 'csv-stringify/sync';
import type { Result } from '../sessions/result.entity.js';

export interface ExportedResult extends Pick<
  Result,
  'net' | 'buyInTotal' | 'cashOut' | 'hoursTenths'
> {
  localDate: string;
  /** Counts the league's sessions from 1, which keeps two games of one date apart. */
  gameNumber: number;
  playerName: string;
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

/** A spreadsheet reads only the ASCII minus sign as part of a number. */
function formatAmountCell(
  amount: number | null,
  currency: Currency,
): string | null {
  if (amount === null) {
    return null;
  }
  return `${amount < 0 ? '-' : ''}${formatPlainAmount(Math.abs(amount), currency)}`;
}

export function formatResultsCsv(
  results: ExportedResult[],
  currency: Currency,
): string {
  const records = results.map(result => ({
    Date: result.localDate,
    Game: result.gameNumber,
    Player: result.playerName,
    'Buy-in': formatAmountCell(result.buyInTotal, currency),
    'Cash-out': formatAmountCell(result.cashOut, currency),
    Net: formatAmountCell(result.net, currency),
    Hours: result.hoursTenths === null ? null : result.hoursTenths / 10,
    Currency: currency.code,
  }));

  return stringify(records, {
    columns: COLUMNS,
    header: true,
    // Without a byte-order mark, Excel reads UTF-8 as the local code page.
    bom: true,
    record_delimiter: 'windows',
    cast: {
      // Escaping every column would turn a negative net into text.
      string: (value, { column }) => ({
        value,
        escape_formulas: column === 'Player',
      }),
    },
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
