import { describe, expect, it } from 'vitest';
import type { CityResponse } from '../../src/cities/city.schemas.js';
import { startTestServer } from '../support/test-server.js';
import { CITY_IDS, createTestAccount } from '../support/user-factories.js';

const server = await startTestServer();
const account = await createTestAccount(server);

async function searchCities(query: string): Promise<CityResponse[]> {
  const response = await account.api
    .get('/cities')
    .query({ query })
    .expect(200);
  return response.body;
}

describe('GET /cities', () => {
  it('lists the most populous city with that prefix first', async () => {
    const [city] = await searchCities('aust');

    expect(city).toEqual({
      id: CITY_IDS.austin,
      name: 'Austin',
      region: 'Texas',
      country: 'United States',
    });
  });

  it.each([
    { query: 'SAO PAULO', expectedName: 'São Paulo' },
    { query: 'Zürich', expectedName: 'Zürich' },
    { query: 'lodz', expectedName: 'Łódź' },
    { query: 'winston salem', expectedName: 'Winston-Salem' },
    { query: 'st louis', expectedName: 'St. Louis' },
  ])('finds $expectedName by $query', async ({ query, expectedName }) => {
    const [city] = await searchCities(query);

    expect(city.name).toBe(expectedName);
  });

  it.each([
    { query: 'Portland, Maine', expectedRegion: 'Maine' },
    { query: 'London, Can', expectedRegion: 'Ontario' },
  ])(
    'narrows $query by region or country',
    async ({ query, expectedRegion }) => {
      const [city] = await searchCities(query);

      expect(city.region).toBe(expectedRegion);
    },
  );

  it.each(['', '%', '_', '221B Baker Street'])(
    'finds nothing for "%s"',
    async query => {
      expect(await searchCities(query)).toEqual([]);
    },
  );
});
