import { z } from 'zod';
import { citySchema, toCityResponse } from '../cities/city.schemas.js';
import { idSchema } from '../common/common.schemas.js';
import { currencySchema, toCurrency } from './currency.schemas.js';
import type { League } from './league.entity.js';

/** What a player may know about a league before joining it. */
export const leagueProfileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    city: citySchema,
    buyIn: z.int(),
    currency: currencySchema,
  })
  .meta({ id: 'LeagueProfile' });
type LeagueProfile = z.infer<typeof leagueProfileSchema>;

/** Requires `league.city` to be loaded. */
export function toLeagueProfile(league: League): LeagueProfile {
  return {
    id: league.id,
    name: league.name,
    city: toCityResponse(league.city),
    buyIn: league.buyIn,
    currency: toCurrency(league),
  };
}
