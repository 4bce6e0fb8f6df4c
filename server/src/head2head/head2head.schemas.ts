import { z } from 'zod';
import { timestampSchema } from '../common/common.schemas.js';
import { playerSummarySchema } from '../users/player-summary.js';

const winLossRecordSchema = z
  .object({ winCount: z.int32(), lossCount: z.int32() })
  .meta({ id: 'WinLossRecord' });
export type WinLossRecord = z.infer<typeof winLossRecordSchema>;

export const friendRecordSchema = z
  .object({
    friend: playerSummarySchema,
    isOnline: z.boolean(),
    lastSeenAt: timestampSchema.nullable(),
    isInMatch: z.boolean(),
    real: winLossRecordSchema,
    mirror: winLossRecordSchema,
  })
  .meta({ id: 'FriendRecord' });
export type FriendRecord = z.infer<typeof friendRecordSchema>;
