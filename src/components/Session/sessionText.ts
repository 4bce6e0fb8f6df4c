import type { SessionSummary } from '../../store/api/generated/sessions';
import { formatDuration } from '../../utils/formatTime';

/** Null when an imported session's duration is unknown. */
export function formatSessionDuration({
  startedAt,
  endedAt,
}: Pick<SessionSummary, 'startedAt' | 'endedAt'>): string | null {
  return endedAt && formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
}

/** "Maya", "Maya & Theo" or "Maya & 2 others". */
export function formatWinnerNames(
  winners: readonly { displayName: string }[],
): string {
  const names = winners.map(winner => winner.displayName);
  return names.length > 2
    ? `${names[0]} & ${names.length - 1} others`
    : names.join(' & ');
}
