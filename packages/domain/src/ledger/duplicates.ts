import type { TimedEntry } from './endTime.ts';
import { listActiveEntries } from './entry.ts';

const DUPLICATE_WINDOW_MS = 10 * 60 * 1000;

export interface AuthoredEntry extends TimedEntry {
  authorMembershipId: string;
  wasQueuedOffline: boolean;
}

function isPossibleDuplicate(
  first: AuthoredEntry,
  second: AuthoredEntry,
): boolean {
  const hasSameContent =
    first.membershipId === second.membershipId &&
    first.type === second.type &&
    first.amount === second.amount;
  if (
    !hasSameContent ||
    first.authorMembershipId === second.authorMembershipId
  ) {
    return false;
  }
  // `createdAt` of a queued entry is its arrival time, so the window does not apply.
  if (first.wasQueuedOffline || second.wasQueuedOffline) {
    return true;
  }
  const intervalMs = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return Math.abs(intervalMs) <= DUPLICATE_WINDOW_MS;
}

/** Returns both entries of every suspected pair, in creation order. */
export function listPossibleDuplicates<Entry extends AuthoredEntry>(
  entries: readonly Entry[],
): Entry[] {
  const activeEntries = listActiveEntries(entries);
  return activeEntries.filter(entry =>
    activeEntries.some(otherEntry => isPossibleDuplicate(entry, otherEntry)),
  );
}
