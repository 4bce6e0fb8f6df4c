import { describe, expect, it } from 'vitest';
import {
  createHistoryCsv,
  createTestImport,
  getImportPreview,
  listAllTimeStandings,
  sendImport,
} from '../support/import-factories.js';
import {
  addPendingMember,
  createTestLeague,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const LEDGER = [
  'player_nickname,player_id,session_start_at,session_end_at,buy_in,buy_out,stack',
  'ana mobile,a1,2025-06-15T03:00:00Z,,1000,,0',
  'Ana,a1,2025-06-15T01:00:00Z,,1000,1500,0',
  'Ben,b1,2025-06-15T01:05:00Z,,1000,0,0',
  'Ben,b2,2025-06-15T02:00:00Z,,1000,,2500',
].join('\n');

describe('import preview', () => {
  it('lists the sessions, newest first', async () => {
    const league = await createTestLeague(server);
    const text = createHistoryCsv({
      '2025-06-14': { Ana: 10, Ben: -10 },
      '2025-06-21': { Ana: -4, Ben: 3 },
    });

    const { summary } = await getImportPreview(league, text);

    expect(summary?.sessions).toMatchObject([
      { localDate: '2025-06-21', winnerName: 'Ben', imbalance: -100 },
      { localDate: '2025-06-14', winnerName: 'Ana', imbalance: 0 },
    ]);
  });

  it('totals each player across spellings', async () => {
    const league = await createTestLeague(server);
    const text = createHistoryCsv({
      '2025-06-14': { Ana: 10, 'Ben K': -10 },
      '2025-06-21': { 'ANA ': 4, 'Ben K.': -4 },
    });

    const { summary } = await getImportPreview(league, text);

    expect(summary?.players).toMatchObject([
      { name: 'Ana', net: 1400, sessionCount: 2 },
      { name: 'Ben K', net: -1400, sessionCount: 2 },
    ]);
  });

  it('saves nothing', async () => {
    const league = await createTestLeague(server);

    await getImportPreview(league, createHistoryCsv());

    expect(await listAllTimeStandings(league)).toEqual([]);
  });

  it('has no summary while a question is open', async () => {
    const league = await createTestLeague(server);

    const preview = await getImportPreview(league, LEDGER);

    expect(preview).toMatchObject({
      questions: [{ kind: 'amountUnit' }],
      summary: null,
    });
  });

  it('names the row of an unbalanced night', async () => {
    const league = await createTestLeague(server);

    const { summary } = await getImportPreview(
      league,
      createHistoryCsv({ '2025-06-14': { Ana: 10, Ben: -10.5 } }),
    );

    expect(summary?.warnings).toMatchObject([
      { rowNumber: 2, message: expect.stringContaining('Off by 0.50') },
    ]);
  });

  it('warns when the league has other results for a date', async () => {
    const league = await createTestLeague(server);
    await createTestImport(league);

    const { summary } = await getImportPreview(
      league,
      createHistoryCsv({ '2025-06-14': { Ana: 11, Ben: -11 } }),
    );

    expect(summary?.warnings).toMatchObject([
      { message: expect.stringContaining('with other results') },
    ]);
  });
});

describe('name matching', () => {
  it('matches a member in any letter case, and proposes a guest otherwise', async () => {
    const league = await createTestLeague(server);
    const { displayName, membershipId } = league.commissioner;
    const text = createHistoryCsv({
      '2025-06-14': { [displayName.toUpperCase()]: 5, Ben: -5 },
    });

    const { summary } = await getImportPreview(league, text);

    expect(summary?.players).toMatchObject([
      { leaguePlayer: { membershipId } },
      { leaguePlayer: null },
    ]);
  });

  it('keeps long names apart when it shortens them', async () => {
    const league = await createTestLeague(server);
    const text = createHistoryCsv({
      '2025-06-14': {
        'Maximilian Alexander Sr': 5,
        'Maximilian Alexander Jr': -5,
      },
    });

    const { summary } = await getImportPreview(league, text);

    expect(summary?.players).toMatchObject([
      { name: 'Maximilian Alexander' },
      { name: 'Maximilian Alexand 2' },
    ]);
  });

  it('joins the nicknames of one Poker Now id, and the ids of one nickname', async () => {
    const league = await createTestLeague(server);

    const { summary } = await getImportPreview(league, LEDGER, {
      amountUnit: 'cents',
    });

    expect(summary?.players).toMatchObject([
      {
        name: 'Ben',
        net: 500,
        filePlayers: [{ guestName: 'Ben' }, { guestName: 'Ben 2' }],
      },
      {
        name: 'Ana',
        net: -500,
        filePlayers: [{ names: ['Ana', 'ana mobile'] }],
      },
    ]);
  });

  it('separates a proposed merge', async () => {
    const league = await createTestLeague(server);

    const { summary } = await getImportPreview(league, LEDGER, {
      amountUnit: 'cents',
      assignments: [{ playerKey: 'b2', guestName: 'Ben 2' }],
    });

    expect(summary?.players.map(player => player.name)).toEqual([
      'Ben 2',
      'Ana',
      'Ben',
    ]);
  });

  it('adds up two merged names that played the same night', async () => {
    const league = await createTestLeague(server);
    const { membershipId } = league.commissioner;
    const text = createHistoryCsv({
      '2025-06-14': { Ana: 10, Annie: 5, Ben: -15 },
    });
    const assignments = [
      { playerKey: 'ana', membershipId },
      { playerKey: 'annie', membershipId },
    ];

    await createTestImport(league, { text, options: { assignments } });

    expect(await listAllTimeStandings(league)).toMatchObject([
      { membershipId, net: 1500, sessionCount: 1 },
      { displayName: 'Ben' },
    ]);
  });

  it('refuses to assign a name to someone who never joined', async () => {
    const league = await createTestLeague(server);
    const { membershipId } = await addPendingMember(server, league);

    const response = await sendImport(league, {
      options: { assignments: [{ playerKey: 'ana', membershipId }] },
    });

    expect(response.body.code).toBe('PLAYER_NOT_IN_LEAGUE');
  });
});
