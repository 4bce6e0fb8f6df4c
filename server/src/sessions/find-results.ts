import { Any, type EntityManager } from 'typeorm';
import { groupBy } from '../common/group-by.js';
import { Membership } from '../memberships/membership.entity.js';
import { Result } from './result.entity.js';

// Raw rows, because building hundreds of entities takes longer than the query.
const SELECT_RESULTS = `
  SELECT "sessionId", "membershipId", net::double precision, "buyInTotal"::double precision,
    "cashOut"::double precision, "hoursTenths", "isDinner"
  FROM result
  WHERE "sessionId" = ANY($1)`;

/**
 * Loads `membership.user` too. It takes two queries, because a join
 * would build the same few players again for each of hundreds of results.
 */
export async function findResultsBySessionId(
  manager: EntityManager,
  sessionIds: string[],
): Promise<Map<string, Result[]>> {
  const results = await manager.query<Result[]>(SELECT_RESULTS, [sessionIds]);
  const membershipIds = new Set(results.map(result => result.membershipId));
  const memberships = await manager.find(Membership, {
    where: { id: Any([...membershipIds]) },
    relations: { user: true },
  });

  const membershipsById = Object.fromEntries(
    memberships.map(membership => [membership.id, membership]),
  );
  for (const result of results) {
    result.membership = membershipsById[result.membershipId];
  }
  return groupBy(results, result => result.sessionId);
}
