import { onlineManager } from '@tanstack/react-query';
import { runBackgroundWork } from '@/lib/background-work';
import { calculateRetryDelayMs } from '@/lib/backoff';
import { getDeviceServices } from '@/lib/device/services';
import { storedAttempts, updateAttempt } from '@/lib/quiz/stored-attempts';
import {
  enqueueSubmission,
  resendSubmission,
  sendQueuedSubmissions,
} from '@/lib/quiz/submission-queue';
import { endSession } from '@/lib/session/store';
import { getDatabase } from '@/lib/storage/database';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { signIn } from '../support/users';
import { createResult, mockSubmission, storeOpenAttempt } from './fixtures';

const FIRST_ROUTE = 'POST /quizzes/quiz-1/attempts';
const SECOND_ROUTE = 'POST /quizzes/quiz-2/attempts';

let student;
beforeEach(async () => {
  student = await signIn();
  mockSubmission(student, 'quiz-1');
  mockSubmission(student, 'quiz-2');
});

/** Submits each quiz while offline, and then reconnects without sending. */
async function queueOffline(...quizIds) {
  for (const quizId of quizIds) {
    const attemptId = await storeOpenAttempt(student, { quizId });
    onlineManager.setOnline(false);
    await enqueueSubmission(student.id, attemptId);
    await sendQueuedSubmissions();
    onlineManager.setOnline(true);
  }
}

test('a queued submission is sent once and then removed', async () => {
  await queueOffline('quiz-1');
  await Promise.all([sendQueuedSubmissions(), sendQueuedSubmissions()]);

  expect(getRequests(FIRST_ROUTE)).toMatchObject([
    { body: { attemptId: 'attempt-of-quiz-1', answers: [0, 1, 0] } },
  ]);
  expect(await storedAttempts.list(student.id)).toEqual([]);
});

test('the background task sends the queue', async () => {
  await queueOffline('quiz-1');
  await runBackgroundWork(getDeviceServices());
  expect(getRequests(FIRST_ROUTE)).toHaveLength(1);
});

test('an open attempt is not sent', async () => {
  await storeOpenAttempt(student);
  await sendQueuedSubmissions();
  expect(getRequests(FIRST_ROUTE)).toEqual([]);
});

test.each([
  ['a server error', createErrorReply(500, 'internal_error')],
  ['a rate limit', createErrorReply(429, 'rate_limited')],
  ["a captive portal's page", '<html>Top up your balance</html>'],
])('%s keeps the submission queued and does not block the next', async (_name, reply) => {
  await queueOffline('quiz-1', 'quiz-2');
  mockRoute(FIRST_ROUTE, reply);
  await sendQueuedSubmissions();
  expect(await storedAttempts.list(student.id)).toMatchObject([
    { quizId: 'quiz-1', status: 'queued' },
  ]);
});

test('a refused submission keeps its answers and reason, and does not block the next', async () => {
  await queueOffline('quiz-1', 'quiz-2');
  mockRoute(FIRST_ROUTE, createErrorReply(400, 'answers_invalid'));
  await sendQueuedSubmissions();

  expect(await storedAttempts.list(student.id)).toMatchObject([
    { quizId: 'quiz-1', status: 'refused', refusalCode: 'answers_invalid', answers: [0, 1, 0] },
  ]);
});

test('a refused submission is sent again only on request', async () => {
  await queueOffline('quiz-1');
  mockRoute(FIRST_ROUTE, createErrorReply(404, 'not_found'));
  await sendQueuedSubmissions();
  await sendQueuedSubmissions();
  expect(getRequests(FIRST_ROUTE)).toHaveLength(1);

  mockSubmission(student);
  await resendSubmission(student.id, 'attempt-of-quiz-1');
  expect(await storedAttempts.list(student.id)).toEqual([]);
});

test("a student's queue waits while another user is signed in", async () => {
  await queueOffline('quiz-1');
  await endSession();
  await signIn();
  await sendQueuedSubmissions();
  expect(getRequests(FIRST_ROUTE)).toEqual([]);

  await signIn(student);
  await sendQueuedSubmissions();
  expect(getRequests(FIRST_ROUTE)).toMatchObject([{ token: `token-${student.id}` }]);
});

test('a change of user during a pass stops it and loses nothing', async () => {
  await queueOffline('quiz-1', 'quiz-2');
  mockRoute(FIRST_ROUTE, async () => {
    await signIn();
    return createResult(student);
  });
  await sendQueuedSubmissions();

  expect(getRequests(SECOND_ROUTE)).toEqual([]);
  expect(await storedAttempts.list(student.id)).toMatchObject([
    { status: 'queued' },
    { status: 'queued' },
  ]);
});

test('an expired session keeps the submission queued', async () => {
  await queueOffline('quiz-1');
  mockRoute(FIRST_ROUTE, createErrorReply(401, 'unauthenticated'));
  await sendQueuedSubmissions();
  expect(await storedAttempts.list(student.id)).toMatchObject([{ status: 'queued' }]);
});

test('a failed write while queueing leaves the attempt open with its answers', async () => {
  const attemptId = await storeOpenAttempt(student);
  jest.spyOn(getDatabase(), 'runAsync').mockRejectedValueOnce(new Error('disk is full'));

  await expect(enqueueSubmission(student.id, attemptId)).rejects.toThrow('disk is full');

  expect(await storedAttempts.list(student.id)).toMatchObject([
    { status: 'open', answers: [0, 1, 0] },
  ]);
});

test('an answer that is still being saved when time runs out is submitted', async () => {
  const attemptId = await storeOpenAttempt(student);
  void updateAttempt(student.id, attemptId, 'open', () => ({ answers: [0, 1, 2] }));
  await enqueueSubmission(student.id, attemptId);
  await sendQueuedSubmissions();
  expect(getRequests(FIRST_ROUTE)).toMatchObject([{ body: { answers: [0, 1, 2] } }]);
});

test('an answer chosen after queueing changes nothing', async () => {
  await queueOffline('quiz-1');
  await updateAttempt(student.id, 'attempt-of-quiz-1', 'open', () => ({ answers: [0, 1, 2] }));
  expect(await storedAttempts.list(student.id)).toMatchObject([
    { status: 'queued', answers: [0, 1, 0] },
  ]);
});

test('the retry delay doubles up to a minute', () => {
  const delays = [1, 2, 3, 6, 5000].map((failureCount) => calculateRetryDelayMs(failureCount, 1));
  expect(delays).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});
