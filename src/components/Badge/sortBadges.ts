import type { PlayerBadge } from '../../store/api/generated/profiles';

/** Earned badges come first, newest first; then locked ones, nearest to their target first. */
export function sortBadges(badges: PlayerBadge[]): PlayerBadge[] {
  return [...badges].sort(
    (first, second) =>
      (second.earnedAt ?? '').localeCompare(first.earnedAt ?? '') ||
      second.progress / second.target - first.progress / first.target,
  );
}
