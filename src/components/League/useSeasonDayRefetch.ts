import { useEffect, useEffectEvent } from 'react';
import { selectServerTimeOffsetMs } from '../../store/slices/connectionSlice';
import { useUserRuntime } from '../../store/UserRuntimeContext';
import { MINUTE_MS } from '../../utils/formatTime';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/**
 * Calls `refetch` within a minute after each quarter hour of the server's clock.
 * No event marks a season's new day, and midnight is on a quarter hour in every
 * time zone, so the phone needs no data about the league's zone.
 */
export function useSeasonDayRefetch(refetch: () => unknown): void {
  const { store } = useUserRuntime();
  const handleQuarterHour = useEffectEvent(refetch);

  // `useServerTime` would re-render the calling screen on each tick.
  useEffect(() => {
    const getQuarterHourIndex = (): number => {
      const offsetMs = selectServerTimeOffsetMs(store.getState());
      return Math.floor((Date.now() + offsetMs) / QUARTER_HOUR_MS);
    };

    let previousIndex = getQuarterHourIndex();
    const timer = setInterval(() => {
      const index = getQuarterHourIndex();
      if (index !== previousIndex) {
        previousIndex = index;
        handleQuarterHour();
      }
    }, MINUTE_MS);
    return () => clearInterval(timer);
  }, [store]);
}
