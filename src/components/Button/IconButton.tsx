import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';
import CountBadge from '../Text/CountBadge';

const VARIANT_CLASSES = {
  outlined: 'rounded-field border border-outline bg-background/60',
  primary: 'rounded-full bg-brand',
  secondary: 'rounded-full border border-outlineStrong bg-brand/10',
  plain: 'rounded-field',
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ThemeColor;
  badgeCount?: number;
  isDisabled?: boolean;
  isSubmitting?: boolean;
  className?: string;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'outlined',
  color = 'foreground',
  badgeCount = 0,
  isDisabled = false,
  isSubmitting = false,
  className,
}: IconButtonProps): ReactNode {
  const isSlow = useIsSlow(isSubmitting);
  const isInactive = isDisabled || isSubmitting;

  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      aria-busy={isSubmitting}
      disabled={isInactive}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-60',
        VARIANT_CLASSES[variant],
        isInactive && !isSlow && 'opacity-50',
        className,
      )}
    >
      {isSlow ? (
        <ActivityIndicator aria-label="Working" color={resolveColor(color)} />
      ) : (
        <Icon size={20} color={resolveColor(color)} />
      )}
      <CountBadge count={badgeCount} className="absolute -top-1 right-0" />
    </Pressable>
  );
}
