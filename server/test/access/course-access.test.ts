import { expect, test } from 'vitest';
import { expireCode, getAccess, setPublished } from '../codes/support.ts';
import { addDevice, createClass, createStudent, enrollStudent } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

test("a course's teacher has access on any device", async () => {
  const { teacher, course } = await createClass(server);
  expect(await getAccess(await addDevice(server, teacher), course)).toBe('owner');
});

test('another account on a bound device has no access', async () => {
  const { course, student } = await createClass(server);
  const sibling = await addDevice(server, await createStudent(server), student.installId);
  expect(await getAccess(sibling, course)).toBe('not_enrolled');
});

test('access continues after the code expires', async () => {
  const { course, student, code } = await createClass(server);
  await expireCode(server, code);
  expect(await getAccess(student, course)).toBe('enrolled');
});

test('revoking a code removes access at once', async () => {
  const { teacher, course, student, code } = await createClass(server);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  expect(await getAccess(student, course)).toBe('access_revoked');
});

test("revoking one of a student's two codes keeps access", async () => {
  const { teacher, course, student, code } = await createClass(server);
  await enrollStudent(teacher, course, student);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  expect(await getAccess(student, course)).toBe('enrolled');
});

test('a new code restores access after a revocation', async () => {
  const { teacher, course, student, code } = await createClass(server);
  await teacher.api.post(`/codes/${code.id}/revoke`).expect(200);
  await enrollStudent(teacher, course, student);
  expect(await getAccess(student, course)).toBe('enrolled');
});

test('an enrolled student keeps access to an unpublished course', async () => {
  const { teacher, course, student } = await createClass(server);
  await setPublished(teacher, course, false);
  expect(await getAccess(student, course)).toBe('enrolled');
});

test('an unpublished course is hidden from everyone not enrolled', async () => {
  const { teacher, course } = await createClass(server);
  await setPublished(teacher, course, false);
  await server.guest.get(`/courses/${course.id}`).expect(404);
  await (await createStudent(server)).api.get(`/courses/${course.id}`).expect(404);
});
