import { create } from 'zustand';
import { api } from '../api/client';
import { isRefusal } from '../api/errors';
import { invalidateQueryGroups, queryClient } from '../api/query-client';
import type { Schemas } from '../api/types';
import { invalidateOwnCourses } from '../courses/queries';
import { createSerialQueue } from '../serial-queue';
import { getStorageUserId } from '../session/store';
import {
  type AttemptProgress,
  removeAttempt,
  type StoredAttempt,
  storedAttempts,
  storedClocks,
  updateAttempt,
} from './stored-attempts';

/** The server's bound. Only a wall clock that changed by decades could exceed it. */
const MAX_ELAPSED_SEC = 2 ** 31 - 1;

interface QueueState {
  isSending: boolean;
  /** The number of consecutive passes that left a submission unsent. */
  failureCount: number;
  lastResult: Schemas['AttemptResult'] | null;
}

export const submissionQueueStore = create<QueueState>()(() => ({
  isSending: false,
  failureCount: 0,
  lastResult: null,
}));

function calculateElapsedSec(attempt: StoredAttempt, remainingMs: number): number {
  const elapsedMs =
    attempt.timeLimitSec === null
      ? Date.now() - attempt.startedAtMs
      : attempt.timeLimitSec * 1000 - remainingMs;
  return Math.min(Math.max(0, Math.round(elapsedMs / 1000)), MAX_ELAPSED_SEC);
}

/** Closes an open attempt and starts sending it. Without `progress`, its saved answers are sent. */
export async function enqueueSubmission(
  userId: string,
  attemptId: string,
  progress?: AttemptProgress,
): Promise<void> {
  const clock = await storedClocks.get(userId, attemptId);
  await updateAttempt(userId, attemptId, 'open', (attempt) => ({
    ...progress,
    status: 'queued',
    elapsedSec: calculateElapsedSec(attempt, clock?.remainingMs ?? 0),
  }));
  void sendQueuedSubmissions();
}

/** Sends now, without waiting for the backoff, and gives a refused submission another try. */
export async function resendSubmission(userId: string, attemptId: string): Promise<void> {
  await updateAttempt(userId, attemptId, 'refused', () => ({ status: 'queued' }));
  await sendQueuedSubmissions();
}

/** Rejects if the submission should be sent again later. */
async function sendSubmission(userId: string, attempt: StoredAttempt): Promise<void> {
  const { attemptId, answers, elapsedSec } = attempt;
  try {
    const result = await api.post('/quizzes/{id}/attempts', {
      path: { id: attempt.quizId },
      body: { attemptId, answers, elapsedSec },
    });
    queryClient.setQueryData(['attempts', attemptId], result);
    submissionQueueStore.setState({ lastResult: result });
    await removeAttempt(userId, attemptId);
    void invalidateOwnCourses();
    void invalidateQueryGroups('quizzes');
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await updateAttempt(userId, attemptId, 'queued', () => ({
      status: 'refused',
      refusalCode: error.code,
    }));
  }
}

/** Returns whether nothing is left to retry. */
async function sendUserSubmissions(userId: string): Promise<boolean> {
  let isComplete = true;
  for (const attempt of await storedAttempts.list(userId)) {
    // The next request would carry another user's token.
    if (getStorageUserId() !== userId) return true;
    if (attempt.status !== 'queued') continue;
    await sendSubmission(userId, attempt).catch(() => (isComplete = false));
  }
  return isComplete;
}

async function runPass(): Promise<void> {
  submissionQueueStore.setState({ isSending: true });
  const isComplete = await sendUserSubmissions(getStorageUserId()).catch(() => false);
  submissionQueueStore.setState(({ failureCount }) => ({
    isSending: false,
    failureCount: isComplete ? 0 : failureCount + 1,
  }));
}

const runSerially = createSerialQueue();

/** Sends the current user's queue after any pass that is under way. Never rejects. */
export function sendQueuedSubmissions(): Promise<void> {
  return runSerially(runPass);
}
