import { MAX_BAD_BEAT_LENGTH } from '@homefelt/domain';
import { z } from 'zod';
import { badgeSummarySchema } from '../badges/badge.schemas.js';
import {
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import { currencySchema } from '../leagues/currency.schemas.js';
import { type Session, SESSION_STATUSES } from '../sessions/session.entity.js';
import { playerSummarySchema } from '../users/player-summary.js';

export const sessionLinkSchema = z
  .object({
    id: idSchema,
    status: z.enum(SESSION_STATUSES),
    localDate: z.iso.date(),
    leagueName: z.string(),
  })
  .meta({ id: 'SessionLink' });
export type SessionLink = z.infer<typeof sessionLinkSchema>;

/** Requires `session.league` to be loaded. */
export function toSessionLink({
  id,
  status,
  localDate,
  league,
}: Session): SessionLink {
  return { id, status, localDate, leagueName: league.name };
}

const postHeaderSchema = z.object({
  id: idSchema,
  author: playerSummarySchema,
  isOwn: z.boolean(),
  session: sessionLinkSchema
    .nullable()
    .describe("Null for a viewer outside the session's league."),
  createdAt: timestampSchema,
});
export type PostHeader = z.infer<typeof postHeaderSchema>;

const badBeatPostSchema = postHeaderSchema
  .extend({ kind: z.literal('badBeat'), body: z.string() })
  .meta({ id: 'BadBeatPost' });

const bigWinPostSchema = postHeaderSchema
  .extend({
    kind: z.literal('bigWin'),
    net: z.int(),
    currency: currencySchema,
    buyInMultiple: z.number(),
    hours: z.number().nullable(),
  })
  .meta({ id: 'BigWinPost' });

const achievementPostSchema = postHeaderSchema
  .extend({ kind: z.literal('achievement'), badge: badgeSummarySchema })
  .meta({ id: 'AchievementPost' });

const recapPostSchema = postHeaderSchema
  .extend({
    kind: z.literal('recap'),
    playerCount: z.int(),
    durationMs: z.int().nullable(),
    dinnerWinnerNames: z
      .array(z.string())
      .describe("Empty for a viewer outside the session's league."),
    authorResult: z
      .object({ net: z.int().nullable(), currency: currencySchema.nullable() })
      .nullable()
      .describe(
        'Null if the author did not play. Its fields are null if hidden.',
      ),
  })
  .meta({ id: 'RecapPost' });

const feedItemSchema = z
  .discriminatedUnion('kind', [
    badBeatPostSchema,
    bigWinPostSchema,
    achievementPostSchema,
    recapPostSchema,
  ])
  .meta({ id: 'FeedItem' });
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedPageSchema = createPageSchema(feedItemSchema).meta({
  id: 'FeedPage',
});

export const createBadBeatRequestSchema = z
  .object({
    id: idSchema,
    body: createTextSchema(1, MAX_BAD_BEAT_LENGTH),
    sessionId: idSchema.optional(),
  })
  .meta({ id: 'CreateBadBeatRequest' });
export type CreateBadBeatRequest = z.infer<typeof createBadBeatRequestSchema>;

export const recapPostStateSchema = z
  .object({ isPosted: z.boolean() })
  .meta({ id: 'RecapPostState' });
export type RecapPostState = z.infer<typeof recapPostStateSchema>;
