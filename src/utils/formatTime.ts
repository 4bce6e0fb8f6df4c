import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** An ISO timestamp, an ISO calendar date or month, or epoch milliseconds. */
type DateInput = string | number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A day this recent needs no year, even across New Year. */
const RECENT_DAY_COUNT = 60;

/** `parseISO` reads a calendar date as local midnight; `new Date` reads UTC. */
function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function isYearImplied(input: DateInput, nowMs: number): boolean {
  const date = toDate(input);
  const dayCount = Math.abs(differenceInCalendarDays(nowMs, date));
  return isSameYear(date, nowMs) || dayCount <= RECENT_DAY_COUNT;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `input` in the phone's time zone with a date-fns `pattern`. */
export function formatWithPattern(input: DateInput, pattern: string): string {
  return format(toDate(input), pattern);
}

/** "7:30 PM" */
export function formatTimeOfDay(input: DateInput): string {
  return formatWithPattern(input, 'h:mm a');
}

/** "Thu, Apr 8", or "Apr 8, 2025" when it is neither recent nor in the year of `nowMs`. */
export function formatDay(input: DateInput, nowMs = Date.now()): string {
  return formatWithPattern(
    input,
    isYearImplied(input, nowMs) ? 'EEE, MMM d' : 'MMM d, yyyy',
  );
}

/** "Today", "Yesterday", or as `formatDay`. */
export function formatRelativeDay(input: DateInput, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, toDate(input));
  if (dayCount === 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Yesterday' : formatDay(input, nowMs);
}

/** "now", "12m", "3h", "Tue" within a week, and then "Apr 8" or "Apr 2025". */
export function formatAge(input: DateInput, nowMs: number): string {
  const ageMs = nowMs - toDate(input).getTime();
  if (ageMs < MINUTE_MS) {
    return 'now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)}m`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)}h`;
  }
  if (ageMs < 6 * DAY_MS) {
    return formatWithPattern(input, 'EEE');
  }
  return formatWithPattern(
    input,
    isYearImplied(input, nowMs) ? 'MMM d' : 'MMM yyyy',
  );
}

/** "3h 05m", or "14m" below an hour. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  if (minuteCount < 60) {
    return `${minuteCount}m`;
  }
  return `${Math.floor(minuteCount / 60)}h ${padTwoDigits(minuteCount % 60)}m`;
}

/** "2:14:08", or "3:24" below an hour. */
export function formatClock(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const minuteCount = Math.floor(secondCount / 60);
  const seconds = padTwoDigits(secondCount % 60);
  if (minuteCount < 60) {
    return `${minuteCount}:${seconds}`;
  }
  const hourCount = Math.floor(minuteCount / 60);
  return `${hourCount}:${padTwoDigits(minuteCount % 60)}:${seconds}`;
}

/** As `formatClock`, but rounded up, so that "0:00" appears only when the time is over. */
export function formatCountdown(remainingMs: number): string {
  return formatClock(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}
