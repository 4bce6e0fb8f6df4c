import { z } from 'zod';
import { rundownSummarySchema } from './rundown.schemas.js';

export const rundownEventSchemas = [
  z
    .object({
      type: z.literal('rundown.updated'),
      rundown: rundownSummarySchema,
    })
    .meta({ id: 'RundownUpdatedEvent' }),
] as const;
