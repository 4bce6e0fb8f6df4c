/** A date without a time or a zone, as `YYYY-MM-DD`. Text order is date order. */
export type CalendarDate = string;

/** A month as `YYYY-MM`. Text order is date order. */
export type CalendarMonth = string;

const DAY_MS = 86_400_000;
const LONGEST_MONTH_DAYS = 31;

// `Date.parse` reads `YYYY-MM-DD` as UTC, where every day has the same length.

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  const timestamp = new Date(Date.parse(date) + dayCount * DAY_MS);
  return timestamp.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getFirstDateOfMonth(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function getNextMonth(month: CalendarMonth): CalendarMonth {
  return getCalendarMonth(
    addCalendarDays(getFirstDateOfMonth(month), LONGEST_MONTH_DAYS),
  );
}

export function getPreviousMonth(month: CalendarMonth): CalendarMonth {
  return getCalendarMonth(addCalendarDays(getFirstDateOfMonth(month), -1));
}
