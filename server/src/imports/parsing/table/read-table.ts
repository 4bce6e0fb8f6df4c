import { MAX_IMPORT_BYTE_COUNT } from '@homefelt/domain';
import {
  ImportTooLargeException,
  UnreadableFileException,
} from '../../import.exceptions.js';
import { isAmountLike } from '../cells/amount-cell.js';
import { isDateLike } from '../cells/date-cell.js';
import { unpivotDateGroups } from './date-groups.js';
import { findHeaderRole, normalizeLabel } from './labels.js';
import { getCell, readRows, type Row } from './read-rows.js';

export interface Table {
  /** Has one cell per column. Every cell is empty when the file has no header. */
  header: Row;
  rows: Row[];
}

const HEADER_SEARCH_ROW_COUNT = 20;
const KNOWN_HEADER_WEIGHT = 2;
const MAX_COLUMN_COUNT = 16_384;
/** Each cell of a rectangular file takes at least one byte. */
const MAX_CELL_COUNT = MAX_IMPORT_BYTE_COUNT;
const HAND_LOG_HEADERS = ['entry', 'at', 'order'];

function isLabel(cellText: string): boolean {
  return !isAmountLike(cellText) || isDateLike(cellText);
}

/** Returns -1 without a header. A header has more labels than a title or a row of amounts. */
function findHeaderIndex(rows: Row[]): number {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => {
      const cells = row.cells.filter(Boolean);
      const labelCount = cells.filter(isLabel).length;
      const knownCount = cells.filter(findHeaderRole).length;
      return {
        index,
        score: labelCount + KNOWN_HEADER_WEIGHT * knownCount,
        isData: knownCount === 0 && labelCount < cells.length,
      };
    });
  const [best] = candidates.sort((first, second) => second.score - first.score);
  return best.isData ? -1 : best.index;
}

function countColumns(rows: Row[]): number {
  return rows.reduce(
    (columnCount, row) =>
      Math.max(columnCount, row.cells.findLastIndex(Boolean) + 1),
    0,
  );
}

export function hasHeaders(table: Table, normalizedHeaders: string[]): boolean {
  const labels = table.header.cells.map(normalizeLabel);
  return normalizedHeaders.every(header => labels.includes(header));
}

/** Returns the cells of one column that are not empty. */
export function listColumnCells(table: Table, columnIndex: number): string[] {
  return table.rows.map(row => getCell(row, columnIndex)).filter(Boolean);
}

export function isRepeatedHeader(table: Table, row: Row): boolean {
  return table.header.cells.every(
    (header, columnIndex) => getCell(row, columnIndex) === header,
  );
}

export function readTable(text: string): Table {
  const allRows = readRows(text);
  if (countColumns(allRows) < 2) {
    throw new UnreadableFileException(
      'No table was found. Use a CSV file, or copy whole rows from your sheet, with the header row.',
    );
  }

  const headerIndex = findHeaderIndex(allRows);
  const headerRow = allRows[headerIndex] ?? { rowNumber: 1, cells: [] };
  const rows = allRows.slice(headerIndex + 1);
  const columnCount = countColumns([headerRow, ...rows]);
  if (
    columnCount > MAX_COLUMN_COUNT ||
    columnCount * rows.length > MAX_CELL_COUNT
  ) {
    throw new ImportTooLargeException();
  }

  const headers = Array.from({ length: columnCount }, (_, columnIndex) =>
    getCell(headerRow, columnIndex),
  );
  const table = { header: { ...headerRow, cells: headers }, rows };
  if (hasHeaders(table, HAND_LOG_HEADERS)) {
    throw new UnreadableFileException(
      'It’s Poker Now’s hand log. Download the game’s Ledger instead.',
    );
  }
  if (rows.length === 0) {
    throw new UnreadableFileException(
      'There are no rows under the header. Check that you saved the sheet with the results.',
    );
  }
  return unpivotDateGroups(table, allRows[headerIndex - 1]);
}
