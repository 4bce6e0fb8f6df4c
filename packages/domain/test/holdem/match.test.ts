import { describe, expect, it } from 'vitest';
import {
  applyMatchAction,
  createMatch,
  createSeededRandom,
  dealNextHand,
  forfeitMatch,
  getLegalActions,
  MATCH_DURATION_MS,
  pauseMatch,
  resumeMatch,
} from '../../src/index.ts';
import {
  CALL,
  createRaise,
  createTestMatch,
  FOLD,
  SPLIT_BOARD,
} from '../support/handFactories.ts';

const random = createSeededRandom(1);

describe('a match', () => {
  it('starts with 1,000 chips each and blinds of 10/20', () => {
    expect(createMatch(0, random).hand).toMatchObject({
      startingStacks: [1000, 1000],
      smallBlind: 10,
      bigBlind: 20,
    });
  });

  it('alternates the button', () => {
    const match = dealNextHand(createTestMatch({ actions: [FOLD] }), 0, random);

    expect(match.hand.buttonSeatIndex).toBe(1);
  });

  it('carries the stacks into the next hand', () => {
    const match = dealNextHand(createTestMatch({ actions: [FOLD] }), 0, random);

    expect(match.hand.startingStacks).toEqual([990, 1010]);
  });

  it('takes the blinds from the time of the deal', () => {
    const match = dealNextHand(
      createTestMatch({ actions: [FOLD] }),
      120_000,
      random,
    );

    expect(match.hand).toMatchObject({ smallBlind: 40, bigBlind: 80 });
  });

  it('does not raise the blinds during a pause', () => {
    const pausedMatch = pauseMatch(createTestMatch({ actions: [FOLD] }), 0);

    const match = dealNextHand(
      resumeMatch(pausedMatch, 120_000),
      120_000,
      random,
    );

    expect(match.hand.bigBlind).toBe(20);
  });

  it('ends when a seat has no chips after a hand', () => {
    const match = createTestMatch({ actions: [createRaise(1000)] });

    const { result } = applyMatchAction(match, 1, CALL);

    expect(result).toEqual({ winnerSeatIndex: 0, reason: 'bust' });
  });

  it('rejects an action out of turn', () => {
    expect(() => applyMatchAction(createTestMatch(), 1, CALL)).toThrow(
      'seatIndex 1 is not actingSeatIndex 0',
    );
  });

  it('rejects a deal during a hand', () => {
    expect(() => dealNextHand(createTestMatch(), 0, random)).toThrow(
      'handNumber 1 is not finished',
    );
  });
});

describe('overtime', () => {
  it('does not include a hand dealt before the clock runs out', () => {
    const match = dealNextHand(
      createTestMatch({ actions: [FOLD] }),
      MATCH_DURATION_MS - 1,
      random,
    );

    expect(applyMatchAction(match, 1, FOLD).result).toBeNull();
  });

  it('goes to the winner of its first hand, whatever the stacks', () => {
    const regularMatch = createTestMatch({
      stacks: [400, 1600],
      actions: [FOLD],
    });
    const match = dealNextHand(regularMatch, MATCH_DURATION_MS, random);

    const { result } = applyMatchAction(match, 1, FOLD);

    expect(result).toEqual({ winnerSeatIndex: 0, reason: 'overtime' });
  });

  it('continues after a split hand', () => {
    const match = {
      ...createTestMatch({ board: SPLIT_BOARD, actions: [createRaise(1000)] }),
      isOvertimeHand: true,
    };

    const splitMatch = applyMatchAction(match, 1, CALL);

    expect(splitMatch.result).toBeNull();
    expect(
      dealNextHand(splitMatch, MATCH_DURATION_MS, random).isOvertimeHand,
    ).toBe(true);
  });

  it('is decided at the deal when a blind puts a seat all-in', () => {
    const regularMatch = createTestMatch({
      stacks: [100, 1900],
      actions: [FOLD],
    });

    const match = dealNextHand(
      regularMatch,
      MATCH_DURATION_MS,
      createSeededRandom(2),
    );

    expect(match.result?.reason).toBe('overtime');
  });
});

describe('forfeitMatch', () => {
  it('awards the match to the opponent', () => {
    expect(forfeitMatch(createTestMatch(), 0).result).toEqual({
      winnerSeatIndex: 1,
      reason: 'forfeit',
    });
  });

  it('leaves no seat to act', () => {
    expect(getLegalActions(forfeitMatch(createTestMatch(), 0).hand)).toBeNull();
  });

  it('cannot replace a result', () => {
    const match = forfeitMatch(createTestMatch(), 0);

    expect(() => forfeitMatch(match, 1)).toThrow('already ended');
  });
});
