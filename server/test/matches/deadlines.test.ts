import { describe, expect, it } from 'vitest';
import { addMilliseconds } from '../../src/clock/durations.js';
import { MatchDeadlinesService } from '../../src/matches/match-deadlines.service.js';
import {
  advanceMatchTime,
  getLiveMatch,
  playAction,
  startTestMatch,
} from '../support/match-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { connectTestSocket } from '../support/test-socket.js';

const server = await startTestServer();

describe('a silent player', () => {
  it.each([
    { silenceMs: 30_000, expectedOutcome: null },
    {
      silenceMs: 30_001,
      expectedOutcome: { winnerSeatIndex: 1, reason: 'forfeit' },
    },
  ])(
    'leaves the outcome $expectedOutcome after $silenceMs ms',
    async ({ silenceMs, expectedOutcome }) => {
      const [, second] = await startTestMatch(server);

      await advanceMatchTime(server, silenceMs, [second]);

      const { outcome } = await getLiveMatch(second);
      expect(outcome).toEqual(expectedOutcome);
    },
  );

  it('is reported to the opponent with the time of the forfeit', async () => {
    const [, second] = await startTestMatch(server);
    const expectedForfeitTime = addMilliseconds(server.clock.now(), 30_000);

    await advanceMatchTime(server, 15_000, [second]);

    const { match } = await second.socket.waitForEvent('match.action');
    expect(match.opponentForfeitsAt).toBe(expectedForfeitTime.toISOString());
  });

  it('continues after an app restart of 29 s, however old the last heartbeat was', async () => {
    const [first, second] = await startTestMatch(server);
    server.clock.advanceBy(9000);
    await first.socket.close();
    await second.socket.waitForEvent(
      'presence.changed',
      event => !event.isOnline,
    );
    await advanceMatchTime(server, 29_000, [second]);

    await connectTestSocket(server, first);
    await advanceMatchTime(server, 2000, [second]);

    expect(await getLiveMatch(second)).toMatchObject({
      outcome: null,
      opponentForfeitsAt: null,
    });
  });

  it('forfeits although the opponent has just acted', async () => {
    const [first] = await startTestMatch(server);
    await advanceMatchTime(server, 29_000, [first]);
    await playAction(first, { type: 'call' });

    await advanceMatchTime(server, 1001, [first]);

    const { outcome } = await getLiveMatch(first);
    expect(outcome).toEqual({ winnerSeatIndex: 0, reason: 'forfeit' });
  });

  it('is not folded by the turn timer', async () => {
    const [first, second] = await startTestMatch(server);
    await advanceMatchTime(server, 10_000, [first, second]);

    await advanceMatchTime(server, 25_000, [second]);

    const { view } = await getLiveMatch(second);
    expect(view.hand).toMatchObject({ actingSeatIndex: 0, actions: [] });
  });

  it('gets 10 s to act on returning to a turn that has run out', async () => {
    const [first, second] = await startTestMatch(server);
    await advanceMatchTime(server, 10_000, [first, second]);
    await advanceMatchTime(server, 25_000, [second]);

    await advanceMatchTime(server, 1000, [first, second]);

    expect(await getLiveMatch(first)).toMatchObject({
      turnDeadlineAt: addMilliseconds(server.clock.now(), 10_000).toISOString(),
      view: { hand: { actions: [] } },
    });
  });
});

describe('two silent players', () => {
  it('make the match void, even if one fell silent a little later', async () => {
    const [first, second] = await startTestMatch(server);
    await advanceMatchTime(server, 8000, [second]);

    await advanceMatchTime(server, 23_000, []);
    await advanceMatchTime(server, 8000, []);

    const { outcome } = await getLiveMatch(first);
    expect(outcome).toEqual({ winnerSeatIndex: null, reason: 'void' });
  });

  it('get time to reconnect after a server restart', async () => {
    const [first] = await startTestMatch(server);
    server.clock.advanceBy(29_000);
    const restartedServer = await startSecondServer(server);

    await advanceMatchTime(restartedServer, 10_000, []);

    const { outcome } = await getLiveMatch(first);
    expect(outcome).toBeNull();
  });
});

describe("a connected player's turn", () => {
  it.each([
    { delayMs: 30_000, expectedActions: ['raise'] },
    { delayMs: 30_001, expectedActions: ['raise', 'fold'] },
  ])(
    'leaves the actions $expectedActions after $delayMs ms facing a bet',
    async ({ delayMs, expectedActions }) => {
      const [first, second] = await startTestMatch(server);
      await playAction(first, { type: 'raise', raiseTo: 60 });

      await advanceMatchTime(server, delayMs, [first, second]);

      const { view } = await getLiveMatch(first);
      expect(view.hand.actions.map(action => action.type)).toEqual(
        expectedActions,
      );
    },
  );

  it('times out to a check when checking is free', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'call' });

    await advanceMatchTime(server, 30_001, [first, second]);

    const { view } = await getLiveMatch(first);
    expect(view.hand.actions.at(-1)).toMatchObject({
      seatIndex: 1,
      type: 'check',
    });
  });

  it('never makes the waiting player forfeit', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'call' });

    await advanceMatchTime(server, 30_001, [first, second]);
    await advanceMatchTime(server, 30_001, [first, second]);

    expect(await getLiveMatch(first)).toMatchObject({
      outcome: null,
      view: { hand: { street: 'flop', actingSeatIndex: 0 } },
    });
  });

  it('times out once when two processes poll together', async () => {
    const [first, second] = await startTestMatch(server);
    const servers = [server, await startSecondServer(server)];
    await playAction(first, { type: 'call' });
    server.clock.advanceBy(30_001);
    await Promise.all([
      first.socket.sendHeartbeat(),
      second.socket.sendHeartbeat(),
    ]);

    await Promise.all(
      servers.map(({ app }) =>
        app.get(MatchDeadlinesService).processDueMatches(),
      ),
    );

    await first.socket.flushEvents(server);
    expect(
      first.socket
        .listEvents('match.action')
        .map(({ match }) => match.revision),
    ).toEqual([1, 2]);
  });
});
