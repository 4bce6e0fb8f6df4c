import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DataSource, type EntityManager } from 'typeorm';
import { afterAll, beforeEach, inject, onTestFinished } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../dev/database-admin.js';
import { createDevConfig } from '../../dev/dev-config.js';
import { MailInbox } from '../../dev/mail-inbox.js';
import type { AppDependencies } from '../../src/app-dependencies.module.js';
import type { AppConfig } from '../../src/config/app-config.js';
import { createApp } from '../../src/create-app.js';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { type ApiClient, createApiClient } from './api-client.js';
import { FakeClock, TEST_START_TIME } from './fake-clock.js';
import { generateTestDatabaseUrl } from './test-database-url.js';

interface TestDependencies extends AppDependencies {
  clock: FakeClock;
  mailInbox: MailInbox;
}

export interface TestServer extends TestDependencies {
  app: NestFastifyApplication;
  origin: string;
  manager: EntityManager;
  /** Sends no token. */
  api: ApiClient;
  runJobs(): Promise<void>;
}

interface TestServerOptions {
  config?: Partial<AppConfig>;
  pushGateway?: AppDependencies['pushGateway'];
}

async function startApp(dependencies: TestDependencies): Promise<TestServer> {
  const app = await createApp(dependencies);
  await app.listen(0, '127.0.0.1');
  const origin = await app.getUrl();
  return {
    ...dependencies,
    app,
    origin,
    manager: app.get(DataSource).manager,
    api: createApiClient(origin),
    runJobs: () => app.get(JobRunner).runJobs(),
  };
}

/**
 * Starts a server with its own database for one test file; call it at the top level.
 * The clock is reset before each test, and jobs run only through `runJobs`.
 */
export async function startTestServer({
  config,
  pushGateway,
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = generateTestDatabaseUrl();
  await cloneDatabase(inject('templateDatabaseUrl'), databaseUrl);
  const mailInbox = new MailInbox();
  const defaultConfig = createDevConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://homefelt.test',
    SMTP_URL: await mailInbox.listen(),
    RUN_SCHEDULER: 'false',
    LOG_LEVEL: 'error',
  });
  const server = await startApp({
    config: { ...defaultConfig, ...config },
    clock: new FakeClock(),
    mailInbox,
    pushGateway,
  });

  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    await server.app.close();
    await mailInbox.close();
    await dropDatabase(databaseUrl);
  });
  return server;
}

/** Starts another application on the database and clock of `server`, until the current test ends. */
export async function startSecondServer(
  server: TestServer,
  config: Partial<AppConfig> = {},
): Promise<TestServer> {
  const secondServer = await startApp({
    ...server,
    config: { ...server.config, ...config },
  });
  onTestFinished(() => secondServer.app.close());
  return secondServer;
}
