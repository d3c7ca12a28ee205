/**
 * The time left in an attempt. No clock on a phone is enough alone: the monotonic clock stops during
 * sleep and restarts with the app, and the wall clock can be set to anything. So the time left
 * starts from the server's figure and is reduced only by differences between two readings.
 */
export interface QuizClock extends ClockReading {
  /** The time that was left at this reading. */
  remainingMs: number;
}

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

const MAX_CLOCK_DRIFT_MS = 2000;

export function readDeviceClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

function subtractElapsed(clock: QuizClock, now: ClockReading, elapsedMs: number): QuizClock {
  return { ...now, remainingMs: Math.max(0, clock.remainingMs - Math.max(0, elapsedMs)) };
}

export function createClock(deadlineAt: string, serverTime: string, now: ClockReading): QuizClock {
  return { ...now, remainingMs: Math.max(0, Date.parse(deadlineAt) - Date.parse(serverTime)) };
}

/** Adopts a stored clock, whose monotonic reading may belong to an earlier process. */
export function restoreClock(clock: QuizClock, now: ClockReading): QuizClock {
  return { ...clock, monotonicMs: now.monotonicMs };
}

/** For time in the foreground. A change of the wall clock has no effect. */
export function advanceClock(clock: QuizClock, now: ClockReading): QuizClock {
  return subtractElapsed(clock, now, now.monotonicMs - clock.monotonicMs);
}

/** Whether the phone slept, the app was closed, or the wall clock was set forward. */
export function hasWallClockJumped(clock: QuizClock, now: ClockReading): boolean {
  return now.wallMs - clock.wallMs > now.monotonicMs - clock.monotonicMs + MAX_CLOCK_DRIFT_MS;
}

/** For time away when the server cannot be asked: counts whichever clock measured more. */
export function advanceClockAfterPause(clock: QuizClock, now: ClockReading): QuizClock {
  const elapsedMs = Math.max(now.wallMs - clock.wallMs, now.monotonicMs - clock.monotonicMs);
  return subtractElapsed(clock, now, elapsedMs);
}

/** Takes the server's figure, unless that would increase the time left. */
export function synchronizeClock(clock: QuizClock, serverClock: QuizClock): QuizClock {
  const localClock = advanceClock(clock, serverClock);
  return serverClock.remainingMs < localClock.remainingMs ? serverClock : localClock;
}
