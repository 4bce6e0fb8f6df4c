import { useEffect, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { selectSessionWrites } from '../../store/ledger/sessionWrites';
import { useAppSelector } from '../../store/storeHooks';
import { showErrorToast } from '../../utils/toasts';

/** Replaces an entry's success toast when the server refuses it, since its notice may be scrolled away. */
export function useRefusalAlert(sessionId: string): void {
  const { haptics } = useServices();
  const refusalCount = useAppSelector(
    state =>
      selectSessionWrites(state, sessionId).filter(
        write => write.refusalMessage !== null,
      ).length,
  );
  const previousCount = useRef(refusalCount);

  useEffect(() => {
    if (refusalCount > previousCount.current) {
      haptics.trigger('warning');
      showErrorToast('An entry wasn’t saved');
    }
    previousCount.current = refusalCount;
  }, [haptics, refusalCount]);
}
