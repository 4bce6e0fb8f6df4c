import { AdvancedConsoleLogger, DataSource } from 'typeorm';
import { createMigrationOptions } from './data-source-options.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  throw new Error('DATABASE_URL is not set');
}

/** The data source of the TypeORM command line. */
export default new DataSource({
  ...createMigrationOptions(databaseUrl),
  // The default logger prints each query's parameters, and those of a backfill are amounts.
  logger: new AdvancedConsoleLogger(['schema']),
});
