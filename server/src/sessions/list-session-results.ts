import type { EntityManager } from 'typeorm';
import { comparePlayerNames } from '../memberships/league-player.schemas.js';
import { Result } from './result.entity.js';
import { toSessionResult } from './session.mappers.js';
import type { SessionResult } from './session.schemas.js';

/** Highest net first, then by name. */
export async function listSessionResults(
  manager: EntityManager,
  sessionId: string,
): Promise<SessionResult[]> {
  const results = await manager.find(Result, {
    where: { sessionId },
    relations: { membership: { user: true } },
  });
  return results
    .map(toSessionResult)
    .sort(
      (first, second) =>
        second.net - first.net || comparePlayerNames(first, second),
    );
}
