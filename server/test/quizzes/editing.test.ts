import { expect, test } from 'vitest';
import { createCourse, createQuiz, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const teacher = await createTeacher(server);
const course = await createCourse(server, teacher);

test('a created quiz is returned with its answer key', async () => {
  const quiz = await createQuiz(teacher, course);
  const { body } = await teacher.api.get(`/quizzes/${quiz.id}`).expect(200);
  expect(body.questions.map(({ correctIndex }) => correctIndex)).toEqual([0, 1, 2]);
});
