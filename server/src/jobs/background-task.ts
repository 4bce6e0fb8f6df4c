import type { Logger } from '@nestjs/common';
import { describeError } from '../common/describe-error.js';

/** Work that a timer starts. Its runs never overlap, and a failure is logged rather than thrown. */
export class BackgroundTask {
  private currentRun: Promise<void> | null = null;
  private isStopped = false;

  constructor(
    private readonly logger: Logger,
    private readonly runTask: () => Promise<void>,
  ) {}

  /** Does nothing while an earlier run is in progress. */
  start(): void {
    if (this.currentRun || this.isStopped) {
      return;
    }
    this.currentRun = this.runTask()
      .catch(error => this.logger.error(describeError(error)))
      .finally(() => {
        this.currentRun = null;
      });
  }

  /** Waits for the current run, and allows no further one. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
  }
}
