import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../../theme/colors';
import type {
  KeyValueStorage,
  LocalNotification,
  Notifications,
  PermissionStatus,
} from '../deviceServices';
import { createNotificationPresses } from './notificationPresses';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'League activity',
  description: 'Game nights, requests, badges and your daily rundown',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android renders a title or body as HTML, and names in it are user input. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function buildNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Promise<Notification> {
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { url },
    android: {
      // Resolves to an empty id on iOS, and changes nothing if the channel exists.
      channelId: await notifee.createChannel(ANDROID_CHANNEL),
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  async function getPermission(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      return 'granted';
    }
    // Android also reports DENIED before the first request.
    const wasRequested =
      Platform.OS !== 'android' ||
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  return {
    ...createNotificationPresses(),
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },

    openSettings() {
      return Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings();
    },

    async display(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },

    async schedule(notification, timestampMs) {
      // Without `alarmManager` the trigger is inexact and needs no alarm permission.
      await notifee.createTriggerNotification(
        await buildNotification(notification),
        { type: TriggerType.TIMESTAMP, timestamp: timestampMs },
      );
    },

    cancelAll() {
      return notifee.cancelAllNotifications();
    },
  };
}
