import { runInTransaction } from '../../src/database/transaction.ts';
import { releaseLectures } from '../../src/features/lectures/release.ts';
import { emitMessage, openThread } from '../chat/support.ts';
import { createLecture } from '../support/factories.ts';
import { connectSocket } from '../support/sockets.ts';

/** Adds a ready lecture and releases it. Its fan-out job stays pending until `runJobs`. */
export async function releaseLecture(server, course, options?) {
  const lecture = await createLecture(server, course, options);
  await runInTransaction(server.context.pool, (client) => releaseLectures(client, course.id));
  return lecture;
}

/** Releases a lecture and runs the jobs that notify the students. */
export async function announceLecture(server, course, options?) {
  const lecture = await releaseLecture(server, course, options);
  await server.runJobs();
  return lecture;
}

/** Opens the student's thread. `sendReply` sends a message in it as the teacher. */
export async function prepareReplies(server, { teacher, course, student }) {
  const thread = await openThread(student, course);
  const teacherSocket = await connectSocket(server, teacher);
  const sendReply = (text, fields = {}) => emitMessage(teacherSocket, thread, { text, ...fields });
  return { thread, sendReply };
}

export async function getNotifications(user, query = {}) {
  return (await user.api.get('/notifications').query(query).expect(200)).body;
}

/** Enrolls `studentCount` new students with one statement, and returns their ids. */
export async function insertEnrolledStudents(server, course, studentCount) {
  const rows = await server.query(
    `WITH student AS (
       INSERT INTO users (display_name) SELECT 'Student' FROM generate_series(1, $3) RETURNING id
     ), code AS (
       INSERT INTO subscription_codes (code, course_id, teacher_id, batch_id, max_devices, redeemed_by)
       SELECT translate(upper(left(md5(id::text), 10)), '01', 'XY'), $1, $2, $1, 1, id FROM student
       RETURNING id, redeemed_by
     )
     INSERT INTO enrollments (code_id, user_id, course_id) SELECT id, redeemed_by, $1 FROM code
     RETURNING user_id`,
    [course.id, course.teacherId, studentCount],
  );
  return rows.map((row) => row.user_id);
}

export function setMute(user, path, isMuted) {
  return user.api.put(`/me/notification-preferences/${path}`).send({ isMuted });
}
