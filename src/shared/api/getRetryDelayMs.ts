const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff from one second. */
export function getRetryDelayMs(failureCount: number): number {
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}
