import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import {
  advanceMatchTime,
  dealTestHand,
  FIRST_SEAT_WINS,
  getLiveMatch,
  playAction,
  playAllIn,
  SPLIT_POT,
  startTestMatch,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';

const LONGEST_HAND_PAUSE_MS = 10_000;

const server = await startTestServer();

/** Splits the first hand, so that the overtime hand starts with equal stacks. */
async function startOvertimeHand(deal: typeof SPLIT_POT) {
  const [first, second] = await startTestMatch(server);
  await dealTestHand(server, first.matchId, SPLIT_POT);
  await playAllIn(first, second);
  await advanceMatchTime(server, 5 * MINUTE_MS, [first, second]);
  await dealTestHand(server, first.matchId, deal);
  return [first, second];
}

describe('the match clock', () => {
  it('doubles the blinds of a hand dealt after a minute', async () => {
    const [first, second] = await startTestMatch(server);
    await playAction(first, { type: 'fold' });

    await advanceMatchTime(server, MINUTE_MS, [first, second]);

    const { view } = await getLiveMatch(first);
    expect(view.hand).toMatchObject({ smallBlind: 20, bigBlind: 40 });
  });

  it('lets the hand in progress at 5:00 finish as a regular hand', async () => {
    const [first] = await startTestMatch(server);
    server.clock.advanceBy(5 * MINUTE_MS);

    const { outcome } = await playAction(first, { type: 'fold' });

    expect(outcome).toBeNull();
  });

  it('ends the match with the first overtime hand that is not split', async () => {
    const [first] = await startOvertimeHand(FIRST_SEAT_WINS);

    const { outcome } = await playAction(first, { type: 'fold' });

    expect(outcome).toEqual({ winnerSeatIndex: 1, reason: 'overtime' });
  });

  it('continues the match after a split overtime hand', async () => {
    const [first, second] = await startOvertimeHand(SPLIT_POT);
    await playAllIn(first, second);

    await advanceMatchTime(server, LONGEST_HAND_PAUSE_MS, [first, second]);

    expect(await getLiveMatch(first)).toMatchObject({
      outcome: null,
      view: { handNumber: 3, isOvertimeHand: true },
    });
  });
});
