import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import ChipRow from '../Artwork/ChipRow';
import Anchored from './Anchored';
import { calculateOffset, type Point } from './tableLayout';

const CHIP_SIZE = 24;
const SLIDE_DURATION_MS = 440;

interface MovingChipsProps {
  from: Point;
  to: Point;
}

/** Slides once when it mounts and ends invisible. */
export default function MovingChips({ from, to }: MovingChipsProps): ReactNode {
  const progress = useSharedValue(0);
  const { x: distanceX, y: distanceY } = calculateOffset(from, to);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: SLIDE_DURATION_MS,
        easing: Easing.inOut(Easing.cubic),
      }),
    );
  }, [progress]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.9, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: distanceX * progress.get() },
      { translateY: distanceY * progress.get() },
    ],
  }));

  return (
    <Anchored point={from}>
      <Animated.View style={motionStyle}>
        <ChipRow size={CHIP_SIZE} />
      </Animated.View>
    </Anchored>
  );
}
