import { useEffect, useState } from 'react';

/** The phone's time in epoch milliseconds. Re-renders the caller every `intervalMs`. */
export function usePhoneTime(intervalMs: number): number {
  const [phoneTimeMs, setPhoneTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs;
}
