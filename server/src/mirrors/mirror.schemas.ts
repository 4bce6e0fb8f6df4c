import { MIRROR_TIERS, SITUATION_KEYS } from '@homefelt/domain';
import { z } from 'zod';
import { playerSummarySchema } from '../users/player-summary.js';

const tierSchema = z.enum(MIRROR_TIERS).meta({ id: 'MirrorTier' });

export const situationKeySchema = z
  .enum(SITUATION_KEYS)
  .meta({ id: 'SituationKey' });

const situationStatsSchema = z
  .object({
    countsByDecile: z
      .object({ fold: z.int32(), call: z.int32(), raise: z.int32() })
      .array(),
    raisePotPercentSum: z.int(),
  })
  .meta({ id: 'SituationStats' });

export const ownMirrorSchema = z
  .object({
    tier: tierSchema,
    handsTrained: z.int32(),
    situations: z.partialRecord(situationKeySchema, situationStatsSchema),
  })
  .meta({ id: 'OwnMirror' });
export type OwnMirror = z.infer<typeof ownMirrorSchema>;

export const friendMirrorSchema = z
  .object({
    owner: playerSummarySchema,
    tier: tierSchema,
    handsTrained: z.int32(),
  })
  .meta({ id: 'FriendMirror' });
export type FriendMirror = z.infer<typeof friendMirrorSchema>;
