import { describe, expect, it } from 'vitest';
import { ExportLines } from '../../src/exports/export-lines.entity.js';
import type { ResultsExport } from '../../src/exports/export.schemas.js';
import { MembershipsService } from '../../src/memberships/memberships.service.js';
import { createTestHistory } from '../support/history-factories.js';
import {
  createHistoryCsv,
  createTestImport,
  listAllTimeStandings,
  sendImport,
} from '../support/import-factories.js';
import {
  addTestMember,
  createTestLeague,
  type TestLeague,
} from '../support/league-factories.js';
import {
  createTestGuest,
  playTestSession,
  sendGuestLink,
} from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

async function getExport(league: TestLeague): Promise<ResultsExport> {
  const { body } = await league.commissioner.api
    .get(`/leagues/${league.id}/export`)
    .expect(200);
  return body;
}

/** Two live games on one date, and an unbalanced imported night without buy-ins or hours. */
async function createLeagueWithHistory(currency = 'EUR'): Promise<TestLeague> {
  const league = await createTestLeague(server, {
    name: 'Büro Runde',
    currency,
  });
  const guest = await createTestGuest(league, '=1+1');
  for (const net of [1255, -300]) {
    await playTestSession(server, league, [
      { player: league.commissioner, net },
      { player: guest, net: -net },
    ]);
  }
  await createTestImport(league, {
    text: createHistoryCsv({ '2025-06-14': { 'Zoë, Sr': 1500, Total: -1499 } }),
  });
  return league;
}

async function listStandingFigures(league: TestLeague): Promise<object[]> {
  const standings = await listAllTimeStandings(league);
  return standings.map(
    ({ displayName, net, winRate, hours, dinnerCount, sessionCount }) => ({
      displayName,
      net,
      winRate,
      hours,
      dinnerCount,
      sessionCount,
    }),
  );
}

describe('export', () => {
  it('names the file after the league', async () => {
    const league = await createTestLeague(server, { name: 'Büro / Runde' });

    const { fileName } = await getExport(league);

    expect(fileName).toBe('Büro-Runde-results-2026-01-15.csv');
  });

  it('keeps a formula as text and a negative net as a number', async () => {
    const league = await createTestLeague(server);
    await createTestImport(league, {
      text: createHistoryCsv({ '2025-06-14': { Ana: 12.5, '=1+1': -12.5 } }),
    });

    const { csv } = await getExport(league);

    expect(csv.trimEnd().split('\r\n')).toEqual([
      '\uFEFFDate,Game,Player,Buy-in,Cash-out,Net,Hours,Currency',
      '2025-06-14,1,Ana,,,12.50,,USD',
      "2025-06-14,1,'=1+1,,,-12.50,,USD",
    ]);
  });

  it.each(['EUR', 'JPY', 'KWD'])(
    'gives an empty league the same all-time standings in %s',
    async currency => {
      const league = await createLeagueWithHistory(currency);
      const emptyLeague = await createTestLeague(server, { currency });

      await createTestImport(emptyLeague, {
        text: (await getExport(league)).csv,
      });

      expect(await listStandingFigures(emptyLeague)).toEqual(
        await listStandingFigures(league),
      );
    },
  );

  it('adds nothing to the league that it came from', async () => {
    const league = await createLeagueWithHistory();

    const response = await sendImport(league, {
      text: (await getExport(league)).csv,
    });

    expect(response.body.code).toBe('NOTHING_TO_IMPORT');
  });

  it('recognizes its own sessions of a guest whose name has an emoji', async () => {
    const league = await createTestLeague(server);
    await playTestSession(server, league, [
      { player: await createTestGuest(league, 'Ray ♠\uFE0F'), net: 500 },
      { player: league.commissioner, net: -500 },
    ]);

    const response = await sendImport(league, {
      text: (await getExport(league)).csv,
    });

    expect(response.body.code).toBe('NOTHING_TO_IMPORT');
  });

  it('numbers deleted accounts, so that they stay separate players', async () => {
    const league = await createTestLeague(server);
    const winner = await addTestMember(server, league);
    const loser = await addTestMember(server, league);
    await playTestSession(server, league, [
      { player: winner, net: 500 },
      { player: loser, net: -500 },
    ]);
    await server.manager.transaction(async manager => {
      await server.app.get(MembershipsService).detachUser(manager, winner.id);
      await server.app.get(MembershipsService).detachUser(manager, loser.id);
    });

    const { csv } = await getExport(league);

    expect(csv).toContain(',Former player,');
    expect(csv).toContain(',Former player 2,');
  });

  it.each([
    ['JPY', '2000,2005,5,1.5,JPY'],
    ['USD', '20.00,20.05,0.05,1.5,USD'],
    ['KWD', '2.000,2.005,0.005,1.5,KWD'],
  ])(
    'writes amounts with the decimals of %s',
    async (currency, expectedCells) => {
      const { league, player } = await createTestHistory(server, [5], {
        currency,
        hours: 1.5,
      });

      const { csv } = await getExport(league);

      expect(csv.split('\r\n')[1]).toBe(
        `2026-01-15,1,${player.displayName},${expectedCells}`,
      );
    },
  );

  it('names the member to whom a guest was linked', async () => {
    const { league, player, opponent } = await createTestHistory(server, []);
    const guest = await createTestGuest(league);
    await playTestSession(server, league, [
      { player: guest, net: 500 },
      { player: opponent, net: -500 },
    ]);
    await sendGuestLink(league, guest, player).expect(204);

    const { csv } = await getExport(league);

    expect(csv).toContain(`,${player.displayName},20.00,25.00,`);
  });

  it('includes a session that was locked without storing its lines', async () => {
    const league = await createLeagueWithHistory();
    const expectedExport = await getExport(league);
    await server.manager.deleteAll(ExportLines);

    expect(await getExport(league)).toEqual(expectedExport);
  });

  it('is open to any member', async () => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    const response = await member.api.get(`/leagues/${league.id}/export`);

    expect(response.status).toBe(200);
  });

  it('answers 404 to a user outside the league', async () => {
    const league = await createTestLeague(server);
    const stranger = await createTestUser(server);

    const response = await stranger.api.get(`/leagues/${league.id}/export`);

    expect(response.status).toBe(404);
  });
});
