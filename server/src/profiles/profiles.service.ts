import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import { MONEY_BADGE_CODES } from '../badges/badge-definitions.js';
import type { PlayerBadge } from '../badges/badge.schemas.js';
import { BadgesService } from '../badges/badges.service.js';
import { PlayerNotFoundException } from '../friends/friend.exceptions.js';
import { toRelatedPlayer } from '../friends/friend.schemas.js';
import { FriendsService } from '../friends/friends.service.js';
import { canViewMoney } from '../friends/money-visibility.js';
import { findRelationships } from '../friends/relationships.js';
import { Membership } from '../memberships/membership.entity.js';
import { User } from '../users/user.entity.js';
import { toLifetimeStats } from './lifetime-stats.js';
import { LifetimeTotals } from './lifetime-totals.entity.js';
import { createEmptyTotals } from './lifetime-totals.js';
import { toMoneyStats } from './money-stats.js';
import { toPlayedLeagues } from './played-leagues.js';
import type { PlayerProfile } from './profile.schemas.js';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly friendsService: FriendsService,
    private readonly badgesService: BadgesService,
  ) {}

  async getProfile(viewerId: string, userId: string): Promise<PlayerProfile> {
    const { manager } = this.dataSource;
    const [storedTotals, player, relationships, friendIds, memberships] =
      await Promise.all([
        manager.findOneBy(LifetimeTotals, { userId }),
        this.getPlayer(userId),
        findRelationships(manager, viewerId, [userId]),
        this.friendsService.listFriendIds(manager, userId),
        manager.find(Membership, {
          where: { userId: In([userId, viewerId]) },
          relations: { league: true },
          order: { requestedAt: 'ASC' },
        }),
      ]);

    const totals = storedTotals ?? createEmptyTotals(userId);
    const relationship = relationships.get(userId) ?? 'none';
    const viewer = {
      id: viewerId,
      friendIds: new Set(relationship === 'friend' ? [userId] : []),
    };
    const leagues = toPlayedLeagues(memberships, userId, viewerId);

    return {
      ...toRelatedPlayer(player, relationship),
      friendCount: friendIds.length,
      leagueCount: leagues.filter(league => league.isCurrent).length,
      stats: toLifetimeStats(totals),
      money: canViewMoney(viewer, player)
        ? toMoneyStats(totals, leagues)
        : null,
    };
  }

  async listBadges(viewerId: string, userId: string): Promise<PlayerBadge[]> {
    const { manager } = this.dataSource;
    const [badges, player, viewer] = await Promise.all([
      this.badgesService.listBadges(manager, userId),
      this.getPlayer(userId),
      this.friendsService.getViewer(manager, viewerId),
    ]);
    return canViewMoney(viewer, player)
      ? badges
      : badges.filter(badge => !MONEY_BADGE_CODES.includes(badge.code));
  }

  /** A user who has not created a profile has no city, and is not found. */
  private async getPlayer(userId: string): Promise<User> {
    const player = await this.dataSource
      .createQueryBuilder(User, 'player')
      .innerJoinAndSelect('player.city', 'city')
      .where({ id: userId })
      .getOne();
    if (!player) {
      throw new PlayerNotFoundException();
    }
    return player;
  }
}
