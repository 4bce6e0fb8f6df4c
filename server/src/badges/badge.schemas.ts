import { z } from 'zod';
import { timestampSchema } from '../common/common.schemas.js';
import {
  BADGE_CODES,
  BADGE_DEFINITIONS,
  type BadgeCode,
} from './badge-definitions.js';

export const badgeSummarySchema = z
  .object({
    code: z.enum(BADGE_CODES).meta({ id: 'BadgeCode' }),
    name: z.string(),
    description: z.string(),
  })
  .meta({ id: 'BadgeSummary' });
export type BadgeSummary = z.infer<typeof badgeSummarySchema>;

export const playerBadgeSchema = badgeSummarySchema
  .extend({
    earnedAt: timestampSchema.nullable(),
    progress: z.int32(),
    target: z.int32(),
  })
  .meta({ id: 'PlayerBadge' });
export type PlayerBadge = z.infer<typeof playerBadgeSchema>;

export function toBadgeSummary(code: BadgeCode): BadgeSummary {
  const { name, description } = BADGE_DEFINITIONS[code];
  return { code, name, description };
}
