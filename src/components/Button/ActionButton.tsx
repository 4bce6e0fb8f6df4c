import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { colors, type ColorName } from '../../theme/colors';
import AppText from '../Text/AppText';

const VARIANTS = {
  primary: { className: 'border-brand bg-brand', color: 'foreground' },
  secondary: {
    className: 'border-outlineStrong bg-brand/10',
    color: 'foreground',
  },
  destructive: { className: 'border-loss/40 bg-loss/10', color: 'loss' },
} as const;

const SIZES = {
  main: { className: 'min-h-[54px]', textVariant: 'heading', iconSize: 20 },
  compact: { className: 'min-h-[44px]', textVariant: 'body', iconSize: 17 },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Defaults to the color of `label`. */
  iconColor?: ColorName;
  /** Lets the label fit half of a small screen's width. */
  hasTightPadding?: boolean;
  isDisabled?: boolean;
  /** Disables the button at once and shows a spinner after one second. */
  isSubmitting?: boolean;
  /** Replaces `label` for screen readers, as in "Accept Maya" for "Accept". */
  accessibilityLabel?: string;
  className?: string;
}

export default function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'main',
  icon: Icon,
  iconColor = VARIANTS[variant].color,
  hasTightPadding = false,
  isDisabled = false,
  isSubmitting = false,
  accessibilityLabel = label,
  className,
}: ActionButtonProps): ReactNode {
  const isSlow = useIsSlow(isSubmitting);
  const isInactive = isDisabled || isSubmitting;
  const { color } = VARIANTS[variant];
  // A compact button is as wide as its content, which a spinner beside the label would widen.
  const isLabelCovered = isSlow && size === 'compact' && !Icon;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isSubmitting}
      disabled={isInactive}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border py-1 active:opacity-70',
        hasTightPadding ? 'px-2' : 'px-4',
        VARIANTS[variant].className,
        SIZES[size].className,
        isInactive && !isSlow && 'opacity-50',
        className,
      )}
    >
      {isSlow && (
        <View
          className={clsx(isLabelCovered && 'absolute inset-0 justify-center')}
        >
          <ActivityIndicator aria-label="Working" color={colors[color]} />
        </View>
      )}
      {Icon && !isSlow && (
        <Icon size={SIZES[size].iconSize} color={colors[iconColor]} />
      )}
      <AppText
        variant={SIZES[size].textVariant}
        weight="bold"
        color={color}
        numberOfLines={2}
        className={clsx('shrink text-center', isLabelCovered && 'opacity-0')}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
