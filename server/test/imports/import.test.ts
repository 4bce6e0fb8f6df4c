import { randomUUID } from 'node:crypto';
import { addCalendarDays, MAX_IMPORT_BYTE_COUNT } from '@homefelt/domain';
import { describe, expect, it, vi } from 'vitest';
import { Badge } from '../../src/badges/badge.entity.js';
import { Membership } from '../../src/memberships/membership.entity.js';
import { Session } from '../../src/sessions/session.entity.js';
import { StandingsService } from '../../src/standings/standings.service.js';
import {
  createHistoryCsv,
  createTestImport,
  listAllTimeStandings,
  sendImport,
} from '../support/import-factories.js';
import {
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer({ config: { logLevel: 'fatal' } });

/** The league's date at `TEST_START_TIME`, and so the first day of its season. */
const TODAY = '2026-01-15';

function listSessions(leagueId: string): Promise<Session[]> {
  return server.manager.find(Session, {
    where: { leagueId },
    relations: { results: true },
    order: { startedAt: 'ASC', results: { net: 'DESC' } },
  });
}

describe('import', () => {
  it('adds the results to the all-time standings', async () => {
    const league = await createTestLeague(server);

    await createTestImport(league);

    expect(await listAllTimeStandings(league)).toMatchObject([
      { displayName: 'Ana', kind: 'guest', net: 1000, dinnerCount: 1 },
      { displayName: 'Ben', kind: 'guest', net: -1000, dinnerCount: 0 },
    ]);
  });

  it('stores every session of a file that needs several insert batches', async () => {
    const league = await createTestLeague(server);
    const sessions = Array.from({ length: 600 }, (_, index) => [
      addCalendarDays('2024-01-01', index),
      { Ana: 1, Ben: -1 },
    ]);

    await createTestImport(league, {
      text: createHistoryCsv(Object.fromEntries(sessions)),
    });

    expect(await listAllTimeStandings(league)).toMatchObject([
      { displayName: 'Ana', net: 60_000 },
      { displayName: 'Ben', net: -60_000 },
    ]);
  });

  it('counts only dates of the current season in its standings', async () => {
    const league = await createTestLeague(server);
    const text = createHistoryCsv({
      '2026-01-14': { Ana: 10, Ben: -10 },
      [TODAY]: { Ana: 3, Ben: -3 },
    });

    await createTestImport(league, { text });

    const { body } = await league.commissioner.api.get(
      `/leagues/${league.id}/standings`,
    );
    expect(body).toMatchObject([{ net: 300 }, { net: -300 }]);
  });

  it('keeps unknown buy-ins and hours unknown', async () => {
    const league = await createTestLeague(server);
    const text =
      'Date,Player,In,Out,Net,Hours\n2025-06-14,Ana,20,30,,4\n2025-06-14,Ben,,,-10,';

    await createTestImport(league, { text });

    const [session] = await listSessions(league.id);
    expect(session.results).toMatchObject([
      { buyInTotal: 2000, cashOut: 3000, hoursTenths: 40 },
      { buyInTotal: null, cashOut: null, hoursTenths: null },
    ]);
  });

  it('marks an unbalanced night with its difference', async () => {
    const league = await createTestLeague(server);

    await createTestImport(league, {
      text: createHistoryCsv({ '2025-06-14': { Ana: 10, Ben: -11 } }),
    });

    expect(await listSessions(league.id)).toMatchObject([{ imbalance: -100 }]);
  });

  it('awards badges without a notification or a feed post', async () => {
    const league = await createTestLeague(server);
    const { id: userId, displayName, api } = league.commissioner;

    await createTestImport(league, {
      text: createHistoryCsv({ [TODAY]: { [displayName]: 500, Ben: -500 } }),
    });

    expect(await server.manager.countBy(Badge, { userId })).toBeGreaterThan(0);
    expect((await api.get('/notifications')).body.items).toEqual([]);
    expect((await api.get('/feed')).body.items).toEqual([]);
  });

  it('leaves a past Fish of the Month unchanged', async () => {
    const league = await createTestLeague(server);
    const nets = { [league.commissioner.displayName]: -10, Ben: 10 };
    server.clock.setTime('2026-02-02T12:00:00Z');
    await server.runJobs();

    await createTestImport(league, {
      text: createHistoryCsv({ '2026-01-20': nets, '2026-01-27': nets }),
    });
    await server.runJobs();

    const { body } = await league.commissioner.api.get(`/leagues/${league.id}`);
    expect(body.fishOfTheMonth).toMatchObject({
      month: '2026-01',
      players: [],
    });
  });

  it('stores nothing when a later step fails', async () => {
    const league = await createTestLeague(server);
    vi.spyOn(
      server.app.get(StandingsService),
      'recomputeLeague',
    ).mockRejectedValueOnce(new Error('connection lost'));

    await sendImport(league).expect(500);

    expect(await listSessions(league.id)).toEqual([]);
    expect(
      await server.manager.countBy(Membership, {
        leagueId: league.id,
        kind: 'guest',
      }),
    ).toBe(0);
  });

  it.each([
    [
      'an open question',
      createHistoryCsv({ '6/7/2025': { Ana: 0 } }),
      'IMPORT_INCOMPLETE',
    ],
    [
      'only a future date',
      createHistoryCsv({ '2026-01-16': { Ana: 0 } }),
      'NOTHING_TO_IMPORT',
    ],
    ['the bytes of a workbook', 'PK\u0003\u0004\0', 'UNREADABLE_FILE'],
    ['over 5 MB', 'x'.repeat(MAX_IMPORT_BYTE_COUNT + 1), 'IMPORT_TOO_LARGE'],
  ])('refuses a file with %s', async (_, text, expectedCode) => {
    const league = await createTestLeague(server);

    const response = await sendImport(league, { text });

    expect(response.body.code).toBe(expectedCode);
  });

  it.each([
    ['post', ''],
    ['post', '/preview'],
    ['get', '/latest'],
    ['delete', '/00000000-0000-4000-8000-000000000000'],
  ] as const)('refuses %s imports%s to a member', async (method, path) => {
    const league = await createTestLeague(server);
    const member = await addTestMember(server, league);

    const response = await member.api[method](
      `/leagues/${league.id}/imports${path}`,
    ).send({
      id: randomUUID(),
      fileName: null,
      text: '',
      options: {},
    });

    expect(response.status).toBe(403);
  });
});

describe('repeated import', () => {
  it('adds nothing for the same sessions in another layout and file', async () => {
    const league = await createTestLeague(server);
    await createTestImport(league);

    const response = await sendImport(league, {
      fileName: 'copy.csv',
      text: 'Date;BEN;ana\n14.06.2025;-10,00;10,00',
    });

    expect(response.body.code).toBe('NOTHING_TO_IMPORT');
  });

  it('adds nothing when names were assigned differently the first time', async () => {
    const league = await createTestLeague(server);
    const { membershipId } = league.commissioner;
    await createTestImport(league, {
      options: { assignments: [{ playerKey: 'ana', membershipId }] },
    });

    const response = await sendImport(league);

    expect(response.body.code).toBe('NOTHING_TO_IMPORT');
  });

  it('adds only the second of two identical games', async () => {
    const league = await createTestLeague(server);
    await createTestImport(league);

    const historyImport = await createTestImport(league, {
      text: 'Date,Ana,Ben\n2025-06-14,10,-10\n2025-06-14,10,-10',
    });

    expect(historyImport).toMatchObject({ sessionCount: 1, guestCount: 0 });
  });

  it('stores parallel imports of one file once', async () => {
    const league = await createTestLeague(server);

    await Promise.all([sendImport(league), sendImport(league)]);

    expect(await listSessions(league.id)).toHaveLength(1);
  });

  it('answers a retry with the stored import', async () => {
    const league = await createTestLeague(server);
    const firstImport = await createTestImport(league);

    const retriedImport = await createTestImport(league, {
      id: firstImport.id,
    });

    expect(retriedImport).toEqual(firstImport);
  });
});
