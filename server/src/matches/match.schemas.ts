import { getOpponentSeatIndex, getSeatView } from '@homefelt/domain';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import type { HostedMatch } from './hosted-match.js';
import { playerActionSchema, seatViewSchema } from './seat-view.schemas.js';
import { isMirrorTurn, OUTCOME_REASONS } from './table-state.js';

export const mirrorMatchRequestSchema = z
  .object({ id: idSchema, ownerId: idSchema })
  .meta({ id: 'MirrorMatchRequest' });
export type MirrorMatchRequest = z.infer<typeof mirrorMatchRequestSchema>;

export const matchActionRequestSchema = z
  .object({
    handNumber: z.int32().positive(),
    actionIndex: z
      .int32()
      .nonnegative()
      .describe('The number of earlier actions in the hand.'),
    action: playerActionSchema,
  })
  .meta({ id: 'MatchActionRequest' });
export type MatchActionRequest = z.infer<typeof matchActionRequestSchema>;

export const currentMatchSchema = z
  .object({ matchId: idSchema.nullable() })
  .meta({ id: 'CurrentMatch' });
export type CurrentMatch = z.infer<typeof currentMatchSchema>;

const matchOutcomeSchema = z
  .object({
    winnerSeatIndex: z.int32().nullable(),
    reason: z.enum(OUTCOME_REASONS),
  })
  .meta({ id: 'MatchOutcome' });

export const liveMatchSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['challenge', 'mirror']),
    revision: z.int32(),
    serverTime: timestampSchema,
    opponent: playerSummarySchema,
    view: seatViewSchema,
    turnDeadlineAt: timestampSchema.nullable(),
    opponentForfeitsAt: timestampSchema
      .nullable()
      .describe('Set while the opponent is disconnected.'),
    outcome: matchOutcomeSchema.nullable(),
  })
  .meta({ id: 'LiveMatch' });
export type LiveMatch = z.infer<typeof liveMatchSchema>;

function toTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** What the player in `seatIndex` may know about `match`. */
export function toLiveMatch(
  match: HostedMatch,
  seatIndex: number,
  now: Date,
): LiveMatch {
  const { engineState, stepEndsAtMs, forfeitTimesMs, outcome } =
    match.tableState;
  const opponentSeatIndex = getOpponentSeatIndex(seatIndex);
  const isPlayerTurn =
    engineState.hand.actingSeatIndex !== null &&
    !isMirrorTurn(match.tableState);
  return {
    id: match.id,
    kind: match.kind,
    revision: match.revision,
    serverTime: now.toISOString(),
    opponent: toPlayerSummary(
      [match.player1, match.player2][opponentSeatIndex],
    ),
    view: getSeatView(engineState, seatIndex),
    turnDeadlineAt: isPlayerTurn ? toTimestamp(stepEndsAtMs) : null,
    opponentForfeitsAt: outcome
      ? null
      : toTimestamp(forfeitTimesMs[opponentSeatIndex]),
    outcome,
  };
}
