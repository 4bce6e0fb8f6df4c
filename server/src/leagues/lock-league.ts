import type { EntityManager } from 'typeorm';
import { League } from './league.entity.js';

/**
 * Serializes changes to a league's settings, members and totals until the transaction ends.
 * A transaction that also locks a session locks the session first.
 */
export async function lockLeague(
  manager: EntityManager,
  leagueId: string,
): Promise<void> {
  await manager.findOne(League, {
    select: { id: true },
    where: { id: leagueId },
    // Unlike FOR UPDATE, this mode does not block inserts that reference the league.
    lock: { mode: 'for_no_key_update' },
  });
}
