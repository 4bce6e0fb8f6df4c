import { onTestFinished } from 'vitest';
import type { TestServer } from './test-server.js';

/** Counts the connections to the server's database that are waiting for a lock. */
export async function countLockWaiters(server: TestServer): Promise<number> {
  const rows = await server.manager.query(
    `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

/** Makes every write to `tableName` wait, until the returned function is called. */
export async function blockTableWrites(
  server: TestServer,
  tableName: string,
): Promise<() => Promise<void>> {
  const queryRunner = server.manager.dataSource.createQueryRunner();
  onTestFinished(() => queryRunner.release());
  await queryRunner.startTransaction();
  await queryRunner.query(`LOCK TABLE "${tableName}" IN SHARE MODE`);
  return () => queryRunner.rollbackTransaction();
}
