import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/colors';
import AppText from '../Text/AppText';
import FieldFooter from './FieldFooter';

interface PickerFieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  /** The chosen value, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  error?: string;
  hint?: string;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

/** A button in the shape of a `TextField` that opens a picker. */
export default function PickerField({
  label,
  isLabelHidden = false,
  icon: Icon,
  text,
  placeholder = 'Choose',
  error,
  hint,
  isDisabled = false,
  className,
  onPress,
}: PickerFieldProps): ReactNode {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      )}
      <Pressable
        role="button"
        aria-label={`${label}: ${text ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={clsx(
          'min-h-[54px] flex-row items-center gap-3 rounded-field border bg-card px-4 active:opacity-70',
          error ? 'border-loss' : 'border-outline',
          isDisabled && 'opacity-60',
        )}
      >
        {Icon && <Icon size={20} color={colors.foregroundMuted} />}
        <AppText
          color={text === null ? 'foregroundSubtle' : 'foreground'}
          numberOfLines={1}
          className="flex-1"
        >
          {text ?? placeholder}
        </AppText>
        {!isDisabled && (
          <ChevronDown size={18} color={colors.foregroundSubtle} />
        )}
      </Pressable>
      <FieldFooter error={error} hint={hint} />
    </View>
  );
}
