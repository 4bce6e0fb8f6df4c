import type { Notifications } from '../../src/services/deviceServices';
import type { PhoneOutput, PhoneStore } from './phoneStore';
import { requestFakePermission } from './requestFakePermission';

type NotificationOutput = Extract<PhoneOutput, { notification: unknown }>;

export function createFakeNotifications(phoneStore: PhoneStore): Notifications {
  function removeNotifications(isRemoved: (id: string) => boolean): void {
    const outputs = phoneStore
      .getState()
      .outputs.filter(
        output =>
          !('notification' in output && isRemoved(output.notification.id)),
      );
    phoneStore.updateState({ outputs });
  }

  function recordNotification(output: NotificationOutput): void {
    if (phoneStore.getState().notificationPermission === 'granted') {
      removeNotifications(id => id === output.notification.id);
      phoneStore.recordOutput(output);
    }
  }

  return {
    getPermission: async () => phoneStore.getState().notificationPermission,
    requestPermission: () =>
      requestFakePermission(phoneStore, 'notificationPermission'),
    openSettings: async () =>
      phoneStore.recordOutput({ kind: 'openedSettings' }),
    display: async notification =>
      recordNotification({ kind: 'notification', notification }),
    schedule: async (notification, timestampMs) =>
      recordNotification({
        kind: 'scheduledNotification',
        notification,
        timestampMs,
      }),
    cancelAll: async () => removeNotifications(() => true),
    getInitialUrl: async () => null,
    subscribeToPress: listener =>
      phoneStore.subscribeToInput('notificationPress', listener),
  };
}
