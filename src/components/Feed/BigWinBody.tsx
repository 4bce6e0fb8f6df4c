import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  const buyIns = formatCount(buyInMultiple, 'buy-in');

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-y-2"
    >
      <View className="shrink">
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
      <ChipRow size={42} chipColors={CHIP_COLORS} />
    </View>
  );
}
