import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { MONEY_BADGE_CODES } from '../badges/badge-definitions.js';
import type { PlayerBadge } from '../badges/badge.schemas.js';
import { BadgesService } from '../badges/badges.service.js';
import { PlayerNotFoundException } from '../friends/friend.exceptions.js';
import { toRelatedPlayer } from '../friends/friend.schemas.js';
import { FriendsService } from '../friends/friends.service.js';
import { canViewMoney } from '../friends/money-visibility.js';
import { findRelationships } from '../friends/relationships.js';
import { toCurrency } from '../leagues/currency.schemas.js';
import { ACTIVE_MEMBER, Membership } from '../memberships/membership.entity.js';
import { User } from '../users/user.entity.js';
import { calculateLifetimeStats } from './lifetime-stats.js';
import { calculateMoneyStats, type PlayedLeague } from './money-stats.js';
import { listPlayerResults } from './player-results.js';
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
    const [
      results,
      player,
      viewer,
      relationships,
      friendIds,
      leagueCount,
      leagues,
    ] = await Promise.all([
      listPlayerResults(manager, userId),
      this.getPlayer(userId),
      this.friendsService.getViewer(manager, viewerId),
      findRelationships(manager, viewerId, [userId]),
      this.friendsService.listFriendIds(manager, userId),
      manager.countBy(Membership, { ...ACTIVE_MEMBER, userId }),
      this.listPlayedLeagues(viewerId, userId),
    ]);

    return {
      ...toRelatedPlayer(player, relationships.get(userId) ?? 'none'),
      friendCount: friendIds.length,
      leagueCount,
      stats: calculateLifetimeStats(results),
      money: canViewMoney(viewer, player)
        ? calculateMoneyStats(results, leagues)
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

  /** Includes the leagues that `userId` has left, since their results remain. */
  private async listPlayedLeagues(
    viewerId: string,
    userId: string,
  ): Promise<PlayedLeague[]> {
    const { manager } = this.dataSource;
    const memberships = await manager.find(Membership, {
      where: { userId },
      relations: { league: true },
      order: { requestedAt: 'ASC' },
    });
    const visibleMemberships =
      viewerId === userId
        ? memberships
        : await manager.findBy(Membership, {
            ...ACTIVE_MEMBER,
            userId: viewerId,
          });
    const visibleLeagueIds = new Set(
      visibleMemberships.map(membership => membership.leagueId),
    );

    return memberships.map(({ league }) => ({
      id: league.id,
      name: league.name,
      currency: toCurrency(league),
      isVisible: visibleLeagueIds.has(league.id),
    }));
  }
}
