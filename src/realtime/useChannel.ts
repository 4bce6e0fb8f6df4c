import { useEffect } from 'react';
import { useUserRuntime } from '../store/UserRuntimeContext';

/** Receives the events of `channel` while the caller is mounted. Null subscribes to nothing. */
export function useChannel(channel: string | null): void {
  const { realtimeClient } = useUserRuntime();

  useEffect(
    () => (channel === null ? undefined : realtimeClient.subscribe(channel)),
    [realtimeClient, channel],
  );
}
