import { focusManager, onlineManager } from '@tanstack/react-query';
import { api } from '../api/client';
import { subscribeToResume } from '../connectivity';
import {
  advanceClock,
  advanceClockAfterPause,
  createClock,
  hasWallClockJumped,
  type QuizClock,
  readDeviceClocks,
  restoreClock,
  synchronizeClock,
} from './clock';

const SERVER_TIME_TIMEOUT_MS = 4000;

interface AttemptTimerOptions {
  clock: QuizClock;
  deadlineAt: string;
  /** Runs on each whole second in the foreground, also after the time left has reached zero. */
  onTick(clock: QuizClock): void;
  /** The time left is unknown until the next tick. */
  onUncertain(): void;
}

async function fetchServerTime(): Promise<string | undefined> {
  if (!onlineManager.isOnline()) return undefined;
  const health = await api.get('/health', { timeoutMs: SERVER_TIME_TIMEOUT_MS }).catch(() => null);
  return health?.serverTime;
}

/** Drives one attempt's clock through sleep, relaunch and reconnection. Returns its stop function. */
export function startAttemptTimer(options: AttemptTimerOptions): () => void {
  let clock = restoreClock(options.clock, readDeviceClocks());
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  // Identifies the latest resume or pause, so that an older request's reply is ignored.
  let generation = 0;

  function runTick(): void {
    clearTimeout(tickTimer);
    clock = advanceClock(clock, readDeviceClocks());
    tickTimer = setTimeout(runTick, Math.ceil(clock.remainingMs % 1000) || 1000);
    options.onTick(clock);
  }

  function pauseTimer(): void {
    generation += 1;
    clearTimeout(tickTimer);
  }

  async function resumeTimer(): Promise<void> {
    pauseTimer();
    if (!focusManager.isFocused()) return;
    const currentGeneration = generation;

    // A jump is either sleep or a changed clock. Time once taken is never given back, so the server
    // gets the chance to tell them apart first.
    const isUncertain = hasWallClockJumped(clock, readDeviceClocks());
    if (isUncertain) {
      options.onUncertain();
    } else {
      clock = advanceClockAfterPause(clock, readDeviceClocks());
      runTick();
    }

    const serverTime = await fetchServerTime();
    if (generation !== currentGeneration) return;
    const now = readDeviceClocks();
    if (serverTime) {
      clock = synchronizeClock(clock, createClock(options.deadlineAt, serverTime, now));
    } else if (isUncertain) {
      clock = advanceClockAfterPause(clock, now);
    }
    runTick();
  }

  const unsubscribeResume = subscribeToResume(() => void resumeTimer());
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused || pauseTimer());
  void resumeTimer();

  return () => {
    unsubscribeResume();
    unsubscribeFocus();
    pauseTimer();
  };
}
