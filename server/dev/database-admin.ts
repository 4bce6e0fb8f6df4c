import pg from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `sql` in the `postgres` maintenance database of the server that `databaseUrl` names. */
async function runAdminQuery(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function exitUnlessPostgresAnswers(
  databaseUrl: string,
): Promise<void> {
  try {
    await runAdminQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { username, hostname, port } = new URL(databaseUrl);
    console.error(
      `Cannot connect to PostgreSQL at ${hostname}:${port || 5432} as "${username}" (${String(error)}). Start PostgreSQL, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  if (!(await hasDatabase(databaseUrl))) {
    await runAdminQuery(
      databaseUrl,
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function cloneDatabase(
  templateUrl: string,
  databaseUrl: string,
): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function runMigrations(options: DataSourceOptions): Promise<void> {
  const dataSource = await new DataSource(options).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
