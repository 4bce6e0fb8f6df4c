import { Injectable } from '@nestjs/common';
import { Between, DataSource, type EntityManager, MoreThan } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { acquireAdvisoryLock } from '../database/advisory-lock.js';
import { getUserChannel } from '../events/channels.js';
import { EventPublisher } from '../events/event-publisher.js';
import { User } from '../users/user.entity.js';
import { getRundownPeriod, type RundownPeriod } from './rundown-period.js';
import { Rundown } from './rundown.entity.js';
import { type CurrentRundowns, toRundownSummary } from './rundown.schemas.js';

export interface MirrorMatchResult {
  ownerId: string;
  isMirrorWin: boolean;
  handsPlayed: number;
}

const EMPTY_COUNTS = { winCount: 0, lossCount: 0, handCount: 0 };

@Injectable()
export class RundownsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly eventPublisher: EventPublisher,
  ) {}

  /** Adds a match that has just ended to its mirror's upcoming rundown. */
  async recordMirrorMatch(
    manager: EntityManager,
    { ownerId, isMirrorWin, handsPlayed }: MirrorMatchResult,
  ): Promise<void> {
    // Several friends can play one mirror at once.
    await acquireAdvisoryLock(manager, `rundown:${ownerId}`);
    const { endsAt: dueAt } = await this.getCurrentPeriod(manager, ownerId);
    const rundown =
      (await manager.findOneBy(Rundown, { ownerId, dueAt })) ??
      manager.create(Rundown, { ownerId, dueAt, ...EMPTY_COUNTS });
    rundown[isMirrorWin ? 'winCount' : 'lossCount'] += 1;
    rundown.handCount += handsPlayed;
    await manager.save(rundown);

    await this.eventPublisher.publish(manager, getUserChannel(ownerId), {
      type: 'rundown.updated',
      rundown: toRundownSummary(rundown),
    });
  }

  async getCurrentRundowns(ownerId: string): Promise<CurrentRundowns> {
    const { manager } = this.dataSource;
    const now = this.clock.now();
    const { startsAt } = await this.getCurrentPeriod(manager, ownerId);
    // Ranges, because a row keeps its `dueAt` when its owner changes time zone.
    const today = await manager.findOne(Rundown, {
      where: { ownerId, dueAt: Between(startsAt, now) },
      order: { dueAt: 'DESC' },
    });
    const upcoming = await manager.findOne(Rundown, {
      where: { ownerId, dueAt: MoreThan(now) },
      order: { dueAt: 'ASC' },
    });
    return {
      today: today && toRundownSummary(today),
      upcoming: upcoming && toRundownSummary(upcoming),
    };
  }

  private async getCurrentPeriod(
    manager: EntityManager,
    ownerId: string,
  ): Promise<RundownPeriod> {
    const { timeZone } = await manager.findOneByOrFail(User, { id: ownerId });
    return getRundownPeriod(this.clock.now(), timeZone ?? 'UTC');
  }
}
