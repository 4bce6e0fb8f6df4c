import { DateTime, Info } from 'luxon';
import type { DateOrder } from '../history.types.js';

/** A date as it is written, before the day and the month are told apart. */
export interface DateCell {
  year: number | null;
  firstNumber: number;
  secondNumber: number;
  /** Null when the spelling allows both orders, as "3/5/2026" and "19.3.2026" do. */
  order: DateOrder | null;
  /** "HH:mm:ss" */
  time: string | null;
  /** "Z" or "+05:30" */
  offset: string | null;
}

type DatePart = Omit<DateCell, 'time' | 'offset'>;

const LOCALES = ['en', 'de', 'es', 'fr'];
const TWO_DIGIT_YEAR_BASE = 2000;
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);

const TIME_PATTERN =
  /(?:t|,? (?:at )?)(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d{2}(?::?\d{2})?)?$/;
const WEEKDAY_PATTERN = /\(?\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\b[.,)]*/;
/** Days since `SPREADSHEET_EPOCH`, for the years 1982 to 2064. */
const SERIAL_PATTERN = /^([345]\d{4})(?:[.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(20\d{2})([01]\d)([0-3]\d)$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
/** "5.3" without a final period is an amount. */
const NO_YEAR_PATTERN = /^(\d{1,2})(?:[-/]|\.(?=\d+\.))(\d{1,2})\.?$/;
const DAY_AND_MONTH_NAME_PATTERN =
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?<month>\p{L}+)[-/., ]*(?<year>\d{4}|\d{2})?$/u;
const MONTH_NAME_AND_DAY_PATTERN =
  /^(?<month>\p{L}+)[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?(?:[-/., ]+(?<year>\d{4}|\d{2}))?$/u;

const MONTHS_BY_NAME = new Map(
  LOCALES.flatMap(locale => [
    Info.months('long', { locale }),
    Info.months('short', { locale }),
  ]).flatMap(names =>
    names.map(
      (name, index) =>
        [name.toLowerCase().replace('.', ''), index + 1] as const,
    ),
  ),
);

function parseYear(yearText: string | undefined): number | null {
  if (yearText === undefined) {
    return null;
  }
  return Number(yearText) + (yearText.length === 2 ? TWO_DIGIT_YEAR_BASE : 0);
}

function createDatePart(
  year: number | null,
  month: number,
  day: number,
): DatePart {
  return { year, firstNumber: month, secondNumber: day, order: 'monthFirst' };
}

function parseDatePart(text: string): DatePart | null {
  const serial = SERIAL_PATTERN.exec(text);
  if (serial) {
    const date = SPREADSHEET_EPOCH.plus({ days: Number(serial[1]) });
    return createDatePart(date.year, date.month, date.day);
  }

  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    const [year, month, day] = yearFirst.slice(1).map(Number);
    return createDatePart(year, month, day);
  }

  const numeric = YEAR_LAST_PATTERN.exec(text) ?? NO_YEAR_PATTERN.exec(text);
  if (numeric) {
    return {
      year: parseYear(numeric[3]),
      firstNumber: Number(numeric[1]),
      secondNumber: Number(numeric[2]),
      order: null,
    };
  }

  const named = (
    DAY_AND_MONTH_NAME_PATTERN.exec(text) ??
    MONTH_NAME_AND_DAY_PATTERN.exec(text)
  )?.groups;
  const month = named && MONTHS_BY_NAME.get(named.month);
  return month
    ? createDatePart(parseYear(named.year), month, Number(named.day))
    : null;
}

function parseTimePart(text: string): Pick<DateCell, 'time' | 'offset'> {
  const match = TIME_PATTERN.exec(text);
  if (!match) {
    return { time: null, offset: null };
  }
  const [, hourText, minute, second = '00', meridiem, offset] = match;
  const afternoonHours = meridiem === 'pm' ? 12 : 0;
  const hour = meridiem
    ? (Number(hourText) % 12) + afternoonHours
    : Number(hourText);
  return {
    time: `${String(hour).padStart(2, '0')}:${minute}:${second}`,
    offset: offset ? offset.replace(/z|utc/, 'Z') : null,
  };
}

export function parseDateCell(cellText: string): DateCell | null {
  const text = cellText.normalize('NFKC').toLowerCase();
  const datePart = parseDatePart(
    text.replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '').trim(),
  );
  return datePart && { ...datePart, ...parseTimePart(text) };
}

export function isDateLike(cellText: string): boolean {
  return parseDateCell(cellText) !== null;
}
