import {
  MAX_IMPORT_PLAYER_COUNT,
  normalizeDisplayName,
} from '@homefelt/domain';
import { groupBy } from '../../common/group-by.js';
import type { LeaguePlayer } from '../../memberships/league-player.schemas.js';
import {
  ImportTooLargeException,
  UnknownAssigneeException,
} from '../import.exceptions.js';
import type { ParsedResult } from '../parsing/history.types.js';
import { NameAllocator, truncateName } from './name-allocator.js';

/** Two keys that are assigned to the same membership or guest name are merged. */
export type PlayerAssignment =
  | { playerKey: string; membershipId: string }
  | { playerKey: string; guestName: string };

/** A player as the file knows them. */
export interface FilePlayer {
  playerKey: string;
  /** A Poker Now player can have several. */
  names: string[];
  /** The name that this player would get as a separate new guest. */
  guestName: string;
}

/** A player as the league will know them. */
export interface MatchedPlayer {
  name: string;
  /** Null for a guest that the import creates. */
  leaguePlayer: LeaguePlayer | null;
  filePlayers: FilePlayer[];
}

function listFilePlayers(
  results: ParsedResult[],
  roster: LeaguePlayer[],
): FilePlayer[] {
  const resultsByKey = groupBy(results, result => result.playerKey);
  if (resultsByKey.size > MAX_IMPORT_PLAYER_COUNT) {
    throw new ImportTooLargeException(
      'That file has over 1,000 different names. Import one league’s results at a time.',
    );
  }

  const nameAllocator = new NameAllocator(
    roster.map(player => player.displayName),
  );
  return [...resultsByKey].map(([playerKey, ownResults]) => {
    const spellings = new Set(ownResults.map(result => result.playerName));
    const names = [...groupBy(spellings, normalizeDisplayName).values()].map(
      ([firstSpelling]) => firstSpelling,
    );
    return {
      playerKey,
      names,
      guestName: nameAllocator.allocateName(names[0]),
    };
  });
}

/** "Mike B" and "Mike B." are one name. The spelling as written comes first. */
function listSpellings(name: string): string[] {
  const spelling = normalizeDisplayName(name);
  return [
    spelling,
    spelling.endsWith('.') ? spelling.slice(0, -1) : `${spelling}.`,
  ];
}

/** Proposes a league player of the same name, then an earlier file player, then a new guest. */
function proposeNames(
  filePlayers: FilePlayer[],
  candidatesByName: Map<string, LeaguePlayer>,
): Map<string, string> {
  const proposalsByFileName = new Map<string, string>();
  const proposalsByKey = new Map<string, string>();

  for (const { playerKey, names, guestName } of filePlayers) {
    const spellings = names.flatMap(listSpellings);
    const leaguePlayer = spellings
      .map(spelling => candidatesByName.get(truncateName(spelling)))
      .find(Boolean);
    const earlierProposal = spellings
      .map(spelling => proposalsByFileName.get(spelling))
      .find(Boolean);
    const proposal = leaguePlayer?.displayName ?? earlierProposal ?? guestName;

    proposalsByKey.set(playerKey, proposal);
    for (const name of names) {
      proposalsByFileName.set(normalizeDisplayName(name), proposal);
    }
  }
  return proposalsByKey;
}

function getAssignedName(
  assignment: PlayerAssignment,
  candidates: LeaguePlayer[],
): string {
  if ('guestName' in assignment) {
    return assignment.guestName;
  }
  const assignee = candidates.find(
    candidate => candidate.membershipId === assignment.membershipId,
  );
  if (!assignee) {
    throw new UnknownAssigneeException();
  }
  return assignee.displayName;
}

export function listCandidates(roster: LeaguePlayer[]): LeaguePlayer[] {
  return roster.filter(player => player.kind !== 'deleted');
}

/** Requires the unique names of `listRoster`. */
export function matchPlayers(
  results: ParsedResult[],
  roster: LeaguePlayer[],
  assignments: PlayerAssignment[],
): MatchedPlayer[] {
  const filePlayers = listFilePlayers(results, roster);
  const candidates = listCandidates(roster);
  const candidatesByName = new Map(
    candidates.map(player => [
      normalizeDisplayName(player.displayName),
      player,
    ]),
  );

  const namesByKey = proposeNames(filePlayers, candidatesByName);
  for (const assignment of assignments) {
    namesByKey.set(
      assignment.playerKey,
      getAssignedName(assignment, candidates),
    );
  }

  function getName(filePlayer: FilePlayer): string {
    return namesByKey.get(filePlayer.playerKey) ?? filePlayer.guestName;
  }

  const groups = groupBy(filePlayers, filePlayer =>
    normalizeDisplayName(getName(filePlayer)),
  );
  return [...groups].map(([normalizedName, group]) => ({
    name: getName(group[0]),
    leaguePlayer: candidatesByName.get(normalizedName) ?? null,
    filePlayers: group,
  }));
}
