import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** From the deal of a flop until its last card shows its face. */
const FLIP_COMPLETION_DELAY_MS = 500;

/**
 * Delays `value`, so that text does not reveal a card that is still turning. Null at first.
 * Under reduced motion cards do not turn, so there is no delay.
 */
export function useValueAfterFlip<Value>(value: Value): Value | null {
  const isMotionReduced = useReducedMotion();
  const [delayedValue, setDelayedValue] = useState<Value | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDelayedValue(value),
      FLIP_COMPLETION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [value]);

  return isMotionReduced ? value : delayedValue;
}
