import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: ThemeColor;
  textVariant?: 'caption' | 'body';
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export default function LinkButton({
  label,
  onPress,
  icon: Icon,
  color = 'highlight',
  textVariant = 'caption',
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: LinkButtonProps): ReactNode {
  const contentColor = isDisabled ? 'foregroundSubtle' : color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {Icon && <Icon size={15} color={resolveColor(contentColor)} />}
      <AppText
        variant={textVariant}
        weight="semibold"
        color={contentColor}
        className="shrink"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
