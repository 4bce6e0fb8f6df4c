import { normalizeDisplayName, type ImportColumnRole } from '@homefelt/domain';
import { isBlankAmount, isCountLike } from '../cells/amount-cell.js';
import { parseNameCell } from '../cells/name-cell.js';
import type { ParsedResult, ResultFigures } from '../history.types.js';
import { getCell, type Row } from '../table/read-rows.js';
import { quoteCell, UnreadableCellError } from '../warning-log.js';
import { listColumnIndexes, type ReadContext } from './layout.js';

/** Column indexes. A single index is -1 when the file lacks that column. */
export interface ListColumns {
  date: number;
  game: number;
  player: number;
  net: number;
  buyIns: number[];
  buyInCount: number;
  rebuyCount: number;
  cashOuts: number[];
  hours: number;
  currency: number;
}

type ResultAmounts = Omit<ResultFigures, 'hoursTenths'>;

const MAX_BUY_IN_COUNT = 99;

export function findListColumns(
  roles: readonly ImportColumnRole[],
): ListColumns {
  return {
    date: roles.indexOf('date'),
    game: roles.indexOf('game'),
    player: roles.indexOf('player'),
    net: roles.indexOf('net'),
    buyIns: listColumnIndexes(roles, 'buyIn'),
    buyInCount: roles.indexOf('buyInCount'),
    rebuyCount: roles.indexOf('rebuyCount'),
    cashOuts: listColumnIndexes(roles, 'cashOut'),
    hours: roles.indexOf('hours'),
    currency: roles.indexOf('currency'),
  };
}

/** Returns null for a blank cell. */
function readCount(
  row: Row,
  columnIndex: number,
  countedNoun: 'buy-ins' | 'rebuys',
): number | null {
  const cellText = getCell(row, columnIndex);
  if (isBlankAmount(cellText)) {
    return null;
  }
  if (!isCountLike(cellText) || Number(cellText) > MAX_BUY_IN_COUNT) {
    throw new UnreadableCellError(
      row.rowNumber,
      `${quoteCell(cellText)} is not a number of ${countedNoun}, so its session is left out.`,
    );
  }
  return Number(cellText);
}

/** A counted buy-in costs as much as the first buy-in column says, or else the league's buy-in. */
function readBuyInTotal(
  row: Row,
  columns: ListColumns,
  { cellReader, leagueBuyIn }: ReadContext,
): number | null {
  const amounts = columns.buyIns
    .flatMap(columnIndex => cellReader.readAmount(row, columnIndex) ?? [])
    // Some sheets write a buy-in as a negative amount.
    .map(Math.abs);
  const buyInCount = readCount(row, columns.buyInCount, 'buy-ins');
  const rebuyCount = readCount(row, columns.rebuyCount, 'rebuys');
  if (amounts.length === 0 && buyInCount === null) {
    return null;
  }

  const [price = leagueBuyIn, ...otherAmounts] = amounts;
  const countedTotal = price * ((buyInCount ?? 1) + (rebuyCount ?? 0));
  return otherAmounts.reduce((total, amount) => total + amount, countedTotal);
}

/** Returns null for a row without amounts, which is an absence. */
function readAmounts(
  row: Row,
  columns: ListColumns,
  context: ReadContext,
): ResultAmounts | null {
  const { cellReader, warningLog } = context;
  const net = cellReader.readAmount(row, columns.net);
  const cashOut = cellReader.sumAmounts(row, columns.cashOuts);
  const buyInTotal = readBuyInTotal(row, columns, context);

  cellReader.assertTotalWithinLimit(
    row,
    Math.max(buyInTotal ?? 0, cashOut ?? 0),
  );
  if (cashOut !== null && cashOut < 0) {
    throw new UnreadableCellError(
      row.rowNumber,
      'The cash-out is below zero, so its session is left out.',
    );
  }
  if (net !== null) {
    if (
      buyInTotal === null ||
      cashOut === null ||
      cashOut - buyInTotal === net
    ) {
      return { net, buyInTotal, cashOut };
    }
    warningLog.addRemark(
      row.rowNumber,
      `The net is ${cellReader.formatAmount(net)}, but cash-out minus buy-in is ${cellReader.formatAmount(cashOut - buyInTotal)}. Only the net is kept.`,
    );
    return { net, buyInTotal: null, cashOut: null };
  }
  if (buyInTotal === null) {
    if (cashOut === null) {
      return null;
    }
    throw new UnreadableCellError(
      row.rowNumber,
      'This row has no buy-in and no net, so its session is left out.',
    );
  }
  if (cashOut === null) {
    warningLog.addRemark(
      row.rowNumber,
      'The cash-out is empty and is read as zero.',
    );
    return { net: 0 - buyInTotal, buyInTotal, cashOut: 0 };
  }
  return { net: cashOut - buyInTotal, buyInTotal, cashOut };
}

export function readListRow(
  row: Row,
  columns: ListColumns,
  context: ReadContext,
): ParsedResult | null {
  context.cellReader.assertLeagueCurrency(row, columns.currency);
  const amounts = readAmounts(row, columns, context);
  if (amounts === null) {
    return null;
  }
  const playerName = parseNameCell(getCell(row, columns.player));
  return {
    rowNumber: row.rowNumber,
    playerKey: normalizeDisplayName(playerName),
    playerName,
    hoursTenths: context.cellReader.readHoursTenths(row, columns.hours),
    ...amounts,
  };
}
