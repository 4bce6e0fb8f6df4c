import { describe, expect, it } from 'vitest';
import { applyAction, createHand, getLegalActions } from '../../src/index.ts';
import {
  ACTIONS_TO_FLOP,
  ACTIONS_TO_SHOWDOWN,
  CALL,
  CHECK,
  createRaise,
  createTestHand,
  FOLD,
  SPLIT_BOARD,
} from '../support/handFactories.ts';

describe('createHand', () => {
  it('posts the small blind on the button', () => {
    expect(createTestHand()).toMatchObject({
      bets: [10, 20],
      stacks: [990, 980],
    });
  });

  it.each([[[10, 1990]], [[1990, 10]]])(
    'runs out the board when stacks of %j leave no decision',
    stacks => {
      expect(createTestHand({ stacks }).result).toMatchObject({
        pot: 20,
        runOutCardCount: 5,
      });
    },
  );

  it.each([
    [{ buttonSeatIndex: 2 }, 'buttonSeatIndex 2 is not 0 or 1'],
    [{ stacks: [1000, 0] }, 'stacks[1] 0 is not a positive integer'],
    [{ bigBlind: 2.5 }, 'bigBlind 2.5 is not a positive integer'],
    [{ boardCards: [2, 3, 4] }, 'have 2, 2, 3 cards'],
    [{ boardCards: [2, 3, 4, 5, 52] }, 'card 52 is not an integer'],
    [{ boardCards: [2, 3, 4, 5, 5] }, 'card 3d is dealt twice'],
  ])('rejects the setup %j', (overrides, expectedMessage) => {
    const setup = { ...createTestHand(), ...overrides };

    expect(() => createHand(setup)).toThrow(expectedMessage);
  });
});

describe('getLegalActions', () => {
  it('starts with the button preflop', () => {
    expect(getLegalActions(createTestHand())).toEqual({
      seatIndex: 0,
      callAmount: 10,
      minRaiseTo: 40,
      maxRaiseTo: 1000,
    });
  });

  it.each([
    {
      rule: 'gives the big blind its option after a call',
      actions: [CALL],
      expected: { seatIndex: 1, callAmount: 0, minRaiseTo: 40 },
    },
    {
      rule: 'starts with the big blind on the flop',
      actions: ACTIONS_TO_FLOP,
      expected: { seatIndex: 1, callAmount: 0 },
    },
    {
      rule: 'requires a re-raise of at least the last increment',
      actions: [createRaise(70)],
      expected: { minRaiseTo: 120 },
    },
    {
      rule: 'resets the minimum bet on a new street',
      actions: [createRaise(200), CALL],
      expected: { minRaiseTo: 20 },
    },
    {
      rule: 'allows an all-in below the minimum raise',
      stacks: [1900, 100],
      actions: [createRaise(80)],
      expected: { minRaiseTo: 100, maxRaiseTo: 100 },
    },
    {
      rule: 'allows no raise against an all-in',
      stacks: [300, 1700],
      actions: [createRaise(300)],
      expected: { minRaiseTo: null, maxRaiseTo: null },
    },
    {
      rule: 'caps a call at the stack',
      stacks: [1700, 300],
      actions: [createRaise(900)],
      expected: { callAmount: 280 },
    },
    {
      rule: 'charges the full big blind against a short one',
      stacks: [1985, 15],
      actions: [],
      expected: { callAmount: 10 },
    },
  ])('$rule', ({ stacks, actions, expected }) => {
    const hand = createTestHand({ stacks, actions });

    expect(getLegalActions(hand)).toMatchObject(expected);
  });

  it('returns null for a finished hand', () => {
    expect(getLegalActions(createTestHand({ actions: [FOLD] }))).toBeNull();
  });
});

describe('applyAction', () => {
  it('awards the pot to the opponent of a seat that folds', () => {
    const hand = createTestHand({ actions: [createRaise(60), FOLD] });

    expect(hand.stacks).toEqual([1020, 980]);
  });

  it('awards a showdown to the best hand', () => {
    const hand = createTestHand({ actions: ACTIONS_TO_SHOWDOWN });

    expect(hand.result).toEqual({
      winnerSeatIndex: 0,
      pot: 40,
      isShowdown: true,
      runOutCardCount: 0,
    });
  });

  it('splits the pot when the board plays', () => {
    const hand = createTestHand({
      board: SPLIT_BOARD,
      actions: ACTIONS_TO_SHOWDOWN,
    });

    expect(hand).toMatchObject({
      stacks: [1000, 1000],
      result: { winnerSeatIndex: null },
    });
  });

  it('returns the part of a bet that a short stack cannot call', () => {
    const hand = createTestHand({
      stacks: [300, 1700],
      actions: [CALL, createRaise(1700), CALL],
    });

    expect(hand.stacks).toEqual([600, 1400]);
  });

  it('logs the first raise of a postflop street as a bet', () => {
    const hand = createTestHand({
      actions: [...ACTIONS_TO_FLOP, createRaise(40), createRaise(980)],
    });

    expect(hand.actions.slice(2)).toEqual([
      { seatIndex: 1, street: 'flop', type: 'bet', amount: 40, isAllIn: false },
      {
        seatIndex: 0,
        street: 'flop',
        type: 'raise',
        amount: 980,
        isAllIn: true,
      },
    ]);
  });

  it('leaves its input unchanged', () => {
    const hand = createTestHand();

    applyAction(hand, createRaise(60));

    expect(hand).toEqual(createTestHand());
  });

  it.each([
    [[createRaise(30)], 'raiseTo 30 is below minRaiseTo 40'],
    [[createRaise(1001)], 'raiseTo 1001 is above maxRaiseTo 1000'],
    [[createRaise(40.5)], 'raiseTo 40.5 is not an integer'],
    [[createRaise(NaN)], 'raiseTo NaN is not an integer'],
    [[createRaise(1000), createRaise(1000)], 'seatIndex 1 cannot raise'],
    [[CHECK], '"check" is illegal when callAmount is 10'],
    [[CALL, CALL], '"call" is illegal when callAmount is 0'],
    [[CALL, FOLD], '"fold" is illegal when callAmount is 0'],
    [[FOLD, CHECK], '"check" is illegal in a finished hand'],
  ])('rejects the last of %j', (actions, expectedMessage) => {
    expect(() => createTestHand({ actions })).toThrow(expectedMessage);
  });
});
