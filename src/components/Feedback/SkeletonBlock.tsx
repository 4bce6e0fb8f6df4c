import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export default function SkeletonBlock({
  height,
  width = '100%',
  radius = radii.card,
}: SkeletonBlockProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(
        withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      ),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.divider,
        },
        pulseStyle,
      ]}
    />
  );
}
