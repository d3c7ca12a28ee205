import { describe, expect, test } from 'vitest';
import { createCourse, createLecture, createStudent, createTeacher } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const DETAILS = { title: 'الكيمياء من الأساس', subject: 'كيمياء', description: 'شرح كامل' };

async function postCourse(teacher, overrides = {}) {
  const response = await teacher.api
    .post('/courses')
    .send({ ...DETAILS, ...overrides })
    .expect(201);
  return response.body;
}

async function patchCourse(teacher, course, changes) {
  return (await teacher.api.patch(`/courses/${course.id}`).send(changes).expect(200)).body;
}

describe('POST /courses', () => {
  test('creates a draft', async () => {
    const course = await postCourse(await createTeacher(server));
    expect(course).toMatchObject({ ...DETAILS, published: false, coverUrl: null });
  });

  test('refuses a student', async () => {
    const student = await createStudent(server);
    await student.api.post('/courses').send(DETAILS).expect(403);
  });

  test('counts the title in code points', async () => {
    const title = '📘'.repeat(120);
    expect(await postCourse(await createTeacher(server), { title })).toMatchObject({ title });
  });

  test.each([
    ['title', 0],
    ['title', 121],
    ['subject', 121],
    ['description', 5001],
  ])('refuses a %s of %i characters', async (field, length) => {
    const teacher = await createTeacher(server);
    const body = { ...DETAILS, [field]: 'a'.repeat(length) };
    const response = await teacher.api.post('/courses').send(body).expect(400);
    expect(response.body.details.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('PATCH /courses/:id', () => {
  test('keeps the fields that are not sent', async () => {
    const teacher = await createTeacher(server);
    const coverKey = await uploadImage(teacher, 'cover');
    const course = await postCourse(teacher, { coverKey, published: true });
    expect(await patchCourse(teacher, course, { title: 'New' })).toEqual({
      ...course,
      title: 'New',
    });
  });

  test('refuses another teacher', async () => {
    const course = await createCourse(server, await createTeacher(server));
    const otherTeacher = await createTeacher(server);
    await otherTeacher.api.patch(`/courses/${course.id}`).send({ title: 'New' }).expect(403);
  });

  test('publishing releases a ready lecture once', async () => {
    const teacher = await createTeacher(server);
    const course = await postCourse(teacher);
    await createLecture(server, course);
    const getPublishedAt = async () =>
      (await teacher.api.get(`/courses/${course.id}`)).body.lectures[0].publishedAt;

    await patchCourse(teacher, course, { published: true });
    const publishedAt = await getPublishedAt();
    await patchCourse(teacher, course, { published: false });
    await patchCourse(teacher, course, { published: true });

    expect(publishedAt).not.toBeNull();
    expect(await getPublishedAt()).toBe(publishedAt);
  });

  test("of publishing and deleting the teacher's account at once, one succeeds", async () => {
    for (let round = 0; round < 10; round++) {
      const teacher = await createTeacher(server);
      const course = await postCourse(teacher);
      const responses = await Promise.all([
        teacher.api.patch(`/courses/${course.id}`).send({ published: true }),
        teacher.api.delete('/me'),
      ]);
      expect(responses.map((response) => response.status)).toBeOneOf([
        [200, 409],
        [401, 204],
      ]);
    }
  });
});

describe('cover', () => {
  async function createCourseWithCover() {
    const teacher = await createTeacher(server);
    const course = await postCourse(teacher, { coverKey: await uploadImage(teacher, 'cover') });
    return { teacher, course };
  }

  test('is public', async () => {
    const { course } = await createCourseWithCover();
    await server.guest.get(course.coverUrl).expect(200);
  });

  test("must not be another user's image", async () => {
    const { teacher, course } = await createCourseWithCover();
    const coverKey = await uploadImage(await createTeacher(server), 'cover');
    const response = await teacher.api.patch(`/courses/${course.id}`).send({ coverKey });
    expect(response.body.code).toBe('image_unknown');
  });

  test('is deleted when replaced', async () => {
    const { teacher, course } = await createCourseWithCover();
    await patchCourse(teacher, course, { coverKey: await uploadImage(teacher, 'cover') });
    await server.runJobs();
    await server.guest.get(course.coverUrl).expect(404);
  });

  test('is kept while another course shows it', async () => {
    const { teacher, course } = await createCourseWithCover();
    await postCourse(teacher, { coverKey: course.coverKey });
    await patchCourse(teacher, course, { coverKey: null });
    await server.runJobs();
    await server.guest.get(course.coverUrl).expect(200);
  });
});

describe('a retried creation', () => {
  test('updates the course that the first request created', async () => {
    const teacher = await createTeacher(server);
    const { id } = await postCourse(teacher);
    await postCourse(teacher, { id, title: 'الكيمياء' });
    const courses = await server.query('SELECT id, title FROM courses WHERE teacher_id = $1', [
      teacher.id,
    ]);
    expect(courses).toEqual([{ id, title: 'الكيمياء' }]);
  });

  test("is refused for the id of another teacher's course", async () => {
    const { id } = await createCourse(server, await createTeacher(server));
    const otherTeacher = await createTeacher(server);
    const response = await otherTeacher.api.post('/courses').send({ ...DETAILS, id });
    expect(response.status).toBe(403);
  });
});
