import { describe, expect, it } from 'vitest';
import { SignInState } from '../../src/auth/sign-in-state.entity.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/clock/durations.js';
import {
  getWrongCode,
  requestSignInCode,
  sendCodeRequest,
  verifySignInCode,
} from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { generateEmail } from '../support/user-factories.js';

const RESEND_INTERVAL_MS = 30 * SECOND_MS;

const server = await startTestServer();

function sendWrongGuesses(email: string, code: string, guessCount: number) {
  return Promise.all(
    Array.from({ length: guessCount }, () =>
      verifySignInCode(server, email, getWrongCode(code)),
    ),
  );
}

/** Requests `codeCount` codes, a resend interval apart, and returns the last. */
async function requestCodes(
  email: string,
  codeCount: number,
  wrongGuessesPerCode = 0,
): Promise<string> {
  let code = '';
  for (let index = 0; index < codeCount; index += 1) {
    code = await requestSignInCode(server, email);
    await sendWrongGuesses(email, code, wrongGuessesPerCode);
    server.clock.advanceBy(RESEND_INTERVAL_MS);
  }
  return code;
}

describe('attempts at a code', () => {
  it.each([
    { wrongGuessCount: 4, expectedStatus: 200 },
    { wrongGuessCount: 5, expectedStatus: 401 },
  ])(
    'answers $expectedStatus to the right code after $wrongGuessCount wrong guesses',
    async ({ wrongGuessCount, expectedStatus }) => {
      const email = generateEmail();
      const code = await requestCodes(email, 1, wrongGuessCount);

      const response = await verifySignInCode(server, email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('gives 50 parallel guesses five tries', async () => {
    await server.manager.clear(SignInState);
    const email = generateEmail();
    const code = await requestSignInCode(server, email);

    await sendWrongGuesses(email, code, 50);

    const [state] = await server.manager.find(SignInState);
    expect(state.failureTimes).toHaveLength(5);
    await verifySignInCode(server, email, code).expect(401);
  });

  it.each([
    { delayMs: HOUR_MS, expectedStatus: 429 },
    { delayMs: DAY_MS, expectedStatus: 200 },
  ])(
    'answers $expectedStatus to a right code $delayMs ms after 30 failures across resends',
    async ({ delayMs, expectedStatus }) => {
      const email = generateEmail();
      await requestCodes(email, 6, 5);
      server.clock.advanceBy(delayMs);
      const code = await requestSignInCode(server, email);

      const response = await verifySignInCode(server, email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('requests for a code', () => {
  it.each([
    { delayMs: RESEND_INTERVAL_MS - 1, expectedStatus: 429 },
    { delayMs: RESEND_INTERVAL_MS, expectedStatus: 204 },
  ])(
    'answers $expectedStatus to a resend after $delayMs ms',
    async ({ delayMs, expectedStatus }) => {
      const email = generateEmail();
      await requestSignInCode(server, email);
      server.clock.advanceBy(delayMs);

      const response = await sendCodeRequest(server, email);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('sends one mail for parallel requests', async () => {
    const email = generateEmail();

    await Promise.all(
      Array.from({ length: 10 }, () => sendCodeRequest(server, email)),
    );

    expect(server.mailInbox.listMail(email)).toHaveLength(1);
  });

  it.each([
    { delayMs: 0, expectedStatus: 429 },
    { delayMs: HOUR_MS, expectedStatus: 204 },
  ])(
    'answers $expectedStatus to an eleventh code $delayMs ms later',
    async ({ delayMs, expectedStatus }) => {
      const email = generateEmail();
      await requestCodes(email, 10);
      server.clock.advanceBy(delayMs);

      const response = await sendCodeRequest(server, email);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('allows a new code at once after a successful sign-in', async () => {
    const email = generateEmail();
    const code = await requestSignInCode(server, email);
    await verifySignInCode(server, email, code).expect(200);

    const response = await sendCodeRequest(server, email);

    expect(response.status).toBe(204);
  });
});
