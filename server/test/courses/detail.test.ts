import { describe, expect, test } from 'vitest';
import {
  addDevice,
  createClass,
  createLecture,
  createQuiz,
  createStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function getCourse(api, course) {
  return (await api.get(`/courses/${course.id}`).expect(200)).body;
}

describe('access', () => {
  test('a guest sees the course and its teacher without access', async () => {
    const { teacher, course } = await createClass(server);
    expect(await getCourse(server.guest, course)).toMatchObject({
      title: course.title,
      teacher: { id: teacher.id, displayName: teacher.displayName, courseCount: 1, reelCount: 0 },
      access: 'not_enrolled',
      hasAccess: false,
    });
  });

  test('an enrolled student has access', async () => {
    const { student, course } = await createClass(server);
    const { access, hasAccess } = await getCourse(student.api, course);
    expect([access, hasAccess]).toEqual(['enrolled', true]);
  });

  test('an unbound device has no access', async () => {
    const { student, course } = await createClass(server);
    const { access, hasAccess } = await getCourse((await addDevice(server, student)).api, course);
    expect([access, hasAccess]).toEqual(['device_not_bound', false]);
  });

  test('an unpublished course is visible only to its teacher and enrolled students', async () => {
    const { teacher, student, course } = await createClass(server);
    const otherStudent = await createStudent(server);
    await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
    const responses = await Promise.all(
      [teacher.api, student.api, otherStudent.api, server.guest].map((api) =>
        api.get(`/courses/${course.id}`),
      ),
    );
    expect(responses.map((response) => response.status)).toEqual([200, 200, 404, 404]);
  });
});

describe('lectures', () => {
  async function createClassWithFailedLecture() {
    const members = await createClass(server);
    await createLecture(server, members.course, { title: 'A' });
    await createLecture(server, members.course, { title: 'B', status: 'failed' });
    await createLecture(server, members.course, { title: 'C' });
    return members;
  }

  test('a student sees the ready ones, numbered contiguously', async () => {
    const { student, course } = await createClassWithFailedLecture();
    expect((await getCourse(student.api, course)).lectures).toMatchObject([
      { title: 'A', position: 1 },
      { title: 'C', position: 2 },
    ]);
  });

  test('the teacher also sees those that are not ready', async () => {
    const { teacher, course } = await createClassWithFailedLecture();
    const { lectures } = await getCourse(teacher.api, course);
    expect(lectures.map((lecture) => lecture.status)).toEqual(['ready', 'failed', 'ready']);
  });

  test("carry the caller's progress and no one else's", async () => {
    const { student, course } = await createClass(server);
    const lecture = await createLecture(server, course);
    await student.api
      .put(`/lectures/${lecture.id}/progress`)
      .send({ positionSec: 95, watchedRanges: [[0, 95]] });
    expect((await getCourse(student.api, course)).lectures).toMatchObject([
      { positionSec: 95, completed: true },
    ]);
    expect((await getCourse(server.guest, course)).lectures).toMatchObject([
      { positionSec: 0, completed: false },
    ]);
  });

  test('a released lecture is new until the student plays it', async () => {
    const { teacher, student, course } = await createClass(server);
    const lecture = await createLecture(server, course);
    await teacher.api.patch(`/courses/${course.id}`).send({ published: true }).expect(200);
    await server.runJobs();
    expect((await getCourse(student.api, course)).lectures[0].isNew).toBe(true);
    await student.api
      .put(`/lectures/${lecture.id}/progress`)
      .send({ positionSec: 1, watchedRanges: [] });
    expect((await getCourse(student.api, course)).lectures[0].isNew).toBe(false);
  });
});

describe('quizzes', () => {
  test('only the teacher sees a draft', async () => {
    const { teacher, student, course } = await createClass(server);
    await createQuiz(teacher, course, { published: false });
    expect((await getCourse(teacher.api, course)).quizzes).toHaveLength(1);
    expect((await getCourse(student.api, course)).quizzes).toEqual([]);
  });

  test('a deleted quiz is not listed', async () => {
    const { teacher, course } = await createClass(server);
    const quiz = await createQuiz(teacher, course);
    await teacher.api.delete(`/quizzes/${quiz.id}`).expect(204);
    expect((await getCourse(teacher.api, course)).quizzes).toEqual([]);
  });

  test('a started attempt does not count', async () => {
    const { teacher, student, course } = await createClass(server);
    const quiz = await createQuiz(teacher, course, { timeLimitSec: 600 });
    await student.api.post(`/quizzes/${quiz.id}/start`);
    expect((await getCourse(student.api, course)).quizzes).toMatchObject([
      { questionCount: 3, maxScore: 10, timeLimitSec: 600, attemptCount: 0, bestPercentage: null },
    ]);
  });

  test('the best percentage is the highest of the submitted attempts', async () => {
    const { teacher, student, course } = await createClass(server);
    const quiz = await createQuiz(teacher, course);
    await student.api.post(`/quizzes/${quiz.id}/attempts`).send({ answers: [1, 1, 2] });
    await student.api.post(`/quizzes/${quiz.id}/attempts`).send({ answers: [0, 1, 0] });
    expect((await getCourse(student.api, course)).quizzes).toMatchObject([
      { attemptCount: 2, bestPercentage: 80 },
    ]);
  });
});

describe('GET /lectures/:id/course', () => {
  test("returns the lecture's course", async () => {
    const { student, course } = await createClass(server);
    const lecture = await createLecture(server, course);
    const response = await student.api.get(`/lectures/${lecture.id}/course`).expect(200);
    expect(response.body).toEqual(await getCourse(student.api, course));
  });

  test('is a 404 for a lecture that is not ready', async () => {
    const { student, course } = await createClass(server);
    const lecture = await createLecture(server, course, { status: 'processing' });
    await student.api.get(`/lectures/${lecture.id}/course`).expect(404);
  });
});
