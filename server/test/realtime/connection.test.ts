import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { CloseCode } from '../../src/realtime/close-code.js';
import { TEST_START_TIME } from '../support/fake-clock.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import {
  connectTestSocket,
  openAnonymousSocket,
} from '../support/test-socket.js';
import {
  createTestAccount,
  createTestUser,
  type TestUser,
} from '../support/user-factories.js';

const server = await startTestServer();

function connectTenSockets(user: TestUser) {
  return Promise.all(
    Array.from({ length: 10 }, () => connectTestSocket(server, user)),
  );
}

describe('authentication', () => {
  it('acknowledges a valid token with the server time', async () => {
    const user = await createTestUser(server);

    const socket = await connectTestSocket(server, user);

    expect(socket.frames).toEqual([
      { type: 'authenticated', serverTime: TEST_START_TIME },
    ]);
  });

  it.each([
    { type: 'authenticate', token: 'unknown' },
    { type: 'subscribe', channel: `user:${randomUUID()}` },
    { type: 'heartbeat' },
  ] as const)(
    'closes a socket whose first frame is $type without a valid token',
    async frame => {
      const socket = await openAnonymousSocket(server);

      socket.sendFrame(frame);

      expect(await socket.waitForClose()).toBe(CloseCode.Unauthorized);
    },
  );

  it('closes the socket of a token that signs out through another process', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(
      await startSecondServer(server),
      user,
    );

    await user.api.post('/auth/sign-out').expect(204);

    expect(await socket.waitForClose()).toBe(CloseCode.Unauthorized);
  });

  it('closes a signed-out socket that unsubscribed from its user channel', async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(server, user);
    socket.sendFrame({ type: 'unsubscribe', channel: `user:${user.id}` });
    await socket.sendHeartbeat();

    await user.api.post('/auth/sign-out').expect(204);

    expect(await socket.waitForClose()).toBe(CloseCode.Unauthorized);
  });

  it("keeps the socket of the user's other device after a sign-out", async () => {
    const user = await createTestUser(server);
    const socket = await connectTestSocket(
      server,
      await createTestAccount(server, user.email),
    );

    await user.api.post('/auth/sign-out').expect(204);

    await socket.flushEvents(server);
    expect(socket.closeCode).toBeNull();
  });
});

describe('socket limit', () => {
  it("keeps ten of a user's sockets open", async () => {
    const user = await createTestUser(server);

    const sockets = await connectTenSockets(user);

    const replies = await Promise.all(
      sockets.map(socket => socket.sendHeartbeat()),
    );
    expect(replies.map(reply => reply.type)).toEqual(
      Array(10).fill('heartbeat'),
    );
  });

  it('refuses an eleventh socket, also on another process', async () => {
    const user = await createTestUser(server);
    await connectTenSockets(user);
    const socket = await openAnonymousSocket(await startSecondServer(server));

    socket.sendFrame({ type: 'authenticate', token: user.token });

    expect(await socket.waitForClose()).toBe(CloseCode.TooManySockets);
  });

  it('does not count sockets whose heartbeats have stopped', async () => {
    const user = await createTestUser(server);
    await connectTenSockets(user);
    server.clock.advanceBy(MINUTE_MS);

    const socket = await connectTestSocket(server, user);

    expect(socket.frames).toMatchObject([{ type: 'authenticated' }]);
  });
});

describe('heartbeat', () => {
  it('answers with the server time', async () => {
    const socket = await connectTestSocket(
      server,
      await createTestUser(server),
    );
    server.clock.advanceBy(1234);

    const reply = await socket.sendHeartbeat();

    expect(reply).toEqual({
      type: 'heartbeat',
      serverTime: server.clock.now().toISOString(),
    });
  });

  it('closes a socket that exceeds the rate limit', async () => {
    const limitedServer = await startSecondServer(server, {
      userRequestsPerMinute: 2,
    });
    const socket = await connectTestSocket(
      limitedServer,
      await createTestUser(server),
    );
    await socket.sendHeartbeat();

    socket.sendFrame({ type: 'heartbeat' });

    expect(await socket.waitForClose()).toBe(CloseCode.PolicyViolation);
  });
});
