import type { Standing } from '../../store/api/generated/standings';

export const STANDING_SORTS = [
  { value: 'net', label: 'Money' },
  { value: 'winRate', label: 'Win rate' },
  { value: 'hours', label: 'Hours' },
  { value: 'dinnerCount', label: 'Dinners' },
] as const;

export type StandingSortKey = (typeof STANDING_SORTS)[number]['value'];

/** Sorts unknown hours after every known value. */
const UNKNOWN_HOURS = -1;

/** Highest first. Ties follow the server's `rank`: by money, then by name. */
export function orderStandings(
  standings: Standing[],
  sortKey: StandingSortKey,
): Standing[] {
  const getValue = (standing: Standing): number =>
    standing[sortKey] ?? UNKNOWN_HOURS;
  return [...standings].sort(
    (first, second) =>
      getValue(second) - getValue(first) || first.rank - second.rank,
  );
}
