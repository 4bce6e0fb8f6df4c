import { describe, expect, it } from 'vitest';
import { estimateOpponentRange } from '../../src/bots/opponentRange.ts';
import {
  createSeededRandom,
  getHandView,
  type BotView,
} from '../../src/index.ts';
import {
  CALL,
  createRaise,
  createTestHand,
  createTestView,
  FOLD,
} from '../support/handFactories.ts';

function countRange(view: BotView): number {
  return estimateOpponentRange(view, createSeededRandom(1)).length;
}

describe('estimateOpponentRange', () => {
  it('holds every possible hand before the opponent acts', () => {
    expect(countRange(createTestView())).toBe(1225);
  });

  it.each([
    ['a raise than by a call', createRaise(40), CALL],
    ['a large raise than by a small one', createRaise(100), createRaise(40)],
  ])('is narrowed more by %s', (_, strongAction, weakAction) => {
    const strongCount = countRange(createTestView({ actions: [strongAction] }));
    const weakCount = countRange(createTestView({ actions: [weakAction] }));

    expect(strongCount).toBeLessThan(weakCount);
  });

  it('stays wide for an opponent who moves all-in every hand', () => {
    const view = createTestView({ actions: [createRaise(1000)] });
    const recentHand = getHandView(
      createTestHand({ actions: [createRaise(1000), FOLD] }),
      1,
    );

    const handCount = countRange({
      ...view,
      recentHands: Array(10).fill(recentHand),
    });

    expect(handCount).toBeGreaterThan(2 * countRange(view));
  });
});
