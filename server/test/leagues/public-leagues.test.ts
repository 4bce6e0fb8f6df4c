import { beforeEach, describe, expect, it } from 'vitest';
import { League } from '../../src/leagues/league.entity.js';
import { HOUR_MS } from '../../src/clock/durations.js';
import {
  addPendingMember,
  addTestMember,
  createTestLeague,
} from '../support/league-factories.js';
import { createTestGuest } from '../support/session-factories.js';
import { startTestServer } from '../support/test-server.js';
import {
  CITY_IDS,
  createTestUser,
  type TestUser,
} from '../support/user-factories.js';

const server = await startTestServer();

// Leagues persist between tests, and each test lists a whole city.
beforeEach(async () => {
  await server.manager.update(League, { isPublic: true }, { isPublic: false });
});

async function listPublicLeagues(viewer: TestUser, query: object = {}) {
  const { body } = await viewer.api
    .get('/public-leagues')
    .query({ cityId: CITY_IDS.austin, ...query })
    .expect(200);
  return body;
}

describe('GET /public-leagues', () => {
  it('returns the public fields and nothing else', async () => {
    const league = await createTestLeague(server, { isPublic: true });

    const { items } = await listPublicLeagues(await createTestUser(server));

    expect(items).toEqual([
      {
        id: league.id,
        name: 'Thursday Game',
        city: {
          id: CITY_IDS.austin,
          name: 'Austin',
          region: 'Texas',
          country: 'United States',
        },
        memberCount: 1,
        buyIn: 2000,
        currency: { code: 'USD', exponent: 2 },
        requestStatus: 'none',
      },
    ]);
  });

  it.each([
    ['a private league', { isPublic: false }],
    ['a league in another city', { isPublic: true, cityId: CITY_IDS.berlin }],
  ])('leaves out %s', async (_description, fields) => {
    const { commissioner } = await createTestLeague(server, fields);

    const { items } = await listPublicLeagues(commissioner);

    expect(items).toEqual([]);
  });

  it('counts neither guests nor pending players as members', async () => {
    const league = await createTestLeague(server, { isPublic: true });
    await addTestMember(server, league);
    await addPendingMember(server, league);
    await createTestGuest(league);

    const { items } = await listPublicLeagues(league.commissioner);

    expect(items).toMatchObject([{ memberCount: 2 }]);
  });

  it.each([
    ['pending', addPendingMember],
    ['active', addTestMember],
  ])('reports the viewer’s status as %s', async (requestStatus, addViewer) => {
    const league = await createTestLeague(server, { isPublic: true });

    const { items } = await listPublicLeagues(await addViewer(server, league));

    expect(items).toMatchObject([{ requestStatus }]);
  });

  it('continues with older leagues on the next page', async () => {
    const { commissioner } = await createTestLeague(server, {
      isPublic: true,
      name: 'Older',
    });
    server.clock.advanceBy(HOUR_MS);
    await createTestLeague(server, { isPublic: true, name: 'Newer' });
    const { nextCursor } = await listPublicLeagues(commissioner, { limit: 1 });

    const page = await listPublicLeagues(commissioner, { cursor: nextCursor });

    expect(page).toMatchObject({
      items: [{ name: 'Older' }],
      nextCursor: null,
    });
  });
});
