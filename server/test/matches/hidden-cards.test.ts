import { describe, expect, it } from 'vitest';
import {
  dealTestHand,
  FIRST_SEAT_WINS,
  getLiveMatch,
  leaveTestMatch,
  parseCards,
  playAction,
  playAllIn,
  startTestMatch,
  type TestPlayer,
} from '../support/match-factories.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Differs from `FIRST_SEAT_WINS` only in what seat 0 cannot see on the flop. */
const OTHER_HIDDEN_CARDS = {
  holeCards: ['As Ah', 'Kc Ks'],
  boardCards: 'Kd 9s 5h 8d 4c',
};

type EndHand = (opponent: TestPlayer) => Promise<unknown>;

/** Plays to the flop and ends the hand there. Returns all that seat 0 received, without ids and names. */
async function recordFirstSeatTraffic(
  deal: typeof FIRST_SEAT_WINS,
  endHand: EndHand,
): Promise<string> {
  const [first, second] = await startTestMatch(server);
  await dealTestHand(server, first.matchId, deal);

  const responses = [
    await getLiveMatch(first),
    await playAction(first, { type: 'call' }),
  ];
  await playAction(second, { type: 'check' });
  await playAction(second, { type: 'raise', raiseTo: 40 });
  responses.push(await playAction(first, { type: 'raise', raiseTo: 980 }));
  await endHand(second);
  responses.push(await getLiveMatch(first));
  const { body: hands } = await first.api
    .get(`/matches/${first.matchId}/hands`)
    .expect(200);
  await first.socket.flushEvents(server);

  return JSON.stringify({
    responses,
    hands,
    events: first.socket.listEvents('match.action'),
  })
    .replaceAll(first.matchId, '')
    .replaceAll(second.id, '')
    .replaceAll(second.displayName, '');
}

describe('hidden cards', () => {
  it.each<{ ending: string; endHand: EndHand }>([
    {
      ending: 'folds',
      endHand: opponent => playAction(opponent, { type: 'fold' }),
    },
    { ending: 'leaves', endHand: opponent => leaveTestMatch(opponent) },
  ])(
    'change no frame or response when the opponent $ending before showdown',
    async ({ endHand }) => {
      const traffic = await recordFirstSeatTraffic(FIRST_SEAT_WINS, endHand);

      const trafficWithOtherCards = await recordFirstSeatTraffic(
        OTHER_HIDDEN_CARDS,
        endHand,
      );

      expect(traffic).toContain('match.action');
      expect(trafficWithOtherCards).toBe(traffic);
    },
  );

  it("are the recipient's own in each frame", async () => {
    const [first, second] = await startTestMatch(server);

    await playAction(first, { type: 'call' });

    const { match } = await second.socket.waitForEvent('match.action');
    expect(match.view.hand).toMatchObject({
      holeCards: parseCards('7c 2d'),
      opponentHoleCards: null,
      boardCards: [],
    });
  });

  it('are revealed at showdown', async () => {
    const [first, second] = await startTestMatch(server);

    const { view } = await playAllIn(first, second);

    expect(view.hand.opponentHoleCards).toEqual(parseCards('As Ah'));
  });
});
