import { memo, type ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServerTime } from '../../hooks/useServerTime';
import {
  formatClock,
  formatTimeOfDay,
  SECOND_MS,
} from '../../utils/formatTime';
import ScreenHeader from '../Layout/ScreenHeader';
import Pill from '../Text/Pill';

interface LiveSessionHeaderProps {
  leagueName: string;
  startedAt: string;
}

function SessionClock({ startedAt }: { startedAt: string }): ReactNode {
  // Large text needs the width of the dot for the title.
  const hasDot = !useHasLargeText();
  const nowMs = useServerTime(SECOND_MS);
  return (
    <Pill
      hasDot={hasDot}
      color="profit"
      maxFontScale={1}
      label={formatClock(nowMs - Date.parse(startedAt))}
    />
  );
}

function LiveSessionHeader({
  leagueName,
  startedAt,
}: LiveSessionHeaderProps): ReactNode {
  return (
    <ScreenHeader
      title={leagueName}
      subtitle={`Started ${formatTimeOfDay(startedAt)}`}
      right={<SessionClock startedAt={startedAt} />}
    />
  );
}

export default memo(LiveSessionHeader);
