import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Point } from './tableLayout';

const SLIDE_DURATION_MS = 260;

interface SlideInProps {
  /** Where the slide starts, relative to the position of `children`. */
  origin: Point;
  delayMs?: number;
  children: ReactNode;
}

/** Slides and fades in once, when it mounts. Reanimated skips it under reduced motion. */
export default function SlideIn({
  origin: { x: originX, y: originY },
  delayMs = 0,
  children,
}: SlideInProps): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    const slide = withTiming(1, {
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
    progress.set(withDelay(delayMs, slide));
  }, [progress, delayMs]);

  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: originX * (1 - progress.get()) },
      { translateY: originY * (1 - progress.get()) },
    ],
  }));

  return <Animated.View style={slideStyle}>{children}</Animated.View>;
}
