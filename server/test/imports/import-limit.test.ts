import { describe, expect, it } from 'vitest';
import {
  blockTableWrites,
  countLockWaiters,
} from '../support/database-locks.js';
import { sendImport } from '../support/import-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';

const IMPORT_LIMIT = 3;

const server = await startTestServer({
  config: { databasePoolSize: 2 * IMPORT_LIMIT },
});

describe('the limit on imports in progress', () => {
  it('refuses one that would take more than half of the database pool', async () => {
    const league = await createTestLeague(server);
    const unblockWrites = await blockTableWrites(server, 'history_import');
    const waitingImports = Promise.all(
      Array.from({ length: IMPORT_LIMIT }, () => sendImport(league)),
    );
    await waitUntil(
      async () => (await countLockWaiters(server)) === IMPORT_LIMIT,
    );

    const response = await sendImport(league);
    await unblockWrites();
    await waitingImports;

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'IMPORTS_BUSY' },
    });
  });

  it('does not count imports that have failed', async () => {
    const league = await createTestLeague(server);
    for (let count = 0; count < IMPORT_LIMIT; count += 1) {
      await sendImport(league, { text: '' }).expect(422);
    }

    const response = await sendImport(league);

    expect(response.status).toBe(201);
  });
});
