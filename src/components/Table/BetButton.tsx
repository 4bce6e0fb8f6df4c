import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import TableLabel from './TableLabel';

const KINDS = {
  fold: {
    className: 'flex-[3] border-outlineStrong bg-brand/10',
    color: 'loss',
  },
  call: {
    className: 'flex-[4.4] border-outlineStrong bg-brand/10',
    color: 'foreground',
  },
  raise: { className: 'flex-[5.4] border-brand bg-brand', color: 'foreground' },
} as const;

interface BetButtonProps {
  kind: keyof typeof KINDS;
  label: string;
  /** Omit it to disable the button. */
  onPress?(): void;
  isSubmitting?: boolean;
}

/** Each kind has a fixed share of the row, so that no button moves under the thumb. */
export default function BetButton({
  kind,
  label,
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
        KINDS[kind].className,
        isDisabled && 'opacity-30',
      )}
    >
      <TableLabel weight="bold" color={KINDS[kind].color} adjustsFontSizeToFit>
        {label}
      </TableLabel>
    </Pressable>
  );
}
