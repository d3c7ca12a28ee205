import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createClass,
  createCourse,
  createLecture,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

beforeEach(() => server.query('UPDATE courses SET published = false'));

async function listTitles(query = {}) {
  const response = await server.guest.get('/courses').query(query).expect(200);
  return response.body.items.map((course) => course.title);
}

async function createCourses(...courses) {
  const teacher = await createTeacher(server);
  for (const course of courses) await createCourse(server, teacher, course);
}

describe('GET /courses', () => {
  test('counts only ready lectures', async () => {
    const course = await createCourse(server, await createTeacher(server));
    await createLecture(server, course, { isFree: true });
    await createLecture(server, course);
    await createLecture(server, course, { isFree: true, status: 'processing' });
    const response = await server.guest.get('/courses').expect(200);
    expect(response.body.items).toMatchObject([
      { id: course.id, teacherName: 'حيدر كاظم', lectureCount: 2, freeLectureCount: 1 },
    ]);
  });

  test('hides an unpublished course', async () => {
    await createCourses({ title: 'Published' }, { title: 'Draft', published: false });
    expect(await listTitles()).toEqual(['Published']);
  });

  test('pages through courses with equal creation times once each', async () => {
    const titles = ['A', 'B', 'C', 'D', 'E'];
    await createCourses(...titles.map((title) => ({ title })));
    await server.query("UPDATE courses SET created_at = '2027-01-01'");
    const listedTitles = [];
    let cursor;
    do {
      const { body } = await server.guest.get('/courses').query({ limit: 2, cursor }).expect(200);
      listedTitles.push(...body.items.map((course) => course.title));
      cursor = body.nextCursor;
    } while (cursor);
    expect(listedTitles.sort()).toEqual(titles);
  });

  test('has 20 courses a page by default', async () => {
    await createCourses(
      ...Array.from({ length: 21 }, (_, index) => ({ title: `Course ${index}` })),
    );
    expect(await listTitles()).toHaveLength(20);
  });

  test.each([{ limit: 101 }, { cursor: 'broken' }, { search: '\0' }, { search: 'a'.repeat(121) }])(
    'refuses the query %j',
    async (query) => {
      const response = await server.guest.get('/courses').query(query).expect(400);
      expect(response.body.code).toBe('invalid_input');
    },
  );
});

describe('search', () => {
  test.each([
    ['diacritics and alef variants', 'احمد', 'ملخص أَحمد'],
    ['tatweel', 'هندسة', 'هنـــدسة'],
    ['ta marbuta', 'مراجعه', 'مراجعة'],
    ['ya variants', 'مستوي', 'مستوى'],
    ['case', 'GRAMMAR', 'English grammar'],
    ['Arabic digits', '٢٠٢٧', 'دفعة 2027'],
    ['the definite article', 'التفاضل', 'تفاضل وتكامل'],
  ])('ignores %s', async (_name, search, title) => {
    await createCourses({ title }, { title: 'Other' });
    expect(await listTitles({ search })).toEqual([title]);
  });

  test.each(['%', '_', '\\'])('takes %s as an ordinary character', async (search) => {
    await createCourses({ title: `100${search}` }, { title: 'Other' });
    expect(await listTitles({ search })).toEqual([`100${search}`]);
  });

  test('matches words from the title, subject and teacher name in any order', async () => {
    const teacher = await createTeacher(server, { displayName: 'نور جاسم' });
    await createCourse(server, teacher, { title: 'السادس العلمي', subject: 'كيمياء' });
    await createCourses({ title: 'السادس الأدبي', subject: 'كيمياء' });
    expect(await listTitles({ search: 'نور  كيمياء السادس' })).toEqual(['السادس العلمي']);
  });
});

describe('subjects', () => {
  beforeEach(() =>
    createCourses(
      { title: 'A', subject: 'أحياء' },
      { title: 'B', subject: 'أحياء' },
      { title: 'C', subject: 'احياء' },
      { title: 'D', subject: 'Maths' },
      { title: 'E', subject: 'Draft', published: false },
    ),
  );

  test('are listed by course count, each in its most common spelling', async () => {
    const response = await server.guest.get('/subjects').expect(200);
    expect(response.body.subjects).toEqual(['أحياء', 'Maths']);
  });

  test('filter the catalogue whatever the spelling', async () => {
    expect((await listTitles({ subject: 'أحياء' })).sort()).toEqual(['A', 'B', 'C']);
  });
});

describe('GET /me/courses', () => {
  async function listOwnCourses(student) {
    return (await student.api.get('/me/courses').expect(200)).body.items;
  }

  test('lists a course once for a student with two codes', async () => {
    const { teacher, course, student } = await createClass(server);
    await enrollStudent(teacher, course, student);
    expect(await listOwnCourses(student)).toMatchObject([{ id: course.id, access: 'enrolled' }]);
  });

  test('keeps an unpublished course', async () => {
    const { teacher, course, student } = await createClass(server);
    await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
    expect(await listOwnCourses(student)).toMatchObject([{ id: course.id }]);
  });

  test('drops a course after revocation', async () => {
    const { teacher, student, code } = await createClass(server);
    await teacher.api.post(`/codes/${code.id}/revoke`);
    expect(await listOwnCourses(student)).toEqual([]);
  });

  test('completion follows the visible lectures: 100 %, then 80 %, then 75 %', async () => {
    const { teacher, course, student } = await createClass(server);
    const getCompletion = async () => (await listOwnCourses(student))[0].completionPercentage;
    const lectures = [];
    for (let index = 0; index < 4; index++) {
      lectures.push(await createLecture(server, course));
      await student.api
        .put(`/lectures/${lectures[index].id}/progress`)
        .send({ positionSec: 100, watchedRanges: [[0, 100]] });
    }
    expect(await getCompletion()).toBe(100);
    await createLecture(server, course);
    expect(await getCompletion()).toBe(80);
    await teacher.api.delete(`/lectures/${lectures[0].id}`).expect(204);
    expect(await getCompletion()).toBe(75);
  });
});

describe('GET /teachers/:id', () => {
  test('has the published courses and the number of ready reels', async () => {
    const teacher = await createTeacher(server);
    const course = await createCourse(server, teacher);
    await createCourse(server, teacher, { published: false });
    await server.query(
      "INSERT INTO reels (teacher_id, caption, status) VALUES ($1, '', 'ready'), ($1, '', 'failed')",
      [teacher.id],
    );
    const response = await server.guest.get(`/teachers/${teacher.id}`).expect(200);
    expect(response.body).toEqual({
      id: teacher.id,
      displayName: teacher.displayName,
      courseCount: 1,
      reelCount: 1,
      courses: [expect.objectContaining({ id: course.id })],
    });
  });

  test('is a 404 for a student', async () => {
    const student = await createStudent(server);
    await server.guest.get(`/teachers/${student.id}`).expect(404);
  });

  test('is a 404 for a deleted teacher', async () => {
    const teacher = await createTeacher(server);
    await teacher.api.delete('/me').expect(204);
    await server.guest.get(`/teachers/${teacher.id}`).expect(404);
  });

  test('is a 404 for an unknown id', async () => {
    await server.guest.get(`/teachers/${randomUUID()}`).expect(404);
  });
});
