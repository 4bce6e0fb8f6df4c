import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.{test,spec}.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and application, so a worker can load the modules once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
