import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import { type Challenge, CHALLENGE_STATUSES } from './challenge.entity.js';

export const challengeRequestSchema = z
  .object({ id: idSchema, opponentId: idSchema })
  .meta({ id: 'ChallengeRequest' });
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export const challengeSchema = z
  .object({
    id: idSchema,
    status: z.enum(CHALLENGE_STATUSES),
    challenger: playerSummarySchema,
    opponent: playerSummarySchema,
    expiresAt: timestampSchema,
    matchId: idSchema
      .nullable()
      .describe('Set once the challenge is accepted.'),
    serverTime: timestampSchema,
  })
  .meta({ id: 'Challenge' });
export type ChallengeResponse = z.infer<typeof challengeSchema>;

export function toChallengeResponse(
  challenge: Challenge,
  now: Date,
): ChallengeResponse {
  return {
    id: challenge.id,
    status: challenge.status,
    challenger: toPlayerSummary(challenge.challenger),
    opponent: toPlayerSummary(challenge.opponent),
    expiresAt: challenge.expiresAt.toISOString(),
    matchId: challenge.matchId,
    serverTime: now.toISOString(),
  };
}
