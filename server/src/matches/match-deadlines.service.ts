import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DataSource, type EntityManager, LessThanOrEqual } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { describeError } from '../common/describe-error.js';
import { BackgroundTask } from '../jobs/background-task.js';
import { MirrorsService } from '../mirrors/mirrors.service.js';
import { PresenceService } from '../presence/presence.service.js';
import {
  applyForfeits,
  getNextDeadlineMs,
  updateForfeitTimes,
} from './disconnections.js';
import {
  getSeatedUserIds,
  type HostedMatch,
  selectHostedMatchForUpdate,
} from './hosted-match.js';
import { MatchWriter } from './match-writer.js';
import { Match } from './match.entity.js';
import { drawSecureRandom } from './secure-random.js';
import {
  finishStep,
  isMirrorTurn,
  isStepOver,
  playMirrorTurn,
  type TableState,
} from './table-state.js';

const POLL_INTERVAL_MS = 250;
/** After a restart, players get this long to reconnect before this process forfeits anyone. */
const STARTUP_GRACE_MS = 15_000;

/** Makes the changes to live matches that come from time passing. */
@Injectable()
export class MatchDeadlinesService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(MatchDeadlinesService.name);
  private readonly pollTask = new BackgroundTask(this.logger, () =>
    this.processDueMatches(),
  );
  private readonly startedAtMs: number;

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly matchWriter: MatchWriter,
    private readonly mirrorsService: MirrorsService,
    private readonly presenceService: PresenceService,
  ) {
    this.startedAtMs = clock.now().getTime();
  }

  @Interval(POLL_INTERVAL_MS)
  pollDeadlines(): void {
    this.pollTask.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.pollTask.stop();
  }

  async processDueMatches(): Promise<void> {
    const dueMatches = await this.dataSource.manager.find(Match, {
      select: { id: true },
      where: { nextDeadlineAt: LessThanOrEqual(this.clock.now()) },
      order: { nextDeadlineAt: 'ASC' },
    });
    for (const { id } of dueMatches) {
      // One failing match must not stall the others.
      await this.dataSource
        .transaction(manager => this.processMatch(manager, id))
        .catch(error =>
          this.logger.error({ matchId: id, ...describeError(error) }),
        );
    }
  }

  private async processMatch(
    manager: EntityManager,
    matchId: string,
  ): Promise<void> {
    const now = this.clock.now();
    const match = await selectHostedMatchForUpdate(manager, matchId)
      .andWhere({ nextDeadlineAt: LessThanOrEqual(now) })
      .setOnLocked('skip_locked')
      .getOne();
    if (!match) {
      return;
    }

    const lastSeenTimesMs = await this.getLastSeenTimesMs(manager, match);
    const table = await this.advanceTable(
      manager,
      match,
      lastSeenTimesMs,
      now.getTime(),
    );
    const nextDeadlineAt = new Date(
      getNextDeadlineMs(table, lastSeenTimesMs, now.getTime()),
    );
    if (table === match.tableState) {
      await manager.update(Match, matchId, { nextDeadlineAt });
    } else {
      await this.matchWriter.saveTable(manager, match, table, nextDeadlineAt);
    }
  }

  private async advanceTable(
    manager: EntityManager,
    match: HostedMatch,
    lastSeenTimesMs: number[],
    nowMs: number,
  ): Promise<TableState> {
    let table = updateForfeitTimes(match.tableState, lastSeenTimesMs, nowMs);
    if (!this.isWithinStartupGrace(nowMs)) {
      table = applyForfeits(table, nowMs);
    }

    if (!isStepOver(table, nowMs)) {
      return table;
    }
    if (isMirrorTurn(table)) {
      const profile = await this.mirrorsService.getProfile(
        manager,
        match.player2Id,
      );
      return playMirrorTurn(table, profile, nowMs, drawSecureRandom);
    }
    return finishStep(table, nowMs, drawSecureRandom);
  }

  /** Silence before the match began does not count. */
  private async getLastSeenTimesMs(
    manager: EntityManager,
    match: HostedMatch,
  ): Promise<number[]> {
    const userIds = getSeatedUserIds(match);
    const lastSeenTimes = await this.presenceService.findLastSeenTimes(
      manager,
      userIds,
    );
    return userIds.map(userId =>
      Math.max(
        lastSeenTimes.get(userId)?.getTime() ?? 0,
        match.startedAt.getTime(),
      ),
    );
  }

  private isWithinStartupGrace(nowMs: number): boolean {
    return (
      nowMs >= this.startedAtMs && nowMs < this.startedAtMs + STARTUP_GRACE_MS
    );
  }
}
