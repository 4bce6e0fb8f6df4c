import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { User } from '../users/user.entity.js';
import { Block } from './block.entity.js';
import {
  FriendRequestNotFoundException,
  FriendRequestRefusedException,
} from './friend.exceptions.js';
import { Friendship, getFriendshipKey } from './friendship.entity.js';
import { lockUserPair } from './lock-user-pair.js';

/** Changes friendships. Repeating any call changes nothing more. */
@Injectable()
export class FriendshipsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** A request to a player who has already asked accepts theirs. */
  async sendRequest(userId: string, recipientId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const user = await lockUserPair(manager, userId, recipientId);
      const isBlocked = await manager.existsBy(Block, [
        { blockerId: userId, blockedId: recipientId },
        { blockerId: recipientId, blockedId: userId },
      ]);
      if (isBlocked) {
        throw new FriendRequestRefusedException();
      }

      const friendship = await manager.findOneBy(
        Friendship,
        getFriendshipKey(userId, recipientId),
      );
      if (!friendship) {
        await this.insertRequest(manager, user, recipientId);
      } else if (
        friendship.status === 'pending' &&
        friendship.requesterId === recipientId
      ) {
        await this.markAccepted(manager, user, recipientId);
      }
    });
  }

  async acceptRequest(userId: string, requesterId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const user = await lockUserPair(manager, userId, requesterId);
      const friendship = await manager.findOneBy(Friendship, {
        ...getFriendshipKey(userId, requesterId),
        requesterId,
      });
      if (!friendship) {
        throw new FriendRequestNotFoundException();
      }
      if (friendship.status === 'pending') {
        await this.markAccepted(manager, user, requesterId);
      }
    });
  }

  /** Declines or cancels. A request that was accepted meanwhile stays a friendship. */
  async deleteRequest(userId: string, otherUserId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await lockUserPair(manager, userId, otherUserId);
      const isPending = await manager.existsBy(Friendship, {
        ...getFriendshipKey(userId, otherUserId),
        status: 'pending',
      });
      if (isPending) {
        await this.deleteFriendship(manager, userId, otherUserId);
      }
    });
  }

  async removeFriend(userId: string, friendId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await lockUserPair(manager, userId, friendId);
      await this.deleteFriendship(manager, userId, friendId);
    });
  }

  /** The caller must hold the locks of `lockUserPair`. */
  async deleteFriendship(
    manager: EntityManager,
    userId: string,
    otherUserId: string,
  ): Promise<void> {
    const { affected } = await manager.delete(
      Friendship,
      getFriendshipKey(userId, otherUserId),
    );
    if (affected) {
      await this.publishUpdate(manager, [userId, otherUserId]);
    }
  }

  private async insertRequest(
    manager: EntityManager,
    requester: User,
    recipientId: string,
  ): Promise<void> {
    await manager.insert(Friendship, {
      ...getFriendshipKey(requester.id, recipientId),
      requesterId: requester.id,
      status: 'pending',
      createdAt: this.clock.now(),
    });
    await this.publishUpdate(manager, [requester.id, recipientId]);
    await this.notificationsService.notify(manager, [recipientId], {
      kind: 'friendRequested',
      title: 'Friend request',
      body: `${requester.displayName} wants to be your friend.`,
      link: `homefelt://players/${requester.id}`,
      actorId: requester.id,
    });
  }

  private async markAccepted(
    manager: EntityManager,
    recipient: User,
    requesterId: string,
  ): Promise<void> {
    await manager.update(
      Friendship,
      getFriendshipKey(recipient.id, requesterId),
      { status: 'accepted' },
    );
    await this.publishUpdate(manager, [recipient.id, requesterId]);
    await this.notificationsService.notify(manager, [requesterId], {
      kind: 'friendAccepted',
      title: 'New friend',
      body: `${recipient.displayName} accepted your friend request.`,
      link: `homefelt://players/${recipient.id}`,
      actorId: recipient.id,
    });
  }

  private async publishUpdate(
    manager: EntityManager,
    userIds: string[],
  ): Promise<void> {
    await this.eventPublisher.publish(manager, userIds.map(getUserChannel), {
      type: 'friendship.updated',
    });
  }
}
