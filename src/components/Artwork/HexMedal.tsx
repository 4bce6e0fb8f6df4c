import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

interface HexMedalProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

const HEXAGON_POINTS = '50,3 91,26.5 91,73.5 50,97 9,73.5 9,26.5';
const ICON_SIZE_RATIO = 0.44;

export default function HexMedal({
  icon: Icon,
  color = colors.highlight,
  size = 48,
}: HexMedalProps): ReactNode {
  const gradientId = useId();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} stopOpacity={0.26} />
            <Stop offset={1} stopColor={color} stopOpacity={0.08} />
          </LinearGradient>
        </Defs>
        <Polygon points={HEXAGON_POINTS} fill={colors.card} />
        <Polygon
          points={HEXAGON_POINTS}
          fill={`url(#${gradientId})`}
          stroke={color}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon size={size * ICON_SIZE_RATIO} color={color} />
      </View>
    </View>
  );
}
