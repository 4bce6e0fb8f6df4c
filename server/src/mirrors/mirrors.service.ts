import {
  type Decision,
  getMirrorTier,
  type MirrorProfileData,
  trainMirror,
  UNTRAINED_MIRROR_PROFILE,
} from '@homefelt/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { acquireAdvisoryLock } from '../database/advisory-lock.js';
import { FriendsService } from '../friends/friends.service.js';
import { toPlayerSummary } from '../users/player-summary.js';
import { User } from '../users/user.entity.js';
import { MirrorProfile } from './mirror-profile.entity.js';
import type { FriendMirror, OwnMirror } from './mirror.schemas.js';

@Injectable()
export class MirrorsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly friendsService: FriendsService,
  ) {}

  async getProfile(
    manager: EntityManager,
    userId: string,
  ): Promise<MirrorProfileData> {
    const { handsTrained, situations } =
      (await manager.findOneBy(MirrorProfile, { userId })) ??
      UNTRAINED_MIRROR_PROFILE;
    return { handsTrained, situations };
  }

  /** `decisions` must be whole hands of one match. `manager` must be in a transaction. */
  async recordDecisions(
    manager: EntityManager,
    userId: string,
    decisions: readonly Decision[],
  ): Promise<void> {
    if (decisions.length === 0) {
      return;
    }
    // A row lock would not cover the first write, when no row exists.
    await acquireAdvisoryLock(manager, `mirror:${userId}`);
    const profile = trainMirror(
      await this.getProfile(manager, userId),
      decisions,
    );
    await manager.upsert(MirrorProfile, { userId, ...profile }, ['userId']);
  }

  async getOwnMirror(userId: string): Promise<OwnMirror> {
    const profile = await this.getProfile(this.dataSource.manager, userId);
    return { ...profile, tier: getMirrorTier(profile.handsTrained) };
  }

  /** Most trained first, then by name. */
  async listFriendMirrors(userId: string): Promise<FriendMirror[]> {
    const { manager } = this.dataSource;
    const friendIds = await this.friendsService.listFriendIds(manager, userId);
    const friends = await manager.find(User, {
      where: { id: In(friendIds) },
      order: { normalizedName: 'ASC' },
    });
    const profiles = await manager.find(MirrorProfile, {
      select: { userId: true, handsTrained: true },
      where: { userId: In(friendIds) },
    });
    const handsTrainedByUserId = new Map(
      profiles.map(profile => [profile.userId, profile.handsTrained]),
    );

    return friends
      .map(friend => {
        const handsTrained = handsTrainedByUserId.get(friend.id) ?? 0;
        return {
          owner: toPlayerSummary(friend),
          tier: getMirrorTier(handsTrained),
          handsTrained,
        };
      })
      .sort((first, second) => second.handsTrained - first.handsTrained);
  }
}
