import type { Currency } from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatPlayerNames } from '../../utils/formatPlayerNames';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

interface WinnerHeadlineProps {
  winners: readonly { displayName: string }[];
  /** The net of each winner, in minor units. */
  net: number;
  currency: Currency;
}

export default function WinnerHeadline({
  winners,
  net,
  currency,
}: WinnerHeadlineProps): ReactNode {
  return (
    <View className="mt-0.5 flex-row flex-wrap items-center justify-center gap-x-2 self-stretch">
      <AppText
        variant="title"
        numberOfLines={winners.length}
        adjustsFontSizeToFit
        className="max-w-full text-center"
      >
        {formatPlayerNames(winners.map(player => player.displayName))}
      </AppText>
      <View className="max-w-full flex-row items-baseline gap-1.5">
        <NetText
          variant="title"
          weight="extrabold"
          net={net}
          currency={currency}
          className="shrink"
        />
        {winners.length > 1 && <AppText color="foregroundMuted">each</AppText>}
      </View>
    </View>
  );
}
