import { selectIsOffline } from '../store/slices/connectionSlice';
import { useAppSelector } from '../store/storeHooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
