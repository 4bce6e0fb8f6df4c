import { SEASON_LENGTH_DAYS } from '@homefelt/domain';
import type { ArchivedSeasonSummary } from '../../store/api/generated/seasons';
import { formatWithPattern } from '../../utils/formatTime';

const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

/** "2nd", "11th", "21st" */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}

/** "Day 37/100" */
export function formatSeasonDay(dayNumber: number): string {
  return `Day ${dayNumber}/${SEASON_LENGTH_DAYS}`;
}

/** "Feb 6 – May 16, 2026" */
export function formatSeasonDates(season: {
  startDate: string;
  endDate: string;
}): string {
  const start = formatWithPattern(season.startDate, 'MMM d');
  return `${start} – ${formatWithPattern(season.endDate, 'MMM d, yyyy')}`;
}

export function getChampionTitle({
  isProvisional,
  champions,
}: ArchivedSeasonSummary): string {
  if (isProvisional) {
    return 'In the lead';
  }
  return champions.length > 1 ? 'Co-champions' : 'Champion';
}
