import {
  getClockStatus,
  MATCH_DURATION_MS,
  type MatchClock,
} from '@homefelt/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCountdown } from '../../utils/formatTime';
import ProgressRing from '../Feedback/ProgressRing';
import TableLabel from './TableLabel';
import { useMatchTime } from './useMatchTime';

const WARNING_THRESHOLD_MS = 30_000;

export default function MatchTimer({
  clock,
}: {
  clock: MatchClock;
}): ReactNode {
  const { remainingMs, isOvertime } = getClockStatus(clock, useMatchTime());
  const timeLeft = formatCountdown(remainingMs);

  return (
    <View
      accessible
      role="timer"
      aria-label={isOvertime ? 'Overtime' : `${timeLeft} left`}
    >
      <ProgressRing
        progress={isOvertime ? 1 : remainingMs / MATCH_DURATION_MS}
        size={48}
        thickness={3.5}
        color={remainingMs <= WARNING_THRESHOLD_MS ? 'loss' : 'highlight'}
      >
        <TableLabel
          variant="caption"
          weight="bold"
          color={isOvertime ? 'loss' : 'foreground'}
        >
          {isOvertime ? 'OT' : timeLeft}
        </TableLabel>
      </ProgressRing>
    </View>
  );
}
