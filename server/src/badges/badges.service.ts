import { Injectable } from '@nestjs/common';
import { type EntityManager, In, Not } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { FeedPostsService } from '../feed/feed-posts.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import {
  BADGE_CODES,
  BADGE_DEFINITIONS,
  type BadgeCode,
  listDueBadgeCodes,
  MATCH_BADGE_CODES,
} from './badge-definitions.js';
import { getMetricsByUserId } from './badge-metrics.js';
import { Badge, type BadgeKey, includesBadge } from './badge.entity.js';
import { type PlayerBadge, toBadgeSummary } from './badge.schemas.js';

interface AwardOptions {
  /** Skips the celebration, the notification and the feed post. */
  isSilent?: boolean;
}

async function listDueBadges(
  manager: EntityManager,
  userIds: string[],
): Promise<BadgeKey[]> {
  const metricsByUserId = await getMetricsByUserId(manager, userIds);
  // Sorted, so that concurrent awards lock their keys in the same order.
  return userIds.toSorted().flatMap(userId =>
    listDueBadgeCodes(metricsByUserId[userId]).map(code => ({
      userId,
      code,
    })),
  );
}

@Injectable()
export class BadgesService {
  constructor(
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
    private readonly feedPostsService: FeedPostsService,
    private readonly notificationsService: NotificationsService,
  ) {}

  /** Idempotent. It reads standings and lifetime totals, so call it after both are updated. */
  async awardDueBadges(
    manager: EntityManager,
    userIds: string[],
    { isSilent = false }: AwardOptions = {},
  ): Promise<void> {
    const earnedBadges = await manager.findBy(Badge, { userId: In(userIds) });
    const dueBadges = await listDueBadges(manager, userIds);
    const newBadges = await this.insertMissingBadges(
      manager,
      dueBadges.filter(badge => !includesBadge(earnedBadges, badge)),
    );
    if (isSilent) {
      return;
    }

    for (const code of new Set(newBadges.map(badge => badge.code))) {
      const earnerIds = newBadges
        .filter(badge => badge.code === code)
        .map(badge => badge.userId);
      await this.announceBadge(manager, earnerIds, code);
    }
  }

  /** Takes back the badges that rested on deleted results, and their feed posts. */
  async revokeUnearnedBadges(
    manager: EntityManager,
    userIds: string[],
  ): Promise<void> {
    const storedBadges = await manager.findBy(Badge, {
      userId: In(userIds),
      // A match is deleted with the opponent's account, and its badge remains.
      code: Not(In(MATCH_BADGE_CODES)),
    });
    const dueBadges = await listDueBadges(manager, userIds);
    for (const { userId, code } of storedBadges) {
      if (!includesBadge(dueBadges, { userId, code })) {
        await manager.delete(Badge, { userId, code });
        await this.feedPostsService.removeAchievementPost(
          manager,
          userId,
          code,
        );
      }
    }
  }

  /** Lists every badge, earned or not. The caller removes those that its viewer may not see. */
  async listBadges(
    manager: EntityManager,
    userId: string,
  ): Promise<PlayerBadge[]> {
    const earnedBadges = await manager.findBy(Badge, { userId });
    const metricsByUserId = await getMetricsByUserId(manager, [userId]);
    const metrics = metricsByUserId[userId];

    return BADGE_CODES.map(code => {
      const { metric, target } = BADGE_DEFINITIONS[code];
      const earnedBadge = earnedBadges.find(badge => badge.code === code);
      return {
        ...toBadgeSummary(code),
        earnedAt: earnedBadge?.earnedAt.toISOString() ?? null,
        progress: earnedBadge ? target : Math.min(metrics[metric], target),
        target,
      };
    });
  }

  /** Returns only the inserted rows, so one of two concurrent awards announces a badge. */
  private async insertMissingBadges(
    manager: EntityManager,
    badges: BadgeKey[],
  ): Promise<BadgeKey[]> {
    if (badges.length === 0) {
      return [];
    }
    // Arrays keep a rollover of thousands of leagues under the limit of 65,535 parameters.
    return manager.query<BadgeKey[]>(
      `INSERT INTO badge ("userId", code, "earnedAt")
       SELECT unnest($1::uuid[]), unnest($2::text[]), $3
       ON CONFLICT DO NOTHING
       RETURNING "userId", code`,
      [
        badges.map(badge => badge.userId),
        badges.map(badge => badge.code),
        this.clock.now(),
      ],
    );
  }

  private async announceBadge(
    manager: EntityManager,
    userIds: string[],
    code: BadgeCode,
  ): Promise<void> {
    const badge = toBadgeSummary(code);
    await this.feedPostsService.createAchievementPosts(manager, userIds, code);
    await this.notificationsService.notify(manager, userIds, {
      kind: 'badgeEarned',
      title: 'Badge earned',
      body: `${badge.name}: ${badge.description}.`,
      link: `homefelt://badges?badgeCode=${code}`,
    });
    await this.eventPublisher.publish(manager, userIds.map(getUserChannel), {
      type: 'badge.earned',
      badge,
    });
  }
}
