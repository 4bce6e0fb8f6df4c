import { useEffect, useState } from 'react';
import type { DeviceServices } from '../services/deviceServices';

export interface PendingLink {
  url: string | null;
  setUrl(url: string | null): void;
}

/**
 * The latest link from outside the app that has not been opened yet. It is
 * held above the navigators, so a link received while signed out survives sign-in.
 */
export function usePendingLink({
  deepLinks,
  notifications,
}: DeviceServices): PendingLink {
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    for (const source of [deepLinks, notifications]) {
      source
        .getInitialUrl()
        .then(initialUrl => initialUrl && setUrl(initialUrl));
    }
    const subscriptions = [
      deepLinks.subscribe(setUrl),
      notifications.subscribeToPress(setUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [deepLinks, notifications]);

  return { url, setUrl };
}
