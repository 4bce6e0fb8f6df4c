import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { BigWinPost } from '../../store/api/generated/feed';
import { colors } from '../../theme/colors';
import { formatCount } from '../../utils/formatCount';
import ChipRow from '../Artwork/ChipRow';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';

const CHIP_COLORS = [colors.profit, colors.highlight, colors.brand];

interface BigWinBodyProps {
  post: BigWinPost;
}

export default function BigWinBody({
  post: { net, currency, buyInMultiple, hours },
}: BigWinBodyProps): ReactNode {
  const hasChips = !useHasLargeText();
  const isNarrow = useIsNarrow();
  const buyIns = formatCount(buyInMultiple, 'buy-in');

  return (
    <View accessible className="flex-row items-center gap-4">
      <View className="flex-1">
        <NetText
          net={net}
          currency={currency}
          variant="title"
          weight="extrabold"
        />
        <AppText variant="caption">
          {hours ? `${buyIns} in ${formatCount(hours, 'hour')}` : buyIns}
        </AppText>
      </View>
      {hasChips && (
        <ChipRow size={isNarrow ? 32 : 42} chipColors={CHIP_COLORS} />
      )}
    </View>
  );
}
