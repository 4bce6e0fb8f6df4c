import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { DataSource, LessThan, LessThanOrEqual } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../clock/durations.js';
import { BackgroundTask } from '../jobs/background-task.js';
import { JobRunner } from '../jobs/job-runner.js';
import { ChallengeWriter } from './challenge-writer.js';
import { Challenge } from './challenge.entity.js';

const POLL_INTERVAL_MS = SECOND_MS;
const RETENTION_MS = DAY_MS;

@Injectable()
export class ChallengeExpiryService
  implements OnModuleInit, BeforeApplicationShutdown
{
  private readonly pollTask = new BackgroundTask(
    new Logger(ChallengeExpiryService.name),
    () => this.expireChallenges(),
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly challengeWriter: ChallengeWriter,
    private readonly jobRunner: JobRunner,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerJob('deleteOldChallenges', now =>
      this.dataSource.manager.delete(Challenge, {
        expiresAt: LessThan(addMilliseconds(now, -RETENTION_MS)),
      }),
    );
  }

  @Interval(POLL_INTERVAL_MS)
  pollExpiry(): void {
    this.pollTask.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.pollTask.stop();
  }

  async expireChallenges(): Promise<void> {
    await this.dataSource.transaction(manager =>
      this.challengeWriter.resolveChallenges(
        manager,
        { expiresAt: LessThanOrEqual(this.clock.now()) },
        { status: 'expired' },
      ),
    );
  }
}
