import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme/colors';

interface VerifiedCheckProps {
  size?: number;
}

/** Two rounded squares at these angles form the eight-pointed seal. */
const SEAL_ROTATION_DEGREES = [0, 45];

function VerifiedCheck({ size = 16 }: VerifiedCheckProps): ReactNode {
  return (
    <View accessible role="img" aria-label="Verified">
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {SEAL_ROTATION_DEGREES.map(degrees => (
          <Rect
            key={degrees}
            x={3}
            y={3}
            width={18}
            height={18}
            rx={4}
            fill={colors.highlight}
            transform={`rotate(${degrees} 12 12)`}
          />
        ))}
        <Path
          d="m8 12.3 2.8 2.7L16 9.5"
          fill="none"
          stroke={colors.background}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export default memo(VerifiedCheck);
