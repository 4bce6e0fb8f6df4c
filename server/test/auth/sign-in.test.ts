import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SignInState } from '../../src/auth/sign-in-state.entity.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/clock/durations.js';
import { createApiClient } from '../support/api-client.js';
import {
  getWrongCode,
  requestSignInCode,
  sendCodeRequest,
  verifySignInCode,
} from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, generateEmail } from '../support/user-factories.js';

const server = await startTestServer();

describe('POST /auth/request', () => {
  it('answers alike for a known and an unknown email', async () => {
    const { email } = await createTestUser(server);

    const knownResponse = await sendCodeRequest(server, email);
    const unknownResponse = await sendCodeRequest(server, generateEmail());

    expect(knownResponse).toMatchObject({ status: 204, text: '' });
    expect(unknownResponse).toMatchObject({ status: 204, text: '' });
  });

  it.each(['', 'maya', 'maya@', 'a@homefelt.test, b@homefelt.test'])(
    'refuses the email "%s"',
    async email => {
      const response = await sendCodeRequest(server, email);

      expect(response.body).toEqual({
        code: 'INVALID_REQUEST',
        message: 'Enter a valid email address.',
      });
    },
  );

  it('stores only keyed hashes of the code and the email', async () => {
    const email = generateEmail();

    const code = await requestSignInCode(server, email);

    const storedValues = (await server.manager.find(SignInState)).flatMap(
      Object.values,
    );
    expect(storedValues).not.toContain(email);
    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(
      createHash('sha256').update(`${email}:${code}`).digest('hex'),
    );
  });

  it('deletes an abandoned sign-in once it counts towards no limit', async () => {
    await requestSignInCode(server, generateEmail());
    server.clock.advanceBy(2 * DAY_MS);

    await server.runJobs();

    expect(await server.manager.count(SignInState)).toBe(0);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account without a profile on first sign-in', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const { body: credentials } = await verifySignInCode(server, email, code);

    const { body: account } = await createApiClient(
      server.origin,
      credentials.token,
    ).get('/me');
    expect(account).toEqual({
      id: credentials.userId,
      email,
      isAdmin: false,
      profile: null,
    });
  });

  it('trims and lowercases the email', async () => {
    const user = await createTestUser(server);
    const typedEmail = ` ${user.email.toUpperCase()} `;
    const code = await requestSignInCode(server, typedEmail);

    const response = await verifySignInCode(server, typedEmail, code);

    expect(response.body.userId).toBe(user.id);
  });

  it('refuses a wrong code', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const response = await verifySignInCode(server, email, getWrongCode(code));

    expect(response).toMatchObject({
      status: 401,
      body: { code: 'INVALID_CODE', message: 'Code not valid' },
    });
  });

  it('refuses the code of another email', async () => {
    const code = await requestSignInCode(server, generateEmail());

    const response = await verifySignInCode(server, generateEmail(), code);

    expect(response.status).toBe(401);
  });

  it('accepts a code once, also in parallel', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    const responses = await Promise.all([
      verifySignInCode(server, email, code),
      verifySignInCode(server, email, code),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 401,
    ]);
  });

  it.each([
    { ageMs: 10 * MINUTE_MS - 1, expectedStatus: 200 },
    { ageMs: 10 * MINUTE_MS, expectedStatus: 401 },
  ])(
    'answers $expectedStatus to a code that is $ageMs ms old',
    async ({ ageMs, expectedStatus }) => {
      const email = generateEmail();
      const code = await requestSignInCode(server, email);
      server.clock.advanceBy(ageMs);

      const response = await verifySignInCode(server, email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('refuses a code that a newer one has replaced', async () => {
    const email = generateEmail();
    const firstCode = await requestSignInCode(server, email);
    server.clock.advanceBy(30 * SECOND_MS);
    await requestSignInCode(server, email);

    const response = await verifySignInCode(server, email, firstCode);

    expect(response.status).toBe(401);
  });
});
