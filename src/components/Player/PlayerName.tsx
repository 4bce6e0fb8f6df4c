import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { fontSizes, MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import type { ThemeColor } from '../../theme/themeColor';
import VerifiedCheck from '../Artwork/VerifiedCheck';
import AppText, { type TextVariant } from '../Text/AppText';
import Pill from '../Text/Pill';

interface PlayerNameProps {
  name: string;
  isVerified?: boolean;
  isViewer?: boolean;
  isGuest?: boolean;
  variant?: TextVariant;
  color?: ThemeColor;
  /** Lets a name of several words take a second line. */
  canWrap?: boolean;
  className?: string;
}

function ScaledCheck({ variant }: { variant: TextVariant }): ReactNode {
  const scale = Math.min(useFontScale(), MAX_DISPLAY_FONT_SCALE);
  return <VerifiedCheck size={fontSizes[variant].fontSize * scale} />;
}

function PlayerName({
  name,
  isVerified = false,
  isViewer = false,
  isGuest = false,
  variant = 'body',
  color = 'foreground',
  canWrap = false,
  className,
}: PlayerNameProps): ReactNode {
  return (
    <View className={clsx('shrink flex-row items-center gap-1.5', className)}>
      <AppText
        variant={variant}
        weight="bold"
        color={color}
        numberOfLines={canWrap && name.includes(' ') ? 2 : 1}
        className="min-w-0 shrink"
      >
        {name}
      </AppText>
      {isVerified && <ScaledCheck variant={variant} />}
      {isViewer && <Pill label="You" color="brandText" />}
      {isGuest && <Pill label="Guest" />}
    </View>
  );
}

export default memo(PlayerName);
