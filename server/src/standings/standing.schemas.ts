import { z } from 'zod';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';

export const standingSchema = leaguePlayerSchema
  .extend({
    rank: z.int32().describe('From 1, by net and then by name.'),
    net: z.int(),
    winRate: z.number().describe('From 0 to 1.'),
    hours: z.number().nullable().describe('Null when no result has hours.'),
    dinnerCount: z.int32(),
    sessionCount: z.int32(),
  })
  .meta({ id: 'Standing' });
export type StandingResponse = z.infer<typeof standingSchema>;

export const viewerStandingSchema = z
  .object({
    rank: z.int32(),
    playerCount: z.int32(),
    net: z.int(),
    netTrend: z
      .int()
      .array()
      .describe('The running net over the latest sessions, ending at `net`.'),
  })
  .meta({ id: 'ViewerStanding' });
export type ViewerStanding = z.infer<typeof viewerStandingSchema>;
