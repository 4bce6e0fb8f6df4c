import { z } from 'zod';

export const friendEventSchemas = [
  z
    .object({ type: z.literal('friendship.updated') })
    .meta({ id: 'FriendshipUpdatedEvent' }),
] as const;
