import { formatMoney } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { getPlayer } from '../../store/ledger/liveSession';
import { formatEntryName } from '../Session/entryText';
import Sheet from '../Sheet/Sheet';
import AmountForm from './AmountForm';
import { getNextBuyIn } from './nextBuyIn';
import { useEntryActions } from './useEntryActions';
import type { SessionSheetProps } from './useSheetStack';

const PRESET_BUY_IN_FACTORS = [0.5, 1, 2];

export default function BuyInSheet({
  session,
  sheets,
}: SessionSheetProps): ReactNode {
  const { logEntry } = useEntryActions(session);
  const { topSheet, popSheet } = sheets;
  const { buyIn, currency } = session;
  const target =
    topSheet?.kind === 'buyIn'
      ? {
          ...getPlayer(session, topSheet.membershipId),
          ...getNextBuyIn(session, topSheet.membershipId),
        }
      : undefined;

  const presetAmounts = new Set(
    PRESET_BUY_IN_FACTORS.map(factor => Math.ceil(buyIn * factor)),
  );

  return (
    <Sheet
      isOpen={target !== undefined}
      title={target && formatEntryName(target.displayName, target.type)}
      onClose={popSheet}
    >
      {target && (
        <AmountForm
          type={target.type}
          currency={currency}
          actionLabel={target.actionLabel}
          initialAmount={buyIn}
          presets={[...presetAmounts].map(amount => ({
            amount,
            label: formatMoney(amount, currency),
          }))}
          onSubmit={amount => {
            logEntry({
              membershipId: target.membershipId,
              type: target.type,
              amount,
            });
            popSheet();
          }}
        />
      )}
    </Sheet>
  );
}
