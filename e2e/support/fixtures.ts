import { writeFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './Phone';
import type { LaunchOptions } from './Phone';
import { startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';
import { TestServer } from './TestServer';

const SERVER_START_TIMEOUT_MS = 300_000;

export interface WorkerOptions {
  hasDemoData: boolean;
}

interface WorkerFixtures {
  workerServer: { server: TestServer; readOutput(): string };
}

interface TestFixtures {
  server: TestServer;
  /** Creates a phone on which the app has not been launched. */
  createPhone(): Promise<Phone>;
  /** Creates a phone and launches the app. */
  openPhone(options?: LaunchOptions): Promise<Phone>;
}

export const test = baseTest.extend<
  TestFixtures,
  WorkerOptions & WorkerFixtures
>({
  hasDemoData: [false, { scope: 'worker', option: true }],

  baseURL: process.env.PREVIEW_URL,

  workerServer: [
    async ({ hasDemoData }, provide, { parallelIndex }) => {
      const database = await createTestDatabase(parallelIndex, hasDemoData);
      const { origin, readOutput, stop } = await startServerProcess(
        database.url,
        hasDemoData,
      );
      await provide({ server: new TestServer(origin), readOutput });
      await stop();
      await database.drop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  server: async ({ workerServer }, provide, testInfo) => {
    await provide(workerServer.server);
    const output = workerServer.readOutput();
    if (testInfo.status !== 'passed') {
      await writeFile(testInfo.outputPath('server.log'), output);
    }
    await workerServer.server.resetClock();
  },

  createPhone: async ({ browser, server }, provide, testInfo) => {
    const phones: Phone[] = [];
    const uncaughtErrors: string[] = [];
    const consoleLines: string[] = [];

    await provide(async () => {
      const context = await browser.newContext();
      const page = await context.newPage();
      page.on('pageerror', error =>
        uncaughtErrors.push(error.stack || error.message),
      );
      page.on('console', message => consoleLines.push(message.text()));
      const devTools = await context.newCDPSession(page);
      const phone = new Phone(page, devTools, server.origin);
      phones.push(phone);
      return phone;
    });

    for (const phone of phones) {
      await phone.network.abortHeldRequests();
      await phone.network.restoreResponses();
      await phone.page.context().close();
    }
    if (testInfo.status !== 'passed') {
      await writeFile(testInfo.outputPath('app.log'), consoleLines.join('\n'));
    }
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  openPhone: ({ createPhone }, provide) =>
    provide(async options => {
      const phone = await createPhone();
      await phone.launchApp(options);
      return phone;
    }),
});

export { expect };
