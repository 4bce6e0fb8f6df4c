import type {
  EntityManager,
  FindOptionsWhere,
  SelectQueryBuilder,
} from 'typeorm';
import { Challenge } from './challenge.entity.js';

export type ChallengeFilter =
  FindOptionsWhere<Challenge> | FindOptionsWhere<Challenge>[];

export function selectChallenges(
  manager: EntityManager,
  filter: ChallengeFilter,
): SelectQueryBuilder<Challenge> {
  return manager
    .createQueryBuilder(Challenge, 'challenge')
    .innerJoinAndSelect('challenge.challenger', 'challenger')
    .innerJoinAndSelect('challenge.opponent', 'opponent')
    .where(filter)
    .orderBy('challenge.expiresAt')
    .addOrderBy('challenge.id');
}

export function selectChallengesForUpdate(
  manager: EntityManager,
  filter: ChallengeFilter,
): SelectQueryBuilder<Challenge> {
  return selectChallenges(manager, filter).setLock(
    'pessimistic_write',
    undefined,
    ['challenge'],
  );
}
