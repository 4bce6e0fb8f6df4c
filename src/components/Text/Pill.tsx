import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/metrics';
import { getTint, resolveColor, type ThemeColor } from '../../theme/themeColor';
import AppText from './AppText';

interface PillProps {
  label: string;
  color?: ThemeColor;
  icon?: LucideIcon;
  hasDot?: boolean;
  maxFontScale?: number;
  className?: string;
}

function Pill({
  label,
  color = 'foregroundMuted',
  icon: Icon,
  hasDot = false,
  maxFontScale = MAX_FONT_SCALE,
  className,
}: PillProps): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-[3px]',
        className,
      )}
      style={{ backgroundColor: getTint(color) }}
    >
      {hasDot && (
        <View
          className="h-[7px] w-[7px] rounded-full"
          style={{ backgroundColor: resolveColor(color) }}
        />
      )}
      {Icon && <Icon size={13} color={resolveColor(color)} />}
      <AppText
        variant="pill"
        color={color}
        isTabular
        maxFontSizeMultiplier={maxFontScale}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}

export default memo(Pill);
