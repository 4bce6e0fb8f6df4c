import type { CalendarDate } from '@homefelt/domain';
import { DateTime } from 'luxon';

export function getLocalDate(instant: Date, timeZone: string): CalendarDate {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(
    'yyyy-MM-dd',
  );
}

/** The first instant of `date`, also where daylight saving skips midnight. */
export function getStartOfDate(date: CalendarDate, timeZone: string): Date {
  return DateTime.fromISO(date, { zone: timeZone }).toJSDate();
}
