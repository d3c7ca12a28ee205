import { describe, expect, test } from 'vitest';
import { editQuestion } from '../quizzes/support.ts';
import { addDevice, createStudent } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_RIGHT,
  createClassWithQuiz,
  getBody,
  LAST_WRONG,
  sendSubmission,
  startAttempt,
  takeQuiz,
} from './support.ts';

const server = await startTestServer();

test("the overview has the quiz's size, time limit and the student's best result", async () => {
  const { student, course, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  await takeQuiz(student, quiz, LAST_WRONG);
  await takeQuiz(student, quiz, [0, null, null]);

  expect(await getBody(student, `/quizzes/${quiz.id}/overview`)).toMatchObject({
    courseId: course.id,
    questionCount: 3,
    maxScore: 10,
    timeLimitSec: 600,
    bestPercentage: 50,
    hasAccess: true,
  });
});

test('the overview tells a student without a code why the quiz is locked', async () => {
  const { quiz } = await createClassWithQuiz(server);
  const overview = await getBody(await createStudent(server), `/quizzes/${quiz.id}/overview`);
  expect(overview).toMatchObject({ hasAccess: false, access: 'not_enrolled' });
});

test('the deadline is the time limit after the server time', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { timeLimitSec: 600 });
  const { deadlineAt, serverTime } = await startAttempt(student, quiz);
  expect(Date.parse(deadlineAt) - Date.parse(serverTime)).toBe(600_000);
});

test('an untimed attempt has no deadline', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  expect((await startAttempt(student, quiz)).deadlineAt).toBeNull();
});

test("a question has its image's aspect ratio, so the screen can reserve its space", async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  await editQuestion(teacher, quiz, 0, { imageKey: await uploadImage(teacher, 'question') });
  const { questions } = await startAttempt(student, quiz);
  expect(questions.map((question) => question.imageAspectRatio)).toEqual([64 / 48, null, null]);
});

test('each start creates a new attempt', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const first = await startAttempt(student, quiz);
  const second = await startAttempt(student, quiz);
  expect(second.attemptId).not.toBe(first.attemptId);
});

test('an attempt that is not submitted counts nowhere', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  await startAttempt(student, quiz);

  expect((await getBody(student, '/me/attempts')).items).toEqual([]);
  expect((await getBody(student, '/me/progress')).totals.attemptCount).toBe(0);
  expect((await takeQuiz(student, quiz, ALL_RIGHT)).attemptNumber).toBe(1);
});

test('no student-facing reply holds a correct index or explanation before submission', async () => {
  const { student, course, quiz } = await createClassWithQuiz(server);
  const started = await student.api.post(`/quizzes/${quiz.id}/start`).expect(201);
  const { attemptId } = started.body;
  const paths = [
    `/courses/${course.id}`,
    `/quizzes/${quiz.id}`,
    `/quizzes/${quiz.id}/overview`,
    `/quizzes/${quiz.id}/statistics`,
    `/attempts/${attemptId}`,
    '/me/attempts',
    '/me/scores',
    '/me/progress',
    '/me/incorrect-answers',
  ];
  const responses = [
    started,
    await sendSubmission(student, quiz, { attemptId, answers: [] }).expect(400),
    ...(await Promise.all(paths.map((path) => student.api.get(path)))),
  ];

  for (const response of responses) {
    expect(response.text).not.toMatch(/correctIndex|explanation|الشرح/);
  }
});

describe.each([
  ['starting', (student, quiz) => student.api.post(`/quizzes/${quiz.id}/start`)],
  [
    'submitting without a start',
    (student, quiz) => sendSubmission(student, quiz, { answers: ALL_RIGHT }),
  ],
])('%s', (_name, sendRequest) => {
  test('is refused without a code', async () => {
    const { quiz } = await createClassWithQuiz(server);
    const response = await sendRequest(await createStudent(server), quiz).expect(403);
    expect(response.body.code).toBe('not_enrolled');
  });

  test('is refused on a device that is not bound', async () => {
    const { student, quiz } = await createClassWithQuiz(server);
    const response = await sendRequest(await addDevice(server, student), quiz).expect(403);
    expect(response.body.code).toBe('device_not_bound');
  });

  test('is refused after revocation', async () => {
    const { teacher, student, code, quiz } = await createClassWithQuiz(server);
    await teacher.api.post(`/codes/${code.id}/revoke`);
    const response = await sendRequest(student, quiz).expect(403);
    expect(response.body.code).toBe('access_revoked');
  });

  test('finds no draft quiz', async () => {
    const { student, quiz } = await createClassWithQuiz(server, { published: false });
    expect((await sendRequest(student, quiz)).status).toBe(404);
  });

  test('finds no deleted quiz', async () => {
    const { teacher, student, quiz } = await createClassWithQuiz(server);
    await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
    expect((await sendRequest(student, quiz)).status).toBe(404);
  });

  test("is open to the course's teacher, even for a draft", async () => {
    const { teacher, quiz } = await createClassWithQuiz(server, { published: false });
    expect((await sendRequest(teacher, quiz)).status).toBe(201);
  });

  test('stays open to an enrolled student when the course is unpublished', async () => {
    const { teacher, course, student, quiz } = await createClassWithQuiz(server);
    await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
    expect((await sendRequest(student, quiz)).status).toBe(201);
  });
});

test('a draft quiz has no overview for a student', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { published: false });
  expect((await student.api.get(`/quizzes/${quiz.id}/overview`)).status).toBe(404);
});

test('a quiz of an unpublished course has no overview for an outsider', async () => {
  const { teacher, course, quiz } = await createClassWithQuiz(server);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  const outsider = await createStudent(server);
  expect((await outsider.api.get(`/quizzes/${quiz.id}/overview`)).status).toBe(404);
});
