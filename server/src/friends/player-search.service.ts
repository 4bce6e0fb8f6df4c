import { normalizeDisplayName } from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, Like, Not } from 'typeorm';
import { ACTIVE_MEMBER, Membership } from '../memberships/membership.entity.js';
import { User } from '../users/user.entity.js';
import { Block } from './block.entity.js';
import {
  type FriendSuggestion,
  type RelatedPlayer,
  toRelatedPlayer,
} from './friend.schemas.js';
import { Friendship } from './friendship.entity.js';
import { findRelationships } from './relationships.js';

const MAX_RESULT_COUNT = 20;

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** Finds players to befriend. Nobody finds a player who has blocked them. */
@Injectable()
export class PlayerSearchService {
  constructor(private readonly dataSource: DataSource) {}

  async searchPlayers(
    userId: string,
    namePrefix: string,
  ): Promise<RelatedPlayer[]> {
    const pattern = `${escapeLikePattern(normalizeDisplayName(namePrefix))}%`;
    const players = await this.dataSource
      .createQueryBuilder(User, 'player')
      .innerJoinAndSelect('player.city', 'city')
      .leftJoin(
        Block,
        'block',
        'block.blockerId = player.id AND block.blockedId = :userId',
        { userId },
      )
      .where({ id: Not(userId), normalizedName: Like(pattern) })
      .andWhere('block.blockerId IS NULL')
      .orderBy('player.normalizedName')
      .limit(MAX_RESULT_COUNT)
      .getMany();

    const relationships = await findRelationships(
      this.dataSource.manager,
      userId,
      players.map(player => player.id),
    );
    return players.map(player =>
      toRelatedPlayer(player, relationships.get(player.id) ?? 'none'),
    );
  }

  /** Lists the members of `userId`'s leagues with no friendship, request or block between them. */
  async listSuggestions(userId: string): Promise<FriendSuggestion[]> {
    const memberships = await this.dataSource
      .createQueryBuilder(Membership, 'membership')
      .distinctOn(['player.normalizedName'])
      .innerJoinAndSelect('membership.league', 'league')
      .innerJoinAndSelect('membership.user', 'player')
      .innerJoinAndSelect('player.city', 'city')
      .innerJoin(
        Membership,
        'own',
        `own.leagueId = membership.leagueId AND own.userId = :userId AND own.status = 'active'`,
        { userId },
      )
      .leftJoin(
        Friendship,
        'friendship',
        'friendship.userAId = LEAST(own.userId, player.id) AND friendship.userBId = GREATEST(own.userId, player.id)',
      )
      .leftJoin(
        Block,
        'block',
        '(block.blockerId, block.blockedId) IN ((own.userId, player.id), (player.id, own.userId))',
      )
      .where({ ...ACTIVE_MEMBER, userId: Not(userId) })
      .andWhere('friendship.status IS NULL AND block.blockerId IS NULL')
      .orderBy({ 'player.normalizedName': 'ASC', 'league.name': 'ASC' })
      .limit(MAX_RESULT_COUNT)
      .getMany();

    return memberships.flatMap(({ user, league }) =>
      user ? { ...toRelatedPlayer(user, 'none'), leagueName: league.name } : [],
    );
  }
}
