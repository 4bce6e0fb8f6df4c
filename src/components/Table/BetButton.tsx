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
  /** The button whose action is being sent. It shows a spinner after one second, and all are disabled. */
  submittingKind?: BetButtonKind | null;
}

/** Each kind has a fixed share of the row, so that no button moves under the thumb. */
export default function BetButton({
  kind,
  label,
  isPrimary = kind === 'raise',
  onPress,
  submittingKind = null,
}: BetButtonProps): ReactNode {
  const isDisabled = !onPress || submittingKind !== null;
  const isSlow = useIsSlow(submittingKind === kind);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={submittingKind === kind}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-[52px] items-center justify-center rounded-full border px-2 active:opacity-70',
        KINDS[kind].widthClass,
        isPrimary
          ? 'border-brand bg-brand'
          : 'border-outlineStrong bg-brand/10',
        isDisabled && !isSlow && 'opacity-30',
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
