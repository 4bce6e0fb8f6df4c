import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';

export const presenceEventSchemas = [
  z
    .object({
      type: z.literal('presence.changed'),
      userId: idSchema,
      isOnline: z.boolean(),
      lastSeenAt: timestampSchema,
    })
    .meta({ id: 'PresenceChangedEvent' }),
] as const;
