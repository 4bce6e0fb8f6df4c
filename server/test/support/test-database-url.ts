import { randomBytes } from 'node:crypto';
import {
  getDatabaseName,
  replaceDatabaseName,
} from '../../dev/database-admin.js';
import { DEV_DATABASE_URL } from '../../dev/dev-config.js';

/** Names a new database beside that of `DATABASE_URL`, which the tests never touch. */
export function generateTestDatabaseUrl(): string {
  const suffix = randomBytes(4).toString('hex');
  return replaceDatabaseName(
    DEV_DATABASE_URL,
    `${getDatabaseName(DEV_DATABASE_URL)}_test_${suffix}`,
  );
}
