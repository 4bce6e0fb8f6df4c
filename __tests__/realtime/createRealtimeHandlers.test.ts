import { HEARTBEAT_INTERVAL_MS } from '../../src/realtime/RealtimeClient';
import { leagueEndpoints } from '../../src/store/api/leagueEndpoints';
import { createFakeServices } from '../support/createFakeServices';
import { FakeServer } from '../support/FakeServer';
import { startTestRuntime } from '../support/startTestRuntime';

const ROUTE = 'GET /leagues';
const { listLeagues } = leagueEndpoints.endpoints;

/** Subscribes to the league list, as its screen does, once the socket is open. */
async function subscribeToLeagues(server: FakeServer) {
  const { store } = await startTestRuntime(createFakeServices(server));
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(listLeagues.initiate());
  return store;
}

it('refetches an unanswered query at the next heartbeat', async () => {
  const server = new FakeServer().handle(ROUTE, () => null);
  const store = await subscribeToLeagues(server);

  server.reply(ROUTE, []);
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(listLeagues.select()(store.getState()).data).toEqual([]);
});

it('does not refetch an answered query at a heartbeat', async () => {
  const server = new FakeServer().reply(ROUTE, []);
  await subscribeToLeagues(server);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});
