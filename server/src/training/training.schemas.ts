import {
  ACTION_KINDS,
  DECILE_COUNT,
  MAX_RAISE_POT_PERCENT,
  MAX_TRAINING_DECISION_COUNT,
  MAX_TRAINING_HAND_COUNT,
} from '@homefelt/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { situationKeySchema } from '../mirrors/mirror.schemas.js';

const decisionSchema = z
  .object({
    handNumber: z.int().min(1).max(MAX_TRAINING_HAND_COUNT),
    situationKey: situationKeySchema,
    strengthDecile: z
      .int()
      .min(0)
      .max(DECILE_COUNT - 1),
    actionKind: z.enum(ACTION_KINDS),
    raisePotPercent: z.int().min(0).max(MAX_RAISE_POT_PERCENT),
  })
  .meta({ id: 'Decision' });

export const trainingMatchSchema = z
  .object({
    id: idSchema,
    startedAt: timestampSchema,
    endedAt: timestampSchema,
    handsPlayed: z.int().min(0).max(MAX_TRAINING_HAND_COUNT),
    isWin: z.boolean(),
    endReason: z.enum(['bust', 'overtime', 'left']),
    decisions: decisionSchema.array().max(MAX_TRAINING_DECISION_COUNT),
  })
  .refine(
    match => !(match.isWin && match.endReason === 'left'),
    'Leaving a match counts as a loss.',
  )
  .meta({ id: 'TrainingMatch' });
export type TrainingMatch = z.infer<typeof trainingMatchSchema>;
