import { expect, test } from 'vitest';
import { editQuiz } from '../quizzes/support.ts';
import {
  addDevice,
  createCourse,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  ALL_RIGHT,
  ALL_WRONG,
  createClassWithQuiz,
  createQuestions,
  getBody,
  LAST_WRONG,
  takeQuiz,
} from './support.ts';

const server = await startTestServer();

test('a past attempt reads the same as its submission reply', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, LAST_WRONG);
  expect(await getBody(student, `/attempts/${result.id}`)).toEqual(result);
});

test('a first attempt has nothing to compare with', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  expect(await takeQuiz(student, quiz, LAST_WRONG)).toMatchObject({
    attemptNumber: 1,
    previousPercentage: null,
    bestPercentage: 50,
    isPersonalBest: false,
  });
});

test('a retake that beats every other attempt is a personal best', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, LAST_WRONG);
  expect(await takeQuiz(student, quiz, ALL_RIGHT)).toMatchObject({
    attemptNumber: 2,
    previousPercentage: 50,
    bestPercentage: 100,
    isPersonalBest: true,
  });
});

test('a retake that beats only the previous attempt is no personal best', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, ALL_RIGHT);
  await takeQuiz(student, quiz, ALL_WRONG);
  expect(await takeQuiz(student, quiz, LAST_WRONG)).toMatchObject({
    previousPercentage: 0,
    bestPercentage: 100,
    isPersonalBest: false,
  });
});

test('the best result is the best percentage, not the most marks', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, LAST_WRONG);
  await editQuiz(teacher, quiz, { questions: createQuestions(1) });
  await takeQuiz(student, quiz, [0]);
  expect((await takeQuiz(student, quiz, [1])).bestPercentage).toBe(100);
});

test("no student reads another's attempt", async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const classmate = await createStudent(server);
  await enrollStudent(teacher, course, classmate);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);

  await classmate.api.get(`/attempts/${id}`).expect(404);
  await classmate.api.get(`/courses/${course.id}/students/${student.id}/attempts`).expect(403);
  await classmate.api.get(`/courses/${course.id}/students/${student.id}/scores`).expect(403);
  for (const path of ['/me/attempts', '/me/scores', '/me/progress', '/me/incorrect-answers']) {
    expect(JSON.stringify(await getBody(classmate, path))).not.toContain(quiz.id);
  }
});

test("the course's teacher reads a student's attempt", async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);
  const result = await getBody(teacher, `/attempts/${id}`);
  expect(result).toMatchObject({ studentName: student.displayName, score: 5 });
});

test("another teacher reads none of a student's results", async () => {
  const { course, student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);
  const { api } = await createTeacher(server);
  const studentPath = `/courses/${course.id}/students/${student.id}`;

  expect((await api.get(`/attempts/${id}`)).status).toBe(404);
  expect((await api.get(`${studentPath}/attempts`)).status).toBe(403);
  expect((await api.get(`${studentPath}/scores`)).status).toBe(403);
});

test("a teacher sees a student's attempts and scores in their own course only", async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const otherTeacher = await createTeacher(server);
  const otherCourse = await createCourse(server, otherTeacher);
  await enrollStudent(otherTeacher, otherCourse, student);
  await takeQuiz(student, await createQuiz(otherTeacher, otherCourse), ALL_RIGHT);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);
  const studentPath = `/courses/${course.id}/students/${student.id}`;

  expect((await getBody(teacher, `${studentPath}/attempts`)).items).toMatchObject([{ id }]);
  expect((await getBody(teacher, `${studentPath}/scores`)).points).toMatchObject([{ id }]);
});

test("a deleted student's results are gone for the teacher", async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);
  await student.api.delete('/me').expect(204);
  const studentPath = `/courses/${course.id}/students/${student.id}`;

  expect((await teacher.api.get(`/attempts/${id}`)).status).toBe(404);
  expect((await teacher.api.get(`${studentPath}/attempts`)).status).toBe(404);
});

test('a teacher who tries their own quiz appears in no report', async () => {
  const { teacher, course, quiz } = await createClassWithQuiz(server);
  const reportPaths = [
    '/me/dashboard',
    `/courses/${course.id}/students`,
    `/quizzes/${quiz.id}/statistics`,
  ];
  const getReports = () => Promise.all(reportPaths.map((path) => getBody(teacher, path)));
  const reportsBefore = await getReports();

  await takeQuiz(teacher, quiz, ALL_RIGHT);

  expect(await getReports()).toEqual(reportsBefore);
});

test('a result stays readable after revocation, unpublishing and a change of device', async () => {
  const { teacher, course, student, code, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, LAST_WRONG);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);

  expect(await getBody(await addDevice(server, student), `/attempts/${result.id}`)).toEqual(result);
});

test('a result keeps its questions after the quiz is edited', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, LAST_WRONG);
  await editQuiz(teacher, quiz, { questions: createQuestions(1) });
  expect(await getBody(student, `/attempts/${result.id}`)).toEqual(result);
});

test('a deleted quiz keeps its results and offers no retake', async () => {
  const { teacher, student, quiz } = await createClassWithQuiz(server);
  const result = await takeQuiz(student, quiz, LAST_WRONG);
  await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
  expect(await getBody(student, `/attempts/${result.id}`)).toEqual({
    ...result,
    isQuizAvailable: false,
  });
});
