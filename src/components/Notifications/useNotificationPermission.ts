import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { PermissionStatus } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

interface NotificationPermission {
  /** False until the phone has answered. */
  isOff: boolean;
  /** Shows the system prompt, or the system settings once the prompt has been answered. */
  changePermission(): Promise<void>;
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

  const changePermission = async (): Promise<void> => {
    // iOS lists no notification setting for an app that has not prompted yet.
    if (status === 'undetermined') {
      setStatus(await notifications.requestPermission());
    } else {
      await notifications.openSettings();
    }
  };

  return { isOff: status !== null && status !== 'granted', changePermission };
}
