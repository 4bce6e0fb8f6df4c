import { z } from 'zod';
import { createTextSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import type { User } from '../users/user.entity.js';

const MAX_QUERY_LENGTH = 100;

/** A player's relationship to the viewer. A viewer whom the player has blocked sees `none`. */
export const relationshipSchema = z
  .enum(['self', 'none', 'friend', 'requestSent', 'requestReceived', 'blocked'])
  .meta({ id: 'Relationship' });
export type Relationship = z.infer<typeof relationshipSchema>;

export const relatedPlayerSchema = playerSummarySchema
  .extend({ cityName: z.string(), relationship: relationshipSchema })
  .meta({ id: 'RelatedPlayer' });
export type RelatedPlayer = z.infer<typeof relatedPlayerSchema>;

export const relatedPlayerPageSchema = createPageSchema(
  relatedPlayerSchema,
).meta({ id: 'RelatedPlayerPage' });

export const friendSuggestionSchema = relatedPlayerSchema
  .extend({ leagueName: z.string() })
  .meta({ id: 'FriendSuggestion' });
export type FriendSuggestion = z.infer<typeof friendSuggestionSchema>;

export const playerSearchQuerySchema = z.object({
  query: createTextSchema(1, MAX_QUERY_LENGTH),
});
export type PlayerSearchQuery = z.infer<typeof playerSearchQuerySchema>;

/** `user.city` must be loaded. */
export function toRelatedPlayer(
  user: User,
  relationship: Relationship,
): RelatedPlayer {
  if (!user.city) {
    throw new Error(`user ${user.id} has no loaded city`);
  }
  return { ...toPlayerSummary(user), cityName: user.city.name, relationship };
}
