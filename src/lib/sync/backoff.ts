const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay after `failureCount` consecutive failures (1 or more). It doubles from 1 s up
 * to 30 s, and `jitter`, from 0 to 1, shortens it by up to half.
 */
export function getBackoffDelay(failureCount: number, jitter: number): number {
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delay * (1 - jitter / 2);
}
