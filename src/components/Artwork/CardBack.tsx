import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { artworkColors, artworkShadows } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import { getCardFrame } from './cardMetrics';
import { SUIT_PATHS } from './suitPaths';

interface CardBackProps {
  width: number;
}

function CardBack({ width }: CardBackProps): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.card, getCardFrame(width)]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 140">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={artworkColors.cardBackStart} />
            <Stop offset={1} stopColor={artworkColors.cardBackEnd} />
          </LinearGradient>
        </Defs>
        <Rect
          x={4}
          y={4}
          width={92}
          height={132}
          rx={10}
          fill={`url(#${gradientId})`}
        />
        <Rect
          x={13}
          y={13}
          width={74}
          height={114}
          rx={5}
          fill="none"
          stroke={colors.highlight}
          strokeOpacity={0.35}
          strokeWidth={1.5}
        />
        <Path
          d={SUIT_PATHS.spades}
          fill={colors.highlight}
          transform="translate(29 48) scale(0.42)"
        />
      </Svg>
    </View>
  );
}

export default memo(CardBack);

const styles = StyleSheet.create({
  card: {
    backgroundColor: artworkColors.cardBackEdge,
    boxShadow: artworkShadows.card,
  },
});
