import { describe, expect, it } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
} from '../../dev/database-admin.js';
import { generateTestDatabaseUrl } from '../support/test-database-url.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';

const server = await startTestServer({ config: { logLevel: 'fatal' } });

describe('GET /health', () => {
  it('answers 200 when the database answers', async () => {
    const response = await server.api.get('/health');

    expect(response.status).toBe(200);
  });

  it('answers 503 when the database is gone', async () => {
    const databaseUrl = generateTestDatabaseUrl();
    await createDatabaseIfMissing(databaseUrl);
    const { api } = await startSecondServer(server, { databaseUrl });
    await dropDatabase(databaseUrl);

    const response = await api.get('/health');

    expect(response.status).toBe(503);
  });
});
