import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import { currencySchema } from '../leagues/currency.schemas.js';
import { standingSchema } from '../standings/standing.schemas.js';

const seasonPeriodSchema = z.object({
  number: z.int32(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});

export const currentSeasonSchema = seasonPeriodSchema
  .extend({ dayNumber: z.int32() })
  .meta({ id: 'CurrentSeason' });

export const archivedSeasonSummarySchema = seasonPeriodSchema
  .extend({
    id: idSchema,
    currency: currencySchema,
    sessionCount: z.int32().describe('Locked sessions.'),
    isProvisional: z.boolean().describe('Its last session is still open.'),
    champions: standingSchema
      .array()
      .describe('Everyone tied for the highest net.'),
  })
  .meta({ id: 'ArchivedSeasonSummary' });
export type ArchivedSeasonSummary = z.infer<typeof archivedSeasonSummarySchema>;

export const archivedSeasonPageSchema = createPageSchema(
  archivedSeasonSummarySchema,
).meta({ id: 'ArchivedSeasonPage' });

export const archivedSeasonSchema = archivedSeasonSummarySchema
  .extend({ standings: standingSchema.array() })
  .meta({ id: 'ArchivedSeason' });
export type ArchivedSeason = z.infer<typeof archivedSeasonSchema>;
