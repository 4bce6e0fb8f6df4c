import { enqueueWrite } from '../../src/offline/enqueueWrite';
import { HEARTBEAT_INTERVAL_MS } from '../../src/realtime/RealtimeClient';
import { selectQueuedWrites } from '../../src/store/slices/writeQueueSlice';
import { VIEWER_ID } from '../fixtures/account';
import storedQueueVersion1 from '../fixtures/storedQueueVersion1.json';
import { createFakeServices } from '../support/createFakeServices';
import { FakeServer } from '../support/FakeServer';
import { startTestRuntime } from '../support/startTestRuntime';

const ROUTE = 'POST /sessions/first/entries';
const LONGER_THAN_ANY_RETRY_DELAY_MS = 6000;

function replyWithEntry({ body }) {
  return { ...body, sessionId: 'first', revision: 1 };
}

async function startRuntime(server) {
  const services = createFakeServices(server);
  return { services, runtime: await startTestRuntime(services) };
}

async function enqueueEntry(runtime, id = 'entry', sessionId = 'first') {
  const createEntryRequest = {
    id,
    membershipId: 'member',
    type: 'buyin',
    amount: 2000,
  };
  runtime.store.dispatch(
    enqueueWrite(`session:${sessionId}`, {
      kind: 'createEntry',
      args: { sessionId, createEntryRequest },
    }),
  );
  await jest.advanceTimersByTimeAsync(0);
}

/** Leaves one unsent entry in the phone's storage. */
async function createServicesWithStoredEntry(server) {
  const { services, runtime } = await startRuntime(server.setReachable(false));
  await enqueueEntry(runtime);
  runtime.stop();
  server.setReachable(true);
  return services;
}

function listWrites(runtime) {
  return selectQueuedWrites(runtime.store.getState());
}

function listSentIds(server, route = ROUTE) {
  return server.getRequests(route).map(request => request.body.id);
}

it('removes a write once the server has saved it', async () => {
  const { runtime } = await startRuntime(
    new FakeServer().reply(ROUTE, replyWithEntry),
  );

  await enqueueEntry(runtime);

  expect(listWrites(runtime)).toEqual([]);
});

it('holds a write until the earlier one of its session is answered', async () => {
  const server = new FakeServer().hold(ROUTE);
  const { runtime } = await startRuntime(server);

  await enqueueEntry(runtime, 'earlier');
  await enqueueEntry(runtime, 'later');

  expect(listSentIds(server)).toEqual(['earlier']);
});

it('sends another session’s write past a stuck one', async () => {
  const server = new FakeServer().hold(ROUTE);
  const { runtime } = await startRuntime(server);

  await enqueueEntry(runtime, 'stuck', 'first');
  await enqueueEntry(runtime, 'independent', 'second');

  expect(listSentIds(server, 'POST /sessions/second/entries')).toEqual([
    'independent',
  ]);
});

it.each([
  ['a lost response', null],
  ['408', { status: 408 }],
  ['429', { status: 429 }],
  ['500', { status: 500 }],
  [
    'a captive portal’s page',
    { status: 200, headers: { 'content-type': 'text/html' } },
  ],
])('sends the same id again after %s', async (_name, response) => {
  const server = new FakeServer().handle(ROUTE, () => response);
  const { runtime } = await startRuntime(server);
  await jest.advanceTimersByTimeAsync(0);
  await enqueueEntry(runtime);

  server.reply(ROUTE, replyWithEntry);
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_RETRY_DELAY_MS);

  expect(listSentIds(server)).toEqual(['entry', 'entry']);
  expect(listWrites(runtime)).toEqual([]);
});

it('pauses after 401 and keeps the write pending', async () => {
  const server = new FakeServer().refuse(ROUTE, 401, 'Sign in again.');
  const { runtime } = await startRuntime(server);

  await enqueueEntry(runtime);
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_RETRY_DELAY_MS);

  expect(listSentIds(server)).toEqual(['entry']);
  expect(listWrites(runtime)).toMatchObject([{ refusalMessage: null }]);
});

