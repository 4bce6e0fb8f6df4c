import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';

export const friendEventSchemas = [
  z
    .object({ type: z.literal('friendship.updated'), userId: idSchema })
    .meta({ id: 'FriendshipUpdatedEvent' }),
] as const;
