import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 1000;

/** True once `isPending` has stayed true for `SPINNER_DELAY_MS`. */
export function useIsSlow(isPending: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [isPending]);

  return isPending && hasDelayElapsed;
}
