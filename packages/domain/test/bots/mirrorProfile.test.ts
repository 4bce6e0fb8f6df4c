import { describe, expect, it } from 'vitest';
import {
  getMirrorTier,
  getSituationCounts,
  getTierProgress,
  listStreetTendencies,
  trainMirror,
  UNTRAINED_MIRROR_PROFILE,
} from '../../src/index.ts';
import {
  createTestDecision,
  createTestProfile,
} from '../support/mirrorFactories.ts';

describe('trainMirror', () => {
  it('counts each hand with a decision once', () => {
    const decisions = [1, 1, 4].map(handNumber =>
      createTestDecision({ handNumber }),
    );

    const profile = trainMirror(UNTRAINED_MIRROR_PROFILE, decisions);

    expect(profile.handsTrained).toBe(2);
  });

  it('adds to the counts of earlier matches', () => {
    const earlierProfile = createTestProfile([
      { actionKind: 'fold', count: 2 },
    ]);

    const profile = trainMirror(earlierProfile, [
      createTestDecision({ actionKind: 'raise' }),
    ]);

    expect(getSituationCounts(profile, 'preflop:button:small')).toEqual({
      fold: 2,
      call: 0,
      raise: 1,
    });
  });
});

describe('listStreetTendencies', () => {
  it('combines the situations of a street', () => {
    const profile = createTestProfile([
      { situationKey: 'flop:button:small', actionKind: 'fold', count: 1 },
      { situationKey: 'flop:bigBlind:noBet', actionKind: 'raise', count: 3 },
      { situationKey: 'turn:button:noBet', actionKind: 'call', count: 5 },
    ]);

    expect(listStreetTendencies(profile)).toContainEqual({
      street: 'flop',
      decisionCount: 4,
      freq: { fold: 0.25, call: 0, raise: 0.75 },
    });
  });
});

describe('getMirrorTier', () => {
  it.each([
    [0, 'Bronze'],
    [199, 'Bronze'],
    [200, 'Silver'],
    [599, 'Silver'],
    [600, 'Gold'],
    [1499, 'Gold'],
    [1500, 'Platinum'],
    [3499, 'Platinum'],
    [3500, 'Diamond'],
    [6999, 'Diamond'],
    [7000, 'Fire'],
  ])('rates %i hands as %s', (handsTrained, expectedTier) => {
    expect(getMirrorTier(handsTrained)).toBe(expectedTier);
  });
});

describe('getTierProgress', () => {
  it('measures from the current threshold to the next', () => {
    expect(getTierProgress(825)).toEqual({
      nextTier: 'Platinum',
      remainingHandCount: 675,
      completedShare: 0.25,
    });
  });

  it('returns null at Fire', () => {
    expect(getTierProgress(7000)).toBeNull();
  });
});
