import { api } from '../api/client';
import type { ApiErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { prefetchImages } from '../images';
import { createSerialQueue } from '../serial-queue';
import { Collection } from '../storage/collection';
import { createClock, type QuizClock, readDeviceClocks } from './clock';

type StartedAttempt = Schemas['StartedAttempt'];

export interface AttemptProgress {
  /** The chosen option of each question; null while it is unanswered. */
  answers: (number | null)[];
  questionIndex: number;
}

/**
 * An attempt from its start until the server has stored it. The open attempt and the queued
 * submission are one record, so queueing is a single write that a killed app cannot half finish.
 */
export interface StoredAttempt extends StartedAttempt, AttemptProgress {
  status: 'open' | 'queued' | 'refused';
  /** The phone's wall clock at the start. */
  startedAtMs: number;
  elapsedSec?: number;
  refusalCode?: ApiErrorCode;
}

export const storedAttempts = new Collection<StoredAttempt>('quiz-attempts');
/** Apart from the attempts because a clock is written every second. */
export const storedClocks = new Collection<QuizClock>('quiz-clocks');

/** Starts an attempt on the server and stores it. Returns its id. */
export async function startAttempt(userId: string, quizId: string): Promise<string> {
  const started = await api.post('/quizzes/{id}/start', { path: { id: quizId } });
  const { attemptId, questions, deadlineAt, serverTime } = started;
  const now = readDeviceClocks();
  if (deadlineAt) {
    await storedClocks.put(userId, attemptId, createClock(deadlineAt, serverTime, now));
  }
  await storedAttempts.put(userId, attemptId, {
    ...started,
    status: 'open',
    startedAtMs: now.wallMs,
    answers: questions.map(() => null),
    questionIndex: 0,
  });
  // An image that fails here is requested again when its question is shown.
  prefetchImages(questions.flatMap((question) => question.imageKey ?? [])).catch(() => {});
  return attemptId;
}

/** Changes run one at a time, so an answer and the timer's expiry cannot overwrite each other. */
const runSerially = createSerialQueue();

/** Applies `getChanges` if the attempt is still stored with `expectedStatus`. */
export function updateAttempt(
  userId: string,
  attemptId: string,
  expectedStatus: StoredAttempt['status'],
  getChanges: (attempt: StoredAttempt) => Partial<StoredAttempt>,
): Promise<void> {
  return runSerially(async () => {
    const attempt = await storedAttempts.get(userId, attemptId);
    if (attempt?.status !== expectedStatus) return;
    await storedAttempts.put(userId, attemptId, { ...attempt, ...getChanges(attempt) });
  });
}

export function removeAttempt(userId: string, attemptId: string): Promise<void> {
  return runSerially(async () => {
    await storedAttempts.remove(userId, attemptId);
    await storedClocks.remove(userId, attemptId);
  });
}

export function countAnswered(answers: AttemptProgress['answers']): number {
  return answers.filter((answer) => answer !== null).length;
}
