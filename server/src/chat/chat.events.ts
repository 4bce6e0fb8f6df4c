import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';
import { messageSchema } from './chat.schemas.js';

export const chatEventSchemas = [
  z
    .object({ type: z.literal('message.created'), message: messageSchema })
    .meta({ id: 'MessageCreatedEvent' }),
  z
    .object({
      type: z.literal('message.liked'),
      leagueId: idSchema,
      messageId: idSchema,
      userId: idSchema,
      isLiked: z.boolean(),
    })
    .meta({ id: 'MessageLikedEvent' }),
  z
    .object({
      type: z.literal('message.deleted'),
      leagueId: idSchema,
      messageId: idSchema,
    })
    .meta({ id: 'MessageDeletedEvent' }),
] as const;
