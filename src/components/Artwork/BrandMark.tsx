import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { artworkShadows } from '../../theme/artwork';
import { colors } from '../../theme/colors';
import PokerChip from './PokerChip';
import { SUIT_PATHS } from './suitPaths';

interface BrandMarkProps {
  size: number;
}

export default function BrandMark({ size }: BrandMarkProps): ReactNode {
  return (
    <View
      aria-hidden
      className="rounded-full"
      style={{ width: size, height: size, boxShadow: artworkShadows.chip }}
    >
      <PokerChip size={size} color={colors.brand}>
        <Circle
          cx={50}
          cy={50}
          r={29.5}
          fill={colors.cardRaised}
          stroke={colors.highlight}
          strokeWidth={2.5}
        />
        <Path
          d={SUIT_PATHS.spades}
          fill={colors.highlight}
          transform="translate(33.5 33) scale(0.33)"
        />
      </PokerChip>
    </View>
  );
}
