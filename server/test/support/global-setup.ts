import { execSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  exitUnlessPostgresAnswers,
  runMigrations,
} from '../../dev/database-admin.js';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';
import { MIGRATIONS } from './migrations.js';
import { generateTestDatabaseUrl } from './test-database-url.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

async function createTemplateDatabase(templateUrl: string): Promise<void> {
  await createDatabaseIfMissing(templateUrl);
  await runMigrations({
    ...createDataSourceOptions(templateUrl),
    migrations: MIGRATIONS,
  });
}

/** The fault tests run the production build. `npm run typecheck` reports type errors. */
function buildServer(): void {
  execSync('npm run --silent build -- --noCheck', { stdio: 'inherit' });
}

/** Provides the template database that each test file clones. Returns the teardown. */
export default async function prepareTestRun(
  project: TestProject,
): Promise<() => Promise<void>> {
  const templateUrl = generateTestDatabaseUrl();
  await exitUnlessPostgresAnswers(templateUrl);
  buildServer();
  await createTemplateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
