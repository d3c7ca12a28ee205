import { createCourse, createTeacher } from '../support/factories.ts';

export async function createCodes(teacher, course, overrides = {}) {
  const response = await teacher.api
    .post(`/courses/${course.id}/codes`)
    .send({ codeCount: 1, maxDevices: 1, ...overrides })
    .expect(201);
  return response.body.items;
}

/** A teacher, a published course and one unused code. */
export async function createUnusedCode(server, overrides = {}) {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher);
  const [code] = await createCodes(teacher, course, overrides);
  return { teacher, course, code };
}

export function redeemCode(student, { code }) {
  return student.api.post('/codes/redeem').send({ code });
}

export function expireCode(server, code) {
  return server.query(
    "UPDATE subscription_codes SET expires_at = now() - interval '1 second' WHERE id = $1",
    [code.id],
  );
}

export async function listCodes(teacher, course, query = {}) {
  return (await teacher.api.get(`/courses/${course.id}/codes`).query(query).expect(200)).body;
}

export async function getAccess(user, course) {
  return (await user.api.get(`/courses/${course.id}`).expect(200)).body.access;
}

export function setPublished(teacher, course, published) {
  return teacher.api.patch(`/courses/${course.id}`).send({ published }).expect(200);
}

export function revokeCode(teacher, code) {
  return teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
}
