import type { ReactNode } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { formatClock, SECOND_MS } from '../../utils/formatTime';
import Pill from '../Text/Pill';

export default function SessionClock({
  startedAt,
}: {
  startedAt: string;
}): ReactNode {
  const nowMs = useServerTime(SECOND_MS);
  return (
    <Pill
      hasDot
      color="profit"
      label={formatClock(nowMs - Date.parse(startedAt))}
    />
  );
}
