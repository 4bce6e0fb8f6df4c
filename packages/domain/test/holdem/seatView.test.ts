import { describe, expect, it } from 'vitest';
import {
  calculateRaiseTo,
  createSeededRandom,
  dealNextHand,
  getBotView,
  getHandHistory,
  getSeatView,
} from '../../src/index.ts';
import {
  ACTIONS_TO_FLOP,
  CALL,
  createRaise,
  createTestMatch,
  createTestView,
  FOLD,
  parseCards,
} from '../support/handFactories.ts';

describe.each([
  ['getSeatView', getSeatView],
  ['getBotView', getBotView],
  ['getHandHistory', getHandHistory],
])('%s', (_, getView) => {
  it.each([
    ['preflop', []],
    ['on the flop', ACTIONS_TO_FLOP],
    ['facing an all-in', [...ACTIONS_TO_FLOP, createRaise(980)]],
    ['after a fold', [...ACTIONS_TO_FLOP, createRaise(40), FOLD]],
  ])('does not depend on hidden cards %s', (__, actions) => {
    const match = createTestMatch({
      holeCards: ['Ah Ad', '7c 2d'],
      board: 'Kc 9s 4h Jd 5s',
      actions,
    });
    const otherMatch = createTestMatch({
      holeCards: ['Ah Ad', 'Qc Qd'],
      board: 'Kc 9s 4h 3d 8s',
      actions,
    });

    expect(getView(match, 0)).toEqual(getView(otherMatch, 0));
  });
});

describe('getSeatView', () => {
  it('reveals both hands and the whole board at a showdown', () => {
    const match = createTestMatch({ actions: [createRaise(1000), CALL] });

    expect(getSeatView(match, 0).hand).toMatchObject({
      opponentHoleCards: parseCards('7c 2d'),
      boardCards: match.hand.boardCards,
    });
  });

  it('offers actions only to the acting seat', () => {
    const match = createTestMatch();

    expect(getSeatView(match, 0).hand.legalActions).not.toBeNull();
    expect(getSeatView(match, 1).hand.legalActions).toBeNull();
  });

  it('stays under 5 kB after the longest sequence of raises', () => {
    const actions = Array.from({ length: 49 }, (_, index) =>
      createRaise(40 + 20 * index),
    );

    const view = getSeatView(createTestMatch({ actions }), 0);

    expect(JSON.stringify(view).length).toBeLessThan(5000);
  });
});

describe('getHandHistory', () => {
  it('omits the hand in progress', () => {
    const match = dealNextHand(
      createTestMatch({ actions: [FOLD] }),
      0,
      createSeededRandom(1),
    );

    expect(getHandHistory(match, 0)).toMatchObject([{ stacks: [990, 1010] }]);
  });
});

describe('calculateRaiseTo', () => {
  it.each([
    [0.1, 40],
    [0.75, 50],
    [1, 60],
    [100, 1000],
  ])('sizes %d times the pot on the button as %i', (potFraction, expected) => {
    expect(calculateRaiseTo(createTestView().hand, potFraction)).toBe(expected);
  });

  it('returns null against an all-in', () => {
    const { hand } = createTestView({ actions: [createRaise(1000)] });

    expect(calculateRaiseTo(hand, 1)).toBeNull();
  });
});
