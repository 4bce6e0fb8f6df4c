import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/colors';

const PEAK_OPACITY = 0.35;

interface ChangeFlashProps {
  value: string;
  /** Also flashes on mount. */
  isNew: boolean;
}

/** Briefly tints its parent whenever `value` changes. */
export default function ChangeFlash({
  value,
  isNew,
}: ChangeFlashProps): ReactNode {
  const previousValue = useRef(isNew ? null : value);
  const opacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      opacity.set(
        withSequence(
          withTiming(PEAK_OPACITY, { duration: 120 }),
          withTiming(0, { duration: 900 }),
        ),
      );
    }
  }, [opacity, value]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.tint, flashStyle]} />
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: colors.brand, pointerEvents: 'none' },
});
