import { calculateHoursTenths, normalizeDisplayName } from '@homefelt/domain';
import type { DateTime } from 'luxon';
import { UnreadableFileException } from '../../import.exceptions.js';
import { parseNameCell } from '../cells/name-cell.js';
import type { ParsedResult, ParsedSession } from '../history.types.js';
import { normalizeLabel } from '../table/labels.js';
import { getCell, type Row } from '../table/read-rows.js';
import {
  hasHeaders,
  isRepeatedHeader,
  listColumnCells,
  type Table,
} from '../table/read-table.js';
import { UnreadableCellError } from '../warning-log.js';
import {
  dropUnnamedRows,
  listDataRows,
  type Layout,
  type ReadContext,
} from './layout.js';

/** Column indexes. `endTime` and `net` are -1 when the file lacks them. */
interface LedgerColumns {
  nickname: number;
  playerId: number;
  startTime: number;
  endTime: number;
  buyIn: number;
  buyOut: number;
  stack: number;
  net: number;
}

/** One row of a ledger: the time between a player's sitting down and standing up. */
interface SeatedPeriod {
  row: Row;
  start: DateTime<true> | null;
}

const MAX_EXPECTED_SPAN_HOURS = 24;
const MAX_PERIOD_HOURS_TENTHS = 9_999;

export function isPokerNowLedger(table: Table): boolean {
  return (
    hasHeaders(table, ['playernickname', 'playerid']) ||
    hasHeaders(table, ['sessionstartat', 'stack'])
  );
}

function findLedgerColumns(table: Table): LedgerColumns {
  const labels = table.header.cells.map(normalizeLabel);

  function findRequiredColumn(header: string): number {
    const columnIndex = labels.indexOf(normalizeLabel(header));
    if (columnIndex < 0) {
      throw new UnreadableFileException(
        `This Poker Now ledger has no ${header} column. Download it again and import it unchanged.`,
      );
    }
    return columnIndex;
  }

  return {
    nickname: findRequiredColumn('player_nickname'),
    playerId: findRequiredColumn('player_id'),
    startTime: findRequiredColumn('session_start_at'),
    endTime: labels.indexOf(normalizeLabel('session_end_at')),
    buyIn: findRequiredColumn('buy_in'),
    buyOut: findRequiredColumn('buy_out'),
    stack: findRequiredColumn('stack'),
    net: labels.indexOf('net'),
  };
}

/** Ledgers that were pasted one below the other each start with the header. */
function splitLedgers(table: Table): Table[] {
  const ledgers: Table[] = [{ ...table, rows: [] }];
  for (const row of table.rows) {
    if (isRepeatedHeader(table, row)) {
      ledgers.push({ header: row, rows: [] });
    } else {
      ledgers[ledgers.length - 1].rows.push(row);
    }
  }
  return ledgers.filter(ledger => ledger.rows.length > 0);
}

/** Returns null for an end time that cannot be right. */
function calculatePeriodTenths(start: DateTime, end: DateTime): number | null {
  const hoursTenths = calculateHoursTenths(start.toJSDate(), end.toJSDate());
  return end >= start && hoursTenths <= MAX_PERIOD_HOURS_TENTHS
    ? hoursTenths
    : null;
}

function readPeriod(
  { row, start }: SeatedPeriod,
  columns: LedgerColumns,
  { cellReader, warningLog }: ReadContext,
): ParsedResult {
  const buyInTotal = cellReader.readAmount(row, columns.buyIn);
  const cashOut =
    cellReader.sumAmounts(row, [columns.buyOut, columns.stack]) ?? 0;
  if (buyInTotal === null || buyInTotal < 0 || cashOut < 0) {
    throw new UnreadableCellError(
      row.rowNumber,
      'The buy-in is missing or an amount is below zero, so the session is left out.',
    );
  }

  const net = cashOut - buyInTotal;
  const statedNet = cellReader.readAmount(row, columns.net);
  if (statedNet !== null && statedNet !== net) {
    warningLog.addRemark(
      row.rowNumber,
      `The net says ${cellReader.formatAmount(statedNet)}, but the other amounts give ${cellReader.formatAmount(net)}, which is used.`,
    );
  }

  const playerName = parseNameCell(getCell(row, columns.nickname));
  const playerId = parseNameCell(getCell(row, columns.playerId));
  const end = cellReader.parseInstant(getCell(row, columns.endTime));
  return {
    rowNumber: row.rowNumber,
    playerKey: playerId || normalizeDisplayName(playerName),
    playerName,
    net,
    buyInTotal,
    cashOut,
    hoursTenths: start && end && calculatePeriodTenths(start, end),
  };
}

function getSortTimeMs(period: SeatedPeriod): number {
  return period.start?.toMillis() ?? Number.MAX_SAFE_INTEGER;
}

function readLedger(
  ledger: Table,
  columns: LedgerColumns,
  context: ReadContext,
): ParsedSession {
  const { cellReader, warningLog } = context;
  const dataRows = listDataRows(ledger, [columns.nickname], warningLog);
  // In time order, so that a player is listed under their first nickname.
  const periods = dropUnnamedRows(dataRows, columns.nickname, warningLog)
    .map(row => ({
      row,
      start: cellReader.parseInstant(getCell(row, columns.startTime)),
    }))
    .sort((first, second) => getSortTimeMs(first) - getSortTimeMs(second));

  const { rowNumber } = ledger.rows[0];
  const firstStart = periods.at(0)?.start;
  if (!firstStart) {
    throw new UnreadableCellError(
      rowNumber,
      'No row has a start time, so the session is left out. Type one in the “session_start_at” column, like 2026-03-05 20:00.',
    );
  }
  const expectedEnd = firstStart.plus({ hours: MAX_EXPECTED_SPAN_HOURS });
  const latePeriod = periods.find(({ start }) => start && start > expectedEnd);
  if (latePeriod) {
    warningLog.addRemark(
      latePeriod.row.rowNumber,
      'This row starts over a day after the first. The whole ledger is still one session.',
    );
  }

  return {
    rowNumber,
    localDate: firstStart.toISODate(),
    startedAt: firstStart.toJSDate(),
    results: periods.map(period => readPeriod(period, columns, context)),
  };
}

export function createPokerNowLayout(table: Table): Layout {
  const columns = findLedgerColumns(table);
  return {
    dateCells: [columns.startTime, columns.endTime].flatMap(index =>
      listColumnCells(table, index),
    ),
    amountCells: [columns.buyIn, columns.buyOut, columns.stack].flatMap(index =>
      listColumnCells(table, index),
    ),
    resultCount: table.rows.length,
    readSessions: context =>
      splitLedgers(table).flatMap(
        ledger =>
          context.warningLog.tryRead(() =>
            readLedger(ledger, columns, context),
          ) ?? [],
      ),
  };
}
