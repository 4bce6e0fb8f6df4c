import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import PokerChip from '../Artwork/PokerChip';

const PEAK_SCALE = 2.2;
const GROW_DURATION_MS = 140;

interface AnimatedChipProps {
  /** Each value above zero plays the animation once. */
  animationCount: number;
}

export default function AnimatedChip({
  animationCount,
}: AnimatedChipProps): ReactNode {
  const scale = useSharedValue(1);
  const chipStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (animationCount > 0) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, { duration: GROW_DURATION_MS }),
          withSpring(1),
        ),
      );
    }
  }, [animationCount, scale]);

  return (
    <Animated.View style={chipStyle}>
      <PokerChip size={17} />
    </Animated.View>
  );
}
