import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  applyMatchAction,
  chooseAntiMirrorAction,
  chooseMirrorAction,
  createMatch,
  createSeededRandom,
  dealNextHand,
  getBotStyle,
  getBotView,
  SITUATION_KEYS,
  type ActionKind,
  type MatchState,
  type MirrorProfileData,
} from '../../src/index.ts';
import { createRaise, createTestView } from '../support/handFactories.ts';
import { createTestProfile } from '../support/mirrorFactories.ts';
import {
  createDialPolicy,
  randomPolicy,
  type Policy,
} from '../support/simulation.ts';

const HAND_DURATION_MS = 25_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

function playMatch(policy: Policy, seed: number): MatchState {
  const random = createSeededRandom(seed);
  let nowMs = 0;
  let match = createMatch(nowMs, random);
  while (match.result === null) {
    const seatIndex = match.hand.actingSeatIndex;
    if (seatIndex === null) {
      nowMs += HAND_DURATION_MS;
      match = dealNextHand(match, nowMs, random);
    } else {
      const chooseAction = seatIndex === 0 ? policy : randomPolicy;
      const action = chooseAction(getBotView(match, seatIndex), random);
      match = applyMatchAction(match, seatIndex, action);
    }
  }
  return match;
}

/** A profile that takes one action in every situation, legal there or not. */
function createUniformProfile(actionKind: ActionKind): MirrorProfileData {
  return createTestProfile(
    SITUATION_KEYS.map(situationKey => ({
      situationKey,
      actionKind,
      count: 20,
    })),
  );
}

const foldingProfile = createUniformProfile('fold');
const raisingProfile = createUniformProfile('raise');

describe('a custom bot', () => {
  it('acts legally with any dials', () => {
    const dial = fc.integer({ min: 0, max: 100 });
    const dialsArbitrary = fc.record({
      tight: dial,
      aggr: dial,
      bluff: dial,
      sticky: dial,
      sizing: dial,
      tilt: dial,
    });

    fc.assert(
      fc.property(dialsArbitrary, fc.integer(), (dials, seed) => {
        expect(() => playMatch(createDialPolicy(dials), seed)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each<[string, Policy]>([
  ['the tightest style', createDialPolicy(getBotStyle('rock').dials)],
  [
    'a mirror that always folds',
    (view, random) => chooseMirrorAction(foldingProfile, view, random),
  ],
  [
    'a mirror that always raises',
    (view, random) => chooseMirrorAction(raisingProfile, view, random),
  ],
  [
    'the Anti-Mirror',
    (view, random) =>
      chooseAntiMirrorAction(foldingProfile, view, random).action,
  ],
])('%s', (_, policy) => {
  it('acts legally', () => {
    fc.assert(
      fc.property(fc.integer(), seed => {
        expect(() => playMatch(policy, seed)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('calls an all-in with the worst hand in overtime', () => {
    const view = {
      ...createTestView({ actions: [createRaise(1000)] }),
      isOvertimeHand: true,
    };

    expect(policy(view, createSeededRandom(1))).toEqual({ type: 'call' });
  });
});
