import { describe, expect, it } from 'vitest';
import { applyTilt } from '../../src/bots/tilt.ts';
import {
  chooseBotAction,
  createSeededRandom,
  DEFAULT_DIALS,
  getBotStyle,
  getHandView,
  type BotDials,
  type Decision,
  type DialKey,
} from '../../src/index.ts';
import {
  createRaise,
  createTestHand,
  createTestView,
  FOLD,
} from '../support/handFactories.ts';
import {
  calculatePlayedShare,
  createDialPolicy,
  simulateDecisions,
  simulateHands,
  type Policy,
} from '../support/simulation.ts';

const SIMULATION = {
  opponentPolicy: createDialPolicy(DEFAULT_DIALS),
  handCount: 100,
  seed: 1,
};

const SMALL_LOSS = getHandView(createTestHand({ actions: [FOLD] }), 0);
const LARGE_LOSS = getHandView(
  createTestHand({ actions: [createRaise(400), createRaise(1000), FOLD] }),
  0,
);

interface DialStatistic {
  dial: DialKey;
  name: string;
  isCounted: (decision: Decision) => boolean;
  getValue: (decision: Decision) => number;
}

const STATISTICS: DialStatistic[] = [
  {
    dial: 'tight',
    name: 'preflop fold rate',
    isCounted: ({ situationKey }) => situationKey.startsWith('preflop'),
    getValue: ({ actionKind }) => Number(actionKind === 'fold'),
  },
  {
    dial: 'aggr',
    name: 'raise rate with strong hands',
    isCounted: ({ strengthDecile }) => strengthDecile >= 5,
    getValue: ({ actionKind }) => Number(actionKind === 'raise'),
  },
  {
    dial: 'bluff',
    name: 'bet rate with weak hands',
    isCounted: ({ situationKey, strengthDecile }) =>
      situationKey.endsWith('noBet') && strengthDecile < 5,
    getValue: ({ actionKind }) => Number(actionKind === 'raise'),
  },
  {
    dial: 'sticky',
    name: 'call rate against a bet',
    isCounted: ({ situationKey }) => situationKey.endsWith('medium'),
    getValue: ({ actionKind }) => Number(actionKind === 'call'),
  },
  {
    dial: 'sizing',
    name: 'mean raise size',
    isCounted: ({ actionKind }) => actionKind === 'raise',
    getValue: ({ raisePotPercent }) => raisePotPercent / 100,
  },
  {
    dial: 'tilt',
    name: 'raise rate after a large loss',
    isCounted: () => true,
    getValue: ({ actionKind }) => Number(actionKind === 'raise'),
  },
];

/** Every hand follows a large loss, which matters only when `tilt` is set. */
function measureStatistic(statistic: DialStatistic, dialValue: number): number {
  const dials = { ...DEFAULT_DIALS, tilt: 0, [statistic.dial]: dialValue };
  const policy: Policy = (view, random) =>
    chooseBotAction(dials, { ...view, recentHands: [LARGE_LOSS] }, random);
  const values = simulateDecisions({ ...SIMULATION, policy })
    .filter(statistic.isCounted)
    .map(statistic.getValue);
  return values.reduce((sum, value) => sum + value) / values.length;
}

function measurePlayedShare(dials: BotDials): number {
  return calculatePlayedShare(
    simulateHands({ ...SIMULATION, policy: createDialPolicy(dials) }),
  );
}

describe('chooseBotAction', () => {
  it.each(STATISTICS)('has a higher $name at a higher $dial', statistic => {
    const increase =
      measureStatistic(statistic, 90) - measureStatistic(statistic, 10);

    expect(increase).toBeGreaterThan(0.15);
  });

  it('plays under 30% of hands as the tightest style', () => {
    expect(measurePlayedShare(getBotStyle('rock').dials)).toBeLessThan(0.3);
  });

  it('plays over 85% of hands as the loosest style', () => {
    expect(measurePlayedShare(getBotStyle('maniac').dials)).toBeGreaterThan(
      0.85,
    );
  });

  it.each([
    [[1000, 1000], 'fold'],
    [[100, 1900], 'call'],
  ])('with stacks of %j, answers a middling hand with %s', (stacks, type) => {
    const view = createTestView({ stacks, holeCards: ['Qh 6d', '7c 2d'] });

    const action = chooseBotAction(
      getBotStyle('rock').dials,
      view,
      createSeededRandom(1),
    );

    expect(action.type).toBe(type);
  });
});

describe('applyTilt', () => {
  const dials = { ...DEFAULT_DIALS, tilt: 100 };

  it('ignores a small loss', () => {
    expect(applyTilt(dials, [SMALL_LOSS])).toEqual(dials);
  });

  it('decays with each later hand', () => {
    const initialDials = applyTilt(dials, [LARGE_LOSS]);

    const laterDials = applyTilt(dials, [LARGE_LOSS, SMALL_LOSS]);

    expect(laterDials.aggr).toBeLessThan(initialDials.aggr);
    expect(laterDials.aggr).toBeGreaterThan(dials.aggr);
  });
});
