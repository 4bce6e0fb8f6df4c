import { type EntityManager, IsNull, Not } from 'typeorm';
import {
  type LeaguePlayer,
  toLeaguePlayer,
} from '../../memberships/league-player.schemas.js';
import { Membership } from '../../memberships/membership.entity.js';
import { NameAllocator } from './name-allocator.js';

/**
 * Lists everyone who was ever in the league. A file identifies a player by name alone, so equal
 * names, such as those of two deleted accounts, are numbered.
 */
export async function listRoster(
  manager: EntityManager,
  leagueId: string,
): Promise<LeaguePlayer[]> {
  const memberships = await manager.find(Membership, {
    where: { leagueId, joinedAt: Not(IsNull()) },
    relations: { user: true },
    // Members sort before guests, so a member keeps their name.
    order: { kind: 'ASC', joinedAt: 'ASC', id: 'ASC' },
  });
  const nameAllocator = new NameAllocator();
  return memberships.map(toLeaguePlayer).map(player => ({
    ...player,
    displayName: nameAllocator.allocateName(player.displayName),
  }));
}
