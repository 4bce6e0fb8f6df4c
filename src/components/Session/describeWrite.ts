import { formatMoney, type Currency } from '@homefelt/domain';
import { selectLedger } from '../../store/api/entryEndpoints';
import type { Entry } from '../../store/api/generated/entries';
import type { RootState } from '../../store/createStore';
import { getPlayer } from '../../store/ledger/liveSession';
import type { QueuedWrite } from '../../store/slices/writeQueueSlice';
import { formatEntryName } from './entryText';

function selectEntryName(
  state: RootState,
  sessionId: string,
  { membershipId, type }: Pick<Entry, 'membershipId' | 'type'>,
): string {
  const players = selectLedger(state, sessionId)?.players ?? [];
  return formatEntryName(
    getPlayer({ players }, membershipId).displayName,
    type,
  );
}

function selectTargetName(
  state: RootState,
  { sessionId, entryId }: { sessionId: string; entryId: string },
): string {
  const entry = selectLedger(state, sessionId)?.entries.find(
    ({ id }) => id === entryId,
  );
  return entry ? selectEntryName(state, sessionId, entry) : 'an entry';
}

/** What a session's queued write was meant to do: "Maya’s rebuy of $20". */
export function describeWrite(
  state: RootState,
  write: QueuedWrite,
  currency: Currency,
): string {
  switch (write.kind) {
    case 'createEntry': {
      const { sessionId, createEntryRequest: entry } = write.args;
      const amount = formatMoney(entry.amount, currency);
      return `${selectEntryName(state, sessionId, entry)} of ${amount}`;
    }
    case 'editEntry': {
      const amount = formatMoney(write.args.editEntryRequest.amount, currency);
      return `Changing ${selectTargetName(state, write.args)} to ${amount}`;
    }
    case 'deleteEntry':
      return `Deleting ${selectTargetName(state, write.args)}`;
    case 'createGuest':
      return `Adding ${write.args.createGuestRequest.displayName} as a guest`;
    default:
      return 'A change';
  }
}
