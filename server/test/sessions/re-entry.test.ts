import { describe, expect, it } from 'vitest';
import type { EntryResponse } from '../../src/entries/entry.schemas.js';
import {
  createTestEntry,
  createTestTable,
  logOutcomes,
  sendEndSession,
  sendEntryEdit,
  type TestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Logs in 2000, out 5000 and in 2000 for `member`, and returns the cash-out. */
async function logReentry({
  session,
  member,
}: TestTable): Promise<EntryResponse> {
  await createTestEntry(session, member);
  const cashOut = await createTestEntry(session, member, {
    type: 'cashout',
    amount: 5000,
  });
  await createTestEntry(session, member);
  return cashOut;
}

describe('a buy-in after a cash-out', () => {
  it('blocks End even when the session balances', async () => {
    const table = await createTestTable(server);
    await logReentry(table);
    await logOutcomes(table.session, [
      { player: table.commissioner, net: -1000 },
    ]);

    const { body } = await sendEndSession(table.session);

    expect(body.code).toBe('CASH_OUT_MISSING');
  });

  it('nets the whole session once the cash-out is set again', async () => {
    const table = await createTestTable(server);
    const cashOut = await logReentry(table);
    await logOutcomes(table.session, [
      { player: table.commissioner, net: -2000 },
    ]);
    await sendEntryEdit(cashOut, table.member, { amount: 6000 });

    const { body } = await sendEndSession(table.session);

    expect(body.results[0]).toMatchObject({
      userId: table.member.id,
      net: 2000,
    });
  });
});
