import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications } from '../deviceServices';

type NotificationPresses = Pick<
  Notifications,
  'getInitialUrl' | 'subscribeToPress'
>;

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/**
 * Must run before the app registers, because Android delivers background events without it.
 *
 * The press that launches the app is Android's initial notification. On iOS it is an ordinary
 * event, which can arrive before the first subscriber and is kept for it.
 */
export function createNotificationPresses(): NotificationPresses {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | null = null;
  // Android can return a press that was already reported when the app's root mounts again.
  let lastReportedId: string | undefined;

  function handleEvent({ type, detail }: Event): void {
    const url = getUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) {
      return;
    }
    if (listeners.size > 0) {
      lastReportedId = detail.notification?.id;
      listeners.forEach(listener => listener(url));
    } else if (Platform.OS === 'ios') {
      pendingUrl = url;
    }
  }

  function takePendingUrl(): string | null {
    const url = pendingUrl;
    pendingUrl = null;
    return url;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    async getInitialUrl() {
      if (Platform.OS === 'ios') {
        return takePendingUrl();
      }
      const initialPress = await notifee.getInitialNotification();
      if (!initialPress || initialPress.notification.id === lastReportedId) {
        return null;
      }
      lastReportedId = initialPress.notification.id;
      return getUrl(initialPress.notification);
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      const url = takePendingUrl();
      if (url !== null) {
        listener(url);
      }
      return () => listeners.delete(listener);
    },
  };
}
