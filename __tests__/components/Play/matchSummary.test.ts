import { summarizeMatch } from '../../../src/components/Play/matchSummary';
import {
  CHECKED_DOWN_ACTIONS,
  createHandView,
  parseCards,
} from '../../fixtures/play';

const HANDS = [
  createHandView({ actions: [100, 'call', 'check', 100, 'fold'] }),
  createHandView({ stacks: [1100, 900], actions: CHECKED_DOWN_ACTIONS }),
  createHandView({ stacks: [1120, 880], actions: [300, 880, 'fold'] }),
];

it('counts only the pots that the viewer won', () => {
  expect(summarizeMatch(HANDS)).toMatchObject({
    wonHandCount: 2,
    biggestWonPot: 200,
  });
});

it('lists the viewer’s stack from the start of the match', () => {
  expect(summarizeMatch(HANDS).stackHistory).toEqual([1000, 1100, 1120, 820]);
});

it('names the viewer’s strongest hand', () => {
  expect(summarizeMatch(HANDS).bestHand?.name).toBe('Two pair, aces and jacks');
});

it.each([
  { holeCards: '2s Kd', expectedCards: '2s 2c Ah Kd Js' },
  { holeCards: '5s 3d', expectedCards: '5s 4d 3d 2c Ah' },
])('orders the best hand as $expectedCards', ({ holeCards, expectedCards }) => {
  const hand = createHandView({ holeCards, actions: CHECKED_DOWN_ACTIONS });

  expect(summarizeMatch([hand]).bestHand?.cards).toEqual(
    parseCards(expectedCards),
  );
});

it('has no best hand when no hand reached the flop', () => {
  expect(
    summarizeMatch([createHandView({ actions: ['fold'] })]).bestHand,
  ).toBeNull();
});
