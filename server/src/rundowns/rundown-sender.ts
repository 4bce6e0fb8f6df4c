import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import {
  type NotificationContent,
  NotificationsService,
} from '../notifications/notifications.service.js';
import { Rundown } from './rundown.entity.js';

function describeRundown(rundown: Rundown): NotificationContent {
  const { id, winCount, lossCount, handCount } = rundown;
  const hands = handCount === 1 ? '1 hand' : `${handCount} hands`;
  return {
    id,
    kind: 'rundown',
    title: 'Your daily rundown',
    body: `Your mirror went ${winCount}–${lossCount} over ${hands}.`,
    link: 'homefelt://mirror',
  };
}

@Injectable()
export class RundownSender implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly notificationsService: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('sendDueRundowns', now =>
      this.sendDueRundowns(now),
    );
  }

  private async sendDueRundowns(now: Date): Promise<void> {
    const rundowns = await this.dataSource.manager.find(Rundown, {
      where: { isSent: false, dueAt: LessThanOrEqual(now) },
      order: { dueAt: 'ASC' },
    });
    for (const rundown of rundowns) {
      await this.sendRundown(rundown);
    }
  }

  private async sendRundown(rundown: Rundown): Promise<void> {
    const { id, ownerId, dueAt } = rundown;
    await this.dataSource.transaction(async manager => {
      await manager.update(Rundown, id, { isSent: true });
      await this.notificationsService.notify(
        manager,
        [ownerId],
        describeRundown(rundown),
        { dueAt },
      );
    });
  }
}
