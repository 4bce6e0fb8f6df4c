import { HOUR_MS } from '../../clock/durations.js';
import { getStartOfDate } from '../../leagues/league-time.js';
import type { PlannedSession } from './plan-sessions.js';

const NOON_OFFSET_MS = 12 * HOUR_MS;

/** A session without a time starts at about noon, which is the same date in most players' zones. */
export function estimateStartTimes(
  sessions: PlannedSession[],
  timeZone: string,
  now: Date,
): PlannedSession[] {
  return sessions.map((session, index) => {
    if (session.startedAt) {
      return session;
    }
    const midnightMs = getStartOfDate(session.localDate, timeZone).getTime();
    const latestMs = Math.min(midnightMs + NOON_OFFSET_MS, now.getTime());
    // One millisecond for each later session keeps the games of one date in the file's order.
    const laterSessionCount = sessions.length - 1 - index;
    const startedAtMs = Math.max(midnightMs, latestMs - laterSessionCount);
    return { ...session, startedAt: new Date(startedAtMs) };
  });
}
