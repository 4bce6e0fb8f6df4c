import { describe, expect, it } from 'vitest';
import {
  chooseAntiMirrorAction,
  chooseBotAction,
  createSeededRandom,
  getMaxObservationCount,
  listExploitableHabits,
  STRONGEST_BOT_STYLE,
  UNTRAINED_MIRROR_PROFILE,
  type AntiMirrorChoice,
  type BotView,
  type MirrorProfileData,
  type SituationKey,
} from '../../src/index.ts';
import {
  ACTIONS_TO_RIVER,
  CHECK,
  createRaise,
  createTestView,
} from '../support/handFactories.ts';
import { createTestProfile } from '../support/mirrorFactories.ts';

const SEED = 1;

// The bot is the big blind in both.
const WEAK_RIVER_VIEW = createTestView({ actions: ACTIONS_TO_RIVER });
const BLUFF_CATCHER_VIEW = createTestView({
  holeCards: ['Ah Ad', '5c 3d'],
  actions: [...ACTIONS_TO_RIVER, CHECK, createRaise(40)],
});

function createFolderProfile(
  foldCount: number,
  observationCount: number,
  situationKey: SituationKey = 'river:button:medium',
): MirrorProfileData {
  return createTestProfile([
    { situationKey, actionKind: 'fold', count: foldCount },
    { situationKey, actionKind: 'call', count: observationCount - foldCount },
  ]);
}

function createBlufferProfile(
  bluffCount: number,
  raiseCount: number,
  situationKey: SituationKey = 'flop:button:noBet',
): MirrorProfileData {
  const raise = { situationKey, actionKind: 'raise' } as const;
  return createTestProfile([
    { ...raise, strengthDecile: 4, count: bluffCount },
    { ...raise, strengthDecile: 5, count: raiseCount - bluffCount },
  ]);
}

function chooseAction(
  profile: MirrorProfileData,
  view: BotView,
): AntiMirrorChoice {
  return chooseAntiMirrorAction(profile, view, createSeededRandom(SEED));
}

describe('listExploitableHabits', () => {
  it.each([
    [12, 20, []],
    [13, 20, ['overFold']],
    [19, 19, []],
  ])(
    'reads %i folds in %i as %j',
    (foldCount, observationCount, expectedKinds) => {
      const habits = listExploitableHabits(
        createFolderProfile(foldCount, observationCount),
      );

      expect(habits.map(habit => habit.kind)).toEqual(expectedKinds);
    },
  );

  it.each([
    [6, 20, []],
    [7, 20, ['overBluff']],
    [19, 19, []],
  ])(
    'reads %i bluffs in %i raises as %j',
    (bluffCount, raiseCount, expectedKinds) => {
      const habits = listExploitableHabits(
        createBlufferProfile(bluffCount, raiseCount),
      );

      expect(habits.map(habit => habit.kind)).toEqual(expectedKinds);
    },
  );

  it('counts no preflop raise as a bluff', () => {
    const profile = createBlufferProfile(20, 20, 'preflop:button:small');

    expect(listExploitableHabits(profile)).toEqual([]);
  });
});

describe('getMaxObservationCount', () => {
  it('counts the most observed situation that a rule can read', () => {
    const profile = createTestProfile([
      { situationKey: 'flop:button:small', count: 7 },
      { situationKey: 'turn:button:small', count: 4 },
      { situationKey: 'flop:button:noBet', count: 30 },
    ]);

    expect(getMaxObservationCount(profile)).toBe(7);
  });
});

describe('chooseAntiMirrorAction', () => {
  it('plays the strongest style against an untrained profile', () => {
    const expectedAction = chooseBotAction(
      STRONGEST_BOT_STYLE.dials,
      BLUFF_CATCHER_VIEW,
      createSeededRandom(SEED),
    );

    expect(chooseAction(UNTRAINED_MIRROR_PROFILE, BLUFF_CATCHER_VIEW)).toEqual({
      action: expectedAction,
      attackedHabit: null,
    });
  });

  it.each([
    ['river:button:small', 20],
    ['river:button:medium', 28],
    ['river:button:large', 46],
  ] as const)(
    'attacks folds in %s with a bet of %i',
    (situationKey, raiseTo) => {
      const profile = createFolderProfile(13, 20, situationKey);

      expect(chooseAction(profile, WEAK_RIVER_VIEW)).toMatchObject({
        action: { type: 'raise', raiseTo },
        attackedHabit: { kind: 'overFold', rate: 0.65 },
      });
    },
  );

  it('checks a weak hand to a user who folds exactly 60%', () => {
    expect(
      chooseAction(createFolderProfile(12, 20), WEAK_RIVER_VIEW).action,
    ).toEqual(CHECK);
  });

  it('ignores folds in a situation that its raise would not create', () => {
    const profile = createFolderProfile(20, 20, 'river:bigBlind:medium');

    expect(chooseAction(profile, WEAK_RIVER_VIEW).action).toEqual(CHECK);
  });

  it('does not bluff over a bet on the same street', () => {
    const { attackedHabit } = chooseAction(
      createFolderProfile(20, 20),
      BLUFF_CATCHER_VIEW,
    );

    expect(attackedHabit).toBeNull();
  });

  it('calls with a bluff catcher against a user who bluffs over 30%', () => {
    expect(
      chooseAction(createBlufferProfile(7, 20), BLUFF_CATCHER_VIEW),
    ).toMatchObject({
      action: { type: 'call' },
      attackedHabit: { kind: 'overBluff', rate: 0.35 },
    });
  });

  it('folds a bluff catcher to a user who bluffs exactly 30%', () => {
    const { action } = chooseAction(
      createBlufferProfile(6, 20),
      BLUFF_CATCHER_VIEW,
    );

    expect(action.type).toBe('fold');
  });
});
