import { describe, expect, it, vi } from 'vitest';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { countLockWaiters } from '../support/database-locks.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const server = await startTestServer({ config: { logLevel: 'fatal' } });

async function startJobRunner(): Promise<JobRunner> {
  const { app } = await startSecondServer(server);
  return app.get(JobRunner);
}

describe('JobRunner', () => {
  it('runs the remaining jobs after one fails', async () => {
    const runner = await startJobRunner();
    const laterJob = vi.fn();
    runner.registerJob('failingJob', () =>
      Promise.reject(new Error('failure')),
    );
    runner.registerJob('laterJob', laterJob);

    const run = runner.runJobs();

    await expect(run).rejects.toThrow('failingJob');
    expect(laterJob).toHaveBeenCalledWith(server.clock.now());
  });

  it('makes a second process wait until the first has finished a job', async () => {
    const [firstRunner, secondRunner] = [
      await startJobRunner(),
      await startJobRunner(),
    ];
    const finishOrder: string[] = [];
    let secondRun = Promise.resolve();
    firstRunner.registerJob('sharedJob', async () => {
      secondRun = secondRunner.runJobs();
      await waitUntil(() => countLockWaiters(server));
      finishOrder.push('first');
    });
    secondRunner.registerJob('sharedJob', async () =>
      finishOrder.push('second'),
    );

    await firstRunner.runJobs();
    await secondRun;

    expect(finishOrder).toEqual(['first', 'second']);
  });
});
