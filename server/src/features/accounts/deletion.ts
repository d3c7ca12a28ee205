import type { PoolClient } from 'pg';
import type { Context } from '../../context.ts';
import { executeStatement, queryRows } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import type { Job } from '../../jobs/job.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { enqueueImageDeletion } from '../images/deletion.ts';
import { enqueueMediaDeletion } from '../media/deletion.ts';
import { deleteUserNotifications } from '../notifications/service.ts';
import { lockUserForDeletion } from './queries.ts';
import { deleteSignInCode, hashPhone } from './sign-in-codes.ts';

/** In each statement, $1 is the user's id. */
const ERASURE_STATEMENTS = [
  // The row stays, so a code that the user redeemed is still used.
  `UPDATE users SET deleted_at = coalesce(deleted_at, now()), phone = NULL, display_name = NULL
   WHERE id = $1`,
  'DELETE FROM devices WHERE user_id = $1',
  'DELETE FROM threads WHERE student_id = $1 OR teacher_id = $1',

  // As a student. The quiz locks exclude regrading, which writes the same attempts in another order.
  'SELECT FROM quizzes WHERE id IN (SELECT quiz_id FROM attempts WHERE user_id = $1) FOR KEY SHARE',
  'DELETE FROM attempts WHERE user_id = $1',
  'DELETE FROM lecture_progress WHERE user_id = $1',
  'DELETE FROM enrollments WHERE user_id = $1',
  'DELETE FROM code_devices WHERE code_id IN (SELECT id FROM subscription_codes WHERE redeemed_by = $1)',

  // As a teacher. Courses and quizzes stay, hidden, because students' past results refer to them.
  `UPDATE courses SET published = false, description = '', cover_key = NULL WHERE teacher_id = $1`,
  `UPDATE quizzes SET deleted_at = now()
   WHERE deleted_at IS NULL AND course_id IN (SELECT id FROM courses WHERE teacher_id = $1)`,
  `UPDATE subscription_codes SET revoked_at = now()
   WHERE revoked_at IS NULL AND course_id IN (SELECT id FROM courses WHERE teacher_id = $1)`,
  'DELETE FROM enrollments WHERE course_id IN (SELECT id FROM courses WHERE teacher_id = $1)',
  `DELETE FROM code_devices WHERE code_id IN (
     SELECT code.id FROM subscription_codes code JOIN courses course ON course.id = code.course_id
     WHERE course.teacher_id = $1)`,
];

export const deleteAccountMediaJob: Job<{ targetIds: string[] }> = {
  name: 'delete_account_media',
  async run({ pool }, { targetIds }) {
    for (const targetId of targetIds) {
      await runInTransaction(pool, (client) => enqueueMediaDeletion(client, targetId));
    }
  },
};

/** The user's own images, and those that others sent in the user's threads. */
async function selectImageKeys(client: PoolClient, userId: string): Promise<string[]> {
  const images = await queryRows<{ key: string }>(
    client,
    `SELECT key FROM images WHERE owner_id = $1
     UNION
     SELECT image_key FROM messages JOIN threads thread ON thread.id = thread_id
     WHERE image_key IS NOT NULL AND (thread.student_id = $1 OR thread.teacher_id = $1)`,
    [userId],
  );
  return images.map((image) => image.key);
}

async function deleteVideos(client: PoolClient, teacherId: string): Promise<void> {
  const videos = await queryRows<{ id: string }>(
    client,
    `WITH deleted_lectures AS (
       DELETE FROM lectures WHERE course_id IN (SELECT id FROM courses WHERE teacher_id = $1)
       RETURNING id
     ), deleted_reels AS (DELETE FROM reels WHERE teacher_id = $1 RETURNING id)
     SELECT id FROM deleted_lectures UNION ALL SELECT id FROM deleted_reels`,
    [teacherId],
  );
  if (videos.length === 0) return;
  await enqueueJob(client, deleteAccountMediaJob.name, { targetIds: videos.map(({ id }) => id) });
}

/** Erases the user's rows and enqueues the removal of their files. It is safe to repeat. */
export async function eraseUserData(client: PoolClient, userId: string): Promise<void> {
  const imageKeys = await selectImageKeys(client, userId);
  for (const statement of ERASURE_STATEMENTS) await executeStatement(client, statement, [userId]);
  await deleteVideos(client, userId);
  await deleteUserNotifications(client, userId);
  await enqueueImageDeletion(client, imageKeys);
}

async function assertNoPublishedCourses(client: PoolClient, userId: string): Promise<void> {
  const courses = await queryRows<{ id: string; title: string }>(
    client,
    'SELECT id, title FROM courses WHERE teacher_id = $1 AND published ORDER BY created_at, id',
    [userId],
  );
  if (courses.length === 0) return;
  throw new ApiError(
    409,
    'courses_still_published',
    `userId=${userId} has ${courses.length} published courses, expected 0`,
    { courses },
  );
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await runInTransaction(context.pool, async (client) => {
    const { phone } = await lockUserForDeletion(client, userId);
    await assertNoPublishedCourses(client, userId);
    await deleteSignInCode(client, hashPhone(context.config, phone));
    await eraseUserData(client, userId);
  });
  context.io.in(getUserRoom(userId)).disconnectSockets(true);
}
