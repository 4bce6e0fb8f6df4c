import { z } from 'zod';
import { createTextSchema } from '../common/common.schemas.js';
import type { City } from './city.entity.js';

const MAX_QUERY_LENGTH = 100;

export const cityIdSchema = z.int32().positive();

export const citySearchQuerySchema = z.object({
  query: createTextSchema(0, MAX_QUERY_LENGTH),
});
export type CitySearchQuery = z.infer<typeof citySearchQuerySchema>;

export const citySchema = z
  .object({
    id: cityIdSchema,
    name: z.string(),
    region: z.string(),
    country: z.string(),
  })
  .meta({ id: 'City' });
export type CityResponse = z.infer<typeof citySchema>;

export function toCityResponse({
  id,
  name,
  region,
  country,
}: City): CityResponse {
  return { id, name, region, country };
}
