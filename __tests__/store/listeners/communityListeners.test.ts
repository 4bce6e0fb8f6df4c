import type { PermissionStatus } from '../../../src/services/deviceServices';
import { generatedApi as friendsApi } from '../../../src/store/api/generated/friends';
import { HOUR_MS } from '../../../src/utils/formatTime';
import { scheduleNotification } from '../../../src/utils/scheduledNotifications';
import { createFakeServices } from '../../support/createFakeServices';
import { FakeServer } from '../../support/FakeServer';
import { startTestRuntime } from '../../support/startTestRuntime';

const NOTIFICATION_TEXT = {
  id: 'notification',
  title: 'Game on',
  body: 'Thursday Game has started.',
};
const LINK = 'homefelt://leagues';

async function startRuntime(permission: PermissionStatus) {
  const server = new FakeServer().reply('POST /users/maya/friend-request');
  const services = createFakeServices(server);
  services.notifications.getPermission.mockResolvedValue(permission);
  const { store } = await startTestRuntime(services);
  return { server, services, store };
}

async function publishNotification(server: FakeServer) {
  server.publish({
    type: 'notification.created',
    notification: { ...NOTIFICATION_TEXT, link: LINK },
  });
  await jest.advanceTimersByTimeAsync(0);
}

it('displays a pushed notification', async () => {
  const { server, services } = await startRuntime('granted');

  await publishNotification(server);

  expect(services.notifications.display).toHaveBeenCalledWith({
    ...NOTIFICATION_TEXT,
    url: LINK,
  });
});

it('displays nothing when the permission is denied', async () => {
  const { server, services } = await startRuntime('denied');

  await publishNotification(server);

  expect(services.notifications.display).not.toHaveBeenCalled();
});

it('does not display a notification that the phone has already scheduled', async () => {
  const { server, services } = await startRuntime('granted');
  await scheduleNotification(
    services,
    { ...NOTIFICATION_TEXT, url: LINK },
    Date.now() + HOUR_MS,
  );

  await publishNotification(server);

  expect(services.notifications.display).not.toHaveBeenCalled();
});

it('does not ask for the permission at launch', async () => {
  const { services } = await startRuntime('undetermined');

  await jest.advanceTimersByTimeAsync(0);

  expect(services.notifications.requestPermission).not.toHaveBeenCalled();
});

it.each([
  ['undetermined', 1],
  ['denied', 0],
] as const)(
  'with the permission %s, a friend request shows %i prompts',
  async (permission, expectedCount) => {
    const { services, store } = await startRuntime(permission);

    await store.dispatch(
      friendsApi.endpoints.sendFriendRequest.initiate({ userId: 'maya' }),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
