import { selectServerTimeOffsetMs } from '../store/slices/connectionSlice';
import { useAppSelector } from '../store/storeHooks';
import { usePhoneTime } from './usePhoneTime';

/**
 * The server's time in epoch milliseconds, whatever the phone's clock says.
 * Re-renders the caller every `intervalMs`.
 */
export function useServerTime(intervalMs: number): number {
  return usePhoneTime(intervalMs) + useAppSelector(selectServerTimeOffsetMs);
}
