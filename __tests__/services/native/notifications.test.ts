import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { Linking, Platform } from 'react-native';
import type { Notifications } from '../../../src/services/deviceServices';
import { createNotifications } from '../../../src/services/native/notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = {
  id: 'rundown',
  title: 'Game on',
  body: 'Take a seat.',
  url: 'homefelt://feed',
};
const PRESS = {
  notification: { data: { url: NOTIFICATION.url } },
  pressAction: { id: 'default' },
};
const PRESS_EVENT = { type: EventType.PRESS, detail: PRESS };

const mockNotifee = jest.mocked(notifee);
const storage = createAsyncStorage('test');

async function createTestNotifications(
  platform: 'android' | 'ios',
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
): Promise<Notifications> {
  jest.replaceProperty(Platform, 'OS', platform);
  const settings = await notifee.getNotificationSettings();
  mockNotifee.getNotificationSettings.mockResolvedValue({
    ...settings,
    authorizationStatus,
  });
  return createNotifications(storage);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.clear();
});

describe('native notification permission', () => {
  it.each([
    ['ios', AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    ['ios', AuthorizationStatus.DENIED, 'denied'],
    ['ios', AuthorizationStatus.PROVISIONAL, 'granted'],
    ['android', AuthorizationStatus.DENIED, 'undetermined'],
    ['android', AuthorizationStatus.AUTHORIZED, 'granted'],
  ] as const)(
    'on %s reads status %i before any request as %s',
    async (platform, status, expectedPermission) => {
      const notifications = await createTestNotifications(platform, status);

      expect(await notifications.getPermission()).toBe(expectedPermission);
    },
  );

  it('remembers a denied request on Android across restarts', async () => {
    const notifications = await createTestNotifications(
      'android',
      AuthorizationStatus.DENIED,
    );

    await notifications.requestPermission();

    expect(await createNotifications(storage).getPermission()).toBe('denied');
  });

  it('opens the app settings on iOS, where Notifee opens nothing', async () => {
    const notifications = await createTestNotifications('ios');

    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('native notification display', () => {
  it('displays nothing when the permission is denied', async () => {
    const notifications = await createTestNotifications(
      'ios',
      AuthorizationStatus.DENIED,
    );

    await notifications.display(NOTIFICATION);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('escapes markup on Android', async () => {
    const notifications = await createTestNotifications('android');

    await notifications.display({ ...NOTIFICATION, body: '<Ace> & Co' });

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ body: '&lt;Ace> &amp; Co' }),
    );
  });

  it('schedules an inexact trigger under the given id', async () => {
    const notifications = await createTestNotifications('android');
    const timestamp = Date.now() + 3_600_000;

    await notifications.schedule(NOTIFICATION, timestamp);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'rundown' }),
      { type: TriggerType.TIMESTAMP, timestamp },
    );
  });

  it('schedules nothing for a time that has passed', async () => {
    const notifications = await createTestNotifications('android');

    await notifications.schedule(NOTIFICATION, Date.now() - 1);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('native notification presses', () => {
  it.each([
    [NOTIFICATION.url, PRESS],
    [null, null],
  ])('has the initial URL %p on Android', async (expectedUrl, initialPress) => {
    const notifications = await createTestNotifications('android');
    mockNotifee.getInitialNotification.mockResolvedValue(initialPress);

    expect(await notifications.getInitialUrl()).toBe(expectedUrl);
  });

  it('reports a press that arrives in the background', async () => {
    const listener = jest.fn();
    (await createTestNotifications('android')).subscribeToPress(listener);
    const [[emitBackgroundEvent]] = mockNotifee.onBackgroundEvent.mock.calls;

    await emitBackgroundEvent(PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(NOTIFICATION.url);
  });

  it('keeps the press that launched the app on iOS for the first subscriber', async () => {
    const listener = jest.fn();
    const notifications = await createTestNotifications('ios');
    const [[emitForegroundEvent]] = mockNotifee.onForegroundEvent.mock.calls;
    emitForegroundEvent(PRESS_EVENT);

    notifications.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledWith(NOTIFICATION.url);
  });

  it('ignores a dismissal', async () => {
    const listener = jest.fn();
    (await createTestNotifications('ios')).subscribeToPress(listener);
    const [[emitForegroundEvent]] = mockNotifee.onForegroundEvent.mock.calls;

    emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});
