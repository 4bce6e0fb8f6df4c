import type { Response, Test } from 'supertest';
import {
  blockTableWrites,
  countLockWaiters,
} from '../../support/database-locks.js';
import type { TestServer } from '../../support/test-server.js';
import { waitUntil } from '../../support/wait-until.js';
import type { ServerProcess } from './server-process.js';

/** Ends every database connection of `serverProcess`, the `LISTEN` one included. */
export async function dropConnections(
  server: TestServer,
  { applicationName }: ServerProcess,
): Promise<void> {
  await server.manager.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
    [applicationName],
  );
}

/** Drops the connections while `entryRequest` is waiting to write its entry. */
export async function dropConnectionsDuringEntry(
  server: TestServer,
  serverProcess: ServerProcess,
  entryRequest: Test,
): Promise<Response> {
  const unblockWrites = await blockTableWrites(server, 'entry');
  const response = Promise.resolve(entryRequest);
  await waitUntil(() => countLockWaiters(server));
  await dropConnections(server, serverProcess);
  return response.finally(unblockWrites);
}
