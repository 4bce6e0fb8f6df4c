import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { formatCount } from '../../utils/formatCount';
import AppText from '../Text/AppText';
import AnimatedChip from './AnimatedChip';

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
  const [previousCount, setPreviousCount] = useState(likeCount);
  const [increaseCount, setIncreaseCount] = useState(0);
  if (likeCount !== previousCount) {
    setPreviousCount(likeCount);
  }
  if (likeCount > previousCount) {
    setIncreaseCount(increaseCount + 1);
  }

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
      <AnimatedChip animationCount={increaseCount} />
      <AppText variant="pill" weight="bold" isTabular>
        {likeCount}
      </AppText>
    </Pressable>
  );
}
