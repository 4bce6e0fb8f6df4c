import type { ImportColumnRole } from '@homefelt/domain';
import { isAmountLike, isBlankAmount } from '../cells/amount-cell.js';
import { isDateLike } from '../cells/date-cell.js';
import { findHeaderRole, isSummaryLabel, normalizeLabel } from './labels.js';
import { getCell, type Row } from './read-rows.js';
import type { Table } from './read-table.js';

interface GroupedColumn {
  index: number;
  /** A merged cell is saved in its first column only, so this can be empty. */
  groupLabel: string;
  header: string;
  normalizedHeader: string;
  role: ImportColumnRole | undefined;
}

const AMOUNT_ROLES: (ImportColumnRole | undefined)[] = [
  'buyIn',
  'buyInCount',
  'rebuyCount',
  'cashOut',
  'net',
  'hours',
];

/** The date is in the row above the header, or leads the header as in "6/14 Cash out". */
function describeColumn(
  headerCell: string,
  cellAbove: string,
  index: number,
): GroupedColumn {
  const [, prefix = '', suffix = ''] =
    /^(.*\d\S*) (\D+)$/.exec(headerCell) ?? [];
  const [groupLabel, header] = isDateLike(prefix)
    ? [prefix, suffix]
    : [cellAbove, headerCell];
  return {
    index,
    groupLabel,
    header,
    normalizedHeader: normalizeLabel(header),
    role: findHeaderRole(header),
  };
}

function findSameColumn(
  columns: GroupedColumn[],
  { normalizedHeader }: GroupedColumn,
): GroupedColumn | undefined {
  return columns.find(column => column.normalizedHeader === normalizedHeader);
}

/** Groups the amount columns from the first dated one on. Another label or a repeated header starts a group. */
function findGroups(columns: GroupedColumn[]): GroupedColumn[][] {
  const amountColumns = columns.filter(({ role }) =>
    AMOUNT_ROLES.includes(role),
  );
  const firstColumn = amountColumns.find(({ groupLabel }) =>
    isDateLike(groupLabel),
  );
  if (!firstColumn) {
    return [];
  }

  const groups = [[firstColumn]];
  for (const column of amountColumns.filter(
    ({ index }) => index > firstColumn.index,
  )) {
    const group = groups[groups.length - 1];
    const hasOtherLabel = !['', group[0].groupLabel].includes(
      column.groupLabel,
    );
    if (hasOtherLabel || findSameColumn(group, column)) {
      groups.push([column]);
    } else {
      group.push(column);
    }
  }
  return groups.filter(([{ groupLabel }]) => !isSummaryLabel(groupLabel));
}

function isTotalLike({ role, normalizedHeader }: GroupedColumn): boolean {
  return role === 'net' || normalizedHeader.includes('total');
}

/** Omits a "Net" or "Total in" that only the last of several groups has, because it sums all dates. */
function listDistinctColumns(groups: GroupedColumn[][]): GroupedColumn[] {
  const columns = groups.flat();
  const lastGroup = groups.slice(1).at(-1);
  return columns
    .filter(column => column === findSameColumn(columns, column))
    .filter(column => !(lastGroup?.includes(column) && isTotalLike(column)));
}

function findPlayerColumn(
  columns: GroupedColumn[],
  firstRow: Row,
): GroupedColumn | undefined {
  return (
    columns.find(
      ({ header, groupLabel }) =>
        findHeaderRole(header || groupLabel) === 'player',
    ) ??
    columns.find(({ index }) => {
      const cell = getCell(firstRow, index);
      return !isBlankAmount(cell) && !isAmountLike(cell);
    })
  );
}

/**
 * Rewrites a table with several columns under each date, such as In and Out, as a list with a row
 * per player per game. Returns any other table unchanged.
 */
export function unpivotDateGroups(
  table: Table,
  rowAboveHeader: Row | undefined,
): Table {
  const columns = table.header.cells.map((cell, index) =>
    describeColumn(cell, rowAboveHeader?.cells[index] ?? '', index),
  );
  const groups = findGroups(columns);
  const playerColumn = findPlayerColumn(columns, table.rows[0]);
  if (
    groups.length === 0 ||
    !playerColumn ||
    columns.some(({ role }) => role === 'date')
  ) {
    return table;
  }

  const listColumns = listDistinctColumns(groups);
  const rows = groups.flatMap((group, groupIndex) => {
    const columnIndexes = listColumns.map(
      column => findSameColumn(group, column)?.index ?? -1,
    );
    return table.rows.flatMap(row => {
      const amountCells = columnIndexes.map(index => getCell(row, index));
      const cells = [
        group[0].groupLabel,
        String(groupIndex + 1),
        getCell(row, playerColumn.index),
        ...amountCells,
      ];
      return amountCells.every(isBlankAmount) ? [] : { ...row, cells };
    });
  });
  const headers = listColumns.map(column => column.header);
  return {
    header: { ...table.header, cells: ['Date', 'Game', 'Player', ...headers] },
    rows,
  };
}
