import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import TableLabel from './TableLabel';

const KINDS = {
  fold: { widthClass: 'flex-[3]', color: 'loss' },
  call: { widthClass: 'flex-[4.4]', color: 'foreground' },
  raise: { widthClass: 'flex-[5.4]', color: 'foreground' },
} as const;

interface BetButtonProps {
  kind: keyof typeof KINDS;
  label: string;
  /** Fills the button. Defaults to true for a raise. */
  isPrimary?: boolean;
  /** Omit it to disable the button. */
  onPress?(): void;
  isSubmitting?: boolean;
}

/** Each kind has a fixed share of the row, so that no button moves under the thumb. */
export default function BetButton({
  kind,
  label,
  isPrimary = kind === 'raise',
  onPress,
  isSubmitting = false,
}: BetButtonProps): ReactNode {
  const isDisabled = !onPress || isSubmitting;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-[52px] items-center justify-center rounded-full border px-2 active:opacity-70',
        KINDS[kind].widthClass,
        isPrimary
          ? 'border-brand bg-brand'
          : 'border-outlineStrong bg-brand/10',
        isDisabled && 'opacity-30',
      )}
    >
      <TableLabel weight="bold" color={KINDS[kind].color} adjustsFontSizeToFit>
        {label}
      </TableLabel>
    </Pressable>
  );
}
