import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { eraseUserData } from '../../src/features/accounts/deletion.ts';
import { insertLectureNotifications } from '../../src/features/notifications/queries.ts';
import { enqueueJob } from '../../src/jobs/enqueue.ts';
import { createClass, createLecture, createStudent, enrollStudent } from '../support/factories.ts';
import { waitUntilBlocked } from '../support/locks.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  announceLecture,
  getNotifications,
  insertEnrolledStudents,
  releaseLecture,
} from './support.ts';

const server = await startTestServer({ pushSender: undefined });
const { pool } = server.context;

async function countRows(targetId) {
  const [row] = await server.query('SELECT count(*) FROM notifications WHERE target_id = $1', [
    targetId,
  ]);
  return row.count;
}

/** Runs `firstAction` in a transaction that commits only once `secondAction` waits for its locks. */
async function runConcurrently(firstAction, secondAction) {
  let secondResult;
  await runInTransaction(pool, async (client) => {
    await firstAction(client);
    secondResult = Promise.resolve(secondAction());
    await waitUntilBlocked(server, 1);
  });
  await secondResult;
}

test('a released lecture notifies an enrolled student, with the data for its text', async () => {
  const { teacher, course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  expect(await getNotifications(student)).toMatchObject({
    unreadCount: 1,
    items: [
      {
        type: 'new_lecture',
        targetId: lecture.id,
        read: false,
        lectureTitle: lecture.title,
        courseTitle: course.title,
        teacherName: teacher.displayName,
      },
    ],
  });
});

test("the student's socket is told about the lecture", async () => {
  const { course, student } = await createClass(server);
  const event = waitForEvent(await connectSocket(server, student), 'notification:new');
  const lecture = await announceLecture(server, course);
  expect(await event).toEqual({ type: 'new_lecture', targetId: lecture.id });
});

test('a student with two codes gets one notification', async () => {
  const { teacher, course, student } = await createClass(server);
  const code = await enrollStudent(teacher, course, await createStudent(server));
  await server.query('UPDATE enrollments SET user_id = $1 WHERE code_id = $2', [
    student.id,
    code.id,
  ]);
  await announceLecture(server, course);
  expect((await getNotifications(student)).items).toHaveLength(1);
});

test('a student whose code was revoked is not notified', async () => {
  const { teacher, course, student, code } = await createClass(server);
  await teacher.api.post(`/codes/${code.id}/revoke`);
  await announceLecture(server, course);
  expect((await getNotifications(student)).items).toEqual([]);
});

test('a student who subscribes after the release is not notified, even before the job runs', async () => {
  const { teacher, course } = await createClass(server);
  await releaseLecture(server, course);
  const laterStudent = await createStudent(server);
  await enrollStudent(teacher, course, laterStudent);
  await server.runJobs();
  expect((await getNotifications(laterStudent)).items).toEqual([]);
});

test('a ready lecture of an unpublished course notifies only when the course is published', async () => {
  const { teacher, course, student } = await createClass(server);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  await announceLecture(server, course);
  expect((await getNotifications(student)).unreadCount).toBe(0);

  await teacher.api.patch(`/courses/${course.id}`).send({ published: true }).expect(200);
  await server.runJobs();
  expect((await getNotifications(student)).unreadCount).toBe(1);
});

test('a lecture that is still processing notifies no one', async () => {
  const { course } = await createClass(server);
  const lecture = await announceLecture(server, course, { status: 'processing' });
  expect(await countRows(lecture.id)).toBe(0);
});

test('renaming, reordering and republishing add no notification', async () => {
  const { teacher, course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  const draft = await createLecture(server, course, { status: 'uploading' });

  await teacher.api.patch(`/lectures/${lecture.id}`).send({ title: 'Renamed' }).expect(200);
  await teacher.api
    .put(`/courses/${course.id}/lecture-order`)
    .send({ lectureIds: [draft.id, lecture.id] });
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: true }).expect(200);
  await server.runJobs();

  expect((await getNotifications(student)).items).toMatchObject([{ lectureTitle: 'Renamed' }]);
});

