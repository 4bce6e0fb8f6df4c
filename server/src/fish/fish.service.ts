import {
  type CalendarDate,
  getCalendarMonth,
  getNextMonth,
} from '@homefelt/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, In, LessThanOrEqual } from 'typeorm';
import { JobRunner } from '../jobs/job-runner.js';
import { LeagueEventsService } from '../leagues/league-events.service.js';
import { League } from '../leagues/league.entity.js';
import { lockLeague } from '../leagues/lock-league.js';
import { FishOutcome } from './fish-outcome.entity.js';
import { createFishSchedule } from './fish-schedule.js';
import { saveFishOutcomes } from './save-fish-outcomes.js';

/** Keeps each transaction, and so each league's lock, short. */
const FISH_BATCH_SIZE = 100;

@Injectable()
export class FishService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly leagueEvents: LeagueEventsService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('decideFishOfTheMonth', now =>
      this.decideEndedMonths(now),
    );
  }

  async decideEndedMonths(now: Date): Promise<void> {
    let dueLeague = await this.findDueLeague(now);
    while (dueLeague) {
      await this.decideBatch(dueLeague);
      dueLeague = await this.findDueLeague(now);
    }
  }

  /** Call when a session dated `localDate` locks. Does nothing until its month has been decided. */
  async recomputeMonth(
    manager: EntityManager,
    leagueId: string,
    localDate: CalendarDate,
  ): Promise<void> {
    // The job takes the same lock, so it either sees this session's results or has saved its outcome.
    await lockLeague(manager, leagueId);
    const month = getCalendarMonth(localDate);
    if (await manager.existsBy(FishOutcome, { leagueId, month })) {
      await saveFishOutcomes(manager, [leagueId], month);
    }
  }

  private findDueLeague(now: Date): Promise<League | null> {
    return this.dataSource.manager.findOne(League, {
      where: { nextFishAt: LessThanOrEqual(now) },
      order: { nextFishAt: 'ASC' },
    });
  }

  /** Decides one month for a batch of the leagues that share `dueLeague`'s schedule. */
  private async decideBatch(dueLeague: League): Promise<void> {
    const { nextFishAt, nextFishMonth, timeZone } = dueLeague;
    await this.dataSource.transaction(async manager => {
      const leagues = await manager.find(League, {
        select: { id: true },
        where: { nextFishAt, nextFishMonth, timeZone },
        order: { id: 'ASC' },
        take: FISH_BATCH_SIZE,
        lock: { mode: 'for_no_key_update' },
      });
      const leagueIds = leagues.map(league => league.id);

      await saveFishOutcomes(manager, leagueIds, nextFishMonth);
      await manager.update(
        League,
        { id: In(leagueIds) },
        createFishSchedule(getNextMonth(nextFishMonth), timeZone),
      );
      await this.leagueEvents.publishLeagueUpdated(manager, ...leagueIds);
    });
  }
}
