import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CloseCode } from '../../src/realtime/close-code.js';
import {
  blockTableWrites,
  countLockWaiters,
} from '../support/database-locks.js';
import {
  getLiveMatch,
  playAction,
  sendMatchAction,
  startTestMatch,
} from '../support/match-factories.js';
import {
  createTestTable,
  getLedger,
  logOutcomes,
  sendEndSession,
  sendEntry,
  type TestTable,
} from '../support/session-factories.js';
import { connectTestSocket } from '../support/test-socket.js';
import { waitUntil } from '../support/wait-until.js';
import {
  routeThrough,
  type ServerProcess,
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const BURST_SIZE = 60;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 5;

const server = await startHealthyServer();

async function killDuringBurst({ session, member }: TestTable) {
  const serverProcess = await startServerProcess(server);
  const sentIds = Array.from({ length: BURST_SIZE }, () => randomUUID());
  const acknowledgedIds: string[] = [];
  await Promise.allSettled(
    sentIds.map(async id => {
      await sendEntry(session, routeThrough(serverProcess, member), {
        id,
      }).expect(201);
      acknowledgedIds.push(id);
      if (acknowledgedIds.length === ACKNOWLEDGEMENTS_BEFORE_KILL) {
        await serverProcess.stop('SIGKILL');
      }
    }),
  );
  return { sentIds, acknowledgedIds };
}

/** Kills a new process while the request's transaction is waiting to write to `tableName`. */
async function killDuringWrite(
  tableName: string,
  sendRequest: (serverProcess: ServerProcess) => PromiseLike<unknown>,
): Promise<void> {
  const serverProcess = await startServerProcess(server, {
    RUN_SCHEDULER: 'false',
  });
  const unblockWrites = await blockTableWrites(server, tableName);
  const outcome = Promise.allSettled([sendRequest(serverProcess)]);
  await waitUntil(() => countLockWaiters(server));
  await serverProcess.stop('SIGKILL');
  await unblockWrites();
  await outcome;
}

describe('a process killed during a burst of entries', () => {
  it('loses no acknowledged entry', async () => {
    const table = await createTestTable(server);

    const { acknowledgedIds } = await killDuringBurst(table);

    const { entries } = await getLedger(table.session);
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(
      ACKNOWLEDGEMENTS_BEFORE_KILL,
    );
    expect(entries.map(entry => entry.id)).toEqual(
      expect.arrayContaining(acknowledgedIds),
    );
  });

  it('leaves each entry stored and announced once when the burst is replayed', async () => {
    const table = await createTestTable(server);
    const socket = await connectTestSocket(server, table.commissioner);
    await socket.subscribe(`session:${table.session.id}`);
    const { sentIds } = await killDuringBurst(table);

    await Promise.all(
      sentIds.map(id => sendEntry(table.session, table.member, { id })),
    );

    await socket.flushEvents(server);
    const { entries } = await getLedger(table.session);
    expect(entries.map(entry => entry.id).sort()).toEqual(sentIds.toSorted());
    expect(socket.listEvents('entry.created')).toHaveLength(BURST_SIZE);
  });
});

describe('a process killed during End', () => {
  it('counts the session once when End is repeated', async () => {
    const { league, session, commissioner, member } =
      await createTestTable(server);
    await logOutcomes(session, [
      { player: commissioner, net: 500 },
      { player: member, net: -500 },
    ]);
    const { revision } = await getLedger(session);
    // Standings are written after the results, so the kill falls between the two.
    await killDuringWrite('standing', serverProcess =>
      routeThrough(serverProcess, commissioner)
        .api.post(`/sessions/${session.id}/end`)
        .send({ revision }),
    );

    await sendEndSession(session, { revision });

    const { body: standings } = await commissioner.api.get(
      `/leagues/${league.id}/standings`,
    );
    expect(standings).toMatchObject([
      { net: 500, sessionCount: 1 },
      { net: -500, sessionCount: 1 },
    ]);
  });
});

describe('a process killed during a match', () => {
  it('is replaced by one that deals the next hand', async () => {
    const serverProcess = await startServerProcess(server);
    const [first, second] = await startTestMatch(server);
    await playAction(routeThrough(serverProcess, first), { type: 'fold' });
    await serverProcess.stop('SIGKILL');

    await startServerProcess(server);

    const { match } = await second.socket.waitForEvent(
      'match.action',
      event => event.match.view.handNumber === 2,
    );
    expect(match.view.hand.startingStacks).toEqual([990, 1010]);
  });

  it('applies the interrupted action once when it is repeated', async () => {
    const [first] = await startTestMatch(server);
    const request = {
      handNumber: 1,
      actionIndex: 0,
      action: { type: 'raise', raiseTo: 60 },
    } as const;
    await killDuringWrite('match', serverProcess =>
      sendMatchAction(routeThrough(serverProcess, first), request),
    );

    await sendMatchAction(first, request).expect(200);

    expect(await getLiveMatch(first)).toMatchObject({
      revision: 1,
      view: { hand: { bets: [60, 20] } },
    });
  });
});

describe('a process that receives SIGTERM', () => {
  it('finishes the request in progress after it has closed its sockets', async () => {
    const { session, member } = await createTestTable(server);
    const serverProcess = await startServerProcess(server);
    const socket = await connectTestSocket(serverProcess, member);
    const unblockWrites = await blockTableWrites(server, 'entry');
    const status = sendEntry(session, routeThrough(serverProcess, member)).then(
      response => response.status,
    );
    await waitUntil(() => countLockWaiters(server));

    const exit = serverProcess.stop('SIGTERM');
    const closeCode = await socket.waitForClose();
    await unblockWrites();
    await exit;

    expect(closeCode).toBe(CloseCode.GoingAway);
    expect(await status).toBe(201);
  });
});
