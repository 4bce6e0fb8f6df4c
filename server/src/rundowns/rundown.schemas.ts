import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import type { Rundown } from './rundown.entity.js';

export const rundownSummarySchema = z
  .object({
    id: idSchema,
    dueAt: timestampSchema,
    matchCount: z.int32(),
    winCount: z.int32(),
    lossCount: z.int32(),
    handCount: z.int32(),
  })
  .meta({ id: 'RundownSummary' });
export type RundownSummary = z.infer<typeof rundownSummarySchema>;

export const currentRundownsSchema = z
  .object({
    today: rundownSummarySchema.nullable(),
    upcoming: rundownSummarySchema.nullable(),
  })
  .meta({
    id: 'CurrentRundowns',
    description:
      'The periods that end at the last and at the next 09:00. A period with no match is null.',
  });
export type CurrentRundowns = z.infer<typeof currentRundownsSchema>;

export function toRundownSummary(rundown: Rundown): RundownSummary {
  const { id, dueAt, winCount, lossCount, handCount } = rundown;
  return {
    id,
    dueAt: dueAt.toISOString(),
    matchCount: winCount + lossCount,
    winCount,
    lossCount,
    handCount,
  };
}
