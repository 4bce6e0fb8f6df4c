import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `refetch` when the user returns to a screen that stayed mounted, such as a tab. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const hasLostFocusRef = useRef(false);
  const handleReturn = useEffectEvent(refetch);

  useEffect(() => {
    if (!isFocused) {
      hasLostFocusRef.current = true;
    } else if (hasLostFocusRef.current) {
      handleReturn();
    }
  }, [isFocused]);
}
