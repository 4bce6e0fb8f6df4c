import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { FriendsService } from '../friends/friends.service.js';
import { MatchesService } from '../matches/matches.service.js';
import { MembershipsService } from '../memberships/memberships.service.js';
import { User } from '../users/user.entity.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly eventPublisher: EventPublisher,
    private readonly friendsService: FriendsService,
    private readonly matchesService: MatchesService,
    private readonly membershipsService: MembershipsService,
  ) {}

  async deleteAccount(userId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const friendIds = await this.friendsService.listFriendIds(
        manager,
        userId,
      );
      await this.matchesService.leaveAllMatches(manager, userId);

      // Results belong to memberships, which remain. The user's other rows cascade.
      await this.membershipsService.detachUser(manager, userId);
      await manager.delete(User, { id: userId });

      await this.eventPublisher.revalidateAccess(manager, userId);
      await this.eventPublisher.publish(
        manager,
        friendIds.map(getUserChannel),
        { type: 'friendship.updated' },
      );
    });
  }
}
