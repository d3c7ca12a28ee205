import { describe, expect, it } from 'vitest';
import { revokeCode } from '../codes/support.ts';
import {
  addDevice,
  createClass,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { connectSocket } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createChat,
  getThread,
  listThreadIds,
  markRead,
  openThread,
  sendMessage,
} from './support.ts';

const server = await startTestServer();

/** Enrolls another student in the chat's course, who then asks a question. */
async function addQuestion({ teacher, course }, displayName = 'أَحمد علي') {
  const student = await createStudent(server, { displayName });
  await enrollStudent(teacher, course, student);
  const thread = await openThread(student, course);
  await sendMessage(await connectSocket(server, student), thread);
  return thread;
}

describe('opening a thread', () => {
  it('gives the student and the teacher the same thread, also in parallel', async () => {
    const { teacher, course, student } = await createClass(server);
    const threads = await Promise.all([
      openThread(student, course),
      openThread(student, course),
      openThread(teacher, course, student),
    ]);
    expect(new Set(threads.map((thread) => thread.id)).size).toBe(1);
  });

  it('refuses a student who is not enrolled', async () => {
    const { course } = await createClass(server);
    const outsider = await createStudent(server);
    const response = await outsider.api.post('/threads').send({ courseId: course.id }).expect(403);
    expect(response.body.code).toBe('not_enrolled');
  });

  it('refuses an enrolled student on a device that is not bound', async () => {
    const { course, student } = await createClass(server);
    const { api } = await addDevice(server, student);
    const response = await api.post('/threads').send({ courseId: course.id }).expect(403);
    expect(response.body.code).toBe('device_not_bound');
  });

  it("refuses a student who names a classmate's id", async () => {
    const { teacher, course, student } = await createClass(server);
    const classmate = await createStudent(server);
    await enrollStudent(teacher, course, classmate);
    const body = { courseId: course.id, studentId: classmate.id };
    await student.api.post('/threads').send(body).expect(403);
  });

  it("refuses another course's teacher", async () => {
    const { course, student } = await createClass(server);
    const { api } = await createTeacher(server);
    await api.post('/threads').send({ courseId: course.id, studentId: student.id }).expect(403);
  });

  it('gives the teacher the thread of a student whose code was revoked', async () => {
    const { teacher, course, student, code } = await createClass(server);
    const thread = await openThread(student, course);
    await revokeCode(teacher, code);
    expect((await openThread(teacher, course, student)).id).toBe(thread.id);
  });

  it('refuses a teacher who names no student', async () => {
    const { teacher, course } = await createClass(server);
    await teacher.api.post('/threads').send({ courseId: course.id }).expect(400);
  });

  it('refuses a teacher who names a user outside the course', async () => {
    const { teacher, course } = await createClass(server);
    const body = { courseId: course.id, studentId: (await createStudent(server)).id };
    await teacher.api.post('/threads').send(body).expect(404);
  });
});

describe('the thread list', () => {
  it('has the course, the other person, the last message and the unread count', async () => {
    const { teacher, course, student, thread, studentSocket } = await createChat(server);
    await sendMessage(studentSocket, thread, { text: 'الأول' });
    const last = await sendMessage(studentSocket, thread, { text: 'الثاني' });

    const { body } = await teacher.api.get('/threads').expect(200);
    expect(body.items).toMatchObject([
      {
        courseTitle: course.title,
        otherUserName: student.displayName,
        lastMessage: { text: 'الثاني', senderId: student.id },
        lastMessageAt: last.createdAt,
        unreadCount: 2,
      },
    ]);
  });

  it('shows an empty thread only to the participant who opened it', async () => {
    const { teacher, student, thread } = await createChat(server);
    expect(await listThreadIds(student)).toEqual([thread.id]);
    expect(await listThreadIds(teacher)).toEqual([]);
  });

  it('pages by latest activity', async () => {
    const chat = await createChat(server);
    const laterThread = await addQuestion(chat);
    await sendMessage(chat.teacherSocket, chat.thread);

    const { body } = await chat.teacher.api.get('/threads?limit=1').expect(200);
    expect(body.items).toMatchObject([{ id: chat.thread.id }]);
    expect(await listThreadIds(chat.teacher, { cursor: body.nextCursor })).toEqual([
      laterThread.id,
    ]);
  });

  it('finds a name without its diacritics and hamza', async () => {
    const chat = await createChat(server);
    await sendMessage(chat.studentSocket, chat.thread);
    const thread = await addQuestion(chat, 'أَحمد علي');
    expect(await listThreadIds(chat.teacher, { search: 'احمد' })).toEqual([thread.id]);
  });

  it('takes % in a search as an ordinary character', async () => {
    const { teacher, thread, studentSocket } = await createChat(server);
    await sendMessage(studentSocket, thread);
    expect(await listThreadIds(teacher, { search: '%' })).toEqual([]);
  });

  it('keeps a thread unanswered after it is read, until the teacher replies', async () => {
    const { teacher, thread, studentSocket, teacherSocket } = await createChat(server);
    await sendMessage(studentSocket, thread);
    await markRead(teacherSocket, thread, 1);
    expect(await listThreadIds(teacher, { filter: 'unanswered' })).toEqual([thread.id]);

    await sendMessage(teacherSocket, thread);
    expect(await listThreadIds(teacher, { filter: 'unanswered' })).toEqual([]);
  });

  it('counts threads with unread messages, not messages', async () => {
    const chat = await createChat(server);
    await sendMessage(chat.studentSocket, chat.thread);
    await sendMessage(chat.studentSocket, chat.thread);
    await addQuestion(chat);
    await markRead(chat.teacherSocket, await addQuestion(chat), 1);
    await chat.teacher.api.get('/me/unread-thread-count').expect(200, { unreadThreadCount: 2 });
  });

  it('drops the thread of a deleted student', async () => {
    const { teacher, student, thread, studentSocket } = await createChat(server);
    await sendMessage(studentSocket, thread);
    await student.api.delete('/me').expect(204);
    expect(await listThreadIds(teacher)).toEqual([]);
  });
});

describe('one thread', () => {
  it('says why a student whose code was revoked cannot send', async () => {
    const { teacher, student, code, thread } = await createChat(server);
    await revokeCode(teacher, code);
    expect((await getThread(student, thread)).access).toBe('access_revoked');
  });

  it('is a 404 for a third user', async () => {
    const { thread } = await createChat(server);
    const { api } = await createTeacher(server);
    await api.get(`/threads/${thread.id}`).expect(404);
  });
});
