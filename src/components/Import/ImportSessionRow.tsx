import { formatImbalance, type Currency } from '@homefelt/domain';
import Drumstick from 'lucide-react-native/icons/drumstick';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportSession } from '../../store/api/generated/imports';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import { formatWithPattern } from '../../utils/formatTime';
import ListRow from '../Layout/ListRow';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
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
      className="py-1"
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
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">
            <View className="max-w-full flex-row items-center gap-1.5">
              <Drumstick size={14} color={colors.highlight} />
              <AppText
                variant="caption"
                color="foreground"
                numberOfLines={1}
                className="shrink"
              >
                {winnerName}
              </AppText>
            </View>
            <NetText variant="caption" net={winnerNet} currency={currency} />
          </View>
          <AppText variant="caption">
            {formatCount(playerCount, 'player')}
          </AppText>
        </View>
      }
    />
  );
}
