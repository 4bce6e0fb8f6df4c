import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import {
  createTestGuest,
  createTestTable,
  lockTestSession,
  logOutcomes,
  playTestSession,
  sendGuestLink,
  type TestTable,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function sendLinkToMember(
  { league, member }: TestTable,
  guest: { membershipId: string },
): Test {
  return sendGuestLink(league, guest, member);
}

describe('POST /leagues/:leagueId/guests/:guestId/link', () => {
  it('adds the results of the guest to those of the member', async () => {
    const table = await createTestTable(server);
    const { league, session, commissioner, member } = table;
    const guest = await createTestGuest(league);
    await lockTestSession(session, [
      { player: guest, net: 700 },
      { player: commissioner, net: -700 },
    ]);
    await playTestSession(server, league, [
      { player: member, net: 300 },
      { player: commissioner, net: -300 },
    ]);

    await sendLinkToMember(table, guest).expect(204);

    const { body } = await member.api.get(`/leagues/${league.id}/standings`);
    expect(body).toMatchObject([
      { userId: member.id, net: 1000, sessionCount: 2 },
      { userId: commissioner.id },
    ]);
  });

  it('removes the guest from the guest list', async () => {
    const table = await createTestTable(server);

    await sendLinkToMember(table, await createTestGuest(table.league));

    const { body } = await table.member.api.get(
      `/leagues/${table.league.id}/guests`,
    );
    expect(body).toEqual([]);
  });

  it('refuses when both played in one session', async () => {
    const table = await createTestTable(server);
    const guest = await createTestGuest(table.league);
    await lockTestSession(table.session, [
      { player: guest, net: 0 },
      { player: table.member, net: 0 },
    ]);

    const { body } = await sendLinkToMember(table, guest);

    expect(body.code).toBe('SHARED_SESSION');
  });

  it('refuses while the guest is in the open session', async () => {
    const table = await createTestTable(server);
    const guest = await createTestGuest(table.league);
    await logOutcomes(table.session, [{ player: guest, net: 0 }]);

    const { body } = await sendLinkToMember(table, guest);

    expect(body.code).toBe('GUEST_IN_OPEN_SESSION');
  });

  it('refuses to move the history of a member', async () => {
    const table = await createTestTable(server);

    const { body } = await sendLinkToMember(table, table.commissioner);

    expect(body.code).toBe('GUEST_NOT_FOUND');
  });

  it('refuses a guest of another league', async () => {
    const table = await createTestTable(server);
    const otherTable = await createTestTable(server);

    const { body } = await sendLinkToMember(
      table,
      await createTestGuest(otherTable.league),
    );

    expect(body.code).toBe('GUEST_NOT_FOUND');
  });
});
