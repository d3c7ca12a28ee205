import { expect, test } from 'vitest';
import { createStudent, createTeacher } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

async function updateProfile(user, changes) {
  return (await user.api.patch('/me').send(changes).expect(200)).body;
}

test('an update changes only the given fields', async () => {
  const student = await createStudent(server);
  await updateProfile(student, { locale: 'en', theme: 'night' });
  expect(await updateProfile(student, { displayName: '  علي حسن ' })).toMatchObject({
    displayName: 'علي حسن',
    locale: 'en',
    theme: 'night',
  });
});

test.each(['مي', 'ع'.repeat(40), '🎓'.repeat(40)])('displayName=%j is saved', async (name) => {
  const user = await updateProfile(await createStudent(server), { displayName: name });
  expect(user.displayName).toBe(name);
});

test.each(['م', 'ع'.repeat(41), '    ', '\u200F\u200F', 'Ali\nHassan', null])(
  'displayName=%j is refused',
  async (displayName) => {
    const student = await createStudent(server);
    await student.api.patch('/me').send({ displayName }).expect(400);
  },
);

test('a user cannot set their own role', async () => {
  const changes = { role: 'teacher', teacherStatus: 'approved' };
  const user = await updateProfile(await createStudent(server), changes);
  expect(user).toMatchObject({ role: 'student', teacherStatus: 'none' });
});

test('a teacher request is pending and grants nothing', async () => {
  const user = await updateProfile(await createStudent(server), { requestTeacherRole: true });
  expect(user).toMatchObject({ role: 'student', teacherStatus: 'pending' });
});

test('a pending request can be withdrawn', async () => {
  const student = await createStudent(server);
  await updateProfile(student, { requestTeacherRole: true });
  const user = await updateProfile(student, { requestTeacherRole: false });
  expect(user.teacherStatus).toBe('none');
});

test.each([true, false])('requestTeacherRole=%s keeps an approval', async (requestTeacherRole) => {
  const user = await updateProfile(await createTeacher(server), { requestTeacherRole });
  expect(user).toMatchObject({ role: 'teacher', teacherStatus: 'approved' });
});

test('an approval applies to the open session', async () => {
  const student = await createStudent(server);
  await server.query(
    "UPDATE users SET role = 'teacher', teacher_status = 'approved' WHERE phone = $1",
    [student.phone],
  );
  const course = { title: 'الكيمياء', subject: 'كيمياء', description: '' };
  await student.api.post('/courses').send(course).expect(201);
});
