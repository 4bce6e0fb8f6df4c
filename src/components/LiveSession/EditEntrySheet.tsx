import { formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { getPlayer } from '../../store/ledger/liveSession';
import { formatEntryName } from '../Session/entryText';
import Sheet from '../Sheet/Sheet';
import AmountForm from './AmountForm';
import { useEntryActions } from './useEntryActions';
import type { SessionSheetProps } from './useSheetStack';

export default function EditEntrySheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { editEntry } = useEntryActions(session);
  const { topSheet, popSheet } = sheets;
  const entry = topSheet?.kind === 'editEntry' ? topSheet.entry : undefined;

  return (
    <Sheet
      isOpen={entry !== undefined}
      title={
        entry &&
        `Edit ${formatEntryName(getPlayer(session, entry.membershipId).displayName, entry.type)}`
      }
      subtitle={
        entry &&
        `Logged as ${formatMoney(entry.amount, session.currency)}. The history keeps both amounts.`
      }
      onClose={popSheet}
    >
      {entry && (
        <AmountForm
          type={entry.type}
          currency={session.currency}
          actionLabel="Save"
          initialAmount={entry.amount}
          onSubmit={amount => {
            editEntry(entry.id, amount);
            popSheet();
          }}
        />
      )}
    </Sheet>
  );
}
