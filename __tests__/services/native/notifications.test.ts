import notifee, {
  AuthorizationStatus,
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
});
