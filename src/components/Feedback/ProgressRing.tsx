import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { getTint, resolveColor, type ThemeColor } from '../../theme/themeColor';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  thickness?: number;
  color?: ThemeColor;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export default function ProgressRing({
  progress,
  size,
  thickness = 4,
  color = 'highlight',
  children,
}: ProgressRingProps): ReactNode {
  return (
    <View style={{ width: size, height: size }}>
      <Circle
        animated={false}
        progress={progress}
        size={size}
        thickness={thickness}
        borderWidth={0}
        // A round cap draws a dot at zero.
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={resolveColor(color)}
        unfilledColor={getTint('foreground')}
      />
      <View className="absolute h-full w-full items-center justify-center">
        {children}
      </View>
    </View>
  );
}
