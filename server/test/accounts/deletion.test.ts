import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { getImagePath } from '../../src/features/images/files.ts';
import { storeImage } from '../../src/features/images/service.ts';
import { getVideoKey, resolveKey } from '../../src/features/media/storage.ts';
import { enqueueJob } from '../../src/jobs/enqueue.ts';
import { LAST_WRONG, submitAnswers } from '../attempts/support.ts';
import { openThread, sendMessage } from '../chat/support.ts';
import { editQuestion } from '../quizzes/support.ts';
import {
  addDevice,
  createClass,
  createCourse,
  createLecture,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories.ts';
import { createPng, uploadImage } from '../support/images.ts';
import { holdLock, waitUntilBlocked } from '../support/locks.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { findTablesContaining, requestCode, signIn } from './support.ts';

const server = await startTestServer();
const { config, pool } = server.context;

async function deleteAccount(user) {
  await user.api.delete('/me').expect(204);
}

async function deleteTeacher(teacher, course) {
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  await deleteAccount(teacher);
}

async function sendInThread(sender, student, course, content) {
  const thread = await openThread(student, course);
  await sendMessage(await connectSocket(server, sender), thread, content);
}

/** Queues `requests` on the user's row lock, so that they reach it in the given order. */
async function raceRequests(user, requests) {
  const responses = [];
  const releaseLock = await holdLock(server, 'SELECT FROM users WHERE id = $1 FOR UPDATE', [
    user.id,
  ]);
  for (const request of requests) {
    responses.push(request.then((response) => response.status));
    await waitUntilBlocked(server, responses.length);
  }
  await releaseLock();
  return Promise.all(responses);
}

test.each(['student', 'teacher'])(
  "a deleted %s's number and name are in no table",
  async (role) => {
    const { course, ...users } = await createClass(server);
    const { student, teacher } = users;
    const displayName = `مريم ${role}`;
    const user = users[role];
    await user.api.patch('/me').send({ displayName }).expect(200);
    await submitAnswers(student, await createQuiz(teacher, course), LAST_WRONG);
    await sendInThread(student, student, course, { text: `${displayName} ${user.phone}` });
    await sendInThread(teacher, student, course, { text: `أهلاً ${displayName}` });
    await requestCode(server, user.phone);
    expect(await findTablesContaining(server, displayName)).toContain('public.notifications');

    await (role === 'teacher' ? deleteTeacher(teacher, course) : deleteAccount(student));

    expect(await findTablesContaining(server, displayName)).toEqual([]);
    expect(await findTablesContaining(server, user.phone.slice(4))).toEqual([]);
  },
);

test("the job removes the user's chat images from disk, sent, unsent and received", async () => {
  const { teacher, course, student } = await createClass(server);
  const keys = await Promise.all(
    [student, student, teacher].map((user) => uploadImage(user, 'chat')),
  );
  await sendInThread(student, student, course, { imageKey: keys[0] });
  await sendInThread(teacher, student, course, { imageKey: keys[2] });
  const getStoredKeys = () => keys.filter((key) => existsSync(getImagePath(config, key)));
  expect(getStoredKeys()).toEqual(keys);

  await deleteAccount(student);
  await server.runJobs();

  expect(getStoredKeys()).toEqual([]);
});

test('deletion ends the sessions and sockets of every device', async () => {
  const student = await createStudent(server);
  const otherDevice = await addDevice(server, student);
  const disconnection = waitForEvent(await connectSocket(server, otherDevice), 'disconnect');
  await deleteAccount(student);
  await otherDevice.api.get('/me').expect(401);
  expect(await disconnection).toBe('io server disconnect');
});

test('the number can register as a new account', async () => {
  const student = await createStudent(server);
  await deleteAccount(student);
  const { user } = await signIn(server, student.phone);
  expect(user.id).not.toBe(student.id);
  expect(user.displayName).toBeNull();
});

test("a deleted student's code has no devices and stays used", async () => {
  const { teacher, course, student, code } = await createClass(server);
  await deleteAccount(student);
  const codes = await teacher.api.get(`/courses/${course.id}/codes`).expect(200);
  expect(codes.body.items[0].devices).toEqual([]);
  const otherStudent = await createStudent(server);
  const response = await otherStudent.api.post('/codes/redeem').send({ code: code.code });
  expect(response.body.code).toBe('code_already_used');
});

test('a deleted student leaves the roster and the attempts, and classmates stay', async () => {
  const { teacher, course, student } = await createClass(server);
  const classmate = await createStudent(server, { displayName: 'علي حسن' });
  await enrollStudent(teacher, course, classmate);
  const quiz = await createQuiz(teacher, course);
  await submitAnswers(student, quiz, LAST_WRONG);
  await submitAnswers(classmate, quiz, LAST_WRONG);
  await deleteAccount(student);
  const roster = await teacher.api.get(`/courses/${course.id}/students`).expect(200);
  expect(roster.body.items).toMatchObject([{ displayName: 'علي حسن' }]);
  const attempts = await server.query('SELECT user_id FROM attempts WHERE quiz_id = $1', [quiz.id]);
  expect(attempts).toEqual([{ user_id: classmate.id }]);
});

test('a teacher is told which courses to unpublish, and stays signed in', async () => {
  const teacher = await createTeacher(server);
  const { id, title } = await createCourse(server, teacher);
  await createCourse(server, teacher, { title: 'مسودّة', published: false });
  const response = await teacher.api.delete('/me').expect(409);
  expect(response.body.details.courses).toEqual([{ id, title }]);
  await teacher.api.get('/me').expect(200);
});

test("a deleted teacher's profile and course disappear, for enrolled students too", async () => {
  const { teacher, course, student } = await createClass(server);
  await deleteTeacher(teacher, course);
  await student.api.get(`/teachers/${teacher.id}`).expect(404);
  await student.api.get(`/courses/${course.id}`).expect(404);
});

test("a deleted teacher's codes are revoked", async () => {
  const { teacher, course, student, code } = await createClass(server);
  await deleteTeacher(teacher, course);
  const response = await student.api.post('/codes/redeem').send({ code: code.code });
  expect(response.body.code).toBe('code_revoked');
});

test("a deleted teacher's lecture and reel videos are removed from disk", async () => {
  const { teacher, course } = await createClass(server);
  const lecture = await createLecture(server, course);
  const reel = (await teacher.api.post('/reels').send({ caption: 'قانون أوم' }).expect(201)).body;
  const directories = [lecture, reel].map(({ id }) => resolveKey(config, getVideoKey(id)));
  for (const directory of directories) await mkdir(directory, { recursive: true });
  await deleteTeacher(teacher, course);
  await server.runJobs();
  expect(directories.filter((directory) => existsSync(directory))).toEqual([]);
});

test("a student's results outlive the teacher's deletion", async () => {
  const { teacher, course, student } = await createClass(server);
  const attempt = await submitAnswers(student, await createQuiz(teacher, course), LAST_WRONG);
  await deleteTeacher(teacher, course);
  const result = await student.api.get(`/attempts/${attempt.id}`).expect(200);
  expect(result.body.score).toBe(5);
  await student.api.get('/me/progress').expect(200);
});

test('a name change that races the deletion is refused', async () => {
  const student = await createStudent(server);
  const rename = student.api.patch('/me').send({ displayName: 'اسم جديد' });
  expect(await raceRequests(student, [student.api.delete('/me'), rename])).toEqual([204, 401]);
});

test('a redemption that races the deletion is refused', async () => {
  const { student, code } = await createClass(server);
  const redemption = student.api.post('/codes/redeem').send({ code: code.code });
  expect(await raceRequests(student, [student.api.delete('/me'), redemption])).toEqual([204, 401]);
});

test('publishing that races the deletion is refused', async () => {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher, { published: false });
  const publish = teacher.api.patch(`/courses/${course.id}`).send({ published: true });
  expect(await raceRequests(teacher, [teacher.api.delete('/me'), publish])).toEqual([204, 401]);
});

