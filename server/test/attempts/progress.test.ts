import { expect, test } from 'vitest';
import { createCourse, createLecture, createQuiz, enrollStudent } from '../support/factories.ts';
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

const getIds = (items) => items.map((item) => item.id);

async function getCompletion(student) {
  return (await getBody(student, '/me/progress')).items[0].completionPercentage;
}

async function completeNewLectures(student, course, lectureCount) {
  const lectures = [];
  for (let index = 0; index < lectureCount; index++) {
    const lecture = await createLecture(server, course);
    const progress = { positionSec: 100, watchedRanges: [[0, 100]] };
    await student.api.put(`/lectures/${lecture.id}/progress`).send(progress).expect(200);
    lectures.push(lecture);
  }
  return lectures;
}

test('history pages from newest to oldest without gaps, even with equal times', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const ids = [];
  for (let index = 0; index < 3; index++) ids.push((await takeQuiz(student, quiz, ALL_RIGHT)).id);
  await server.query("UPDATE attempts SET submitted_at = '2020-01-01' WHERE user_id = $1", [
    student.id,
  ]);
  const newest = await takeQuiz(student, quiz, ALL_RIGHT);

  const first = await getBody(student, '/me/attempts?limit=2');
  const second = await getBody(student, `/me/attempts?limit=2&cursor=${first.nextCursor}`);

  expect(getIds([...first.items, ...second.items])).toEqual([newest.id, ...ids.sort().reverse()]);
  expect(second.nextCursor).toBeNull();
});

test('history is filtered by quiz', async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, ALL_RIGHT);
  await takeQuiz(student, await createQuiz(teacher, course), ALL_RIGHT);
  expect(getIds((await getBody(student, `/me/attempts?quizId=${quiz.id}`)).items)).toEqual([id]);
});

test('each course has its own history and chart', async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const otherCourse = await createCourse(server, teacher);
  await enrollStudent(teacher, otherCourse, student);
  await takeQuiz(student, await createQuiz(teacher, otherCourse), ALL_RIGHT);
  const { id } = await takeQuiz(student, quiz, ALL_RIGHT);

  const history = await getBody(student, `/me/attempts?courseId=${course.id}`);
  const progress = await getBody(student, '/me/progress');

  expect(getIds(history.items)).toEqual([id]);
  expect(getIds(progress.items.find((item) => item.id === course.id).recentScores)).toEqual([id]);
});

test('two attempts give two chart points, oldest first', async () => {
  const { student, course, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, LAST_WRONG);
  await takeQuiz(student, quiz, ALL_RIGHT);

  const { points } = await getBody(student, `/me/scores?courseId=${course.id}`);

  expect(points.map((point) => point.percentage)).toEqual([50, 100]);
  expect((await getBody(student, '/me/progress')).items[0].recentScores).toEqual(points);
});

test('the chart holds the latest 500 attempts, and the overview the latest 12', async () => {
  const { student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, ALL_WRONG);
  await server.query(
    `INSERT INTO attempts (user_id, course_id, quiz_id, revision_id, answers, score, max_score,
       is_late, attempt_number, submitted_at)
     SELECT user_id, course_id, quiz_id, revision_id, answers, score, max_score,
       is_late, n, submitted_at + n * interval '1 second'
     FROM attempts, generate_series(2, 510) n WHERE id = $1`,
    [id],
  );
  const getRange = (points) => [points[0].attemptNumber, points.at(-1).attemptNumber];

  expect(getRange((await getBody(student, '/me/scores')).points)).toEqual([11, 510]);
  expect(getRange((await getBody(student, '/me/progress')).items[0].recentScores)).toEqual([
    499, 510,
  ]);
});

test('the average is rounded once: 12.5 and 0 give 6, not 7', async () => {
  const { student, quiz } = await createClassWithQuiz(server, { questions: createQuestions(8) });
  await takeQuiz(student, quiz, [0, 1, 1, 1, 1, 1, 1, 1]);
  await takeQuiz(student, quiz, Array(8).fill(1));

  const progress = await getBody(student, '/me/progress');

  expect(progress.totals).toMatchObject({ attemptCount: 2, averagePercentage: 6 });
  expect(progress.items).toMatchObject([{ attemptCount: 2, averagePercentage: 6 }]);
});

test('no attempts give no average, never 0', async () => {
  const { student } = await createClassWithQuiz(server);
  const progress = await getBody(student, '/me/progress');
  expect(progress.totals.averagePercentage).toBeNull();
  expect(progress.items).toMatchObject([{ attemptCount: 0, averagePercentage: null }]);
});

test('4 of 4 lectures is 80 % after one is added, and 75 % after a completed one is deleted', async () => {
  const { teacher, course, student } = await createClassWithQuiz(server);
  const [firstLecture] = await completeNewLectures(student, course, 4);
  expect(await getCompletion(student)).toBe(100);

  await createLecture(server, course);
  expect(await getCompletion(student)).toBe(80);

  await teacher.api.delete(`/lectures/${firstLecture.id}`).expect(204);
  expect(await getCompletion(student)).toBe(75);
});

test('a lecture that is not ready does not count towards completion', async () => {
  const { course, student } = await createClassWithQuiz(server);
  await completeNewLectures(student, course, 1);
  await createLecture(server, course, { status: 'processing' });
  expect(await getCompletion(student)).toBe(100);
});

test('a course with two codes is listed and counted once', async () => {
  const { teacher, course, student } = await createClassWithQuiz(server);
  await enrollStudent(teacher, course, student);
  await completeNewLectures(student, course, 2);

  const progress = await getBody(student, '/me/progress');

  expect(getIds(progress.items)).toEqual([course.id]);
  expect(progress.totals.completedLectureCount).toBe(2);
});

test('a course stays listed when only past results remain', async () => {
  const { teacher, course, student, code, quiz } = await createClassWithQuiz(server);
  await takeQuiz(student, quiz, LAST_WRONG);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);

  const { items } = await getBody(student, '/me/progress');
  expect(items).toMatchObject([{ id: course.id, averagePercentage: 50 }]);
});

test("a deleted teacher's course disappears, and the student's results stay", async () => {
  const { teacher, course, student, quiz } = await createClassWithQuiz(server);
  const { id } = await takeQuiz(student, quiz, LAST_WRONG);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  await teacher.api.delete('/me').expect(204);

  expect((await getBody(student, '/me/progress')).items).toEqual([]);
  expect(await getBody(student, `/attempts/${id}`)).toMatchObject({
    score: 5,
    isQuizAvailable: false,
  });
});
