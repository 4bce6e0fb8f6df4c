import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { runPreparedStatement } from '../database/prepared-statement.js';
import { ChannelAccessService } from '../events/channel-access.service.js';
import { ACTIVE_MEMBER, Membership } from '../memberships/membership.entity.js';
import type { League } from './league.entity.js';
import {
  CommissionerOnlyException,
  NoLeagueAccessException,
} from './league.exceptions.js';
import { lockLeague } from './lock-league.js';

/** A league, without its relations, and the membership of the user who asked for it. */
export interface LeagueAccess {
  league: League;
  viewerMembershipId: string;
}

interface AccessRow extends League {
  viewerMembershipId: string;
}

// Without the cast, pg returns a bigint as a string.
const SELECT_ACCESS = {
  name: 'selectLeagueAccess',
  text: `
    SELECT league.id, name, "buyIn"::double precision, "currencyCode", "currencyExponent", "isPublic",
      "cityId", "timeZone", "inviteCode", "commissionerId", "createdAt", "nextFishMonth", "nextFishAt",
      membership.id AS "viewerMembershipId"
    FROM membership
    JOIN league ON league.id = membership."leagueId"
    WHERE membership."userId" = $1 AND membership."leagueId" = $2 AND membership.status = 'active'`,
};

async function findAccess(
  manager: EntityManager,
  userId: string,
  leagueId: string,
): Promise<LeagueAccess | null> {
  const [row] = await runPreparedStatement<AccessRow>(manager, SELECT_ACCESS, [
    userId,
    leagueId,
  ]);
  if (!row) {
    return null;
  }
  const { viewerMembershipId, ...league } = row;
  return { league, viewerMembershipId };
}

@Injectable()
export class LeagueAccessService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly channelAccess: ChannelAccessService,
  ) {}

  onModuleInit(): void {
    this.channelAccess.registerAuthorizer('league', async (userId, leagueId) =>
      Boolean(await findAccess(this.dataSource.manager, userId, leagueId)),
    );
  }

  /** Anyone but an active member gets the same answer as for an unknown `leagueId`. */
  async assertActiveMember(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<LeagueAccess> {
    const access = await findAccess(manager, userId, leagueId);
    if (!access) {
      throw new NoLeagueAccessException();
    }
    return access;
  }

  /** As `assertActiveMember`, and refuses the other members. */
  async assertCommissioner(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<LeagueAccess> {
    const access = await this.assertActiveMember(manager, userId, leagueId);
    if (access.league.commissionerId !== userId) {
      throw new CommissionerOnlyException();
    }
    return access;
  }

  /** As `assertCommissioner`, and holds the league's lock until the transaction ends. */
  async lockAsCommissioner(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<LeagueAccess> {
    await lockLeague(manager, leagueId);
    return this.assertCommissioner(manager, userId, leagueId);
  }

  async listActiveUserIds(
    manager: EntityManager,
    leagueId: string,
  ): Promise<string[]> {
    const memberships = await manager.findBy(Membership, {
      leagueId,
      ...ACTIVE_MEMBER,
    });
    return memberships.flatMap(({ userId }) => userId ?? []);
  }
}
