import type {
  DeviceServices,
  KeyValueStorage,
  LocalNotification,
} from '../services/deviceServices';

const STORAGE_KEY = 'scheduledNotificationIds';
const MAX_STORED_ID_COUNT = 5;

async function loadScheduledIds(storage: KeyValueStorage): Promise<string[]> {
  const text = await storage.getItem(STORAGE_KEY);
  return text ? text.split(',') : [];
}

/** Schedules `notification` and records its `id`, so that a push with the same `id` is not displayed too. */
export async function scheduleNotification(
  { notifications, storage }: DeviceServices,
  notification: LocalNotification,
  timestampMs: number,
): Promise<void> {
  const isGranted = (await notifications.getPermission()) === 'granted';
  if (!isGranted || timestampMs <= Date.now()) {
    return;
  }
  await notifications.schedule(notification, timestampMs);

  const ids = new Set([notification.id, ...(await loadScheduledIds(storage))]);
  await storage.setItem(
    STORAGE_KEY,
    [...ids].slice(0, MAX_STORED_ID_COUNT).join(','),
  );
}

export async function isNotificationScheduled(
  storage: KeyValueStorage,
  id: string,
): Promise<boolean> {
  return (await loadScheduledIds(storage)).includes(id);
}
