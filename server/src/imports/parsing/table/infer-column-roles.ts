import type { ImportColumnRole } from '@homefelt/domain';
import {
  isAmountLike,
  isBlankAmount,
  isCountLike,
  isNegativeAmount,
} from '../cells/amount-cell.js';
import { isDateLike } from '../cells/date-cell.js';
import { findHeaderRole, normalizeLabel } from './labels.js';
import { getCell } from './read-rows.js';
import { listColumnCells, type Table } from './read-table.js';

type ColumnContent = 'empty' | 'amounts' | 'dates' | 'text';

interface Column {
  index: number;
  header: string;
  content: ColumnContent;
  role: ImportColumnRole | undefined;
}

const CONTENT_SAMPLE_CELL_COUNT = 50;
/** Nearly every game has a loser, but only about half of the players in a list lose. */
const MIN_GRID_LOSS_ROW_RATIO = 0.8;

/** A column of whole numbers with one below this counts buy-ins. */
const MIN_LIKELY_BUY_IN_AMOUNT = 5;
const TOTAL_BUY_IN_LABEL_PATTERN = /total|^(moneyin|invested)$/;

const BUY_IN_ROLES: ImportColumnRole[] = ['buyIn', 'buyInCount', 'rebuyCount'];
const DATE_GRID_ROLES: ImportColumnRole[] = ['player', 'dateNet'];
const PLAYER_GRID_ROLES: ImportColumnRole[] = ['date', 'currency', 'playerNet'];

function classifyContent(cells: string[]): ColumnContent {
  const sample = cells
    .filter(cell => !isBlankAmount(cell))
    .slice(0, CONTENT_SAMPLE_CELL_COUNT);
  if (sample.length === 0) {
    return 'empty';
  }
  if (sample.filter(isAmountLike).length >= sample.length / 2) {
    return 'amounts';
  }
  return sample.filter(isDateLike).length >= sample.length / 2
    ? 'dates'
    : 'text';
}

function holdsBuyInCounts(header: string, cells: string[]): boolean {
  const values = cells.filter(cell => !isBlankAmount(cell));
  return (
    normalizeLabel(header) === 'buyins' &&
    values.every(isCountLike) &&
    values
      .map(Number)
      .some(count => count > 0 && count < MIN_LIKELY_BUY_IN_AMOUNT)
  );
}

function inferRoleFromHeader(
  header: string,
  cells: string[],
): ImportColumnRole | undefined {
  if (isDateLike(header)) {
    return 'dateNet';
  }
  if (holdsBuyInCounts(header, cells)) {
    return 'buyInCount';
  }
  const role = findHeaderRole(header);
  const holdsFinishingPositions =
    normalizeLabel(header) === 'result' && !cells.some(isNegativeAmount);
  if (holdsFinishingPositions) {
    return undefined;
  }
  const holdsRebuyAmounts =
    role === 'rebuyCount' &&
    cells.some(cell => isAmountLike(cell) && cell.length > 1);
  return holdsRebuyAmounts ? 'buyIn' : role;
}

function describeColumns(table: Table): Column[] {
  return table.header.cells.map((header, index) => {
    const cells = listColumnCells(table, index);
    return {
      index,
      header,
      content: classifyContent(cells),
      role: inferRoleFromHeader(header, cells),
    };
  });
}

function hasRole(columns: Column[], role: ImportColumnRole): boolean {
  return columns.some(column => column.role === role);
}

function assignMissingRole(
  columns: Column[],
  role: ImportColumnRole,
  isCandidate: (column: Column) => boolean,
): void {
  const candidate = columns.find(isCandidate);
  if (candidate && !hasRole(columns, role)) {
    candidate.role = role;
  }
}

function isUnknownAmountColumn(column: Column): boolean {
  return column.role === undefined && column.content === 'amounts';
}

function isGridOfNets(table: Table, columns: Column[]): boolean {
  const amountRows = table.rows
    .map(row => columns.map(column => getCell(row, column.index)))
    .filter(cells => cells.some(cell => /[1-9]/.test(cell)));
  const lossRows = amountRows.filter(cells => cells.some(isNegativeAmount));
  return (
    columns.length >= 2 &&
    lossRows.length >= MIN_GRID_LOSS_ROW_RATIO * amountRows.length
  );
}

function isBuyInTotal(column: Column): boolean {
  return (
    column.role === 'buyIn' &&
    TOTAL_BUY_IN_LABEL_PATTERN.test(normalizeLabel(column.header))
  );
}

/** Whether another column of a list has the same money, which must not count twice. */
function isSuperseded(column: Column, columns: Column[]): boolean {
  if (column.role && BUY_IN_ROLES.includes(column.role)) {
    return column !== (columns.find(isBuyInTotal) ?? column);
  }
  // Equal headers, as in "In, Out, In, Out", are separate cash-outs.
  return (
    column.role === 'cashOut' &&
    column.header !== columns.findLast(({ role }) => role === 'cashOut')?.header
  );
}

function keepRoles(
  columns: Column[],
  usedRoles: ImportColumnRole[],
): ImportColumnRole[] {
  return columns.map(({ role }) =>
    role && usedRoles.includes(role) ? role : 'ignored',
  );
}

/** Returns one role per column, from its header or else from its content. */
export function inferColumnRoles(table: Table): ImportColumnRole[] {
  const columns = describeColumns(table);

  if (hasRole(columns, 'dateNet')) {
    assignMissingRole(
      columns,
      'player',
      column => column.content === 'text' && column.role !== 'ignored',
    );
    return keepRoles(columns, DATE_GRID_ROLES);
  }

  assignMissingRole(columns, 'date', column => column.content === 'dates');
  const playerColumns = columns.filter(
    column => column.header !== '' && isUnknownAmountColumn(column),
  );
  if (!hasRole(columns, 'player') && isGridOfNets(table, playerColumns)) {
    for (const column of playerColumns) {
      column.role = 'playerNet';
    }
    return keepRoles(columns, PLAYER_GRID_ROLES);
  }

  return columns.map(column =>
    column.role && !isSuperseded(column, columns) ? column.role : 'ignored',
  );
}

/** Returns the indexes of the columns that hold amounts under a header that is not recognized. */
export function listUnknownAmountColumns(table: Table): number[] {
  return describeColumns(table)
    .filter(isUnknownAmountColumn)
    .map(column => column.index);
}
