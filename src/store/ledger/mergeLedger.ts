import type { Entry, Ledger } from '../api/generated/entries';

// A cached ledger holds every write up to its `revision`, and possibly some later ones.
// These functions mutate an Immer draft, and accept their input in any order and any number of times.

function upsertEntry(ledger: Ledger, entry: Entry): void {
  const index = ledger.entries.findIndex(({ id }) => id === entry.id);
  if (index === -1) {
    ledger.entries.push(entry);
  } else if (ledger.entries[index].revision < entry.revision) {
    ledger.entries[index] = entry;
  }
}

/** Merges the entry of an event or of a write's reply. */
export function mergeEntry(ledger: Ledger, entry: Entry): void {
  upsertEntry(ledger, entry);
  if (entry.revision === ledger.revision + 1) {
    ledger.revision = entry.revision;
  }
}

/** Merges the reply to a request whose `since` was at most `ledger.revision`. */
export function mergeLedger(ledger: Ledger, update: Ledger): void {
  update.entries.forEach(entry => upsertEntry(ledger, entry));
  ledger.revision = Math.max(ledger.revision, update.revision);
  ledger.players = update.players;
  if (update.status === 'locked') {
    ledger.status = 'locked';
  }
}

/** Whether `ledger`, with `entry` merged, lacks an earlier write or the entry's player. */
export function hasGapBefore(ledger: Ledger, entry: Entry): boolean {
  return (
    ledger.revision < entry.revision ||
    !ledger.players.some(player => player.membershipId === entry.membershipId)
  );
}
