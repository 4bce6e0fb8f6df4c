import { z } from 'zod';
import { pushPayloadSchema } from './notification.schemas.js';

export const notificationEventSchemas = [
  z
    .object({
      type: z.literal('notification.created'),
      notification: pushPayloadSchema,
    })
    .meta({ id: 'NotificationCreatedEvent' }),
] as const;
