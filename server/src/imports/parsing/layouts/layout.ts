import type { ImportColumnRole } from '@homefelt/domain';
import type { CellReader } from '../cells/cell-reader.js';
import { parseNameCell } from '../cells/name-cell.js';
import type { ParsedSession } from '../history.types.js';
import { isSummaryLabel } from '../table/labels.js';
import { getCell, type Row } from '../table/read-rows.js';
import { isRepeatedHeader, type Table } from '../table/read-table.js';
import type { WarningLog } from '../warning-log.js';

export interface ReadContext {
  cellReader: CellReader;
  warningLog: WarningLog;
  leagueBuyIn: number;
}

/** One arrangement of results in a table. */
export interface Layout {
  /** The cells from which the file's date and amount formats are detected. */
  dateCells: string[];
  amountCells: string[];
  /** The rows or cells that can hold a result, counted without reading them. */
  resultCount: number;
  readSessions(context: ReadContext): ParsedSession[];
}

export function listColumnIndexes(
  roles: readonly ImportColumnRole[],
  role: ImportColumnRole,
): number[] {
  return [...roles.keys()].filter(columnIndex => roles[columnIndex] === role);
}

/** Drops repeated headers, and rows with a label such as "Total" in `labelColumnIndexes`. */
export function listDataRows(
  table: Table,
  labelColumnIndexes: number[],
  warningLog: WarningLog,
): Row[] {
  return table.rows.filter(row => {
    const isSummary = labelColumnIndexes.some(columnIndex =>
      isSummaryLabel(getCell(row, columnIndex)),
    );
    if (isSummary) {
      warningLog.addRemark(
        row.rowNumber,
        'This row is a total, so it is skipped.',
      );
    }
    return !isSummary && !isRepeatedHeader(table, row);
  });
}

/** Also drops rows of one cell, such as a footnote, which cannot hold a result. */
export function dropUnnamedRows(
  rows: Row[],
  nameColumnIndex: number,
  warningLog: WarningLog,
): Row[] {
  return rows.filter(row => {
    if (row.cells.filter(Boolean).length === 1) {
      return false;
    }
    const hasName = parseNameCell(getCell(row, nameColumnIndex)) !== '';
    if (!hasName) {
      warningLog.addRemark(
        row.rowNumber,
        'This row names no player, so it is skipped.',
      );
    }
    return hasName;
  });
}
