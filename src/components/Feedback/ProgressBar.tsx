import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ThemeColor;
  /** Omit it when text beside the bar gives the same value. */
  accessibilityLabel?: string;
  className?: string;
}

export default function ProgressBar({
  progress,
  color = 'highlight',
  accessibilityLabel,
  className,
}: ProgressBarProps): ReactNode {
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role="progressbar"
      aria-hidden={!hasLabel}
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx(
        'h-1.5 overflow-hidden rounded-full bg-foreground/10',
        className,
      )}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: resolveColor(color) }}
      />
    </View>
  );
}
