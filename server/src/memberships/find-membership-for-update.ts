import type { EntityManager } from 'typeorm';
import { LeagueNotFoundException } from '../leagues/league.exceptions.js';
import { lockLeague } from '../leagues/lock-league.js';
import { Membership } from './membership.entity.js';

async function getMembership(
  manager: EntityManager,
  membershipId: string,
): Promise<Membership> {
  const [membership] = await manager.find(Membership, {
    where: { id: membershipId, kind: 'member' },
    relations: { league: true },
  });
  if (!membership) {
    throw new LeagueNotFoundException();
  }
  return membership;
}

/** Locks the league of a `member` membership, then reads both under that lock. */
export async function findMembershipForUpdate(
  manager: EntityManager,
  membershipId: string,
): Promise<Membership> {
  const { leagueId } = await getMembership(manager, membershipId);
  await lockLeague(manager, leagueId);
  return getMembership(manager, membershipId);
}
