import { CACHE_SAVE_DELAY_MS } from '../../src/offline/CacheStorage';
import { OFFLINE_ENDPOINT_NAMES } from '../../src/offline/offlineEndpoints';
import { MAX_CACHE_LENGTH } from '../../src/offline/serializeCache';
import { accountEndpoints } from '../../src/store/api/accountEndpoints';
import { chatEndpoints } from '../../src/store/api/chatEndpoints';
import { leagueEndpoints } from '../../src/store/api/leagueEndpoints';
import { serverApi } from '../../src/store/api/serverApi';
import { selectQueuedWrites } from '../../src/store/slices/writeQueueSlice';
import { createAccount, VIEWER_ID } from '../fixtures/account';
import storedQueueVersion1 from '../fixtures/storedQueueVersion1.json';
import { createFakeServices } from '../support/createFakeServices';
import { FakeServer } from '../support/FakeServer';
import { startTestRuntime } from '../support/startTestRuntime';

const { getAccount } = accountEndpoints.endpoints;
const { getLeague } = leagueEndpoints.endpoints;

async function fetchLeagues(leagues) {
  const server = new FakeServer();
  const services = createFakeServices(server);
  const runtime = await startTestRuntime(services);
  for (const league of leagues) {
    server.reply(`GET /leagues/${league.id}`, league);
    runtime.store.dispatch(
      getLeague.initiate({ leagueId: league.id }, { subscribe: false }),
    );
    await jest.advanceTimersByTimeAsync(2 * CACHE_SAVE_DELAY_MS);
  }
  server.setReachable(false);
  return { services, runtime };
}

function readLeague(runtime, leagueId) {
  return getLeague.select({ leagueId })(runtime.store.getState()).data;
}

it('names only endpoints that are injected before a restore', () => {
  expect(Object.keys(serverApi.endpoints)).toEqual(
    expect.arrayContaining([...OFFLINE_ENDPOINT_NAMES]),
  );
});

it('opens a fetched league on a cold start without a connection', async () => {
  const { services } = await fetchLeagues([{ id: 'league' }]);

  const restartedRuntime = await startTestRuntime(services);

  expect(readLeague(restartedRuntime, 'league')).toEqual({ id: 'league' });
});

it('keeps an invalidated league that no screen shows', async () => {
  const { runtime } = await fetchLeagues([{ id: 'league' }]);

  runtime.store.dispatch(serverApi.util.invalidateTags(['League']));

  expect(readLeague(runtime, 'league')).toEqual({ id: 'league' });
});

it('keeps only the first page of an invalidated list that no screen shows', async () => {
  const { store } = await startTestRuntime(
    createFakeServices(new FakeServer()),
  );
  const arg = { leagueId: 'league' };
  const pages = [
    { items: [], nextCursor: 'older' },
    { items: [], nextCursor: null },
  ];
  await store.dispatch(
    chatEndpoints.util.upsertQueryData('messagePages', arg, {
      pages,
      pageParams: [undefined, 'older'],
    }),
  );

  store.dispatch(serverApi.util.invalidateTags(['Messages']));

  const { data } = chatEndpoints.endpoints.messagePages.select(arg)(
    store.getState(),
  );
  expect(data.pages).toEqual([pages[0]]);
});

it('writes nothing when no offline response has changed', async () => {
  const { services, runtime } = await fetchLeagues([{ id: 'league' }]);
  const setItem = jest.spyOn(services.storage, 'setItem');

  runtime.store.dispatch(leagueEndpoints.endpoints.listCurrencies.initiate());
  await jest.advanceTimersByTimeAsync(2 * CACHE_SAVE_DELAY_MS);

  expect(setItem).not.toHaveBeenCalled();
});

it('gives a second user none of the first user’s cache', async () => {
  const { services } = await fetchLeagues([{ id: 'league' }]);

  const runtime = await startTestRuntime(services, {
    userId: 'second',
    authToken: 'second',
  });

  expect(readLeague(runtime, 'league')).toBeUndefined();
});

it('drops the oldest response when the cache is full', async () => {
  const name = 'x'.repeat(0.6 * MAX_CACHE_LENGTH);
  const { services } = await fetchLeagues([
    { id: 'older', name },
    { id: 'newer', name },
  ]);

  const restartedRuntime = await startTestRuntime(services);

  expect(readLeague(restartedRuntime, 'older')).toBeUndefined();
  expect(readLeague(restartedRuntime, 'newer').id).toBe('newer');
});

it('keeps the account when a newer response fills the cache', async () => {
  const name = 'x'.repeat(MAX_CACHE_LENGTH - 100);
  const services = createFakeServices(
    new FakeServer()
      .reply('GET /me', createAccount())
      .reply('GET /leagues/league', { name }),
  );
  const { store } = await startTestRuntime(services);
  store.dispatch(getAccount.initiate());
  await jest.advanceTimersByTimeAsync(2 * CACHE_SAVE_DELAY_MS);
  store.dispatch(getLeague.initiate({ leagueId: 'league' }));
  await jest.advanceTimersByTimeAsync(2 * CACHE_SAVE_DELAY_MS);

  const restartedRuntime = await startTestRuntime(services);

  const { data } = getAccount.select()(restartedRuntime.store.getState());
  expect(data).toEqual(createAccount());
});

it('removes a league from storage once the user has lost access to it', async () => {
  const { services, runtime } = await fetchLeagues([{ id: 'league' }]);
  services.network
    .setReachable(true)
    .refuse('GET /leagues/league', 404, 'No league found');
  runtime.store.dispatch(
    getLeague.initiate({ leagueId: 'league' }, { forceRefetch: true }),
  );
  await jest.advanceTimersByTimeAsync(2 * CACHE_SAVE_DELAY_MS);

  const restartedRuntime = await startTestRuntime(services);

  expect(readLeague(restartedRuntime, 'league')).toBeUndefined();
});

it('opens a cache stored in format version 1', async () => {
  const services = createFakeServices(new FakeServer().setReachable(false));
  await services.storage.setItem(
    `cache:${VIEWER_ID}`,
    '{"version":1,"entries":[{"endpointName":"getLeague","arg":{"leagueId":"league"},"value":{"id":"league"}}]}',
  );

  const runtime = await startTestRuntime(services);

  expect(readLeague(runtime, 'league')).toEqual({ id: 'league' });
});

it.each(['{"version":1,"entr', '{"version":1,"entries":[7]}', 'null'])(
  'discards the corrupt cache %s',
  async corruptText => {
    const services = createFakeServices(new FakeServer().setReachable(false));
    await services.storage.setItem(`cache:${VIEWER_ID}`, corruptText);

    await startTestRuntime(services);

    expect(await services.storage.getItem(`cache:${VIEWER_ID}`)).toBeNull();
  },
);

it('keeps the queue when the cache is corrupt', async () => {
  const services = createFakeServices(new FakeServer().setReachable(false));
  await services.storage.setItem(`cache:${VIEWER_ID}`, 'null');
  await services.storage.setItem(
    `queue:${VIEWER_ID}`,
    JSON.stringify(storedQueueVersion1),
  );

  const runtime = await startTestRuntime(services);

  expect(selectQueuedWrites(runtime.store.getState())).toHaveLength(1);
});
