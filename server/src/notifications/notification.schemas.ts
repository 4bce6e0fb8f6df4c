import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/paging.js';
import {
  playerSummarySchema,
  toPlayerSummary,
} from '../users/player-summary.js';
import {
  type Notification,
  NOTIFICATION_KINDS,
} from './notification.entity.js';

export const pushPayloadSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    body: z.string(),
    link: z
      .string()
      .describe('The homefelt:// link that the notification opens.'),
  })
  .meta({ id: 'PushPayload' });
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const inboxNotificationSchema = pushPayloadSchema
  .extend({
    kind: z.enum(NOTIFICATION_KINDS),
    actor: playerSummarySchema.nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'InboxNotification' });
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

export const inboxPageSchema = createPageSchema(inboxNotificationSchema).meta({
  id: 'InboxPage',
});

export const inboxSummarySchema = z
  .object({ unreadCount: z.int() })
  .meta({ id: 'InboxSummary' });
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

export function toInboxNotification(
  notification: Notification,
): InboxNotification {
  const { id, kind, title, body, link, actor, isRead, createdAt } =
    notification;
  return {
    id,
    kind,
    title,
    body,
    link,
    actor: actor && toPlayerSummary(actor),
    isRead,
    createdAt: createdAt.toISOString(),
  };
}
