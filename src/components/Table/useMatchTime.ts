import { createContext, useContext } from 'react';
import { usePhoneTime } from '../../hooks/usePhoneTime';

const TICK_INTERVAL_MS = 250;

/** The time of the match's host, the server or this phone, minus phone time. */
export const MatchTimeOffsetContext = createContext(0);

/** The host's time in epoch milliseconds. Call it only in leaf components: it re-renders on every tick. */
export function useMatchTime(): number {
  return usePhoneTime(TICK_INTERVAL_MS) + useContext(MatchTimeOffsetContext);
}
