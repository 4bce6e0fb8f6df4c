import type { CashOutAdjustment, LedgerEntry } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { getPlayer, type LiveSession } from '../../store/ledger/liveSession';
import { pluralizeNoun } from '../../utils/formatCount';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import { formatAmountChange } from '../Session/entryText';
import SessionPlayerAvatar from '../Session/SessionPlayerAvatar';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

interface AdjustmentListProps {
  session: LiveSession;
  adjustments: CashOutAdjustment<LedgerEntry>[];
}

export default function AdjustmentList({
  session,
  adjustments,
}: AdjustmentListProps): ReactNode {
  const { currency } = session;
  const hasAvatars = !useHasLargeText();
  return (
    <View className="gap-1.5">
      <AppText variant="caption" weight="semibold">
        {pluralizeNoun(adjustments.length, 'New cash-out')}
      </AppText>
      <ListGroup>
        {adjustments.map(({ cashOut, adjustedAmount }) => {
          const player = getPlayer(session, cashOut.membershipId);
          return (
            <ListRow
              key={cashOut.id}
              left={hasAvatars && <SessionPlayerAvatar player={player} />}
              title={player.displayName}
              subtitle={formatAmountChange(
                cashOut.amount,
                adjustedAmount,
                currency,
              )}
              right={
                <NetText
                  net={adjustedAmount - cashOut.amount}
                  currency={currency}
                />
              }
            />
          );
        })}
      </ListGroup>
    </View>
  );
}
