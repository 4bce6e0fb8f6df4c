import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { formatCount } from '../../utils/formatCount';
import { SECOND_MS } from '../../utils/formatTime';
import ProgressRing from '../Feedback/ProgressRing';
import TableLabel from './TableLabel';
import { useMatchTime } from './useMatchTime';

const WARNING_THRESHOLD_MS = 10_000;

export interface TurnTimer {
  deadlineMs: number;
  durationMs: number;
}

interface TurnCountdownProps {
  timer: TurnTimer;
  size: number;
  isViewer: boolean;
}

export default function TurnCountdown({
  timer,
  size,
  isViewer,
}: TurnCountdownProps): ReactNode {
  const { haptics } = useServices();
  const nowMs = useMatchTime();
  const remainingMs = Math.min(
    Math.max(timer.deadlineMs - nowMs, 0),
    timer.durationMs,
  );
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  const isExpiring = remainingMs <= WARNING_THRESHOLD_MS;

  useEffect(() => {
    if (isExpiring && isViewer) {
      haptics.trigger('warning');
    }
  }, [haptics, isExpiring, isViewer]);

  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(secondCount, 'second')} to act`}
    >
      <ProgressRing
        progress={remainingMs / timer.durationMs}
        size={size}
        thickness={3}
        color={isExpiring ? 'loss' : 'highlight'}
      >
        <TableLabel
          variant="caption"
          weight="bold"
          color={isExpiring ? 'loss' : 'foreground'}
        >
          {secondCount}
        </TableLabel>
      </ProgressRing>
    </View>
  );
}
