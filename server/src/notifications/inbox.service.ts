import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { addMilliseconds, DAY_MS } from '../clock/durations.js';
import { findPageByTime, type Page, type PageQuery } from '../common/paging.js';
import { JobRunner } from '../jobs/job-runner.js';
import { Notification } from './notification.entity.js';
import {
  type InboxNotification,
  type InboxSummary,
  toInboxNotification,
} from './notification.schemas.js';

const RETENTION_MS = 90 * DAY_MS;

/** A user's in-app list of notifications. */
@Injectable()
export class InboxService implements OnModuleInit {
  constructor(
    @InjectRepository(Notification)
    private readonly notifications: Repository<Notification>,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('deleteExpiredNotifications', now =>
      this.notifications.delete({
        createdAt: LessThan(addMilliseconds(now, -RETENTION_MS)),
      }),
    );
  }

  async listNotifications(
    userId: string,
    pageQuery: PageQuery,
  ): Promise<Page<InboxNotification>> {
    const query = this.notifications
      .createQueryBuilder('notification')
      .leftJoinAndSelect('notification.actor', 'actor')
      .where({ userId });
    const page = await findPageByTime(query, pageQuery, {
      timeColumn: 'createdAt',
      direction: 'DESC',
    });
    return { ...page, items: page.items.map(toInboxNotification) };
  }

  async getSummary(userId: string): Promise<InboxSummary> {
    return {
      unreadCount: await this.notifications.countBy({ userId, isRead: false }),
    };
  }

  async markRead(userId: string, notificationId: string): Promise<void> {
    await this.notifications.update(
      { id: notificationId, userId },
      { isRead: true },
    );
  }

  async markAllRead(userId: string): Promise<void> {
    await this.notifications.update(
      { userId, isRead: false },
      { isRead: true },
    );
  }
}
