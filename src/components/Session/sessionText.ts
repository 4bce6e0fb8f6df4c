import type { SessionSummary } from '../../store/api/generated/sessions';
import { formatDuration } from '../../utils/formatTime';

/** Null when an imported session's duration is unknown. */
export function formatSessionDuration({
  startedAt,
  endedAt,
}: Pick<SessionSummary, 'startedAt' | 'endedAt'>): string | null {
  return endedAt && formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}
