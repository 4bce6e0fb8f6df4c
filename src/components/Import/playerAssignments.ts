import { normalizeDisplayName } from '@homefelt/domain';
import type {
  ImportPlayer,
  ImportSummary,
  PlayerAssignment,
} from '../../store/api/generated/imports';

// `localeCompare` constructs a collator on each call, which is slow on Hermes.
const nameCollator = new Intl.Collator('en-US');

/** Someone whose results a name in the file can become. */
export interface MatchTarget {
  name: string;
  /** Null for a guest that the import creates. */
  membershipId: string | null;
  avatarId: string;
  kindLabel: string;
}

export function toMatchTarget({
  name,
  leaguePlayer,
}: Pick<ImportPlayer, 'name' | 'leaguePlayer'>): MatchTarget {
  if (leaguePlayer === null) {
    return { name, membershipId: null, avatarId: name, kindLabel: 'New guest' };
  }
  const { membershipId, userId, kind } = leaguePlayer;
  return {
    name,
    membershipId,
    avatarId: userId ?? membershipId,
    kindLabel: kind === 'guest' ? 'Guest' : 'Member',
  };
}

export function getNewGuestTarget(player: ImportPlayer): MatchTarget {
  const name = player.leaguePlayer
    ? player.filePlayers[0].guestName
    : player.name;
  return toMatchTarget({ name, leaguePlayer: null });
}

export function listLeagueTargets(summary: ImportSummary): MatchTarget[] {
  return summary.candidates.map(leaguePlayer =>
    toMatchTarget({ name: leaguePlayer.displayName, leaguePlayer }),
  );
}

/** The file's other new guests, in alphabetical order. */
export function listMergeTargets(
  summary: ImportSummary,
  player: ImportPlayer,
): MatchTarget[] {
  return summary.players
    .filter(other => other.leaguePlayer === null && other.name !== player.name)
    .map(toMatchTarget)
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

export function filterTargets(
  targets: MatchTarget[],
  searchText: string,
): MatchTarget[] {
  const query = normalizeDisplayName(searchText);
  return targets.filter(({ name }) =>
    normalizeDisplayName(name).includes(query),
  );
}

export function assignToTarget(
  player: ImportPlayer,
  { name, membershipId }: MatchTarget,
): PlayerAssignment[] {
  return player.filePlayers.map(({ playerKey }) =>
    membershipId === null
      ? { playerKey, guestName: name }
      : { playerKey, membershipId },
  );
}

/** The name that `player` is shown under stays. Each other one becomes its own guest. */
export function separateNames(player: ImportPlayer): PlayerAssignment[] {
  const shownName = player.name.toLowerCase();
  const shownFilePlayer =
    player.filePlayers.find(({ names }) =>
      names.some(name => name.toLowerCase() === shownName),
    ) ?? player.filePlayers[0];
  return player.filePlayers
    .filter(
      filePlayer =>
        player.leaguePlayer === null || filePlayer !== shownFilePlayer,
    )
    .map(({ playerKey, guestName }) => ({ playerKey, guestName }));
}

export function applyAssignments(
  assignments: PlayerAssignment[],
  changes: PlayerAssignment[],
): PlayerAssignment[] {
  const changedKeys = new Set(changes.map(change => change.playerKey));
  return [
    ...assignments.filter(({ playerKey }) => !changedKeys.has(playerKey)),
    ...changes,
  ];
}
