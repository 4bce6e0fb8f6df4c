import {
  ACTION_RECORD_TYPES,
  type HandView,
  MATCH_END_REASONS,
  type PlayerAction,
  type SeatView,
  STREETS,
} from '@homefelt/domain';
import { z } from 'zod';

// These schemas describe the engine's types to OpenAPI. `satisfies` keeps them in step.

export const playerActionSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['fold', 'check', 'call']) }),
    z.object({ type: z.literal('raise'), raiseTo: z.int32() }),
  ])
  .meta({ id: 'PlayerAction' }) satisfies z.ZodType<PlayerAction>;

const cardsSchema = z.array(z.int32());
const chipsBySeatSchema = z.array(z.int32());

const legalActionsSchema = z.object({
  seatIndex: z.int32(),
  callAmount: z.int32(),
  minRaiseTo: z.int32().nullable(),
  maxRaiseTo: z.int32().nullable(),
});

const actionRecordSchema = z.object({
  seatIndex: z.int32(),
  street: z.enum(STREETS),
  type: z.enum(ACTION_RECORD_TYPES),
  amount: z.int32(),
  isAllIn: z.boolean(),
});

const handResultSchema = z.object({
  winnerSeatIndex: z.int32().nullable(),
  pot: z.int32(),
  isShowdown: z.boolean(),
  runOutCardCount: z.int32(),
});

export const handViewSchema = z
  .object({
    seatIndex: z.int32(),
    buttonSeatIndex: z.int32(),
    smallBlind: z.int32(),
    bigBlind: z.int32(),
    street: z.enum(STREETS),
    holeCards: cardsSchema,
    opponentHoleCards: cardsSchema.nullable(),
    boardCards: cardsSchema,
    startingStacks: chipsBySeatSchema,
    stacks: chipsBySeatSchema,
    bets: chipsBySeatSchema,
    pot: z.int32(),
    actingSeatIndex: z.int32().nullable(),
    legalActions: legalActionsSchema.nullable(),
    actions: z.array(actionRecordSchema),
    result: handResultSchema.nullable(),
  })
  .meta({ id: 'HandView' }) satisfies z.ZodType<HandView>;

export const seatViewSchema = z
  .object({
    clock: z.object({ startedAtMs: z.int(), pausedAtMs: z.int().nullable() }),
    handNumber: z.int32(),
    isOvertimeHand: z.boolean(),
    hand: handViewSchema,
    result: z
      .object({ winnerSeatIndex: z.int32(), reason: z.enum(MATCH_END_REASONS) })
      .nullable(),
  })
  .meta({ id: 'SeatView' }) satisfies z.ZodType<SeatView>;
