import { Injectable } from '@nestjs/common';
import { Any, DataSource, MoreThan } from 'typeorm';
import { storableTextSchema } from '../common/common.schemas.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../common/paging.js';
import { User } from '../users/user.entity.js';
import {
  type RelatedPlayer,
  type Relationship,
  toRelatedPlayer,
} from './friend.schemas.js';
import { FriendsService } from './friends.service.js';
import { Friendship, getOtherUserId } from './friendship.entity.js';

/** A user's own lists of players, each ordered by name. */
@Injectable()
export class PlayerListsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly friendsService: FriendsService,
  ) {}

  async listFriends(
    userId: string,
    query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    const friendIds = await this.friendsService.listFriendIds(
      this.dataSource.manager,
      userId,
    );
    return this.getPage(friendIds, query, () => 'friend');
  }

  /** Lists both received and sent requests. */
  async listFriendRequests(
    userId: string,
    query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    const requests = await this.dataSource.manager.findBy(Friendship, [
      { userAId: userId, status: 'pending' },
      { userBId: userId, status: 'pending' },
    ]);
    const playerIds = requests.map(request => getOtherUserId(request, userId));
    const requesterIds = new Set(requests.map(request => request.requesterId));
    return this.getPage(playerIds, query, player =>
      requesterIds.has(player.id) ? 'requestReceived' : 'requestSent',
    );
  }

  async listBlockedPlayers(
    userId: string,
    query: PageQuery,
  ): Promise<Page<RelatedPlayer>> {
    const blockedIds = await this.friendsService.listBlockedIds(
      this.dataSource.manager,
      userId,
    );
    return this.getPage(blockedIds, query, () => 'blocked');
  }

  private async getPage(
    playerIds: string[],
    { cursor, limit }: PageQuery,
    getRelationship: (player: User) => Relationship,
  ): Promise<Page<RelatedPlayer>> {
    const afterName = cursor ? decodeCursor(cursor, storableTextSchema) : '';
    const players = await this.dataSource
      .createQueryBuilder(User, 'player')
      .innerJoinAndSelect('player.city', 'city')
      .where({ id: Any(playerIds), normalizedName: MoreThan(afterName) })
      .orderBy('player.normalizedName')
      .limit(limit + 1)
      .getMany();

    const { items, nextCursor } = createPage(
      players,
      limit,
      player => player.normalizedName,
    );
    return {
      items: items.map(player =>
        toRelatedPlayer(player, getRelationship(player)),
      ),
      nextCursor,
    };
  }
}
