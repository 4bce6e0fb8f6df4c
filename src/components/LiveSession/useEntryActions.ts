import { useServices } from '../../services/ServicesContext';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import {
  enqueueEntry,
  enqueueEntryDeletion,
  enqueueEntryEdit,
  enqueueGuest,
  type NewEntry,
} from '../../store/ledger/sessionWrites';
import { useAppDispatch } from '../../store/storeHooks';
import { showSuccessToast } from '../../utils/toasts';
import { describeEntry } from '../Session/entryText';

interface EntryActions {
  /** Offers Undo in a toast. */
  logEntry(entry: NewEntry): void;
  /** Also logs the guest's buy-in. */
  addGuest(displayName: string): void;
  editEntry(entryId: string, amount: number): void;
  deleteEntry(entryId: string): void;
}

export function useEntryActions(session: LiveSession): EntryActions {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  function deleteEntry(entryId: string): void {
    dispatch(enqueueEntryDeletion(session, entryId));
    haptics.trigger('impact');
  }

  function editEntry(entryId: string, amount: number): void {
    dispatch(enqueueEntryEdit(session, entryId, amount));
    haptics.trigger('success');
  }

  function logEntry(
    entry: NewEntry,
    playerName = getPlayer(session, entry.membershipId).displayName,
  ): void {
    const entryId = dispatch(enqueueEntry(session, entry));
    haptics.trigger('success');
    showSuccessToast(describeEntry(playerName, entry, session.currency), {
      label: 'Undo',
      onPress: () => deleteEntry(entryId),
    });
  }

  function addGuest(displayName: string): void {
    const membershipId = dispatch(enqueueGuest(session, displayName));
    logEntry(
      { membershipId, type: 'buyin', amount: session.buyIn },
      displayName,
    );
  }

  return { logEntry, addGuest, editEntry, deleteEntry };
}
