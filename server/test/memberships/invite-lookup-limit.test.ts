import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { createTestLeague } from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser, type TestUser } from '../support/user-factories.js';

const server = await startTestServer();

function sendInviteCode(user: TestUser, inviteCode: string) {
  return user.api.post('/join-requests').send({ inviteCode });
}

function sendInParallel(user: TestUser, inviteCode: string, length: number) {
  return Promise.all(
    Array.from({ length }, () => sendInviteCode(user, inviteCode)),
  );
}

describe('the limit on failed look-ups', () => {
  it('checks ten of fifteen parallel wrong codes', async () => {
    const user = await createTestUser(server);

    const responses = await sendInParallel(user, 'ZZZZZZ', 15);

    expect(responses.filter(({ status }) => status === 404)).toHaveLength(10);
  });

  it.each([
    { elapsedMinutes: 59, expectedStatus: 429 },
    { elapsedMinutes: 60, expectedStatus: 201 },
  ])(
    'answers $expectedStatus to a right code $elapsedMinutes minutes after ten failures',
    async ({ elapsedMinutes, expectedStatus }) => {
      const { inviteCode } = await createTestLeague(server);
      const user = await createTestUser(server);
      await sendInParallel(user, 'ZZZZZZ', 10);
      server.clock.advanceBy(elapsedMinutes * MINUTE_MS);

      const response = await sendInviteCode(user, inviteCode);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('does not count right codes', async () => {
    const { inviteCode } = await createTestLeague(server);
    const user = await createTestUser(server);
    await sendInParallel(user, inviteCode, 10);

    const response = await sendInviteCode(user, inviteCode);

    expect(response.status).toBe(201);
  });
});
