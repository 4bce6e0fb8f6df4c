import type { ImportColumnRole } from '@homefelt/domain';
import { groupBy } from '../../../common/group-by.js';
import { describeDate } from '../cells/date-format.js';
import type { ParsedSession } from '../history.types.js';
import { getCell, type Row } from '../table/read-rows.js';
import { listColumnCells, type Table } from '../table/read-table.js';
import { quoteCell, type WarningLog } from '../warning-log.js';
import {
  dropUnnamedRows,
  listDataRows,
  type Layout,
  type ReadContext,
} from './layout.js';
import { findListColumns, readListRow, type ListColumns } from './list-row.js';
import { splitGames } from './split-games.js';

interface DatedRow extends Row {
  localDate: string;
}

/** Merged cells are saved with a value in their first row only. */
function fillMergedCells(rows: Row[], columns: ListColumns): Row[] {
  const filledRows: Row[] = [];
  for (const row of rows) {
    const previousRow = filledRows.at(-1);
    const cells = [...row.cells];
    if (previousRow?.rowNumber === row.rowNumber - 1) {
      const previousDate = getCell(previousRow, columns.date);
      cells[columns.date] ||= previousDate;
      if (columns.game >= 0 && cells[columns.date] === previousDate) {
        cells[columns.game] ||= getCell(previousRow, columns.game);
      }
    }
    filledRows.push({ rowNumber: row.rowNumber, cells });
  }
  return filledRows;
}

function logRepeatedPlayers(
  session: ParsedSession,
  warningLog: WarningLog,
): void {
  const playerKeys = new Set<string>();
  for (const { rowNumber, playerKey, playerName } of session.results) {
    if (playerKeys.has(playerKey)) {
      warningLog.addRemark(
        rowNumber,
        `${playerName} has another row that night, so they are added up. To keep two games apart, add a Game column.`,
      );
    }
    playerKeys.add(playerKey);
  }
}

function logBuyInCounts(
  { header }: Table,
  columns: ListColumns,
  { cellReader, warningLog, leagueBuyIn }: ReadContext,
): void {
  if (columns.buyInCount < 0) {
    return;
  }
  const price =
    columns.buyIns.length > 0
      ? `the amount under ${quoteCell(getCell(header, columns.buyIns[0]))}`
      : cellReader.formatAmount(leagueBuyIn);
  warningLog.addRemark(
    header.rowNumber,
    `Column ${columns.buyInCount + 1} is read as a number of buy-ins, each of ${price}. If that is wrong, assign it under Columns.`,
  );
}

/** `rows` share one date and one value in the game column. */
function readGames(
  rows: DatedRow[],
  columns: ListColumns,
  context: ReadContext,
): ParsedSession[] {
  const { localDate } = rows[0];
  const allResults = rows.flatMap(
    row => readListRow(row, columns, context) ?? [],
  );
  const sessions = splitGames(allResults).map(results => ({
    rowNumber: results[0].rowNumber,
    localDate,
    startedAt: null,
    results,
  }));

  for (const { rowNumber } of sessions.slice(1)) {
    context.warningLog.addRemark(
      rowNumber,
      `Players repeat from here, so this is read as another game on ${describeDate(localDate)}.`,
    );
  }
  for (const session of sessions) {
    logRepeatedPlayers(session, context.warningLog);
  }
  return sessions;
}

/** A row per player per session. */
export function createListLayout(
  table: Table,
  roles: readonly ImportColumnRole[],
): Layout {
  const columns = findListColumns(roles);
  // Homefelt's own export has no totals, and a player in it may be called "Total".
  const isOwnExport = columns.game >= 0 && columns.currency >= 0;
  const labelIndexes = isOwnExport
    ? [columns.date]
    : [columns.date, columns.player];

  function readSessions(context: ReadContext): ParsedSession[] {
    const { cellReader, warningLog } = context;
    logBuyInCounts(table, columns, context);
    const dataRows = listDataRows(table, labelIndexes, warningLog);
    const filledRows = fillMergedCells(dataRows, columns);
    const datedRows = dropUnnamedRows(
      filledRows,
      columns.player,
      warningLog,
    ).flatMap(row => {
      const localDate = warningLog.tryRead(() =>
        cellReader.readDate(row, columns.date),
      );
      return localDate === null ? [] : [{ ...row, localDate }];
    });

    const rowsByGame = groupBy(
      datedRows,
      row => `${row.localDate} ${getCell(row, columns.game).toLowerCase()}`,
    );
    return [...rowsByGame.values()].flatMap(
      rows => warningLog.tryRead(() => readGames(rows, columns, context)) ?? [],
    );
  }

  return {
    dateCells: listColumnCells(table, columns.date),
    amountCells: [columns.net, ...columns.buyIns, ...columns.cashOuts].flatMap(
      index => listColumnCells(table, index),
    ),
    resultCount: listColumnCells(table, columns.player).length,
    readSessions,
  };
}
