import { defineConfig } from '@playwright/test';
import which from 'which';
import { LARGE_DISPLAY } from './support/displays';
import type { WorkerOptions } from './support/fixtures';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(command => which.sync(command, { nothrow: true }))
      .find(commandPath => commandPath !== null);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}

export default defineConfig<object, WorkerOptions>({
  globalSetup: './support/buildAndServePreview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server, which together occupy two cores.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    viewport: LARGE_DISPLAY.viewport,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'tests', testIgnore: ['bench/**', 'screenshots/**'] },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      use: {
        hasDemoData: true,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
  ],
});
