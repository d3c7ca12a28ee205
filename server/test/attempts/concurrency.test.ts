import { expect, test } from 'vitest';
import { editQuestion } from '../quizzes/support.ts';
import { holdLock, waitUntilBlocked } from '../support/locks.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_RIGHT,
  createClassWithQuiz,
  getBody,
  LAST_WRONG,
  startAttempt,
  submitAttempt,
} from './support.ts';

const server = await startTestServer();

test('parallel submissions of one attempt all get the one stored result', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);

  const results = await Promise.all(
    [ALL_RIGHT, LAST_WRONG, ALL_RIGHT, LAST_WRONG, ALL_RIGHT, LAST_WRONG].map((answers) =>
      submitAttempt(student, quiz, { attemptId, answers }),
    ),
  );

  const storedResult = await getBody(student, `/attempts/${attemptId}`);
  expect(results).toEqual(Array(6).fill(storedResult));
  expect(storedResult.attemptNumber).toBe(1);
});

test('parallel attempts of one student are numbered consecutively', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const attempts = await Promise.all(Array.from({ length: 8 }, () => startAttempt(student, quiz)));

  const results = await Promise.all(
    attempts.map(({ attemptId }) =>
      submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT }),
    ),
  );

  expect(results.map((result) => result.attemptNumber).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('a submission that waits for a key correction is graded with the new key', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  // The correction takes the quiz lock and then stops at this one.
  const releaseLock = await holdLock(server, 'SELECT FROM questions WHERE id = $1 FOR UPDATE', [
    quiz.questions[2].id,
  ]);
  const correction = editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  await waitUntilBlocked(server, 1);
  const submission = submitAttempt(student, quiz, { attemptId, answers: LAST_WRONG });
  await waitUntilBlocked(server, 2);

  await releaseLock();
  await correction;

  expect(await submission).toMatchObject({ score: 10, originalScore: null });
});

test('a key correction that waits for a submission regrades it', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  // The submission takes the quiz lock, reads the old key and then stops at this one.
  const releaseLock = await holdLock(server, 'SELECT FROM attempts WHERE id = $1 FOR UPDATE', [
    attemptId,
  ]);
  const submission = submitAttempt(student, quiz, { attemptId, answers: LAST_WRONG });
  await waitUntilBlocked(server, 1);
  const correction = editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  await waitUntilBlocked(server, 2);

  await releaseLock();
  await Promise.all([submission, correction]);

  const result = await getBody(student, `/attempts/${attemptId}`);
  expect(result).toMatchObject({ score: 10, percentage: 100, originalScore: 5 });
});
