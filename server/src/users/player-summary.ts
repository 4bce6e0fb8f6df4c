import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import type { User } from './user.entity.js';

export const playerSummarySchema = z
  .object({ id: idSchema, displayName: z.string(), verified: z.boolean() })
  .meta({ id: 'PlayerSummary' });
export type PlayerSummary = z.infer<typeof playerSummarySchema>;

/** `AccessGuard` keeps a user without a profile out of every feature, so features can rely on the name. */
export function toPlayerSummary({
  id,
  displayName,
  verified,
}: Pick<User, 'id' | 'displayName' | 'verified'>): PlayerSummary {
  if (displayName === null) {
    throw new Error(`user ${id} has no displayName`);
  }
  return { id, displayName, verified };
}
