import type { EntityManager } from 'typeorm';
import { Result } from '../sessions/result.entity.js';

export interface PlayerResult {
  leagueId: string;
  /** The session's date in its league's time zone. */
  date: string;
  net: number;
  /** 0 for an imported session of unknown length. */
  hoursTenths: number;
  isDinner: boolean;
}

/** Lists the results of `userId` in every league, oldest first. */
export function listPlayerResults(
  manager: EntityManager,
  userId: string,
): Promise<PlayerResult[]> {
  return (
    manager
      .createQueryBuilder(Result, 'result')
      .innerJoin('result.membership', 'membership')
      .innerJoin('result.session', 'session')
      .select('membership.leagueId', 'leagueId')
      .addSelect('CAST(session.localDate AS text)', 'date')
      // The driver returns a bigint as a string. A double holds any net exactly.
      .addSelect('CAST(result.net AS double precision)', 'net')
      .addSelect('COALESCE(result.hoursTenths, 0)', 'hoursTenths')
      .addSelect('result.isDinner', 'isDinner')
      .where('membership.userId = :userId', { userId })
      .orderBy({ 'session.startedAt': 'ASC', 'session.id': 'ASC' })
      .getRawMany<PlayerResult>()
  );
}

export function sumNets(results: PlayerResult[]): number {
  return results.reduce((sum, result) => sum + result.net, 0);
}
