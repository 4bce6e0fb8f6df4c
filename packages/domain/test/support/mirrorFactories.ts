import {
  trainMirror,
  UNTRAINED_MIRROR_PROFILE,
  type Decision,
  type MirrorProfileData,
} from '../../src/index.ts';

export type DecisionGroup = Partial<Decision> & { count: number };

export function createTestDecision(
  overrides: Partial<Decision> = {},
): Decision {
  return {
    handNumber: 1,
    situationKey: 'preflop:button:small',
    strengthDecile: 5,
    actionKind: 'call',
    raisePotPercent: 0,
    ...overrides,
  };
}

export function createTestProfile(groups: DecisionGroup[]): MirrorProfileData {
  const decisions = groups.flatMap(({ count, ...overrides }) =>
    Array.from({ length: count }, () => createTestDecision(overrides)),
  );
  return trainMirror(UNTRAINED_MIRROR_PROFILE, decisions);
}
