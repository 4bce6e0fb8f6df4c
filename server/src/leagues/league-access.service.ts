import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { ChannelAccessService } from '../events/channel-access.service.js';
import { ACTIVE_MEMBER, Membership } from '../memberships/membership.entity.js';
import {
  CommissionerOnlyException,
  LeagueNotFoundException,
} from './league.exceptions.js';

@Injectable()
export class LeagueAccessService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly channelAccess: ChannelAccessService,
  ) {}

  onModuleInit(): void {
    this.channelAccess.registerAuthorizer('league', (userId, leagueId) =>
      this.isActiveMember(this.dataSource.manager, userId, leagueId),
    );
  }

  isActiveMember(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<boolean> {
    return manager.existsBy(Membership, { leagueId, userId, ...ACTIVE_MEMBER });
  }

  /**
   * Returns the user's membership with its `league` loaded. Anyone else gets the
   * same answer as for an unknown `leagueId`.
   */
  async assertActiveMember(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<Membership> {
    // `findOne` with a relation would take two queries.
    const [membership] = await manager.find(Membership, {
      where: { leagueId, userId, ...ACTIVE_MEMBER },
      relations: { league: true },
    });
    if (!membership) {
      throw new LeagueNotFoundException();
    }
    return membership;
  }

  /** As `assertActiveMember`, and refuses the other members. */
  async assertCommissioner(
    manager: EntityManager,
    userId: string,
    leagueId: string,
  ): Promise<Membership> {
    const membership = await this.assertActiveMember(manager, userId, leagueId);
    if (membership.league.commissionerId !== userId) {
      throw new CommissionerOnlyException();
    }
    return membership;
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
