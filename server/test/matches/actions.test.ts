import { describe, expect, it } from 'vitest';
import { createApiClient } from '../support/api-client.js';
import {
  advanceMatchTime,
  getLiveMatch,
  leaveTestMatch,
  playAction,
  playAllIn,
  sendMatchAction,
  startTestMatch,
} from '../support/match-factories.js';
import { startSecondServer, startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/user-factories.js';

const server = await startTestServer();

describe('an action', () => {
  it('reaches an opponent on another server process', async () => {
    const [first, second] = await startTestMatch(server);
    const { origin } = await startSecondServer(server);

    await playAction(
      { ...first, api: createApiClient(origin, first.token) },
      { type: 'raise', raiseTo: 60 },
    );

    const { match } = await second.socket.waitForEvent('match.action');
    expect(match.view.hand).toMatchObject({
      bets: [60, 20],
      legalActions: { callAmount: 40 },
    });
  });

  it('applies once when it is sent twice', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'call' });
    // The big blind acts last preflop and first on the flop, so a second check would be legal.
    const request = {
      handNumber: 1,
      actionIndex: 1,
      action: { type: 'check' },
    } as const;

    await Promise.all([
      sendMatchAction(second, request).expect(200),
      sendMatchAction(second, request).expect(200),
    ]);

    const { view } = await getLiveMatch(second);
    expect(view.hand.actions.map(action => action.type)).toEqual([
      'call',
      'check',
    ]);
  });

  it('does not apply to a later hand', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'fold' });
    await advanceMatchTime(server, 5000, [first, second]);

    const response = await sendMatchAction(second, {
      handNumber: 1,
      actionIndex: 0,
      action: { type: 'fold' },
    });

    expect(response.body.view).toMatchObject({
      handNumber: 2,
      hand: { actions: [] },
    });
  });

  it.each([
    {
      name: 'out of turn',
      seatIndex: 1,
      actionIndex: 0,
      action: { type: 'fold' },
    },
    {
      name: 'for a future turn',
      seatIndex: 0,
      actionIndex: 1,
      action: { type: 'call' },
    },
    {
      name: 'a check facing a bet',
      seatIndex: 0,
      actionIndex: 0,
      action: { type: 'check' },
    },
    {
      name: 'a raise below the minimum',
      seatIndex: 0,
      actionIndex: 0,
      action: { type: 'raise', raiseTo: 30 },
    },
    {
      name: 'a raise above the stack',
      seatIndex: 0,
      actionIndex: 0,
      action: { type: 'raise', raiseTo: 1001 },
    },
  ] as const)(
    'is refused when it is $name',
    async ({ seatIndex, actionIndex, action }) => {
      const players = await startTestMatch(server);

      const response = await sendMatchAction(players[seatIndex], {
        handNumber: 1,
        actionIndex,
        action,
      });

      expect(response.body.code).toBe('ILLEGAL_ACTION');
    },
  );

  it('is refused from a user who is not seated', async () => {
    const [{ matchId }] = await startTestMatch(server);
    const { api } = await createTestUser(server);

    const response = await sendMatchAction(
      { api, matchId },
      { handNumber: 1, actionIndex: 0, action: { type: 'fold' } },
    );

    expect(response.status).toBe(404);
  });
});

describe('the end of a match', () => {
  it('comes when a player has no chips', async () => {
    const [first, second] = await startTestMatch(server);

    const { outcome } = await playAllIn(first, second);

    expect(outcome).toEqual({ winnerSeatIndex: 0, reason: 'bust' });
  });

  it('is a loss for a player who leaves', async () => {
    const [first, second] = await startTestMatch(server);

    await leaveTestMatch(first);

    const { match } = await second.socket.waitForEvent('match.action');
    expect(match.outcome).toEqual({ winnerSeatIndex: 1, reason: 'left' });
  });

  it('does not change when the winner leaves afterwards', async () => {
    const [first, second] = await startTestMatch(server);
    await playAllIn(first, second);

    const { outcome } = await leaveTestMatch(first);

    expect(outcome).toEqual({ winnerSeatIndex: 0, reason: 'bust' });
  });
});

describe('GET /matches/current', () => {
  it('names the live match', async () => {
    const [, second] = await startTestMatch(server);

    const response = await second.api.get('/matches/current');

    expect(response.body).toEqual({ matchId: second.matchId });
  });

  it('names no match once it has ended', async () => {
    const [first, second] = await startTestMatch(server);
    await leaveTestMatch(first);

    const response = await second.api.get('/matches/current');

    expect(response.body).toEqual({ matchId: null });
  });
});
