import clsx from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useIsSlow } from '../../hooks/useIsSlow';
import { colors } from '../../theme/colors';
import TableLabel from './TableLabel';

const KINDS = {
  fold: { widthClass: 'flex-[3]', color: 'loss' },
  call: { widthClass: 'flex-[4.4]', color: 'foreground' },
  raise: { widthClass: 'flex-[5.4]', color: 'foreground' },
} as const;

export type BetButtonKind = keyof typeof KINDS;

interface BetButtonProps {
  kind: BetButtonKind;
  label: string;
  /** Fills the button. Defaults to true for a raise. */
  isPrimary?: boolean;
  /** Omit it to disable the button. */
  onPress?(): void;
  isDisabled?: boolean;
  /** Shows a spinner after one second. */
  isSubmitting?: boolean;
}

/** Each kind has a fixed share of the row, so that no button moves under the thumb. */
export default function BetButton({
  kind,
  label,
  isPrimary = kind === 'raise',
  onPress,
  isDisabled = false,
  isSubmitting = false,
}: BetButtonProps): ReactNode {
  const isInactive = !onPress || isDisabled;
  const isSlow = useIsSlow(isSubmitting);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isSubmitting}
      disabled={isInactive}
      onPress={onPress}
      className={clsx(
        'h-[52px] items-center justify-center rounded-full border px-2 active:opacity-70',
        KINDS[kind].widthClass,
        isPrimary
          ? 'border-brand bg-brand'
          : 'border-outlineStrong bg-brand/10',
        isInactive && !isSlow && 'opacity-30',
      )}
    >
      {isSlow ? (
        <ActivityIndicator
          aria-label="Working"
          color={colors[KINDS[kind].color]}
        />
      ) : (
        <TableLabel
          weight="bold"
          color={KINDS[kind].color}
          adjustsFontSizeToFit
        >
          {label}
        </TableLabel>
      )}
    </Pressable>
  );
}
