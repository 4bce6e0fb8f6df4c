import { DataSource } from 'typeorm';
import {
  createDatabaseIfMissing,
  dropDatabase,
  exitUnlessPostgresAnswers,
  getDatabaseName,
  replaceDatabaseName,
} from '../dev/database-admin.js';
import { DEV_DATABASE_URL } from '../dev/dev-config.js';
import { createMigrationOptions } from '../src/database/data-source-options.js';

/** Migrates an empty database, and returns the statements that the entities still need. */
async function findSchemaDrift(databaseUrl: string): Promise<string[]> {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const dataSource = await new DataSource(
    createMigrationOptions(databaseUrl),
  ).initialize();
  try {
    await dataSource.runMigrations();
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
    return upQueries.map(({ query }) => query);
  } finally {
    await dataSource.destroy();
    await dropDatabase(databaseUrl);
  }
}

await exitUnlessPostgresAnswers(DEV_DATABASE_URL);
const statements = await findSchemaDrift(
  replaceDatabaseName(
    DEV_DATABASE_URL,
    `${getDatabaseName(DEV_DATABASE_URL)}_migration_check`,
  ),
);
if (statements.length > 0) {
  console.error(
    `The entities differ from the migrations:\n${statements.join('\n')}`,
  );
  process.exitCode = 1;
}
