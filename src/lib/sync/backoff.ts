const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/**
 * Doubles with each of `failureCount` consecutive failures. The random part keeps devices from
 * retrying together after an outage.
 */
export function calculateRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}
