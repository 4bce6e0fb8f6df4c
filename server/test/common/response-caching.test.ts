import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

it('forbids a phone to store a response', async () => {
  const user = await createTestUser(server);

  const response = await user.api.get('/me');

  expect(response.headers['cache-control']).toBe('no-store');
});
