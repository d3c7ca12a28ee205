import { describe, expect, test } from 'vitest';
import { createClass, createLecture, createStudent, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const { course, student, code } = await createClass(server);
const lecture = await createLecture(server, course);
const otherTeacher = await createTeacher(server);
const pendingTeacher = await createStudent(server);
await pendingTeacher.api.patch('/me').send({ requestTeacherRole: true }).expect(200);

const OWNER_REQUESTS = [
  ['generate codes', 'post', `/courses/${course.id}/codes`, { codeCount: 1, maxDevices: 1 }],
  ['list codes', 'get', `/courses/${course.id}/codes`, undefined],
  ['export codes', 'get', `/courses/${course.id}/codes/export`, undefined],
  ['revoke a code', 'post', `/codes/${code.id}/revoke`, undefined],
  ['reset devices', 'post', `/codes/${code.id}/reset-devices`, undefined],
  ['add a lecture', 'post', `/courses/${course.id}/lectures`, { title: 'A' }],
  ['update a lecture', 'patch', `/lectures/${lecture.id}`, { isFree: true }],
  ['delete a lecture', 'delete', `/lectures/${lecture.id}`, undefined],
  ['reorder lectures', 'put', `/courses/${course.id}/lecture-order`, { lectureIds: [lecture.id] }],
];

describe.each([
  ['another teacher', otherTeacher, 'forbidden'],
  ['a pending teacher', pendingTeacher, 'teacher_required'],
  ['an enrolled student', student, 'teacher_required'],
])('%s', (_role, user, expectedCode) => {
  test.each(OWNER_REQUESTS)('cannot %s', async (_action, method, path, body) => {
    const response = await user.api[method](path).send(body).expect(403);
    expect(response.body.code).toBe(expectedCode);
  });
});
