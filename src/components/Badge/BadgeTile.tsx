import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PlayerBadge } from '../../store/api/generated/profiles';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import AppText from '../Text/AppText';
import BadgeMedal from './BadgeMedal';

interface BadgeTileProps {
  badge: PlayerBadge;
  onPress(): void;
  className?: string;
}

export default function BadgeTile({
  badge,
  onPress,
  className,
}: BadgeTileProps): ReactNode {
  const isLocked = badge.earnedAt === null;
  return (
    <Pressable
      role="button"
      aria-label={isLocked ? `${badge.name}, locked` : badge.name}
      onPress={onPress}
      className={clsx('items-center gap-1 px-1.5 active:opacity-60', className)}
    >
      <BadgeMedal code={badge.code} size={52} isLocked={isLocked} />
      <AppText
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        className="text-center"
      >
        {badge.name}
      </AppText>
    </Pressable>
  );
}
