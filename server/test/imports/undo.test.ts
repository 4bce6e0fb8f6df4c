import { describe, expect, it } from 'vitest';
import { Badge } from '../../src/badges/badge.entity.js';
import { Membership } from '../../src/memberships/membership.entity.js';
import {
  createHistoryCsv,
  createTestImport,
  listAllTimeStandings,
  sendImportUndo,
} from '../support/import-factories.js';
import { createTestLeague } from '../support/league-factories.js';
import { startTestSession } from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

const LATER_CSV = createHistoryCsv({ '2025-06-21': { Ana: -3, Cy: 3 } });

describe('undoing an import', () => {
  it('restores the standings', async () => {
    const league = await createTestLeague(server);
    await createTestImport(league);
    const expectedStandings = await listAllTimeStandings(league);
    const { id } = await createTestImport(league, { text: LATER_CSV });

    await sendImportUndo(league, id).expect(204);

    expect(await listAllTimeStandings(league)).toEqual(expectedStandings);
  });

  it('removes its guests, except one who has played since', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestImport(league);
    const [ana] = await listAllTimeStandings(league);
    await startTestSession(league, [ana]);

    await sendImportUndo(league, id).expect(204);

    const guests = await server.manager.findBy(Membership, {
      leagueId: league.id,
      kind: 'guest',
    });
    expect(guests).toMatchObject([{ guestName: 'Ana' }]);
  });

  it('takes back the badges that it earned', async () => {
    const league = await createTestLeague(server);
    const { id: userId, displayName } = league.commissioner;
    const { id } = await createTestImport(league, {
      text: createHistoryCsv({
        '2025-06-14': { [displayName]: 500, Ben: -500 },
      }),
    });

    await sendImportUndo(league, id).expect(204);

    expect(await server.manager.countBy(Badge, { userId })).toBe(0);
  });

  it('lets the same file be imported again', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestImport(league);
    await sendImportUndo(league, id);

    const secondImport = await createTestImport(league);

    expect(secondImport).toMatchObject({ sessionCount: 1, guestCount: 2 });
  });

  it('refuses any import but the latest', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestImport(league);
    await createTestImport(league, { text: LATER_CSV });

    const response = await sendImportUndo(league, id);

    expect(response.body.code).toBe('NOT_LATEST_IMPORT');
  });

  it('keeps the earlier import when the request is repeated', async () => {
    const league = await createTestLeague(server);
    const earlierImport = await createTestImport(league);
    const { id } = await createTestImport(league, { text: LATER_CSV });
    await sendImportUndo(league, id);

    await sendImportUndo(league, id).expect(204);

    const { body } = await league.commissioner.api.get(
      `/leagues/${league.id}/imports/latest`,
    );
    expect(body.latestImport).toEqual(earlierImport);
  });

  it('does not reach the import of another league', async () => {
    const league = await createTestLeague(server);
    const { id } = await createTestImport(league);

    await sendImportUndo(await createTestLeague(server), id);

    expect(await listAllTimeStandings(league)).toHaveLength(2);
  });
});
