import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createSession } from '../../src/features/accounts/sessions.ts';

// Sequential, because random numbers collide among hundreds of users.
let nextSubscriberNumber = 5_000_000;

export function generatePhone() {
  return `+964770${nextSubscriberNumber++}`;
}

/** Signs `user` in on another device. `api` makes requests with that device's session. */
export async function addDevice(server, user, installId = randomUUID()) {
  const device = { userId: user.id, installId, platform: 'android' };
  const { token } = await createSession(server.context.pool, device);
  const api = supertest.agent(server.url).auth(token, { type: 'bearer' });
  return { ...user, installId, token, api };
}

export async function createStudent(server, { displayName = 'زينب عادل' } = {}) {
  const [user] = await server.query(
    `INSERT INTO users (phone, display_name) VALUES ($1, $2)
     RETURNING id, phone, display_name AS "displayName"`,
    [generatePhone(), displayName],
  );
  return addDevice(server, user);
}

export async function createTeacher(server, { displayName = 'حيدر كاظم' } = {}) {
  const teacher = await createStudent(server, { displayName });
  await server.query(
    "UPDATE users SET role = 'teacher', teacher_status = 'approved' WHERE phone = $1",
    [teacher.phone],
  );
  return teacher;
}

export async function createCourse(
  server,
  teacher,
  { title = 'فيزياء السادس العلمي', subject = 'فيزياء', published = true } = {},
) {
  const [course] = await server.query(
    `INSERT INTO courses (teacher_id, title, subject, published) VALUES ($1, $2, $3, $4)
     RETURNING id, title, teacher_id AS "teacherId"`,
    [teacher.id, title, subject, published],
  );
  return course;
}

/** Inserts a lecture row without video files. */
export async function createLecture(
  server,
  course,
  { title = 'المتسعات', isFree = false, status = 'ready', durationSec = 100 } = {},
) {
  const [lecture] = await server.query(
    `INSERT INTO lectures (course_id, title, is_free, status, duration_sec, position)
     VALUES ($1, $2, $3, $4, $5, (SELECT count(*) + 1 FROM lectures WHERE course_id = $1))
     RETURNING id, title`,
    [course.id, title, isFree, status, durationSec],
  );
  return lecture;
}

/** Creates a code for `course` and redeems it on the student's device. Returns the code. */
export async function enrollStudent(teacher, course, student, { maxDevices = 1 } = {}) {
  const batch = await teacher.api
    .post(`/courses/${course.id}/codes`)
    .send({ codeCount: 1, maxDevices })
    .expect(201);
  const [code] = batch.body.items;
  await student.api.post('/codes/redeem').send({ code: code.code }).expect(200);
  return code;
}

/** A teacher, a published course, and a student enrolled in it with `code`. */
export async function createClass(server) {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher);
  const student = await createStudent(server);
  const code = await enrollStudent(teacher, course, student);
  return { teacher, course, student, code };
}

/** Creates a published quiz worth 2, 3 and 5 marks, whose correct indexes are 0, 1 and 2. */
export async function createQuiz(teacher, course, overrides = {}) {
  const questions = [2, 3, 5].map((marks, index) => ({
    text: `السؤال ${index + 1}`,
    options: ['الأول', 'الثاني', 'الثالث'],
    correctIndex: index,
    marks,
    explanation: `الشرح ${index + 1}`,
  }));
  const response = await teacher.api
    .post(`/courses/${course.id}/quizzes`)
    .send({ title: 'اختبار المتسعات', published: true, questions, ...overrides })
    .expect(201);
  return response.body;
}
