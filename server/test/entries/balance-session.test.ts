import type { Response } from 'supertest';
import { describe, expect, it } from 'vitest';
import type { BalanceSessionRequest } from '../../src/entries/entry.schemas.js';
import {
  createTestEntry,
  createTestGuest,
  createTestTable,
  getLedger,
  logOutcomes,
  type TestSession,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

async function sendBalance(
  session: TestSession,
  fields: Partial<BalanceSessionRequest> = {},
): Promise<Response> {
  const { revision } = await getLedger(session);
  return session.league.commissioner.api
    .post(`/sessions/${session.id}/balance`)
    .send({ revision, ...fields });
}

describe('POST /sessions/:sessionId/balance', () => {
  it('spreads a missing 100 three ways as 34, 33 and 33', async () => {
    const { league, session, commissioner, member } =
      await createTestTable(server);
    await logOutcomes(session, [
      { player: commissioner, net: 0 },
      { player: member, net: 0 },
      { player: await createTestGuest(league), net: -100 },
    ]);

    const { body } = await sendBalance(session);

    expect(body).toMatchObject([
      { amount: 2034 },
      { amount: 2033 },
      { amount: 1933 },
    ]);
  });

  it('logs an assignment to one player as an edit by the commissioner', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await logOutcomes(session, [
      { player: commissioner, net: 150 },
      { player: member, net: 0 },
    ]);

    await sendBalance(session, { membershipId: member.membershipId });

    const { body } = await member.api.get(`/sessions/${session.id}/history`);
    expect(body.items[0]).toMatchObject({
      action: 'edited',
      author: { userId: commissioner.id },
      player: { userId: member.id },
      previousAmount: 2000,
      amount: 1850,
    });
  });

  it('refuses to take a cash-out below zero', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await logOutcomes(session, [
      { player: commissioner, net: 2500 },
      { player: member, net: -1900 },
    ]);

    const { body } = await sendBalance(session, {
      membershipId: member.membershipId,
    });

    expect(body.code).toBe('IMBALANCE_UNDISTRIBUTABLE');
  });

  it('refuses while a cash-out is missing', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: commissioner, net: 0 }]);
    await createTestEntry(session, member);

    const { body } = await sendBalance(session);

    expect(body.code).toBe('CASH_OUT_MISSING');
  });

  it('refuses a preview of an older revision', async () => {
    const { session, member } = await createTestTable(server);
    await logOutcomes(session, [{ player: member, net: -100 }]);

    const { body } = await sendBalance(session, { revision: 1 });

    expect(body.code).toBe('STALE_REVISION');
  });
});
