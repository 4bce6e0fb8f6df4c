export const ENTRY_TYPES = ['buyin', 'rebuy', 'cashout'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];

export interface LedgerEntry {
  id: string;
  membershipId: string;
  type: EntryType;
  amount: number;
  deleted: boolean;
  /** The session revision that created the entry. */
  createdRevision: number;
  /** The session revision that last wrote the entry. */
  revision: number;
}

/** Returns the entries that are not deleted, in creation order. */
export function listActiveEntries<Entry extends LedgerEntry>(
  entries: readonly Entry[],
): Entry[] {
  return entries
    .filter(entry => !entry.deleted)
    .sort((first, second) => first.createdRevision - second.createdRevision);
}

/** False when the deletion would leave a cash-out without a buy-in. */
export function canDeleteEntry(
  entries: readonly LedgerEntry[],
  { id, membershipId }: LedgerEntry,
): boolean {
  const remainingEntries = listActiveEntries(entries).filter(
    entry => entry.membershipId === membershipId && entry.id !== id,
  );
  return (
    remainingEntries.length !== 1 || remainingEntries[0].type !== 'cashout'
  );
}
