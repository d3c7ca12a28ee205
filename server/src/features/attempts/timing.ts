const LATE_GRACE_SEC = 60;

export interface AttemptTiming {
  timeLimitSec: number | null;
  /** Seconds from the start to the submission's arrival. Null if the attempt was never started. */
  ageSec: number | null;
}

export function isSubmissionLate({ timeLimitSec, ageSec }: AttemptTiming): boolean {
  if (timeLimitSec === null) return false;
  return ageSec === null || ageSec > timeLimitSec + LATE_GRACE_SEC;
}

/** The phone's report, or else the server's own measurement, capped at the time limit. */
export function calculateElapsedSec(
  { timeLimitSec, ageSec }: AttemptTiming,
  reportedSec: number | undefined,
): number | null {
  const elapsedSec = reportedSec ?? ageSec;
  if (elapsedSec === null) return null;
  return Math.min(Math.round(elapsedSec), timeLimitSec ?? Infinity);
}
