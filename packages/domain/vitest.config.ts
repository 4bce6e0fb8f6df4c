import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The package has no mutable module state, so test files can share it.
    isolate: false,
    // Seeded simulations are CPU-bound and slow down on a busy machine.
    testTimeout: 30_000,
  },
});
