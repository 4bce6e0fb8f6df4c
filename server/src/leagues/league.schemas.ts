import { LEAGUE_NAME_MAX_LENGTH } from '@homefelt/domain';
import { z } from 'zod';
import { cityIdSchema } from '../cities/city.schemas.js';
import { createTextSchema, idSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/paging.js';
import { fishOfTheMonthSchema } from '../fish/fish.schemas.js';
import { leaguePlayerSchema } from '../memberships/league-player.schemas.js';
import { currentSeasonSchema } from '../seasons/season.schemas.js';
import { viewerStandingSchema } from '../standings/standing.schemas.js';
import { leagueProfileSchema } from './league-profile.schemas.js';

const leagueFieldsSchema = z.object({
  name: createTextSchema(1, LEAGUE_NAME_MAX_LENGTH),
  buyIn: z.int().describe('In minor units of `currency`.'),
  currency: z.string().length(3).describe('An ISO 4217 code.'),
  isPublic: z.boolean(),
  cityId: cityIdSchema,
});

export const createLeagueRequestSchema = leagueFieldsSchema
  .extend({ id: idSchema })
  .meta({ id: 'CreateLeagueRequest' });
export type CreateLeagueRequest = z.infer<typeof createLeagueRequestSchema>;

export const editLeagueRequestSchema = leagueFieldsSchema
  .partial()
  .meta({ id: 'EditLeagueRequest' });
export type EditLeagueRequest = z.infer<typeof editLeagueRequestSchema>;

export const handOverRequestSchema = z
  .object({ membershipId: idSchema })
  .meta({ id: 'HandOverRequest' });
export type HandOverRequest = z.infer<typeof handOverRequestSchema>;

export const leagueSchema = leagueProfileSchema
  .extend({
    isPublic: z.boolean(),
    timeZone: z.string(),
    inviteCode: z.string(),
    inviteUrl: z.string(),
    membershipId: idSchema.describe('The membership of the viewer.'),
    isCommissioner: z.boolean(),
    memberCount: z.int32(),
    pendingRequestCount: z.int32().describe('0 unless `isCommissioner`.'),
    hasSessions: z.boolean(),
    openSessionId: idSchema.nullable(),
    season: currentSeasonSchema,
    fishOfTheMonth: fishOfTheMonthSchema.nullable(),
  })
  .meta({ id: 'League' });
export type LeagueDetails = z.infer<typeof leagueSchema>;

export const leagueSummarySchema = leagueProfileSchema
  .extend({
    isCommissioner: z.boolean(),
    pendingRequestCount: z.int32().describe('0 unless `isCommissioner`.'),
    isLive: z.boolean(),
    otherMembers: leaguePlayerSchema.array().describe('The first few to join.'),
    season: currentSeasonSchema,
    viewerStanding: viewerStandingSchema.nullable(),
  })
  .meta({ id: 'LeagueSummary' });
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

export const publicLeagueQuerySchema = pageQuerySchema.extend({
  cityId: z.coerce.number().pipe(cityIdSchema),
});
export type PublicLeagueQuery = z.infer<typeof publicLeagueQuerySchema>;

const publicLeagueSchema = leagueProfileSchema
  .extend({
    memberCount: z.int32(),
    requestStatus: z.enum(['none', 'pending', 'active']),
  })
  .meta({ id: 'PublicLeague' });
export type PublicLeague = z.infer<typeof publicLeagueSchema>;

export const publicLeaguePageSchema = createPageSchema(publicLeagueSchema).meta(
  { id: 'PublicLeaguePage' },
);
