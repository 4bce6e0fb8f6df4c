import {
  HEARTBEAT_INTERVAL_MS,
  RealtimeClient,
  REPLY_TIMEOUT_MS,
} from '../../src/realtime/RealtimeClient';
import { FakeServer } from '../support/FakeServer';

const FIRST_RETRY_DELAY_MS = 500;

afterEach(() => jest.clearAllTimers());

async function connectClient() {
  const server = new FakeServer();
  const client = new RealtimeClient(server, 'token', {
    onFrame: jest.fn(),
    onDisconnect: jest.fn(),
  });
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { server, client, socket: server.sockets[0] };
}

function listFrameTypes(socket) {
  return socket.receivedFrames.map(frame => frame.type);
}

it('sends the token in the first frame', async () => {
  const { socket } = await connectClient();

  expect(socket.receivedFrames).toEqual([
    { type: 'authenticate', token: 'token' },
  ]);
});

it('keeps a channel while one of two subscribers remains', async () => {
  const { client, socket } = await connectClient();
  const unsubscribe = client.subscribe('league:first');
  client.subscribe('league:first');

  unsubscribe();

  expect(listFrameTypes(socket)).toEqual(['authenticate', 'subscribe']);
});

it('leaves a channel with its last subscriber', async () => {
  const { client, socket } = await connectClient();
  const unsubscribe = client.subscribe('league:first');

  unsubscribe();

  expect(listFrameTypes(socket)).toEqual([
    'authenticate',
    'subscribe',
    'unsubscribe',
  ]);
});

it('subscribes again after a reconnect', async () => {
  const { server, client, socket } = await connectClient();
  client.subscribe('session:first');

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(server.sockets[1].receivedFrames).toContainEqual({
    type: 'subscribe',
    channel: 'session:first',
  });
});

it('keeps a socket that answers its heartbeats', async () => {
  const { server } = await connectClient();

  await jest.advanceTimersByTimeAsync(5 * HEARTBEAT_INTERVAL_MS);

  expect(server.sockets.map(socket => socket.isOpen)).toEqual([true]);
});

it('replaces a half-open socket', async () => {
  const { server } = await connectClient();
  server.sockets[0].isHalfOpen = true;

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS + FIRST_RETRY_DELAY_MS,
  );

  expect(server.sockets.map(socket => socket.isOpen)).toEqual([false, true]);
});

it('times out from the first of two unanswered heartbeats', async () => {
  const { client, socket } = await connectClient();
  socket.isHalfOpen = true;
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS / 2);

  client.verifyConnection();
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(socket.isOpen).toBe(false);
});

it('backs off while the server is unreachable', async () => {
  const { server } = await connectClient();

  server.setReachable(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.length).toBeGreaterThan(10);
  expect(server.sockets.length).toBeLessThan(30);
});

it('stays closed after disconnect', async () => {
  const { server, client } = await connectClient();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.map(socket => socket.isOpen)).toEqual([false]);
});
