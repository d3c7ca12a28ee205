import { msg } from '@lingui/core/macro';
import { create } from 'zustand';
import { isolateText } from '../format/bidi';
import { i18n } from '../i18n';
import { createSerialQueue } from '../serial-queue';
import { showToast } from '../toast';
import { startAttemptTimer } from './attempt-timer';
import type { QuizClock } from './clock';
import { type StoredAttempt, storedAttempts, storedClocks } from './stored-attempts';
import { enqueueSubmission } from './submission-queue';

/** The seconds left, by attempt id. Undefined while they are being worked out. */
export const timeLeftStore = create<Record<string, number | undefined>>()(() => ({}));

async function handleTick(userId: string, attempt: StoredAttempt, clock: QuizClock): Promise<void> {
  const { attemptId } = attempt;
  timeLeftStore.setState({ [attemptId]: Math.ceil(clock.remainingMs / 1000) });
  // Saved on each tick, so killing the app and setting the clock back regains no time.
  await storedClocks.put(userId, attemptId, clock);
  if (clock.remainingMs > 0) return;

  const quizTitle = isolateText(attempt.quizTitle);
  showToast(i18n.t(msg`Time is up for ${quizTitle}.`), 'danger');
  await enqueueSubmission(userId, attemptId);
}

/**
 * Runs a timer for each of the user's open timed attempts, whatever screen is shown, and submits
 * an attempt when its time is up. Returns the function that stops them.
 */
export function watchDeadlines(userId: string): () => void {
  const stopFunctions = new Map<string, () => void>();
  const runSerially = createSerialQueue();
  let isStopped = false;

  async function startTimer(attempt: StoredAttempt): Promise<void> {
    const { attemptId, deadlineAt } = attempt;
    if (!deadlineAt || stopFunctions.has(attemptId)) return;
    const clock = await storedClocks.get(userId, attemptId);
    if (!clock || isStopped) return;
    const stopTimer = startAttemptTimer({
      clock,
      deadlineAt,
      // The next tick repeats a write that failed.
      onTick: (currentClock) => void handleTick(userId, attempt, currentClock).catch(() => {}),
      onUncertain: () => timeLeftStore.setState({ [attemptId]: undefined }),
    });
    stopFunctions.set(attemptId, stopTimer);
  }

  function stopTimersExcept(attempts: StoredAttempt[]): void {
    for (const [attemptId, stopTimer] of stopFunctions) {
      if (attempts.some((attempt) => attempt.attemptId === attemptId)) continue;
      stopTimer();
      stopFunctions.delete(attemptId);
    }
  }

  async function updateTimers(): Promise<void> {
    const attempts = await storedAttempts.list(userId);
    const openAttempts = attempts.filter((attempt) => attempt.status === 'open');
    stopTimersExcept(openAttempts);
    await Promise.all(openAttempts.map(startTimer));
  }

  function scheduleUpdate(): void {
    void runSerially(updateTimers);
  }

  const unsubscribe = storedAttempts.subscribe(scheduleUpdate);
  scheduleUpdate();

  return () => {
    isStopped = true;
    unsubscribe();
    stopTimersExcept([]);
  };
}
