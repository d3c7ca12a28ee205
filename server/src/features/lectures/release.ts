import type { PoolClient } from 'pg';
import { queryRows } from '../../database/query.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import { createLectureNotificationsJob } from '../notifications/jobs.ts';
import { lockCourse } from './queries.ts';

/**
 * Releases the course's ready lectures if the course is published. Call it in the transaction that
 * publishes a course or marks a lecture ready.
 */
export async function releaseLectures(client: PoolClient, courseId: string): Promise<void> {
  // Without the lock, a concurrent publish and ready could each miss the other's change.
  await lockCourse(client, courseId);
  const lectures = await queryRows<{ id: string }>(
    client,
    `UPDATE lectures SET published_at = now()
     WHERE course_id = $1 AND status = 'ready' AND published_at IS NULL
       AND (SELECT published FROM courses WHERE id = $1)
     RETURNING id`,
    [courseId],
  );
  for (const lecture of lectures) {
    await enqueueJob(client, createLectureNotificationsJob.name, { lectureId: lecture.id });
  }
}
