import { formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import type { Entry } from '../../store/api/generated/entries';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import { formatEntryName } from '../Session/entryText';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import { useEntryActions } from './useEntryActions';
import type { SessionSheetProps } from './useSheetStack';

function formatQuestion(session: LiveSession, entry: Entry): string {
  const { displayName } = getPlayer(session, entry.membershipId);
  return `Delete ${formatEntryName(displayName, entry.type)} of ${formatMoney(entry.amount, session.currency)}?`;
}

export default function DeleteEntrySheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { deleteEntry } = useEntryActions(session);
  const { topSheet, popSheet } = sheets;
  const entry = topSheet?.kind === 'deleteEntry' ? topSheet.entry : undefined;

  const handleConfirm = (): void => {
    if (entry) {
      deleteEntry(entry.id);
    }
    popSheet();
  };

  return (
    <ConfirmSheet
      isOpen={entry !== undefined}
      title={entry ? formatQuestion(session, entry) : ''}
      message="It stops counting in the totals. The history shows that you deleted it."
      confirmLabel="Delete entry"
      onConfirm={handleConfirm}
      onClose={popSheet}
    />
  );
}
