import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';

/** A locked phone sends no heartbeat, so a player who only waits would forfeit. */
export function useKeepAwake(isActive: boolean): void {
  const { display } = useServices();

  useEffect(() => {
    if (isActive) {
      return display.keepAwake();
    }
  }, [display, isActive]);
}
