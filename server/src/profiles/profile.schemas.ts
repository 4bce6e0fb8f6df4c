import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { relatedPlayerSchema } from '../friends/friend.schemas.js';
import { currencySchema } from '../leagues/currency.schemas.js';

const profitPointSchema = z
  .object({
    /** The session's position in the player's history in this currency, from 1. */
    sessionNumber: z.int32(),
    date: z.iso.date(),
    net: z.int(),
    totalNet: z.int(),
  })
  .meta({ id: 'ProfitPoint' });
export type ProfitPoint = z.infer<typeof profitPointSchema>;

const monthlyValueSchema = z
  .object({
    /** YYYY-MM. */
    month: z.string(),
    value: z.number(),
  })
  .meta({ id: 'MonthlyValue' });
export type MonthlyValue = z.infer<typeof monthlyValueSchema>;

const leagueNetSchema = z
  .object({
    /** Null for the sum of the leagues in which the viewer is not a member. */
    league: z.object({ id: idSchema, name: z.string() }).nullable(),
    net: z.int(),
    sessionCount: z.int32(),
  })
  .meta({ id: 'LeagueNet' });
export type LeagueNet = z.infer<typeof leagueNetSchema>;

const moneyStatsSchema = z
  .object({
    currency: currencySchema,
    net: z.int(),
    sessionCount: z.int32(),
    profitPoints: z.array(profitPointSchema),
    monthlyNets: z.array(monthlyValueSchema),
    leagueNets: z.array(leagueNetSchema),
  })
  .meta({ id: 'MoneyStats' });
export type MoneyStats = z.infer<typeof moneyStatsSchema>;

const lifetimeStatsSchema = z
  .object({
    sessionCount: z.int32(),
    winCount: z.int32(),
    lossCount: z.int32(),
    winRate: z.number().describe('From 0 to 1.'),
    dinnerCount: z.int32(),
    hours: z.number(),
    monthlyHours: z.array(monthlyValueSchema),
  })
  .meta({ id: 'LifetimeStats' });
export type LifetimeStats = z.infer<typeof lifetimeStatsSchema>;

export const playerProfileSchema = relatedPlayerSchema
  .extend({
    friendCount: z.int32(),
    leagueCount: z.int32(),
    stats: lifetimeStatsSchema,
    /** One item per currency, most played first. Null when the viewer may not see money. */
    money: z.array(moneyStatsSchema).nullable(),
  })
  .meta({ id: 'PlayerProfile' });
export type PlayerProfile = z.infer<typeof playerProfileSchema>;
