import { useEffect, useState } from 'react';
import { selectServerTimeOffsetMs } from '../store/slices/connectionSlice';
import { useAppSelector } from '../store/storeHooks';

/**
 * The server's time in epoch milliseconds, whatever the phone's clock says.
 * Re-renders the caller every `intervalMs`.
 */
export function useServerTime(intervalMs: number): number {
  const offsetMs = useAppSelector(selectServerTimeOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs + offsetMs;
}
