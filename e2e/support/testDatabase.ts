import { Client, escapeIdentifier, escapeLiteral } from 'pg';
import { hashFiles } from './hashFiles';
import { startServerProcess } from './serverProcess';

const BASE_URL = new URL(
  process.env.DATABASE_URL ??
    'postgres://postgres:postgres@127.0.0.1:5432/homefelt',
);
const NAME_PREFIX = `${BASE_URL.pathname.slice(1)}_e2e`;

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(BASE_URL);
  url.pathname = name;
  return url.href;
}

async function connectToPostgres(): Promise<Client> {
  const client = new Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${BASE_URL.host}; check DATABASE_URL`,
      { cause },
    );
  }
  return client;
}

async function dropDatabase(client: Client, name: string): Promise<void> {
  await client.query(
    `DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`,
  );
}

function getTemplateVersion(hasDemoData: boolean): string {
  if (!hasDemoData) {
    return hashFiles(['server/src/database']);
  }
  // Demo data is dated relative to the time of seeding, so it expires each hour.
  const currentHour = new Date().toISOString().slice(0, 'YYYY-MM-DDTHH'.length);
  return `${currentHour} ${hashFiles(['server/src/database', 'server/dev'])}`;
}

/** Migrating and seeding take seconds, so their result is kept between runs. Returns its name. */
async function prepareTemplate(
  client: Client,
  hasDemoData: boolean,
): Promise<string> {
  const name = `${NAME_PREFIX}_${hasDemoData ? 'demo' : 'empty'}`;
  const version = getTemplateVersion(hasDemoData);
  const { rowCount } = await client.query(
    `SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2`,
    [name, version],
  );
  if (rowCount === 0) {
    await dropDatabase(client, name);
    const server = await startServerProcess(getDatabaseUrl(name), hasDemoData);
    await server.stop();
    await client.query(
      `COMMENT ON DATABASE ${escapeIdentifier(name)} IS ${escapeLiteral(version)}`,
    );
  }
  return name;
}

export async function createTestDatabase(
  workerIndex: number,
  hasDemoData: boolean,
): Promise<TestDatabase> {
  const name = `${NAME_PREFIX}_${workerIndex}`;
  const client = await connectToPostgres();

  // Parallel workers share one template.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [NAME_PREFIX]);
  const templateName = await prepareTemplate(client, hasDemoData);
  await dropDatabase(client, name);
  await client.query(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)}`,
  );
  await client.query('SELECT pg_advisory_unlock_all()');

  return {
    url: getDatabaseUrl(name),
    drop: async () => {
      await dropDatabase(client, name);
      await client.end();
    },
  };
}
