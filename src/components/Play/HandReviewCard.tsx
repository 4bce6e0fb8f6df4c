import { getHandNet, type HandView } from '@homefelt/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { colors } from '../../theme/colors';
import { getNetColor } from '../../theme/themeColor';
import { formatInteger } from '../../utils/formatCount';
import Card from '../Layout/Card';
import { describeHandResult, formatBlinds } from '../Table/tableText';
import AppText from '../Text/AppText';
import HandActionLog from './HandActionLog';
import HandCardsSummary from './HandCardsSummary';

interface HandReviewCardProps {
  hand: HandView;
  handNumber: number;
  opponentName: string;
}

function formatChipNet(net: number): string {
  if (net === 0) {
    return '0';
  }
  return `${net > 0 ? '+' : '−'}${formatInteger(Math.abs(net))}`;
}

export default function HandReviewCard({
  hand,
  handNumber,
  opponentName,
}: HandReviewCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrow();
  const net = getHandNet(hand, hand.seatIndex);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const blinds = (
    <AppText variant="caption">Blinds {formatBlinds(hand)}</AppText>
  );

  return (
    <Card isPadded={false}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="gap-2.5 p-4 active:opacity-70"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <AppText weight="bold">Hand {handNumber}</AppText>
            {!isNarrow && blinds}
          </View>
          <AppText variant="caption">Net</AppText>
          <AppText variant="heading" color={getNetColor(net)} isTabular>
            {formatChipNet(net)}
          </AppText>
          <Chevron size={18} color={colors.foregroundSubtle} />
        </View>
        {isNarrow && <View className="-mt-2.5">{blinds}</View>}
        <HandCardsSummary hand={hand} />
        {hand.result && (
          <AppText variant="caption">
            {describeHandResult(
              hand,
              hand.result,
              opponentName,
              `a\u00A0pot\u00A0of\u00A0${formatInteger(hand.result.pot)}`,
            )}
          </AppText>
        )}
      </Pressable>
      {isExpanded && <HandActionLog hand={hand} opponentName={opponentName} />}
    </Card>
  );
}
