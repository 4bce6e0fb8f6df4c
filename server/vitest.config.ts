import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// A worker holds up to 22 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    execArgv: [
      '--import=./test/support/register-tsx.mjs',
      // A larger young generation makes garbage collection less frequent.
      '--max-semi-space-size=64',
    ],
    // Each file has its own database and application, so a worker can load the modules once.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
