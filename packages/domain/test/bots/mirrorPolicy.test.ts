import { describe, expect, it } from 'vitest';
import {
  chooseBotAction,
  chooseMirrorAction,
  createSeededRandom,
  DEFAULT_DIALS,
  UNTRAINED_MIRROR_PROFILE,
  type BotView,
} from '../../src/index.ts';
import { createTestView } from '../support/handFactories.ts';
import { createTestProfile } from '../support/mirrorFactories.ts';

function createButtonView(holeCards: string): BotView {
  return createTestView({ holeCards: [holeCards, '7c 2d'] });
}

describe('chooseMirrorAction', () => {
  it('samples the actions of its own decile', () => {
    const profile = createTestProfile([
      { strengthDecile: 0, actionKind: 'raise', count: 3 },
      { strengthDecile: 0, actionKind: 'fold', count: 1 },
      { strengthDecile: 5, actionKind: 'call', count: 100 },
    ]);
    const view = createButtonView('3h 2c');
    const random = createSeededRandom(1);

    const actions = Array.from({ length: 400 }, () =>
      chooseMirrorAction(profile, view, random),
    );

    const raises = actions.filter(action => action.type === 'raise');
    expect(raises.length / actions.length).toBeCloseTo(0.75, 1);
  });

  it.each([
    ['3h 2c', 'fold'],
    ['Qh 6d', 'call'],
    ['Ah Qd', 'raise'],
  ])('with few samples, answers %s with %s', (holeCards, expectedType) => {
    const profile = createTestProfile([
      { strengthDecile: 2, actionKind: 'raise', count: 1 },
      { strengthDecile: 5, actionKind: 'call', count: 1 },
      { strengthDecile: 7, actionKind: 'fold', count: 1 },
    ]);

    const action = chooseMirrorAction(
      profile,
      createButtonView(holeCards),
      createSeededRandom(1),
    );

    expect(action.type).toBe(expectedType);
  });

  it.each(['Ah Ad', 'Kh Kd'])(
    'plays %s although its owner folded other top-decile hands',
    holeCards => {
      const profile = createTestProfile([
        { strengthDecile: 9, actionKind: 'fold', count: 10 },
      ]);

      const action = chooseMirrorAction(
        profile,
        createButtonView(holeCards),
        createSeededRandom(1),
      );

      expect(action.type).toBe('call');
    },
  );

  it("raises by its owner's mean size", () => {
    const profile = createTestProfile([
      { actionKind: 'raise', raisePotPercent: 100, count: 1 },
      { actionKind: 'raise', raisePotPercent: 200, count: 1 },
    ]);

    const action = chooseMirrorAction(
      profile,
      createTestView(),
      createSeededRandom(1),
    );

    expect(action).toEqual({ type: 'raise', raiseTo: 80 });
  });

  it('plays the default style in an unseen situation', () => {
    const view = createTestView();

    const action = chooseMirrorAction(
      UNTRAINED_MIRROR_PROFILE,
      view,
      createSeededRandom(1),
    );

    expect(action).toEqual(
      chooseBotAction(DEFAULT_DIALS, view, createSeededRandom(1)),
    );
  });
});
