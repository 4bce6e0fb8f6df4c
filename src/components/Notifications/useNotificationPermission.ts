import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

interface NotificationPermission {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or the system settings once the prompt has been denied. */
  enableNotifications(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications, lifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useFocusEffect(
    useCallback(() => {
      const readStatus = (): void =>
        void notifications.getPermission().then(setStatus);
      readStatus();
      // The user changes the permission in the system settings, outside the app.
      return lifecycle.subscribe(readStatus);
    }, [notifications, lifecycle]),
  );

  const enableNotifications = async (): Promise<void> => {
    if (status === 'denied') {
      await notifications.openSettings();
    } else {
      setStatus(await notifications.requestPermission());
    }
  };

  return { status, enableNotifications };
}
