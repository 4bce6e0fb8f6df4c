import { formatImbalance, formatNet, type Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportSession } from '../../store/api/generated/imports';
import { formatCount } from '../../utils/formatCount';
import { formatWithPattern } from '../../utils/formatTime';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import DetailLine from '../Text/DetailLine';
import Pill from '../Text/Pill';

interface ImportSessionRowProps {
  session: ImportSession;
  currency: Currency;
}

export default function ImportSessionRow({
  session,
  currency,
}: ImportSessionRowProps): ReactNode {
  const { localDate, playerCount, winnerName, winnerNet, imbalance } = session;
  return (
    <ListRow
      title={
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="semibold">
            {formatWithPattern(localDate, 'EEE, MMM d, yyyy')}
          </AppText>
          {imbalance === 0 ? (
            <Pill label="Balanced" color="profit" />
          ) : (
            <Pill
              label={formatImbalance(imbalance, currency)}
              color="highlight"
            />
          )}
        </View>
      }
      subtitle={
        <DetailLine
          details={[
            formatCount(playerCount, 'player'),
            `Best: ${winnerName} ${formatNet(winnerNet, currency)}`,
          ]}
        />
      }
    />
  );
}
