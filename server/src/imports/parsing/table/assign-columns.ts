import type { ImportColumnRole } from '@homefelt/domain';
import { quoteCell, type WarningLog } from '../warning-log.js';
import {
  inferColumnRoles,
  listUnknownAmountColumns,
} from './infer-column-roles.js';
import { listColumnCells, type Table } from './read-table.js';

export interface ImportColumn {
  header: string;
  sampleCells: string[];
  role: ImportColumnRole;
}

const SAMPLE_CELL_COUNT = 3;
const MAX_SHOWN_CELL_LENGTH = 40;

function logIgnoredAmountColumns(
  table: Table,
  roles: ImportColumnRole[],
  warningLog: WarningLog,
): void {
  for (const columnIndex of listUnknownAmountColumns(table)) {
    if (roles[columnIndex] === 'ignored') {
      const header = table.header.cells[columnIndex];
      warningLog.addRemark(
        table.header.rowNumber,
        `Column ${header ? quoteCell(header) : columnIndex + 1} has numbers but is not used. If it should count, assign it under Columns.`,
      );
    }
  }
}

/** Describes each column with its role in `chosenRoles`, or without those its inferred role. */
export function assignColumns(
  table: Table,
  chosenRoles: ImportColumnRole[] | undefined,
  warningLog: WarningLog,
): ImportColumn[] {
  const roles = chosenRoles ?? inferColumnRoles(table);
  if (chosenRoles === undefined) {
    logIgnoredAmountColumns(table, roles, warningLog);
  }
  return table.header.cells.map((header, columnIndex) => ({
    header: header.slice(0, MAX_SHOWN_CELL_LENGTH),
    sampleCells: [...new Set(listColumnCells(table, columnIndex))]
      .slice(0, SAMPLE_CELL_COUNT)
      .map(cell => cell.slice(0, MAX_SHOWN_CELL_LENGTH)),
    role: roles[columnIndex] ?? 'ignored',
  }));
}
