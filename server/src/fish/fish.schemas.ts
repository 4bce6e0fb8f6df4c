import { z } from 'zod';
import { createPageSchema } from '../common/paging.js';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';

export const monthSchema = z.string().regex(/^\d{4}-\d{2}$/);

export const fishOfTheMonthSchema = z
  .object({
    month: monthSchema,
    players: leaguePlayerSchema
      .array()
      .describe('Everyone tied for the lowest net; empty if nobody qualified.'),
    net: z.int().nullable(),
  })
  .meta({ id: 'FishOfTheMonth' });
export type FishOfTheMonth = z.infer<typeof fishOfTheMonthSchema>;

export const fishPageSchema = createPageSchema(fishOfTheMonthSchema).meta({
  id: 'FishPage',
});
