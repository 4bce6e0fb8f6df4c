import { describe, expect, it, vi } from 'vitest';
import { FakePushGateway } from '../../dev/fake-push-gateway.js';
import {
  listInbox,
  sendTestNotification,
} from '../support/notification-factories.js';
import { startTestServer } from '../support/test-server.js';
import { createTestUser } from '../support/user-factories.js';

const pushGateway = new FakePushGateway();
const server = await startTestServer({
  pushGateway,
  config: { logLevel: 'fatal' },
});

it('pushes the notification that it stores', async () => {
  const user = await createTestUser(server);

  await sendTestNotification(server, user);

  const [{ id, title, body, link }] = await listInbox(user);
  expect(pushGateway.listPayloads(user.id)).toEqual([
    { id, title, body, link },
  ]);
});

it('stores the notification when the gateway fails', async () => {
  const user = await createTestUser(server);
  vi.spyOn(pushGateway, 'send').mockRejectedValueOnce(new Error('unreachable'));

  await sendTestNotification(server, user);

  expect(await listInbox(user)).toHaveLength(1);
});

describe('in a transaction', () => {
  it('pushes only after the outermost commit', async () => {
    const user = await createTestUser(server);

    const payloadsBeforeCommit = await server.manager.transaction(
      async outerManager => {
        await outerManager.transaction(manager =>
          sendTestNotification({ ...server, manager }, user),
        );
        return pushGateway.listPayloads(user.id);
      },
    );

    expect(payloadsBeforeCommit).toEqual([]);
    expect(pushGateway.listPayloads(user.id)).toHaveLength(1);
  });

  it('neither stores nor pushes after a rollback', async () => {
    const user = await createTestUser(server);

    const transaction = server.manager.transaction(async manager => {
      await sendTestNotification({ ...server, manager }, user);
      throw new Error('rollback');
    });

    await expect(transaction).rejects.toThrow('rollback');
    expect(await listInbox(user)).toEqual([]);
    expect(pushGateway.listPayloads(user.id)).toEqual([]);
  });
});
