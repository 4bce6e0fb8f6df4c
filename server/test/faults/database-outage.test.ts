import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CloseCode } from '../../src/realtime/close-code.js';
import {
  createTestEntry,
  createTestTable,
  getLedger,
  sendEntry,
} from '../support/session-factories.js';
import { connectTestSocket } from '../support/test-socket.js';
import { createTestUser } from '../support/user-factories.js';
import { waitUntil } from '../support/wait-until.js';
import {
  dropConnections,
  dropConnectionsDuringEntry,
} from './support/database-faults.js';
import {
  routeThrough,
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const server = await startHealthyServer();

describe('a process that loses its database connections', () => {
  it('closes its sockets, so that their clients refetch', async () => {
    const serverProcess = await startServerProcess(server);
    const socket = await connectTestSocket(
      serverProcess,
      await createTestUser(server),
    );

    await dropConnections(server, serverProcess);

    expect(await socket.waitForClose()).toBe(CloseCode.ServiceRestart);
  });

  it('gives a reconnected client the entries it missed, then live ones', async () => {
    const { session, commissioner, member } = await createTestTable(server);
    const serverProcess = await startServerProcess(server);
    const firstSocket = await connectTestSocket(serverProcess, member);
    await dropConnections(server, serverProcess);
    await firstSocket.waitForClose();
    const missedEntry = await createTestEntry(session, commissioner);

    const socket = await waitUntil(() =>
      connectTestSocket(serverProcess, member).catch(() => null),
    );
    await socket.subscribe(`session:${session.id}`);
    const { body: ledger } = await routeThrough(serverProcess, member).api.get(
      `/sessions/${session.id}/entries?since=0`,
    );
    const liveEntry = await createTestEntry(session, commissioner);

    expect(ledger.entries).toMatchObject([{ id: missedEntry.id }]);
    expect(await socket.waitForEvent('entry.created')).toMatchObject({
      entry: { id: liveEntry.id },
    });
  });

  it('fails the write in progress, and stores its retry once', async () => {
    const { session, member } = await createTestTable(server);
    const serverProcess = await startServerProcess(server);
    const author = routeThrough(serverProcess, member);
    const id = randomUUID();
    const failedResponse = await dropConnectionsDuringEntry(
      server,
      serverProcess,
      sendEntry(session, author, { id }),
    );

    await waitUntil(async () => (await sendEntry(session, author, { id })).ok);

    expect(failedResponse.status).toBe(500);
    expect(await getLedger(session)).toMatchObject({
      revision: 1,
      entries: [{ id }],
    });
  });
});
