const FIRST_RETRY_DELAY_MS = 500;
/** Well below the 30 s of silence that forfeit a match. */
const MAX_RETRY_DELAY_MS = 5000;

/** Exponential backoff with jitter, so that phones do not retry in step. */
export function calculateRetryDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return upperBoundMs * (0.5 + Math.random() / 2);
}
