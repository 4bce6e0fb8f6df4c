import type { AppConfig } from '../src/config/app-config.js';
import { createMigrationOptions } from '../src/database/data-source-options.js';
import {
  cloneDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  exitUnlessPostgresAnswers,
  getDatabaseName,
  hasDatabase,
  replaceDatabaseName,
  runMigrations,
} from './database-admin.js';
import { seedDemoData } from './demo/seed-demo-data.js';

async function migrateDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(createMigrationOptions(databaseUrl));
}

/** Seeds under another name, so that an interrupted first start leaves no half-seeded database. */
async function createDemoDatabase(config: AppConfig): Promise<void> {
  const { databaseUrl } = config;
  const stagingUrl = replaceDatabaseName(
    databaseUrl,
    `${getDatabaseName(databaseUrl)}_demo_seed`,
  );
  await dropDatabase(stagingUrl);
  await migrateDatabase(stagingUrl);
  await seedDemoData({ ...config, databaseUrl: stagingUrl });
  await cloneDatabase(stagingUrl, databaseUrl);
  await dropDatabase(stagingUrl);
}

export async function prepareDatabase(
  config: AppConfig,
  { hasDemoData }: { hasDemoData: boolean },
): Promise<void> {
  await exitUnlessPostgresAnswers(config.databaseUrl);
  if (hasDemoData && !(await hasDatabase(config.databaseUrl))) {
    return createDemoDatabase(config);
  }

  await migrateDatabase(config.databaseUrl);
  if (hasDemoData) {
    await seedDemoData(config);
  }
}
