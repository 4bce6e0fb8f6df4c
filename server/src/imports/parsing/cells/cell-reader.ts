import { formatMoney } from '@homefelt/domain';
import { DateTime } from 'luxon';
import { getCell, type Row } from '../table/read-rows.js';
import {
  quoteCell,
  UnreadableCellError,
  type WarningLog,
} from '../warning-log.js';
import {
  isAmountTooLarge,
  isBlankAmount,
  parseAmountCell,
  type AmountFormat,
  type ParsedAmountCell,
} from './amount-cell.js';
import { parseDateCell } from './date-cell.js';
import { resolveDate, type DateFormat } from './date-format.js';
import { parseHoursTenths } from './hours-cell.js';

export interface CellFormats {
  amount: AmountFormat;
  date: DateFormat;
  timeZone: string;
}

const MIDNIGHT = '00:00:00';
const MAX_SAME_YEAR_MONTH_GAP = 6;

/** Reads the cells of one file. Throws `UnreadableCellError` where a value would be a guess. */
export class CellReader {
  // A long history repeats the same few amounts and dates.
  private readonly amountsByText = new Map<string, ParsedAmountCell>();
  private readonly datesByText = new Map<string, string>();
  private previousYearlessMonth: number | null = null;

  constructor(
    private readonly formats: CellFormats,
    private readonly warningLog: WarningLog,
  ) {}

  formatAmount(amount: number): string {
    return formatMoney(amount, this.formats.amount.currency);
  }

  /** Returns minor units, or null for a blank cell. */
  readAmount(row: Row, columnIndex: number): number | null {
    const cellText = getCell(row, columnIndex);
    if (isBlankAmount(cellText)) {
      return null;
    }
    const parsed =
      this.amountsByText.get(cellText) ??
      parseAmountCell(cellText, this.formats.amount);
    this.amountsByText.set(cellText, parsed);

    if (!parsed.isValid) {
      throw new UnreadableCellError(
        row.rowNumber,
        `${quoteCell(cellText)} ${parsed.reason}, so its session is left out.`,
      );
    }
    if (parsed.isRounded) {
      this.warningLog.addRemark(
        row.rowNumber,
        `${quoteCell(cellText)} is rounded to ${this.formatAmount(parsed.amount)}.`,
      );
    }
    return parsed.amount;
  }

  /** Returns null if every cell is blank. */
  sumAmounts(row: Row, columnIndexes: number[]): number | null {
    const amounts = columnIndexes
      .map(columnIndex => this.readAmount(row, columnIndex))
      .filter(amount => amount !== null);
    return amounts.length === 0
      ? null
      : amounts.reduce((total, amount) => total + amount);
  }

  /** For a sum or product of cells, each of which is within the limit. */
  assertTotalWithinLimit(row: Row, total: number): void {
    if (isAmountTooLarge(total, this.formats.amount.currency)) {
      throw new UnreadableCellError(
        row.rowNumber,
        'This row’s total is too large, so its session is left out.',
      );
    }
  }

  assertLeagueCurrency(row: Row, columnIndex: number): void {
    const cellText = getCell(row, columnIndex);
    const code = /\b[A-Z]{3}\b/.exec(
      cellText.normalize('NFKC').toUpperCase(),
    )?.[0];
    const leagueCode = this.formats.amount.currency.code;
    if (code !== undefined && code !== leagueCode) {
      throw new UnreadableCellError(
        row.rowNumber,
        `The league plays in ${leagueCode}, not ${quoteCell(cellText)}, so this session is left out.`,
      );
    }
  }

  readHoursTenths(row: Row, columnIndex: number): number | null {
    const cellText = getCell(row, columnIndex);
    if (isBlankAmount(cellText)) {
      return null;
    }
    const hoursTenths = parseHoursTenths(cellText);
    if (hoursTenths === null) {
      this.warningLog.addRemark(
        row.rowNumber,
        `${quoteCell(cellText)} is not a number of hours, so the hours stay unknown.`,
      );
    }
    return hoursTenths;
  }

  /** Returns "YYYY-MM-DD" in the league's time zone. */
  readDate(row: Row, columnIndex: number): string {
    const cellText = getCell(row, columnIndex);
    const localDate =
      this.datesByText.get(cellText) ?? this.parseLocalDate(cellText);
    if (localDate === null) {
      throw new UnreadableCellError(
        row.rowNumber,
        cellText === ''
          ? 'This row has no date, so it is left out.'
          : `${quoteCell(cellText)} is not a date, so its results are left out.`,
      );
    }
    if (!this.datesByText.has(cellText)) {
      this.datesByText.set(cellText, localDate);
      this.logYearChange(row, cellText, localDate);
    }
    return localDate;
  }

  /** Returns null unless the cell has a date and a time. A time without an offset is UTC. */
  parseInstant(cellText: string): DateTime<true> | null {
    const cell = parseDateCell(cellText);
    const date = cell && resolveDate(cell, this.formats.date);
    if (!date || !cell.time) {
      return null;
    }
    const instant = DateTime.fromISO(
      `${date}T${cell.time}${cell.offset ?? 'Z'}`,
      {
        zone: this.formats.timeZone,
      },
    );
    return instant.isValid ? instant : null;
  }

  /** The answered year applies to every date without one, which is wrong across New Year. */
  private logYearChange(row: Row, cellText: string, localDate: string): void {
    if (parseDateCell(cellText)?.year !== null) {
      return;
    }
    const { year, month } = DateTime.fromISO(localDate);
    const monthGap = Math.abs(month - (this.previousYearlessMonth ?? month));
    if (monthGap > MAX_SAME_YEAR_MONTH_GAP) {
      this.warningLog.addRemark(
        row.rowNumber,
        `${quoteCell(cellText)} is read as ${year}, like the date before it. If the year changed, add years to the dates.`,
      );
    }
    this.previousYearlessMonth = month;
  }

  private parseLocalDate(cellText: string): string | null {
    const cell = parseDateCell(cellText);
    // Exports write a plain date as its midnight, which must not move to the day before.
    if (cell?.offset && cell.time !== MIDNIGHT) {
      return this.parseInstant(cellText)?.toISODate() ?? null;
    }
    return cell && resolveDate(cell, this.formats.date);
  }
}
