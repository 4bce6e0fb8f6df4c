import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import { Season } from '../../src/seasons/season.entity.js';
import { createTestMessage } from '../support/chat-factories.js';
import {
  blockTableWrites,
  countLockWaiters,
} from '../support/database-locks.js';
import {
  createTestLeague,
  removeTestMember,
} from '../support/league-factories.js';
import {
  createTestEntry,
  createTestTable,
} from '../support/session-factories.js';
import { connectTestSocket } from '../support/test-socket.js';
import { waitUntil } from '../support/wait-until.js';
import {
  startHealthyServer,
  startServerProcess,
} from './support/server-process.js';

const server = await startHealthyServer();

describe('two processes that start after 250 days of downtime', () => {
  it('run their jobs at once and write each season once', async () => {
    server.clock.advanceBy(-250 * DAY_MS);
    const { id: leagueId } = await createTestLeague(server);
    const unblockWrites = await blockTableWrites(server, 'season');

    const startUp = Promise.all([
      startServerProcess(server),
      startServerProcess(server),
    ]);
    await waitUntil(async () => (await countLockWaiters(server)) === 2);
    await unblockWrites();
    const serverProcesses = await startUp;
    await Promise.all(serverProcesses.map(({ stop }) => stop('SIGTERM')));

    const output = serverProcesses.map(({ getOutput }) => getOutput()).join('');
    expect(await server.manager.countBy(Season, { leagueId })).toBe(3);
    expect(output).not.toContain('"level":"error"');
  });
});

describe('a member who is removed through another process', () => {
  it('receives no further league or session event', async () => {
    const { league, session, commissioner, member } =
      await createTestTable(server);
    const socket = await connectTestSocket(
      await startServerProcess(server),
      member,
    );
    const replyTypes = [
      await socket.subscribe(`league:${league.id}`),
      await socket.subscribe(`session:${session.id}`),
    ];

    await removeTestMember(league, member);
    await createTestEntry(session, commissioner);
    await createTestMessage(league, commissioner);
    await socket.flushEvents(server);

    expect(replyTypes).toEqual(['subscribed', 'subscribed']);
    expect(socket.listEvents()).toMatchObject([
      { type: 'membership.updated', status: 'removed' },
    ]);
  });
});
