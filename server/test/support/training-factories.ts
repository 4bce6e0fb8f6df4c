import { randomUUID } from 'node:crypto';
import type { Decision } from '@homefelt/domain';
import type { TrainingMatch } from '../../src/training/training.schemas.js';
import type { TestUser } from './user-factories.js';

export function createTestDecision(
  overrides: Partial<Decision> = {},
): Decision {
  return {
    handNumber: 1,
    situationKey: 'river:button:medium',
    strengthDecile: 0,
    actionKind: 'fold',
    raisePotPercent: 0,
    ...overrides,
  };
}

/** By default, a loss with one decision in each of `handsPlayed` hands. */
export function createTrainingUpload({
  handsPlayed = 1,
  ...overrides
}: Partial<TrainingMatch> = {}): TrainingMatch {
  return {
    id: randomUUID(),
    startedAt: '2026-01-15T20:00:00.000Z',
    endedAt: '2026-01-15T20:04:00.000Z',
    handsPlayed,
    isWin: false,
    endReason: 'bust',
    decisions: Array.from({ length: handsPlayed }, (_, handIndex) =>
      createTestDecision({ handNumber: handIndex + 1 }),
    ),
    ...overrides,
  };
}

export async function uploadTestTraining(
  user: TestUser,
  overrides: Partial<TrainingMatch> = {},
): Promise<TrainingMatch> {
  const match = createTrainingUpload(overrides);
  await user.api.post('/training-matches').send(match).expect(204);
  return match;
}
