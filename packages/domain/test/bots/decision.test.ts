import { describe, expect, it } from 'vitest';
import {
  getSituation,
  getSituationAfterRaise,
} from '../../src/bots/situation.ts';
import {
  createDecision,
  type Decision,
  type PlayerAction,
} from '../../src/index.ts';
import {
  ACTIONS_TO_FLOP,
  CALL,
  CHECK,
  createRaise,
  createTestView,
  FOLD,
  type TestHandOptions,
} from '../support/handFactories.ts';

const ACTIONS_TO_POT_OF_160 = [createRaise(80), CALL];

function recordDecision(
  options: TestHandOptions,
  action: PlayerAction,
): Decision {
  return createDecision({ ...createTestView(options), handNumber: 1 }, action);
}

describe('createDecision', () => {
  it.each([
    [80, 'small'],
    [81, 'medium'],
    [170, 'medium'],
    [171, 'large'],
    [920, 'allIn'],
  ])('puts a bet of %i into 160 in the %s bucket', (bet, expectedBucket) => {
    const actions = [...ACTIONS_TO_POT_OF_160, createRaise(bet)];

    expect(recordDecision({ actions }, FOLD).situationKey).toBe(
      `flop:button:${expectedBucket}`,
    );
  });

  it('counts a check as a call with no bet', () => {
    expect(recordDecision({ actions: ACTIONS_TO_FLOP }, CHECK)).toMatchObject({
      situationKey: 'flop:bigBlind:noBet',
      actionKind: 'call',
    });
  });

  it.each([
    ['Ah Ad', 9],
    ['3h 2c', 0],
  ])('puts %s in decile %i', (cards, expectedDecile) => {
    const decision = recordDecision({ holeCards: [cards, '7c 2d'] }, CALL);

    expect(decision.strengthDecile).toBe(expectedDecile);
  });

  it.each([
    [60, 100],
    [1000, 300],
  ])(
    'sizes an opening raise to %i as %i percent of the pot',
    (raiseTo, expected) => {
      expect(recordDecision({}, createRaise(raiseTo)).raisePotPercent).toBe(
        expected,
      );
    },
  );
});

describe('getSituationAfterRaise', () => {
  it.each([80, 81, 171, 920])(
    'predicts the situation that a bet of %i creates',
    bet => {
      const viewBefore = createTestView({ actions: ACTIONS_TO_POT_OF_160 });
      const viewAfter = createTestView({
        actions: [...ACTIONS_TO_POT_OF_160, createRaise(bet)],
      });

      expect(getSituationAfterRaise(viewBefore.hand, bet)).toEqual(
        getSituation(viewAfter.hand),
      );
    },
  );
});
