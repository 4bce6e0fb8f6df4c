import { useEffect, useState } from 'react';

/** From the deal of a flop until its last card shows its face. */
const FLIP_COMPLETION_DELAY_MS = 500;

/** Delays `value`, so that text does not reveal a card that is still turning. Null at first. */
export function useValueAfterFlip<Value>(value: Value): Value | null {
  const [delayedValue, setDelayedValue] = useState<Value | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDelayedValue(value),
      FLIP_COMPLETION_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [value]);

  return delayedValue;
}
