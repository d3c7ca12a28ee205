import { describe, expect, test } from 'vitest';
import { startAttempt, submitAnswers } from '../attempts/support.ts';
import {
  createCourse,
  createLecture,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { completeLecture, createRoster, getCsvLines, getNames } from './support.ts';

const server = await startTestServer();

async function listStudents({ teacher, course }, query = {}) {
  return (await teacher.api.get(`/courses/${course.id}/students`).query(query).expect(200)).body;
}

describe('figures', () => {
  test('a student who has done nothing has no average and no last activity', async () => {
    const { items } = await listStudents(await createRoster(server, ['زينب']));
    expect(items).toMatchObject([
      {
        completionPercentage: 0,
        averagePercentage: null,
        firstAttemptAveragePercentage: null,
        lastActiveAt: null,
      },
    ]);
  });

  test('the average covers all submitted attempts, beside the first-attempt average', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب']);
    const quiz = await createQuiz(teacher, course);
    await submitAnswers(students[0], quiz, [0, 1, 0]);
    await submitAnswers(students[0], quiz, [0, 1, 2]);
    await startAttempt(students[0], quiz);
    expect((await listStudents({ teacher, course })).items).toMatchObject([
      { attemptCount: 2, averagePercentage: 75, firstAttemptAveragePercentage: 50 },
    ]);
  });

  test('completion counts only the lectures that students can see', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب']);
    await completeLecture(students[0], await createLecture(server, course));
    await createLecture(server, course);
    await createLecture(server, course, { status: 'processing' });
    expect((await listStudents({ teacher, course })).items).toMatchObject([
      { completedLectureCount: 1, lectureCount: 2, completionPercentage: 50 },
    ]);
  });

  test('activity in another course is not counted', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب']);
    const otherCourse = await createCourse(server, teacher);
    await enrollStudent(teacher, otherCourse, students[0]);
    await completeLecture(students[0], await createLecture(server, otherCourse));
    await submitAnswers(students[0], await createQuiz(teacher, otherCourse), [0, 1, 2]);
    expect((await listStudents({ teacher, course })).items).toMatchObject([
      { completedLectureCount: 0, attemptCount: 0, lastActiveAt: null },
    ]);
  });
});

describe('membership', () => {
  test('a student with two codes is listed and counted once', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب']);
    await enrollStudent(teacher, course, students[0]);
    const page = await listStudents({ teacher, course });
    expect([page.items.length, page.totalCount]).toEqual([1, 1]);
  });

  test('a deleted student has no row and no page', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب', 'علي']);
    await students[0].api.delete('/me').expect(204);
    expect(getNames(await listStudents({ teacher, course }))).toEqual(['علي']);
    await teacher.api.get(`/courses/${course.id}/students/${students[0].id}`).expect(404);
  });

  test('a revoked student leaves the list and keeps their page', async () => {
    const { teacher, course, students } = await createRoster(server, ['زينب']);
    await teacher.api.post(`/codes/${students[0].code.id}/revoke`);
    expect((await listStudents({ teacher, course })).items).toEqual([]);
    await teacher.api.get(`/courses/${course.id}/students/${students[0].id}`).expect(200);
  });

  test('a user from outside the course has no page', async () => {
    const { teacher, course } = await createRoster(server, []);
    const user = await createStudent(server);
    expect((await teacher.api.get(`/courses/${course.id}/students/${user.id}`)).status).toBe(404);
  });

  test('another teacher cannot list or export the students', async () => {
    const { course } = await createRoster(server, ['زينب']);
    const { api } = await createTeacher(server);
    expect((await api.get(`/courses/${course.id}/students`)).status).toBe(403);
    expect((await api.get(`/courses/${course.id}/students/export`)).status).toBe(403);
  });
});

describe('search', () => {
  test('احمد finds أَحمد', async () => {
    const roster = await createRoster(server, ['أَحمد', 'علي']);
    expect(getNames(await listStudents(roster, { search: 'احمد' }))).toEqual(['أَحمد']);
  });

  test('% is an ordinary character', async () => {
    const roster = await createRoster(server, ['100%', 'علي']);
    expect(getNames(await listStudents(roster, { search: '%' }))).toEqual(['100%']);
  });
});

describe('sorting and paging', async () => {
  const roster = await createRoster(server, ['Dana', 'Basim', 'Cyrine', 'Ali']);
  const [dana, basim, cyrine] = roster.students;
  const quiz = await createQuiz(roster.teacher, roster.course);
  await submitAnswers(basim, quiz, [null, null, null]);
  await submitAnswers(dana, quiz, [0, 1, 2]);
  await completeLecture(cyrine, await createLecture(server, roster.course));

  test.each([
    ['name', ['Ali', 'Basim', 'Cyrine', 'Dana']],
    ['lastActive', ['Cyrine', 'Dana', 'Basim', 'Ali']],
    ['average', ['Dana', 'Basim', 'Ali', 'Cyrine']],
    ['lowestAverage', ['Basim', 'Dana', 'Ali', 'Cyrine']],
    ['completion', ['Cyrine', 'Ali', 'Basim', 'Dana']],
    ['lowestCompletion', ['Ali', 'Basim', 'Dana', 'Cyrine']],
  ])('sort=%s lists each student once across pages', async (sort, expectedNames) => {
    const names = [];
    let cursor;
    do {
      const page = await listStudents(roster, { sort, limit: 1, cursor });
      names.push(...getNames(page));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(expectedNames);
  });

  test('a cursor with a NUL character is refused', async () => {
    const cursor = Buffer.from(JSON.stringify([0, '\0', dana.id])).toString('base64url');
    const request = roster.teacher.api.get(`/courses/${roster.course.id}/students`);
    expect((await request.query({ cursor })).status).toBe(400);
  });
});

describe('CSV export', () => {
  const exportStudents = ({ teacher, course }) =>
    teacher.api.get(`/courses/${course.id}/students/export`).expect(200);

  test('the file has a byte order mark and Arabic headers by default', async () => {
    const response = await exportStudents(await createRoster(server, []));
    expect(response.text).toMatch(/^\uFEFFالطالب,/);
  });

  test('a name that starts like a formula is escaped', async () => {
    const response = await exportStudents(await createRoster(server, ['=1+1']));
    expect(getCsvLines(response)[1]).toBe("'=1+1,0,0,0,0,,,");
  });
});
