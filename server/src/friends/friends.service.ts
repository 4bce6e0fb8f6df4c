import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Block } from './block.entity.js';
import {
  Friendship,
  getFriendshipKey,
  getOtherUserId,
} from './friendship.entity.js';
import type { Viewer } from './money-visibility.js';

/** What other features ask about friendships and blocks. */
@Injectable()
export class FriendsService {
  /** A block deletes the friendship, so this is also false when either user has blocked the other. */
  areFriends(
    manager: EntityManager,
    userId: string,
    otherUserId: string,
  ): Promise<boolean> {
    return manager.existsBy(Friendship, {
      ...getFriendshipKey(userId, otherUserId),
      status: 'accepted',
    });
  }

  async listFriendIds(
    manager: EntityManager,
    userId: string,
  ): Promise<string[]> {
    const friendships = await manager.findBy(Friendship, [
      { userAId: userId, status: 'accepted' },
      { userBId: userId, status: 'accepted' },
    ]);
    return friendships.map(friendship => getOtherUserId(friendship, userId));
  }

  /** The first argument of `canViewMoney`. */
  async getViewer(manager: EntityManager, userId: string): Promise<Viewer> {
    return {
      id: userId,
      friendIds: new Set(await this.listFriendIds(manager, userId)),
    };
  }

  /** The users whom `blockerId` has blocked. */
  async listBlockedIds(
    manager: EntityManager,
    blockerId: string,
  ): Promise<string[]> {
    const blocks = await manager.findBy(Block, { blockerId });
    return blocks.map(block => block.blockedId);
  }

  /** The users who have blocked `blockedId`. */
  async listBlockerIds(
    manager: EntityManager,
    blockedId: string,
  ): Promise<string[]> {
    const blocks = await manager.findBy(Block, { blockedId });
    return blocks.map(block => block.blockerId);
  }
}
