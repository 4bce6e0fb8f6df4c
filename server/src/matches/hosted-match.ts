import {
  type EntityManager,
  type FindOptionsWhere,
  In,
  IsNull,
  type SelectQueryBuilder,
} from 'typeorm';
import type { User } from '../users/user.entity.js';
import { Match } from './match.entity.js';
import type { TableState } from './table-state.js';

/** A match that the server runs or ran, loaded with its players and table. */
export interface HostedMatch extends Match {
  kind: 'challenge' | 'mirror';
  player2Id: string;
  player2: User;
  tableState: TableState;
}

/** The inner join on `player2` leaves out training matches. */
export function selectHostedMatch(
  manager: EntityManager,
  matchId: string,
): SelectQueryBuilder<HostedMatch> {
  return manager
    .createQueryBuilder<HostedMatch>(Match, 'match')
    .innerJoin('match.player1', 'player1')
    .innerJoin('match.player2', 'player2')
    .addSelect('match.tableState')
    .addSelect(['player1.id', 'player1.displayName', 'player1.verified'])
    .addSelect(['player2.id', 'player2.displayName', 'player2.verified'])
    .where({ id: matchId });
}

/** Every change to a match takes this row lock. */
export function selectHostedMatchForUpdate(
  manager: EntityManager,
  matchId: string,
): SelectQueryBuilder<HostedMatch> {
  return selectHostedMatch(manager, matchId).setLock(
    'for_no_key_update',
    undefined,
    ['match'],
  );
}

/** Indexed by seat. A mirror's owner is not seated, and may not see the match. */
export function getSeatedUserIds({
  kind,
  player1Id,
  player2Id,
}: Match): string[] {
  return kind === 'challenge' && player2Id
    ? [player1Id, player2Id]
    : [player1Id];
}

/** Maps each of `userIds` who is seated in a live match to that match's id. */
export async function findLiveMatchIds(
  manager: EntityManager,
  userIds: string[],
): Promise<Map<string, string>> {
  const where: FindOptionsWhere<Match>[] = [
    { player1Id: In(userIds), endedAt: IsNull() },
    { player2Id: In(userIds), endedAt: IsNull(), kind: 'challenge' },
  ];
  const matches = await manager.findBy(Match, where);
  return new Map(
    matches.flatMap(match =>
      getSeatedUserIds(match).map(userId => [userId, match.id]),
    ),
  );
}