test('a retried job neither adds a notification nor makes a read one unread', async () => {
  const { course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  await student.api.post('/notifications/read').send({}).expect(200);
  await enqueueJob(pool, 'create_lecture_notifications', { lectureId: lecture.id });
  await server.runJobs();
  expect((await getNotifications(student)).items).toMatchObject([{ read: true }]);
});

test('opening the lecture marks its notification read', async () => {
  const { course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  await student.api.get(`/lectures/${lecture.id}/stream`).expect(200);
  expect((await getNotifications(student)).unreadCount).toBe(0);
});

test('deleting the lecture removes its notifications and tells the students', async () => {
  const { teacher, course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  const event = waitForEvent(await connectSocket(server, student), 'notification:deleted');
  await teacher.api.delete(`/lectures/${lecture.id}`).expect(204);
  await server.runJobs();
  await event;
  expect(await getNotifications(student)).toMatchObject({ items: [], unreadCount: 0 });
});

test("deleting the teacher's account removes the notifications about their courses", async () => {
  const { teacher, course, student } = await createClass(server);
  await announceLecture(server, course);
  await teacher.api.patch(`/courses/${course.id}`).send({ published: false }).expect(200);
  await teacher.api.delete('/me').expect(204);
  expect(await getNotifications(student)).toMatchObject({ items: [], unreadCount: 0 });
});

test('a lecture that is deleted during its fan-out leaves no notification', async () => {
  const { teacher, course } = await createClass(server);
  const lecture = await releaseLecture(server, course);
  await runConcurrently(
    (client) => insertLectureNotifications(client, lecture.id),
    () => teacher.api.delete(`/lectures/${lecture.id}`).expect(204),
  );
  expect(await countRows(lecture.id)).toBe(0);
});

test('a student who is deleted during the fan-out keeps no notification', async () => {
  const { course, student } = await createClass(server);
  const lecture = await releaseLecture(server, course);
  await runConcurrently(
    (client) => insertLectureNotifications(client, lecture.id),
    () => student.api.delete('/me').expect(204),
  );
  expect(await countRows(lecture.id)).toBe(0);
});

test('a fan-out that starts during the deletion of a student skips that student', async () => {
  const { course, student } = await createClass(server);
  const lecture = await releaseLecture(server, course);
  await runConcurrently(
    (client) => eraseUserData(client, student.id),
    () => insertLectureNotifications(pool, lecture.id),
  );
  expect(await countRows(lecture.id)).toBe(0);
});

test('a fan-out to 2,500 students takes three emits', async () => {
  const { course } = await createClass(server);
  await insertEnrolledStudents(server, course, 2499);
  await server.runJobs();
  const broadcast = vi.spyOn(server.context.io.of('/').adapter, 'broadcast');
  const lecture = await announceLecture(server, course);
  expect(await countRows(lecture.id)).toBe(2500);
  expect(broadcast.mock.calls.map(([, { rooms }]) => rooms.size)).toEqual([1000, 1000, 500]);
});

/** Leaves the pending fan-out as a worker does that took it `ageSec` ago, then runs the recovery. */
async function recoverLockedFanOut(ageSec) {
  await server.query(
    `UPDATE graphile_worker._private_jobs
     SET locked_by = 'worker-' || id, locked_at = now() - make_interval(secs => $1), attempts = 1
     WHERE locked_at IS NULL`,
    [ageSec],
  );
  await enqueueJob(pool, 'recover_locked_jobs', {});
  await server.runJobs();
}

test('the fan-out of a killed worker runs again after the heartbeat timeout', async () => {
  const { course } = await createClass(server);
  const lecture = await releaseLecture(server, course);
  await recoverLockedFanOut(server.context.config.JOB_HEARTBEAT_TIMEOUT_SEC + 1);
  expect(await countRows(lecture.id)).toBe(1);
});

test('a fan-out that a worker has just taken is left to that worker', async () => {
  const { course } = await createClass(server);
  const lecture = await releaseLecture(server, course);
  await recoverLockedFanOut(0);
  expect(await countRows(lecture.id)).toBe(0);
});
