import type { EntityManager } from 'typeorm';

/** Waits for the lock named `key`, and holds it until `manager`'s transaction ends. */
export async function acquireAdvisoryLock(
  manager: EntityManager,
  key: string,
): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    key,
  ]);
}
