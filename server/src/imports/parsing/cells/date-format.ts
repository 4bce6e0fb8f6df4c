import { MIN_IMPORT_YEAR } from '@homefelt/domain';
import { DateTime, Info } from 'luxon';
import type {
  DateOrder,
  ImportAnswers,
  ImportQuestion,
} from '../history.types.js';
import { parseDateCell, type DateCell } from './date-cell.js';

/** What applies to every date of a file that does not state it. */
export interface DateFormat {
  order: DateOrder;
  year: number | null;
}

const MONTH_NAMES = Info.months('long', { locale: 'en' });

function isMonth(number: number): boolean {
  return number >= 1 && number <= MONTH_NAMES.length;
}

function describeDay(month: number, day: number): string {
  return `${MONTH_NAMES[month - 1]} ${day}`;
}

/** Returns the only order in which `cell` can be a date, or null. */
function findRequiredOrder({
  firstNumber,
  secondNumber,
}: DateCell): DateOrder | null {
  if (isMonth(firstNumber) === isMonth(secondNumber)) {
    return null;
  }
  return isMonth(firstNumber) ? 'monthFirst' : 'dayFirst';
}

/** Returns the format, and the questions that it depends on, whether answered or not. */
export function detectDateFormat(
  cellTexts: string[],
  answers: ImportAnswers,
): { format: DateFormat; questions: ImportQuestion[] } {
  const cells = [...new Set(cellTexts)].flatMap(cellText => {
    const cell = parseDateCell(cellText);
    return cell ? [{ ...cell, cellText }] : [];
  });
  const unorderedCells = cells.filter(cell => cell.order === null);
  const requiredOrders = new Set(
    unorderedCells.map(findRequiredOrder).filter(order => order !== null),
  );
  const [provenOrder] = requiredOrders.size === 1 ? requiredOrders : [];

  const questions: ImportQuestion[] = [];
  const ambiguousCell = unorderedCells.find(
    ({ firstNumber, secondNumber }) =>
      isMonth(firstNumber) &&
      isMonth(secondNumber) &&
      firstNumber !== secondNumber,
  );
  if (ambiguousCell && !provenOrder) {
    const { cellText, firstNumber, secondNumber } = ambiguousCell;
    const readings = {
      monthFirst: describeDay(firstNumber, secondNumber),
      dayFirst: describeDay(secondNumber, firstNumber),
    };
    questions.push({ kind: 'dateOrder', cellText, readings });
  }
  const yearlessCell = cells.find(cell => cell.year === null);
  if (yearlessCell) {
    questions.push({ kind: 'year', cellText: yearlessCell.cellText });
  }

  const order = provenOrder ?? answers.dateOrder ?? 'monthFirst';
  return { format: { order, year: answers.year ?? null }, questions };
}

/** Returns "YYYY-MM-DD", or null if no such date exists. */
export function resolveDate(cell: DateCell, format: DateFormat): string | null {
  const year = cell.year ?? format.year;
  if (year === null || year < MIN_IMPORT_YEAR) {
    return null;
  }
  const { firstNumber, secondNumber } = cell;
  const order = cell.order ?? findRequiredOrder(cell) ?? format.order;
  return order === 'monthFirst'
    ? DateTime.utc(year, firstNumber, secondNumber).toISODate()
    : DateTime.utc(year, secondNumber, firstNumber).toISODate();
}

/** Formats "2026-03-05" as "March 5, 2026". */
export function describeDate(localDate: string): string {
  const [year, month, day] = localDate.split('-').map(Number);
  return `${describeDay(month, day)}, ${year}`;
}
