import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { Clock } from '../clock/clock.js';
import { describeError } from '../common/describe-error.js';
import { AppConfig } from '../config/app-config.js';
import { acquireAdvisoryLock } from '../database/advisory-lock.js';
import { BackgroundTask } from './background-task.js';

/** Must be idempotent, and do all work that is due at `now`. */
type Job = (now: Date) => Promise<unknown>;

/** Runs the registered jobs at start-up and every minute, in registration order. */
@Injectable()
export class JobRunner
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly logger = new Logger(JobRunner.name);
  private readonly jobsByName = new Map<string, Job>();
  private readonly scheduledTask = new BackgroundTask(this.logger, () =>
    this.runJobs(),
  );

  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: AppConfig,
  ) {}

  onApplicationBootstrap(): void {
    if (this.config.isSchedulerEnabled) {
      this.startScheduledRun();
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.scheduledTask.stop();
  }

  /** Call from `onModuleInit`. */
  registerJob(name: string, job: Job): void {
    this.jobsByName.set(name, job);
  }

  /** A failed job does not stop the others; the returned promise then rejects after the last one. */
  async runJobs(): Promise<void> {
    const failedJobNames: string[] = [];
    for (const [name, job] of this.jobsByName) {
      try {
        await this.runWithAdvisoryLock(name, job);
      } catch (error) {
        this.logger.error({ job: name, ...describeError(error) });
        failedJobNames.push(name);
      }
    }
    if (failedJobNames.length > 0) {
      throw new Error(`jobs failed: ${failedJobNames.join(', ')}`);
    }
  }

  @Cron(CronExpression.EVERY_MINUTE)
  startScheduledRun(): void {
    this.scheduledTask.start();
  }

  private async runWithAdvisoryLock(name: string, job: Job): Promise<void> {
    // This transaction only holds the lock. The job commits its work on other connections.
    await this.dataSource.transaction(async manager => {
      await acquireAdvisoryLock(manager, `job:${name}`);
      await job(this.clock.now());
    });
  }
}
