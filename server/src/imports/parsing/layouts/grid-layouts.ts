import { normalizeDisplayName, type ImportColumnRole } from '@homefelt/domain';
import { groupBy } from '../../../common/group-by.js';
import { isBlankAmount } from '../cells/amount-cell.js';
import type { CellReader } from '../cells/cell-reader.js';
import { parseNameCell } from '../cells/name-cell.js';
import {
  sumNets,
  type ParsedResult,
  type ParsedSession,
} from '../history.types.js';
import { normalizeLabel } from '../table/labels.js';
import { getCell, type Row } from '../table/read-rows.js';
import { listColumnCells, type Table } from '../table/read-table.js';
import type { WarningLog } from '../warning-log.js';
import {
  dropUnnamedRows,
  listColumnIndexes,
  listDataRows,
  type Layout,
  type ReadContext,
} from './layout.js';

/** Splitwise lists a settled debt like a game, in this category. */
const PAYMENT_CATEGORY = 'payment';
/** With two players, a real game often equals the sum of the earlier ones. */
const MIN_TOTAL_ROW_PLAYER_COUNT = 3;

function listNetCells(table: Table, netIndexes: number[]): string[] {
  return netIndexes
    .flatMap(index => listColumnCells(table, index))
    .filter(cell => !isBlankAmount(cell));
}

/** Returns no result for a blank cell, which is an absence. */
function readNetCell(
  cellReader: CellReader,
  row: Row,
  columnIndex: number,
  nameCell: string,
): ParsedResult[] {
  const net = cellReader.readAmount(row, columnIndex);
  if (net === null) {
    return [];
  }
  const playerName = parseNameCell(nameCell) || `Column ${columnIndex + 1}`;
  return [
    {
      rowNumber: row.rowNumber,
      playerKey: normalizeDisplayName(playerName),
      playerName,
      net,
      buyInTotal: null,
      cashOut: null,
      hoursTenths: null,
    },
  ];
}

/** Returns null without `results`, so that a night that is only planned needs no valid date. */
function createSession(
  cellReader: CellReader,
  dateRow: Row,
  dateColumnIndex: number,
  results: ParsedResult[],
): ParsedSession | null {
  if (results.length === 0) {
    return null;
  }
  const localDate = cellReader.readDate(dateRow, dateColumnIndex);
  return { rowNumber: dateRow.rowNumber, localDate, startedAt: null, results };
}

/** A row per player and a column per session. */
export function createDateGridLayout(
  table: Table,
  roles: readonly ImportColumnRole[],
): Layout {
  const playerIndex = roles.indexOf('player');
  const netIndexes = listColumnIndexes(roles, 'dateNet');
  const amountCells = listNetCells(table, netIndexes);

  function readSessions({
    cellReader,
    warningLog,
  }: ReadContext): ParsedSession[] {
    const dataRows = listDataRows(table, [0, playerIndex], warningLog);
    const rows = dropUnnamedRows(dataRows, playerIndex, warningLog);

    function readColumn(columnIndex: number): ParsedSession | null {
      const results = rows.flatMap(row =>
        readNetCell(cellReader, row, columnIndex, getCell(row, playerIndex)),
      );
      return createSession(cellReader, table.header, columnIndex, results);
    }

    return netIndexes.flatMap(
      columnIndex => warningLog.tryRead(() => readColumn(columnIndex)) ?? [],
    );
  }

  return {
    dateCells: netIndexes.map(index => getCell(table.header, index)),
    amountCells,
    resultCount: amountCells.length,
    readSessions,
  };
}

function dropUnlabelledTotal(
  sessions: ParsedSession[],
  warningLog: WarningLog,
): ParsedSession[] {
  const lastSession = sessions.at(-1);
  const earlierSessions = sessions.slice(0, -1);
  if (
    !lastSession ||
    earlierSessions.length < 2 ||
    lastSession.results.length < MIN_TOTAL_ROW_PLAYER_COUNT
  ) {
    return sessions;
  }

  const earlierResultsByKey = groupBy(
    earlierSessions.flatMap(session => session.results),
    result => result.playerKey,
  );
  const isTotal = lastSession.results.every(
    ({ playerKey, net }) =>
      net === sumNets(earlierResultsByKey.get(playerKey) ?? []),
  );
  if (!isTotal) {
    return sessions;
  }
  warningLog.addRemark(
    lastSession.rowNumber,
    'This row is the sum of the rows above, so it is skipped.',
  );
  return earlierSessions;
}

/** A row per session and a column per player. */
export function createPlayerGridLayout(
  table: Table,
  roles: readonly ImportColumnRole[],
): Layout {
  const dateIndex = roles.indexOf('date');
  const currencyIndex = roles.indexOf('currency');
  const categoryIndex = table.header.cells
    .map(normalizeLabel)
    .indexOf('category');
  const netIndexes = listColumnIndexes(roles, 'playerNet');
  const amountCells = listNetCells(table, netIndexes);
  const labelIndexes = [dateIndex, ...listColumnIndexes(roles, 'ignored')];

  function readSessions({
    cellReader,
    warningLog,
  }: ReadContext): ParsedSession[] {
    function readRow(row: Row): ParsedSession | null {
      if (normalizeLabel(getCell(row, categoryIndex)) === PAYMENT_CATEGORY) {
        warningLog.addRemark(
          row.rowNumber,
          'This row is a payment, so it is skipped.',
        );
        return null;
      }
      cellReader.assertLeagueCurrency(row, currencyIndex);
      const results = netIndexes.flatMap(index =>
        readNetCell(cellReader, row, index, getCell(table.header, index)),
      );
      return createSession(cellReader, row, dateIndex, results);
    }

    const sessions = listDataRows(table, labelIndexes, warningLog).flatMap(
      row => warningLog.tryRead(() => readRow(row)) ?? [],
    );
    return dropUnlabelledTotal(sessions, warningLog);
  }

  return {
    dateCells: listColumnCells(table, dateIndex),
    amountCells,
    resultCount: amountCells.length,
    readSessions,
  };
}
