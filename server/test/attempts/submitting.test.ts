import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { editQuiz } from '../quizzes/support.ts';
import { addDevice, createQuiz, createStudent, enrollStudent } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_RIGHT,
  ALL_WRONG,
  createClassWithQuiz,
  createQuestions,
  getBody,
  LAST_WRONG,
  sendSubmission,
  startAttempt,
  submitAttempt,
  takeQuiz,
} from './support.ts';

const server = await startTestServer();

async function startAttemptInPast(student, quiz, ageSec) {
  const { attemptId } = await startAttempt(student, quiz);
  await server.query(
    "UPDATE attempts SET started_at = started_at - $2 * interval '1 second' WHERE id = $1",
    [attemptId, ageSec],
  );
  return attemptId;
}

test('two right answers worth 2 and 3, and a wrong one worth 5, score 5/10', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, LAST_WRONG);

  expect(result).toMatchObject({
    score: 5,
    maxScore: 10,
    percentage: 50,
    correctIndexes: [0, 1, 2],
  });
  expect(result.questions[2]).toMatchObject({
    chosenIndex: 0,
    correctIndex: 2,
    explanation: 'الشرح 3',
  });
});

test('an unanswered question is null and earns nothing', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, [null, 1, null]);

  expect(result.score).toBe(3);
  expect(result.questions.map((question) => question.chosenIndex)).toEqual([null, 1, null]);
});

test.each([
  [2, 3, 67],
  [1, 8, 13],
])('%i of %i is %i percent', async (rightCount, questionCount, expected) => {
  const questions = createQuestions(questionCount);
  const { student, quiz } = await createClassWithQuiz(server, { questions });
  const answers = questions.map((_, index) => (index < rightCount ? 0 : 1));
  expect((await takeQuiz(student, quiz, answers)).percentage).toBe(expected);
});

test.each([
  ['too few answers', { answers: [0, 1] }],
  ['too many answers', { answers: [0, 1, 2, 0] }],
  ['an index past the options', { answers: [0, 1, 3] }],
  ['an index past the range of an integer column', { answers: [0, 1, 2 ** 40] }],
  ['a negative index', { answers: [0, 1, -1] }],
  ['a fractional index', { answers: [0, 1, 1.5] }],
  ['a negative time', { answers: ALL_RIGHT, elapsedSec: -1 }],
  ['a time past the range of an integer column', { answers: ALL_RIGHT, elapsedSec: 2 ** 31 }],
])('a submission with %s is refused and nothing is stored', async (_name, submission) => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  await sendSubmission(student, quiz, { attemptId, ...submission }).expect(400);
  expect((await getBody(student, '/me/attempts')).items).toEqual([]);
});

test('three submissions with the first reply lost give one attempt', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  const submission = { attemptId, answers: LAST_WRONG };
  const first = await submitAttempt(student, quiz, submission);

  expect(await submitAttempt(student, quiz, submission)).toEqual(first);
  expect(await submitAttempt(student, quiz, submission)).toEqual(first);
  expect((await getBody(student, '/me/attempts')).items).toHaveLength(1);
});

test('the first submission stands when a later one has better answers', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { id: attemptId } = await takeQuiz(student, quiz, ALL_WRONG);
  expect((await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT })).score).toBe(0);
});

test.each([
  ['revocation', ({ teacher, code }) => teacher.api.post(`/codes/${code.id}/revoke`)],
  ["the quiz's deletion", ({ teacher, quiz }) => teacher.api.delete(`/quizzes/${quiz.id}`)],
  [
    "the quiz's return to draft",
    ({ teacher, quiz }) => editQuiz(teacher, quiz, { published: false }),
  ],
])('a started attempt is graded after %s', async (_name, removeAccess) => {
  const members = await createClassWithQuiz(server);
  const { student, quiz } = members;
  const { attemptId } = await startAttempt(student, quiz);
  await removeAccess(members);
  expect((await student.api.post(`/quizzes/${quiz.id}/start`)).ok).toBe(false);

  expect((await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT })).score).toBe(10);
});

test('a started attempt can be submitted from a device that is not bound', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { attemptId } = await startAttempt(student, quiz);
  const otherDevice = await addDevice(server, student);
  expect((await submitAttempt(otherDevice, quiz, { attemptId, answers: ALL_RIGHT })).score).toBe(
    10,
  );
});

test("a student cannot submit a classmate's attempt", async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const classmate = await createStudent(server);
  await enrollStudent(teacher, course, classmate);
  const { attemptId } = await startAttempt(student, quiz);

  await sendSubmission(classmate, quiz, { attemptId, answers: ALL_WRONG }).expect(404);
  expect((await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT })).score).toBe(10);
});

test('an attempt cannot be submitted to another quiz', async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const otherQuiz = await createQuiz(teacher, course);
  const { attemptId } = await startAttempt(student, quiz);
  const response = await sendSubmission(student, otherQuiz, { attemptId, answers: ALL_RIGHT });
  expect(response.status).toBe(404);
});

test('an open attempt keeps the questions and time limit that it started with', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  const attemptId = await startAttemptInPast(student, quiz, 300);
  await editQuiz(teacher, quiz, { timeLimitSec: 10, questions: createQuestions(1) });

  const result = await submitAttempt(student, quiz, { attemptId, answers: LAST_WRONG });
  expect(result).toMatchObject({ score: 5, maxScore: 10, isLate: false });
});

test('a submission without attemptId is graded against the current questions', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  await editQuiz(teacher, quiz, { questions: createQuestions(2) });
  const result = await submitAttempt(student, quiz, { answers: [0, 1] });
  expect(result).toMatchObject({ score: 1, maxScore: 2, isLate: false, elapsedSec: null });
});

test('an attempt that arrives at its deadline is not late', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  const attemptId = await startAttemptInPast(student, quiz, 601);
  expect((await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT })).isLate).toBe(
    false,
  );
});

test('an attempt over 60 s past its deadline is graded, counted and flagged late', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  const attemptId = await startAttemptInPast(student, quiz, 661);
  await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT });

  expect((await getBody(student, '/me/attempts')).items).toMatchObject([
    { score: 10, isLate: true },
  ]);
  expect((await getBody(student, '/me/progress')).totals.averagePercentage).toBe(100);
});

test('a timed submission without attemptId is flagged late', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  expect((await submitAttempt(student, quiz, { answers: ALL_RIGHT })).isLate).toBe(true);
});

test.each([
  [492, 492],
  [9000, 600],
])('a reported time of %i s on a 600 s quiz is stored as %i s', async (elapsedSec, expected) => {
  const { student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  const { attemptId } = await startAttempt(student, quiz);
  const result = await submitAttempt(student, quiz, { attemptId, answers: ALL_RIGHT, elapsedSec });
  expect(result.elapsedSec).toBe(expected);
});

test("a 20-question submission takes at most 8 statements, with the device's last-seen update", async () => {
  const { student, quiz } = await createClassWithQuiz(server, { questions: createQuestions(20) });
  const { attemptId } = await startAttempt(student, quiz);
  await server.query("UPDATE devices SET last_seen_at = now() - interval '1 day'");
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await submitAttempt(student, quiz, { attemptId, answers: Array(20).fill(0) });

  expect(querySpy).toHaveBeenCalledWith('COMMIT');
  expect(querySpy.mock.calls.length).toBeLessThanOrEqual(8);
});
