import type {
  FriendRecord,
  WinLossRecord,
} from '../../store/api/generated/head2head';
import { formatInteger } from '../../utils/formatCount';

export type Availability = 'online' | 'busy' | 'offline';

const AVAILABILITY_ORDER: readonly Availability[] = [
  'online',
  'busy',
  'offline',
];

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  online: 'Online',
  busy: 'In a match',
  offline: 'Offline',
};

export function getAvailability({
  isOnline,
  isInMatch,
}: FriendRecord): Availability {
  if (!isOnline) {
    return 'offline';
  }
  return isInMatch ? 'busy' : 'online';
}

/** Friends who can play now come first. Ties sort by name. */
export function sortByAvailability(
  records: readonly FriendRecord[],
): FriendRecord[] {
  const getRank = (record: FriendRecord): number =>
    AVAILABILITY_ORDER.indexOf(getAvailability(record));
  return [...records].sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      first.friend.displayName.localeCompare(second.friend.displayName),
  );
}

export function sumRecords(records: readonly WinLossRecord[]): WinLossRecord {
  return {
    winCount: records.reduce((sum, { winCount }) => sum + winCount, 0),
    lossCount: records.reduce((sum, { lossCount }) => sum + lossCount, 0),
  };
}

/** Real and mirror matches together. */
export function calculateLifetimeRecord(
  records: readonly FriendRecord[],
): WinLossRecord {
  return sumRecords(records.flatMap(({ real, mirror }) => [real, mirror]));
}

/** Null before the first match. */
export function calculateMatchWinRate({
  winCount,
  lossCount,
}: WinLossRecord): number | null {
  const matchCount = winCount + lossCount;
  return matchCount === 0 ? null : winCount / matchCount;
}

/** "18–11" */
export function formatWinLoss({ winCount, lossCount }: WinLossRecord): string {
  return `${formatInteger(winCount)}–${formatInteger(lossCount)}`;
}

/** For screen readers, which read `formatWinLoss` as a range. */
export function describeWinLoss({
  winCount,
  lossCount,
}: WinLossRecord): string {
  return `won ${winCount}, lost ${lossCount}`;
}
