import type { ReactNode } from 'react';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRelativeDay, MINUTE_MS } from '../../utils/formatTime';
import AppText from '../Text/AppText';

interface DaySeparatorProps {
  timestamp: string;
}

export default function DaySeparator({
  timestamp,
}: DaySeparatorProps): ReactNode {
  const nowMs = useServerTime(MINUTE_MS);
  return (
    <AppText variant="caption" role="heading" className="pb-3 pt-2 text-center">
      {formatRelativeDay(timestamp, nowMs)}
    </AppText>
  );
}
