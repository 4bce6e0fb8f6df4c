import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { colors } from '../../theme/colors';
import ListRow, { type ListRowProps } from '../Layout/ListRow';

interface OptionRowProps extends Pick<
  ListRowProps,
  'icon' | 'iconColor' | 'left' | 'isDisabled' | 'className'
> {
  title: string;
  subtitle?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Shows a spinner in place of the mark after one second. */
  isSubmitting?: boolean;
  onPress(): void;
}

/** One choice of a radio group or a checklist. Place it in a `ListGroup`. */
export default function OptionRow({
  role = 'radio',
  isSelected,
  isSubmitting = false,
  ...rowProps
}: OptionRowProps): ReactNode {
  const isSlow = useIsSlow(isSubmitting);
  const mark = (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center border-2',
        role === 'radio' ? 'rounded-full' : 'rounded-lg',
        isSelected ? 'border-brand bg-brand' : 'border-foregroundSubtle',
      )}
    >
      {isSelected && (
        <Check size={14} strokeWidth={3.5} color={colors.foreground} />
      )}
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      role={role}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      isChecked={isSelected}
      right={
        isSlow ? (
          <ActivityIndicator aria-label="Saving" color={colors.brandText} />
        ) : (
          mark
        )
      }
    />
  );
}
