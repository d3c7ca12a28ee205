import { jobs } from '../../src/features/index.ts';
import { enqueueJob } from '../../src/jobs/enqueue.ts';
import { waitUntil } from '../support/wait.ts';

const INSTALL_ID = 'phone';

/** Inserts enrolled students with sessions, in one statement. Returns the `id` and `token` of each. */
export function insertStudents(server, course, studentCount) {
  return server.query(
    `WITH student AS (
       SELECT gen_random_uuid() AS id, gen_random_uuid() AS device_id, gen_random_uuid() AS code_id,
         gen_random_uuid()::text AS token, lpad(number::text, 7, '0') AS digits
       FROM generate_series(1, $3) number
     ), new_users AS (
       INSERT INTO users (id, phone, display_name)
       SELECT id, '+964780' || digits, 'طالب ' || digits FROM student
     ), new_devices AS (
       INSERT INTO devices (id, user_id, install_id, platform)
       SELECT device_id, id, $4, 'android' FROM student
     ), new_sessions AS (
       INSERT INTO sessions (token_hash, device_id) SELECT sha256(token::bytea), device_id FROM student
     ), new_codes AS (
       INSERT INTO subscription_codes
         (id, code, course_id, teacher_id, batch_id, max_devices, redeemed_by, redeemed_at)
       SELECT code_id, 'ZZZ' || translate(digits, '01', 'AB'), $1, $2, code_id, 1, id, now()
       FROM student
     ), new_bindings AS (
       INSERT INTO code_devices (code_id, install_id) SELECT code_id, $4 FROM student
     ), new_enrollments AS (
       INSERT INTO enrollments (code_id, user_id, course_id) SELECT code_id, id, $1 FROM student
     )
     SELECT id, token FROM student`,
    [course.id, course.teacherId, studentCount, INSTALL_ID],
  );
}

/** Waits for `callback`, and meanwhile enqueues the jobs that cron runs only once a minute. */
export function waitForRecovery(server, callback) {
  const recoveryJobs = jobs.filter((job) => job.schedule === '* * * * *');
  return waitUntil(async () => {
    for (const { name } of recoveryJobs) {
      await enqueueJob(server.context.pool, name, {}, { jobKey: name });
    }
    return callback();
  });
}

export async function selectNotifiedUserIds(server, lecture) {
  const rows = await server.query(
    'SELECT user_id AS id FROM notifications WHERE target_id = $1 ORDER BY user_id',
    [lecture.id],
  );
  return rows.map((row) => row.id);
}
