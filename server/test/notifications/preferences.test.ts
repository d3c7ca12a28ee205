import { expect, test } from 'vitest';
import {
  addDevice,
  createClass,
  createCourse,
  createStudent,
  enrollStudent,
} from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { announceLecture, getNotifications, prepareReplies, setMute } from './support.ts';

const server = await startTestServer();

async function getPreferences(student) {
  return (await student.api.get('/me/notification-preferences').expect(200)).body;
}

test('nothing is muted at first', async () => {
  const { teacher, course, student } = await createClass(server);
  expect(await getPreferences(student)).toEqual({
    mutedTypes: [],
    courses: [
      { id: course.id, title: course.title, teacherName: teacher.displayName, isMuted: false },
    ],
  });
});

test('a muted type still fills the list, marked as muted', async () => {
  const members = await createClass(server);
  await setMute(members.student, 'types/new_lecture', true).expect(200);
  await announceLecture(server, members.course);
  await (await prepareReplies(server, members)).sendReply('Reply');
  expect(await getNotifications(members.student)).toMatchObject({
    unreadCount: 2,
    items: [
      { type: 'chat_reply', isMuted: false },
      { type: 'new_lecture', isMuted: true },
    ],
  });
});

test('muting a course leaves the other courses unmuted', async () => {
  const { teacher, course, student } = await createClass(server);
  const otherCourse = await createCourse(server, teacher);
  await enrollStudent(teacher, otherCourse, student);
  await setMute(student, `courses/${course.id}`, true).expect(200);
  await announceLecture(server, course);
  await announceLecture(server, otherCourse);
  expect((await getNotifications(student)).items).toMatchObject([
    { courseId: otherCourse.id, isMuted: false },
    { courseId: course.id, isMuted: true },
  ]);
});

test('one unmute undoes a repeated mute', async () => {
  const student = await createStudent(server);
  await setMute(student, 'types/chat_reply', true).expect(200);
  await setMute(student, 'types/chat_reply', true).expect(200);
  const response = await setMute(student, 'types/chat_reply', false);
  expect(response.body.mutedTypes).toEqual([]);
});

test('concurrent changes from two devices all apply', async () => {
  const { course, student } = await createClass(server);
  const otherDevice = await addDevice(server, student);
  await Promise.all([
    setMute(student, 'types/new_lecture', true),
    setMute(otherDevice, 'types/chat_reply', true),
    setMute(otherDevice, `courses/${course.id}`, true),
  ]);
  const { mutedTypes, courses } = await getPreferences(student);
  expect(mutedTypes.sort()).toEqual(['chat_reply', 'new_lecture']);
  expect(courses).toMatchObject([{ isMuted: true }]);
});

test('a course that cannot notify the student cannot be muted', async () => {
  const { course } = await createClass(server);
  const response = await setMute(await createStudent(server), `courses/${course.id}`, true);
  expect(response.status).toBe(404);
});