it('keeps a refused write and its message across a restart', async () => {
  const server = new FakeServer().refuse(ROUTE, 409, 'This session is locked.');
  const { runtime, services } = await startRuntime(server);
  await enqueueEntry(runtime);
  runtime.stop();

  const restartedRuntime = await startTestRuntime(services);
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_RETRY_DELAY_MS);

  expect(listWrites(restartedRuntime)).toMatchObject([
    { refusalMessage: 'This session is locked.' },
  ]);
  expect(listSentIds(server)).toEqual(['entry']);
});

it('sends the write that follows a refused one', async () => {
  const server = new FakeServer().refuse(ROUTE, 403, 'Not yours.');
  const { runtime } = await startRuntime(server);

  await Promise.all([
    enqueueEntry(runtime, 'refused'),
    enqueueEntry(runtime, 'next'),
  ]);

  expect(listSentIds(server)).toEqual(['refused', 'next']);
});

it('sends at once when the phone regains its network', async () => {
  const server = new FakeServer()
    .reply(ROUTE, replyWithEntry)
    .setReachable(false);
  const { runtime, services } = await startRuntime(server);
  await enqueueEntry(runtime);

  server.setReachable(true);
  services.connectivity.emit(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(ROUTE)).toMatchObject([
    { body: { wasQueuedOffline: true } },
  ]);
});

it('sends a stored write with the token of the user’s next sign-in', async () => {
  const server = new FakeServer().reply(ROUTE, replyWithEntry);
  const services = await createServicesWithStoredEntry(server);

  await startTestRuntime(services, { userId: VIEWER_ID, authToken: 'renewed' });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(ROUTE)).toMatchObject([
    { authorization: 'Bearer renewed' },
  ]);
});

it('neither shows nor sends a stored write for a second user', async () => {
  const server = new FakeServer().reply(ROUTE, replyWithEntry);
  const services = await createServicesWithStoredEntry(server);

  const runtime = await startTestRuntime(services, {
    userId: 'second',
    authToken: 'second',
  });
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_RETRY_DELAY_MS);

  expect(listWrites(runtime)).toEqual([]);
  expect(listSentIds(server)).toEqual([]);
});

it('keeps a stored write while a second user has the phone', async () => {
  const services = await createServicesWithStoredEntry(
    new FakeServer().hold(ROUTE),
  );
  const secondRuntime = await startTestRuntime(services, {
    userId: 'second',
    authToken: 'second',
  });
  await enqueueEntry(secondRuntime, 'other');
  secondRuntime.stop();

  const runtime = await startTestRuntime(services);

  expect(listWrites(runtime)).toMatchObject([
    { args: { createEntryRequest: { id: 'entry' } } },
  ]);
});

it('sends a queue stored in format version 1', async () => {
  const server = new FakeServer().reply(ROUTE, replyWithEntry);
  const services = createFakeServices(server);
  await services.storage.setItem(
    `queue:${VIEWER_ID}`,
    JSON.stringify(storedQueueVersion1),
  );

  await startTestRuntime(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(ROUTE)).toMatchObject([
    { body: { type: 'rebuy', amount: 2000 } },
  ]);
});

it('sets an unreadable queue aside instead of overwriting it', async () => {
  const services = createFakeServices(new FakeServer());
  await services.storage.setItem(`queue:${VIEWER_ID}`, '{"version":1,"wri');

  await startTestRuntime(services);

  expect(await services.storage.getItem(`unreadableQueue:${VIEWER_ID}`)).toBe(
    '{"version":1,"wri',
  );
});

it('keeps nothing in the store about a sent write', async () => {
  const { runtime } = await startRuntime(
    new FakeServer().reply(ROUTE, replyWithEntry),
  );

  await enqueueEntry(runtime);

  expect(runtime.store.getState().serverApi.mutations).toEqual({});
});

it('sends no heartbeat in answer to the one that ends the offline state', async () => {
  const server = new FakeServer().handle(ROUTE, () => null);
  const { runtime } = await startRuntime(server);
  await enqueueEntry(runtime);

  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(server.sockets[0].receivedFrames).toMatchObject([
    { type: 'authenticate' },
    { type: 'heartbeat' },
  ]);
});
