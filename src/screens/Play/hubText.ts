import {
  getMirrorTier,
  listExploitableHabits,
  type MirrorProfileData,
} from '@homefelt/domain';
import {
  calculateLifetimeRecord,
  formatWinLoss,
} from '../../components/Play/friendRecords';
import type { FriendRecord } from '../../store/api/generated/head2head';
import { formatCount } from '../../utils/formatCount';

// Training must not wait for the server, so each text has a form that needs no data.

export function describeOnlineFriends(
  records: readonly FriendRecord[] = [],
): string {
  const onlineCount = records.filter(({ isOnline }) => isOnline).length;
  return onlineCount === 0
    ? 'Pick a friend'
    : `${formatCount(onlineCount, 'friend')} online`;
}

export function describeLifetimeRecord(
  records: readonly FriendRecord[] = [],
): string {
  const total = calculateLifetimeRecord(records);
  return total.winCount + total.lossCount === 0
    ? 'Your rivalries'
    : `${formatWinLoss(total)} lifetime`;
}

export function describeMirror(profile?: MirrorProfileData): string {
  if (profile === undefined) {
    return 'It plays like you';
  }
  return `${getMirrorTier(profile.handsTrained)} · ${formatCount(profile.handsTrained, 'hand')}`;
}

export function describeAntiMirror(profile?: MirrorProfileData): string {
  const habit = profile && listExploitableHabits(profile).at(0);
  if (habit === undefined) {
    return 'Turns your habits against you';
  }
  if (habit.kind === 'overBluff') {
    return 'It knows you like to bluff';
  }
  const { street } = habit.situation;
  return street === 'preflop'
    ? 'It knows you fold preflop'
    : `It knows you fold the ${street}`;
}
