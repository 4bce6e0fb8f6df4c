import clsx from 'clsx';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { formatCount } from '../../utils/formatCount';
import PokerChip from '../Artwork/PokerChip';
import AppText from '../Text/AppText';

const PEAK_SCALE = 2.2;
const GROW_DURATION_MS = 140;

interface LikeChipProps {
  likeCount: number;
  isLiked: boolean;
  onPress(): void;
}

/** Stays mounted at zero likes, so that the first like animates too. */
export default function LikeChip({
  likeCount,
  isLiked,
  onPress,
}: LikeChipProps): ReactNode {
  const scale = useSharedValue(1);
  const chipStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const previousCountRef = useRef(likeCount);

  useEffect(() => {
    if (likeCount > previousCountRef.current) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, { duration: GROW_DURATION_MS }),
          withSpring(1),
        ),
      );
    }
    previousCountRef.current = likeCount;
  }, [likeCount, scale]);

  if (likeCount === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={formatCount(likeCount, 'like')}
      aria-selected={isLiked}
      hitSlop={10}
      onPress={onPress}
      className={clsx(
        '-mt-2 ml-2.5 min-h-6 flex-row items-center gap-1 self-start rounded-full border bg-card pl-1 pr-2 active:opacity-70',
        isLiked ? 'border-highlight/70' : 'border-outlineStrong',
      )}
    >
      <Animated.View style={chipStyle}>
        <PokerChip size={17} />
      </Animated.View>
      <AppText variant="pill" weight="bold" isTabular>
        {likeCount}
      </AppText>
    </Pressable>
  );
}
