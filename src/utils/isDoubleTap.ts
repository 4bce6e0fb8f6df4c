const DOUBLE_TAP_INTERVAL_MS = 400;

/** Whether a tap now completes a double tap that began at `previousTapTimeMs`. */
export function isDoubleTap(previousTapTimeMs: number): boolean {
  // The phone's clock can move back.
  return Math.abs(Date.now() - previousTapTimeMs) < DOUBLE_TAP_INTERVAL_MS;
}
