const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter spreads the retries of phones that lost the server together. */
export function getBackoffDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}
