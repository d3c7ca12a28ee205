import { expect, test } from 'vitest';
import {
  createClass,
  createCourse,
  createLecture,
  createQuiz,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function getDashboard(teacher) {
  return (await teacher.api.get('/me/dashboard').expect(200)).body;
}

test("a new teacher sees no average and nothing of another teacher's", async () => {
  await createClass(server);
  const dashboard = await getDashboard(await createTeacher(server));
  expect(dashboard).toEqual({ studentCount: 0, averagePercentage: null, courses: [] });
});

test('lists drafts too, newest first, with their counts', async () => {
  const { teacher, course } = await createClass(server);
  const draft = await createCourse(server, teacher, { published: false });
  await createLecture(server, draft, { status: 'processing' });
  expect((await getDashboard(teacher)).courses).toMatchObject([
    { id: draft.id, published: false, lectureCount: 1, studentCount: 0, hasCodes: false },
    { id: course.id, published: true, lectureCount: 0, studentCount: 1, hasCodes: true },
  ]);
});

test('counts a student with several codes and courses once', async () => {
  const { teacher, course, student } = await createClass(server);
  await enrollStudent(teacher, course, student);
  await enrollStudent(teacher, await createCourse(server, teacher), student);
  expect(await getDashboard(teacher)).toMatchObject({
    studentCount: 1,
    courses: [{ studentCount: 1 }, { studentCount: 1 }],
  });
});

test('does not count a student whose code is revoked', async () => {
  const { teacher, code } = await createClass(server);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  expect((await getDashboard(teacher)).studentCount).toBe(0);
});

test('averages the percentages of submitted attempts: 50, 20 and 100 give 57', async () => {
  const { teacher, course, student } = await createClass(server);
  const quiz = await createQuiz(teacher, course);
  const shortQuiz = await createQuiz(teacher, course, {
    questions: [{ text: '1 + 1', options: ['2', '3'], correctIndex: 0, marks: 1 }],
  });
  const submitAnswers = ({ id }, answers) =>
    student.api.post(`/quizzes/${id}/attempts`).send({ answers });
  await submitAnswers(quiz, [0, 1, 0]);
  await submitAnswers(quiz, [0, 0, 0]);
  await submitAnswers(shortQuiz, [0]);
  await student.api.post(`/quizzes/${quiz.id}/start`);
  expect((await getDashboard(teacher)).averagePercentage).toBe(57);
});

test("leaves the teacher's own attempts out of the average", async () => {
  const { teacher, course } = await createClass(server);
  const quiz = await createQuiz(teacher, course);
  await teacher.api
    .post(`/quizzes/${quiz.id}/attempts`)
    .send({ answers: [0, 1, 2] })
    .expect(201);
  expect((await getDashboard(teacher)).averagePercentage).toBeNull();
});