test('an upload that races the deletion is refused, without a deadlock', async () => {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher, { published: false });
  const lecture = await createLecture(server, course, { status: 'uploading' });
  const upload = teacher.api
    .post('/uploads')
    .send({ targetType: 'lecture', targetId: lecture.id, totalBytes: 1 });
  expect(await raceRequests(teacher, [teacher.api.delete('/me'), upload])).toEqual([204, 401]);
});

test("a teacher's trial submission that races the deletion is refused, without a deadlock", async () => {
  const teacher = await createTeacher(server);
  const course = await createCourse(server, teacher, { published: false });
  const quiz = await createQuiz(teacher, course);
  const submission = teacher.api.post(`/quizzes/${quiz.id}/attempts`).send({ answers: [0, 1, 2] });
  expect(await raceRequests(teacher, [teacher.api.delete('/me'), submission])).toEqual([204, 404]);
});

test("a key correction and a student's deletion both succeed, without a deadlock", async () => {
  const { teacher, course, student } = await createClass(server);
  const quiz = await createQuiz(teacher, course);
  const attempts = [];
  while (attempts.length < 20) attempts.push(await submitAnswers(student, quiz, LAST_WRONG));
  // Both requests write every attempt, each in its own order, and this lock stops them halfway.
  const releaseLock = await holdLock(server, 'SELECT FROM attempts WHERE id = $1 FOR UPDATE', [
    attempts[10].id,
  ]);
  const deletion = deleteAccount(student);
  await waitUntilBlocked(server, 1);
  const correction = editQuestion(teacher, quiz, 2, { correctIndex: 0 });
  await waitUntilBlocked(server, 2);

  await releaseLock();

  const [savedQuiz] = await Promise.all([correction, deletion]);
  expect(savedQuiz.regradedAttemptCount).toBe(0);
});

test('an image that finishes uploading after the deletion is removed by the hourly job', async () => {
  const student = await createStudent(server);
  await deleteAccount(student);
  const { key } = await storeImage(server.context, student.id, 'chat', await createPng());
  await enqueueJob(pool, 'repeat_recent_erasures', {});
  await server.runJobs();
  expect(existsSync(getImagePath(config, key))).toBe(false);
});
