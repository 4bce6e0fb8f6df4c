import type { Entry, Ledger } from '../api/generated/entries';
import type { QueuedWrite } from '../slices/writeQueueSlice';

export interface ProjectedEntry extends Entry {
  /** A queued write creates or changes the entry. */
  isPending: boolean;
}

export interface ProjectedLedger extends Ledger {
  entries: ProjectedEntry[];
}

/** True if the server already has `entry`, or will refuse it as a second cash-out. */
function isRedundant(entries: Entry[], entry: Entry): boolean {
  const isSecondCashOut =
    entry.type === 'cashout' &&
    entries.some(
      ({ type, membershipId, deleted }) =>
        type === 'cashout' && membershipId === entry.membershipId && !deleted,
    );
  return isSecondCashOut || entries.some(({ id }) => id === entry.id);
}

function changeEntry(
  ledger: ProjectedLedger,
  entryId: string,
  change: Partial<Entry>,
): ProjectedLedger {
  const entries = ledger.entries.map(entry =>
    entry.id === entryId ? { ...entry, ...change, isPending: true } : entry,
  );
  return { ...ledger, entries };
}

function applyWrite(
  ledger: ProjectedLedger,
  write: QueuedWrite,
  authorMembershipId: string,
): ProjectedLedger {
  const { entries, players } = ledger;
  // Provisional: it orders the write after every known one.
  const revision = Math.max(0, ...entries.map(entry => entry.revision)) + 1;

  switch (write.kind) {
    case 'createEntry': {
      const entry: ProjectedEntry = {
        ...write.args.createEntryRequest,
        sessionId: write.args.sessionId,
        authorMembershipId,
        createdAt: write.enqueuedAt,
        wasQueuedOffline: write.wasOffline,
        deleted: false,
        createdRevision: revision,
        revision,
        isPending: true,
      };
      return isRedundant(entries, entry)
        ? ledger
        : { ...ledger, entries: [...entries, entry] };
    }
    case 'editEntry': {
      const { amount } = write.args.editEntryRequest;
      return changeEntry(ledger, write.args.entryId, { amount, revision });
    }
    case 'deleteEntry':
      return changeEntry(ledger, write.args.entryId, {
        deleted: true,
        revision,
      });
    case 'createGuest': {
      const { id: membershipId, displayName } = write.args.createGuestRequest;
      return {
        ...ledger,
        players: [
          ...players.filter(player => player.membershipId !== membershipId),
          {
            membershipId,
            displayName,
            userId: null,
            kind: 'guest',
            verified: false,
            isActive: true,
          },
        ],
      };
    }
    default:
      return ledger;
  }
}

/** Returns `ledger` as it will be once the server has saved `pendingWrites`. */
export function projectLedger(
  ledger: Ledger,
  pendingWrites: QueuedWrite[],
  viewerMembershipId: string,
): ProjectedLedger {
  const entries = ledger.entries.map(entry => ({ ...entry, isPending: false }));
  return pendingWrites.reduce<ProjectedLedger>(
    (projection, write) => applyWrite(projection, write, viewerMembershipId),
    { ...ledger, entries },
  );
}
