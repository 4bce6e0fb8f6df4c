import { listActiveEntries, type LedgerEntry } from './entry.ts';
import { calculateTotals } from './totals.ts';

/** `reentered`: a buy-in followed the cash-out, which must therefore be set again. */
export type ParticipantStatus = 'playing' | 'reentered' | 'cashedOut';

export interface Participant {
  membershipId: string;
  status: ParticipantStatus;
  buyInTotal: number;
  rebuyCount: number;
  /** Null without a cash-out, which differs from a cash-out of zero. */
  cashOut: number | null;
  /** Final only when `status` is `cashedOut`. */
  net: number;
}

function getParticipantStatus(
  ownEntries: readonly LedgerEntry[],
): ParticipantStatus {
  const cashOut = ownEntries.find(entry => entry.type === 'cashout');
  if (!cashOut) {
    return 'playing';
  }
  const hasLaterBuyIn = ownEntries.some(
    entry => entry.type === 'buyin' && entry.createdRevision > cashOut.revision,
  );
  return hasLaterBuyIn ? 'reentered' : 'cashedOut';
}

/** Returns one participant per membership with an active entry, in order of first entry. */
export function listParticipants(
  entries: readonly LedgerEntry[],
): Participant[] {
  const activeEntries = listActiveEntries(entries);
  const membershipIds = new Set(activeEntries.map(entry => entry.membershipId));

  return [...membershipIds].map(membershipId => {
    const ownEntries = activeEntries.filter(
      entry => entry.membershipId === membershipId,
    );
    const status = getParticipantStatus(ownEntries);
    const { buyInTotal, cashOutTotal } = calculateTotals(ownEntries);
    return {
      membershipId,
      status,
      buyInTotal,
      rebuyCount: ownEntries.filter(entry => entry.type === 'rebuy').length,
      cashOut: status === 'playing' ? null : cashOutTotal,
      net: cashOutTotal - buyInTotal,
    };
  });
}

export function listMissingCashOuts(
  entries: readonly LedgerEntry[],
): Participant[] {
  return listParticipants(entries).filter(
    participant => participant.status !== 'cashedOut',
  );
}
