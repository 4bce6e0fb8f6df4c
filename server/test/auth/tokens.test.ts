import { describe, expect, it } from 'vitest';
import { AuthToken } from '../../src/auth/auth-token.entity.js';
import { AuthService } from '../../src/auth/auth.service.js';
import { DAY_MS } from '../../src/clock/durations.js';
import { createApiClient } from '../support/api-client.js';
import { startTestServer } from '../support/test-server.js';
import { generateEmail } from '../support/user-factories.js';

const server = await startTestServer();

/** Unlike the user factories, keeps the token's real expiry. */
async function signIn(email = generateEmail()) {
  const credentials = await server.app.get(AuthService).issueCredentials(email);
  return {
    ...credentials,
    api: createApiClient(server.origin, credentials.token),
  };
}

describe('an auth token', () => {
  it('has 256 bits', async () => {
    const { token } = await signIn();

    expect(Buffer.from(token, 'hex')).toHaveLength(32);
  });

  it('is stored only as a hash', async () => {
    const { token, userId } = await signIn();

    const storedToken = await server.manager.findOneByOrFail(AuthToken, {
      userId,
    });

    expect(JSON.stringify(storedToken)).not.toContain(token);
  });

  it.each([
    { idleDayCount: 89, expectedStatus: 200 },
    { idleDayCount: 90, expectedStatus: 401 },
  ])(
    'gets $expectedStatus after $idleDayCount idle days',
    async ({ idleDayCount, expectedStatus }) => {
      const { api } = await signIn();
      server.clock.advanceBy(idleDayCount * DAY_MS);

      const response = await api.get('/me');

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('lasts beyond 90 days while it is used', async () => {
    const { api } = await signIn();
    server.clock.advanceBy(89 * DAY_MS);
    await api.get('/me');
    server.clock.advanceBy(89 * DAY_MS);

    const response = await api.get('/me');

    expect(response.status).toBe(200);
  });

  it('is revoked by sign-out', async () => {
    const { api } = await signIn();
    await api.post('/auth/sign-out').expect(204);

    const response = await api.get('/me');

    expect(response.status).toBe(401);
  });

  it('survives a sign-out on another device', async () => {
    const email = generateEmail();
    const [phone, tablet] = [await signIn(email), await signIn(email)];
    await tablet.api.post('/auth/sign-out').expect(204);

    const response = await phone.api.get('/me');

    expect(response.status).toBe(200);
  });
});
