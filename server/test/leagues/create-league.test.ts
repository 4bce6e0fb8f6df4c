import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createLeagueRequest,
  createTestLeague,
  getLeagueDetails,
} from '../support/league-factories.js';
import { startTestServer } from '../support/test-server.js';
import { CITY_IDS, createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

describe('POST /leagues', () => {
  it('starts on day 1 of season 1 with the creator as commissioner', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api
      .post('/leagues')
      .send(createLeagueRequest());

    expect(body).toMatchObject({
      isCommissioner: true,
      memberCount: 1,
      season: { number: 1, dayNumber: 1 },
      fishOfTheMonth: null,
    });
  });

  it('issues a six-character code and a link that carries it', async () => {
    const league = await createTestLeague(server);

    const { inviteCode, inviteUrl } = await getLeagueDetails(league);

    expect(inviteCode).toMatch(/^[A-Z2-9]{6}$/);
    expect(inviteUrl).toBe(`${server.config.publicUrl}/join/${inviteCode}`);
  });

  it.each([
    { cityId: CITY_IDS.losAngeles, startDate: '2026-03-31' },
    { cityId: CITY_IDS.tokyo, startDate: '2026-04-01' },
  ])(
    'starts on $startDate, the date in its city',
    async ({ cityId, startDate }) => {
      server.clock.setTime('2026-04-01T03:00:00Z');
      const league = await createTestLeague(server, { cityId });

      const { season } = await getLeagueDetails(league);

      expect(season.startDate).toBe(startDate);
    },
  );

  it.each([
    { code: 'JPY', exponent: 0 },
    { code: 'USD', exponent: 2 },
    { code: 'HUF', exponent: 2 },
    { code: 'KWD', exponent: 3 },
  ])(
    'stores the ISO 4217 exponent $exponent for $code',
    async expectedCurrency => {
      const league = await createTestLeague(server, {
        currency: expectedCurrency.code,
      });

      const { currency } = await getLeagueDetails(league);

      expect(currency).toEqual(expectedCurrency);
    },
  );

  it.each([
    [{ name: '  ' }, 'INVALID_REQUEST'],
    [{ buyIn: 0 }, 'INVALID_BUY_IN'],
    [{ buyIn: 2050 }, 'INVALID_BUY_IN'],
    [{ buyIn: 1_000_100 }, 'INVALID_BUY_IN'],
    [{ currency: 'XAU' }, 'UNKNOWN_CURRENCY'],
    [{ cityId: 1 }, 'UNKNOWN_CITY'],
  ])('refuses %j with %s', async (fields, code) => {
    const user = await createTestUser(server);

    const response = await user.api
      .post('/leagues')
      .send(createLeagueRequest(fields));

    expect(response).toMatchObject({ status: 400, body: { code } });
  });

  it('creates one league from parallel requests with one id', async () => {
    const commissioner = await createTestUser(server);
    const options = { id: randomUUID(), commissioner };

    const [first, second] = await Promise.all([
      createTestLeague(server, options),
      createTestLeague(server, options),
    ]);

    expect(second.inviteCode).toBe(first.inviteCode);
  });

  it('reveals nothing when the id is that of another user’s league', async () => {
    const { id } = await createTestLeague(server);
    const stranger = await createTestUser(server);

    const response = await stranger.api
      .post('/leagues')
      .send(createLeagueRequest({ id }));

    expect(response.status).toBe(404);
  });
});

describe('GET /currencies', () => {
  it('lists each currency with its name and exponent', async () => {
    const user = await createTestUser(server);

    const { body } = await user.api.get('/currencies');

    expect(body).toContainEqual({ code: 'EUR', name: 'Euro', exponent: 2 });
  });
});
