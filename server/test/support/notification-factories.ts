import type { InboxNotification } from '../../src/notifications/notification.schemas.js';
import {
  type NotificationContent,
  NotificationsService,
} from '../../src/notifications/notifications.service.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './user-factories.js';

export function sendTestNotification(
  { app, manager }: TestServer,
  user: TestUser,
  fields: Partial<NotificationContent> = {},
): Promise<void> {
  return app.get(NotificationsService).notify(manager, [user.id], {
    kind: 'sessionStarted',
    title: 'Game on',
    body: 'Thursday Game has started.',
    link: 'homefelt://leagues',
    ...fields,
  });
}

export async function listInbox(user: TestUser): Promise<InboxNotification[]> {
  const { body } = await user.api.get('/notifications').expect(200);
  return body.items;
}
