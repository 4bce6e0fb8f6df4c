import {
  getColumnRolesError,
  MAX_IMPORT_RESULT_COUNT,
  type Currency,
  type ImportColumnRole,
} from '@homefelt/domain';
import { ImportTooLargeException } from '../import.exceptions.js';
import { detectDecimalSeparator } from './cells/amount-cell.js';
import { findAmountUnitQuestion } from './cells/amount-unit-question.js';
import { CellReader, type CellFormats } from './cells/cell-reader.js';
import { describeDate, detectDateFormat } from './cells/date-format.js';
import {
  createDateGridLayout,
  createPlayerGridLayout,
} from './layouts/grid-layouts.js';
import type { Layout } from './layouts/layout.js';
import { createListLayout } from './layouts/list-layout.js';
import {
  createPokerNowLayout,
  isPokerNowLedger,
} from './layouts/poker-now-layout.js';
import type {
  ImportAnswers,
  ImportQuestion,
  ParsedSession,
} from './history.types.js';
import { assignColumns, type ImportColumn } from './table/assign-columns.js';
import { readTable, type Table } from './table/read-table.js';
import { WarningLog } from './warning-log.js';

export interface ParseOptions extends ImportAnswers {
  currency: Currency;
  /** In minor units. It prices the buy-ins of a file that only counts them. */
  leagueBuyIn: number;
  timeZone: string;
  /** The current date in `timeZone`, as "YYYY-MM-DD". */
  today: string;
  /** Replaces the inferred roles, by column index. */
  columnRoles?: ImportColumnRole[];
}

export interface ParsedHistory {
  /** Empty for a Poker Now ledger, whose columns are fixed. */
  columns: ImportColumn[];
  /** Everything that the file leaves ambiguous, whether answered or not. */
  questions: ImportQuestion[];
  /** Null until the columns suffice and every question has an answer. */
  sessions: ParsedSession[] | null;
  warningLog: WarningLog;
}

function selectLayout(table: Table, columns: ImportColumn[]): Layout | null {
  if (isPokerNowLedger(table)) {
    return createPokerNowLayout(table);
  }
  const roles = columns.map(column => column.role);
  if (getColumnRolesError(roles) !== null) {
    return null;
  }
  if (roles.includes('dateNet')) {
    return createDateGridLayout(table, roles);
  }
  return roles.includes('playerNet')
    ? createPlayerGridLayout(table, roles)
    : createListLayout(table, roles);
}

function detectFormats(
  table: Table,
  layout: Layout,
  options: ParseOptions,
): { formats: CellFormats; questions: ImportQuestion[] } {
  const { format: date, questions } = detectDateFormat(
    layout.dateCells,
    options,
  );
  const amount = {
    currency: options.currency,
    decimalSeparator: detectDecimalSeparator(
      layout.amountCells,
      options.currency,
    ),
    isInCents: false,
  };

  const unitQuestion =
    isPokerNowLedger(table) &&
    findAmountUnitQuestion(layout.amountCells, amount);
  if (unitQuestion) {
    questions.push(unitQuestion);
    amount.isInCents = options.amountUnit === 'cents';
  }
  return { formats: { amount, date, timeZone: options.timeZone }, questions };
}

function dropFutureSessions(
  sessions: ParsedSession[],
  today: string,
  warningLog: WarningLog,
): ParsedSession[] {
  return sessions.filter(({ rowNumber, localDate }) => {
    if (localDate > today) {
      warningLog.addOmission(
        rowNumber,
        `${describeDate(localDate)} is in the future, so its session is left out.`,
      );
    }
    return localDate <= today;
  });
}

/** Reads delimited text as sessions. It knows nothing of a league's members or stored sessions. */
export function parseHistory(
  text: string,
  options: ParseOptions,
): ParsedHistory {
  const warningLog = new WarningLog();
  const table = readTable(text);
  const columns = isPokerNowLedger(table)
    ? []
    : assignColumns(table, options.columnRoles, warningLog);

  const layout = selectLayout(table, columns);
  if (layout === null) {
    return { columns, questions: [], sessions: null, warningLog };
  }
  if (layout.resultCount > MAX_IMPORT_RESULT_COUNT) {
    throw new ImportTooLargeException();
  }
  const { formats, questions } = detectFormats(table, layout, options);
  if (questions.some(question => options[question.kind] === undefined)) {
    return { columns, questions, sessions: null, warningLog };
  }

  const cellReader = new CellReader(formats, warningLog);
  const allSessions = layout.readSessions({
    cellReader,
    warningLog,
    leagueBuyIn: options.leagueBuyIn,
  });
  const sessions = dropFutureSessions(allSessions, options.today, warningLog);
  return { columns, questions, sessions, warningLog };
}
