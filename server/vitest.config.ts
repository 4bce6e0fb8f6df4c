import { defineConfig } from 'vitest/config';

const sharedOptions = {
  // Each file has its own database and application, so a worker can load the modules once.
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    globalSetup: 'test/support/global-setup.ts',
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'features',
          include: ['test/**/*.test.ts'],
          exclude: ['test/faults/**'],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'faults',
          include: ['test/faults/*.test.ts'],
          globalSetup: 'test/faults/support/global-setup.ts',
        },
      },
    ],
  },
});
