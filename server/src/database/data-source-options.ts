import { join } from 'node:path';
import type { DataSourceOptions } from 'typeorm';
import { MINUTE_MS } from '../clock/durations.js';

export const CONNECT_TIMEOUT_MS = 10_000;
/** A request that opens a connection waits for authentication and for empty plan and catalog caches. */
const IDLE_CONNECTION_TIMEOUT_MS = 10 * MINUTE_MS;

export function createDataSourceOptions(
  databaseUrl: string,
): DataSourceOptions & { type: 'postgres' } {
  return {
    type: 'postgres',
    url: databaseUrl,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Selects gen_random_uuid(), which needs no extension since PostgreSQL 13.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    extra: {
      // JIT compilation takes longer than any of these queries runs, and the feed's estimated cost triggers it.
      options: '-c jit=off',
      idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    },
  };
}

/** Adds the compiled entities and migrations, for use outside the Nest application. */
export function createMigrationOptions(databaseUrl: string): DataSourceOptions {
  const options = createDataSourceOptions(databaseUrl);
  return {
    ...options,
    // To read the schema, TypeORM sends a query per enum column on one connection without waiting.
    // pg deprecates that outside its pipeline mode.
    extra: { ...options.extra, pipeline: true },
    entities: [join(import.meta.dirname, '../**/*.entity.js')],
    migrations: [join(import.meta.dirname, 'migrations/*.js')],
  };
}
