import { listActiveEntries, type LedgerEntry } from './entry.ts';

const IDLE_THRESHOLD_MS = 60 * 60 * 1000;

export interface TimedEntry extends LedgerEntry {
  /** ISO 8601. */
  createdAt: string;
}

function getLatestTimeMs(entries: readonly TimedEntry[]): number {
  return Math.max(...entries.map(entry => Date.parse(entry.createdAt)));
}

/**
 * Returns the time of the last cash-out when the last entry is over an hour old. Returns null when
 * the session can end at `now` without a question.
 */
export function suggestEndTime(
  entries: readonly TimedEntry[],
  now: Date,
): Date | null {
  const activeEntries = listActiveEntries(entries);
  const cashOuts = activeEntries.filter(entry => entry.type === 'cashout');
  if (cashOuts.length === 0) {
    return null;
  }
  const idleMs = now.getTime() - getLatestTimeMs(activeEntries);
  return idleMs > IDLE_THRESHOLD_MS
    ? new Date(getLatestTimeMs(cashOuts))
    : null;
}
