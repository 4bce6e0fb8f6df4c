import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer({ config: { userRequestsPerMinute: 1 } });

describe('the limit per user', () => {
  it('refuses a user who exceeds it', async () => {
    const user = await createTestUser(server);
    await user.api.get('/me').expect(200);

    const response = await user.api.get('/me');

    expect(response).toMatchObject({
      status: 429,
      body: { code: 'TOO_MANY_REQUESTS' },
    });
  });

  it('does not affect another user at the same address', async () => {
    const [user, otherUser] = [
      await createTestUser(server),
      await createTestUser(server),
    ];
    await user.api.get('/me');
    await user.api.get('/me');

    const response = await otherUser.api.get('/me');

    expect(response.status).toBe(200);
  });
});

describe('the limit per address', () => {
  it('counts requests with invalid tokens', async () => {
    const { origin } = await startSecondServer(server, {
      addressRequestsPerMinute: 1,
    });
    await createApiClient(origin, 'first').get('/me').expect(401);

    const response = await createApiClient(origin, 'second').get('/me');

    expect(response.status).toBe(429);
  });

  it.each([
    { trustedProxies: [], expectedStatus: 429 },
    { trustedProxies: ['127.0.0.1'], expectedStatus: 200 },
  ])(
    'answers $expectedStatus to a new X-Forwarded-For with trustedProxies $trustedProxies',
    async ({ trustedProxies, expectedStatus }) => {
      const { api } = await startSecondServer(server, {
        addressRequestsPerMinute: 1,
        trustedProxies,
      });
      await api.get('/health').set('X-Forwarded-For', '192.0.2.1').expect(200);

      const response = await api
        .get('/health')
        .set('X-Forwarded-For', '192.0.2.2');

      expect(response.status).toBe(expectedStatus);
    },
  );
});
