import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/paging.js';
import { currencySchema } from '../leagues/currency.schemas.js';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';

const MAX_INITIAL_PLAYER_COUNT = 100;

export const revisionSchema = z.int32().min(0);

export const startSessionRequestSchema = z
  .object({
    id: idSchema,
    membershipIds: z
      .array(idSchema)
      .max(MAX_INITIAL_PLAYER_COUNT)
      .optional()
      .describe('The players for whom a buy-in is logged.'),
  })
  .meta({ id: 'StartSessionRequest' });
export type StartSessionRequest = z.infer<typeof startSessionRequestSchema>;

export const endSessionRequestSchema = z
  .object({
    revision: revisionSchema.describe('The revision that the caller saw.'),
    endedAt: timestampSchema.optional(),
  })
  .meta({ id: 'EndSessionRequest' });
export type EndSessionRequest = z.infer<typeof endSessionRequestSchema>;

export const sessionListQuerySchema = pageQuerySchema.extend({
  seasonId: idSchema.optional(),
});
export type SessionListQuery = z.infer<typeof sessionListQuerySchema>;

const sessionFieldsSchema = z.object({
  id: idSchema,
  currency: currencySchema,
  localDate: z.iso.date(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  isImported: z.boolean(),
  imbalance: z.int().describe('The sum of the nets of a locked session.'),
});
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const sessionDetailSchema = sessionFieldsSchema
  .extend({
    leagueId: idSchema,
    leagueName: z.string(),
    buyIn: z.int(),
    viewerMembershipId: idSchema,
    isCommissioner: z.boolean(),
  })
  .meta({ id: 'SessionDetail' });
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

const sessionResultSchema = leaguePlayerSchema
  .extend({
    net: z.int(),
    buyInTotal: z.int().nullable(),
    cashOut: z.int().nullable(),
    hours: z.number().nullable(),
    isDinner: z.boolean(),
  })
  .meta({ id: 'SessionResult' });
export type SessionResult = z.infer<typeof sessionResultSchema>;

export const sessionRecapSchema = sessionDetailSchema
  .extend({
    buyInTotal: z.int().nullable(),
    results: z.array(sessionResultSchema).describe('Highest net first.'),
  })
  .meta({ id: 'SessionRecap' });
export type SessionRecap = z.infer<typeof sessionRecapSchema>;

export const endSessionResponseSchema = z
  .object({
    status: z.enum(['locked', 'discarded']),
    results: z.array(sessionResultSchema),
  })
  .meta({ id: 'EndSessionResponse' });
export type EndSessionResponse = z.infer<typeof endSessionResponseSchema>;

const sessionSummarySchema = sessionFieldsSchema
  .extend({
    playerCount: z.int32(),
    winners: z.array(leaguePlayerSchema),
    viewerNet: z.int().nullable().describe('Null if the viewer did not play.'),
  })
  .meta({ id: 'SessionSummary' });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const sessionPageSchema = createPageSchema(sessionSummarySchema).meta({
  id: 'SessionPage',
});
