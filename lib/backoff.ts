const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so a whole class does not retry at the same moment. */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + randomFraction / 2);
}
