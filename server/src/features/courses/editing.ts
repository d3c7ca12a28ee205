import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { queryOptionalRow, queryRow } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import { lockActiveUser } from '../accounts/queries.ts';
import type { Session } from '../accounts/sessions.ts';
import { enqueueImageDeletion } from '../images/deletion.ts';
import { requireOwnImages } from '../images/service.ts';
import { releaseLectures } from '../lectures/release.ts';
import { COURSE_COLUMNS_SQL } from './columns.ts';
import type { Course, CreateCourseBody, UpdateCourseBody } from './schemas.ts';

export async function createCourse(
  pool: Pool,
  session: Session,
  { id = randomUUID(), ...details }: CreateCourseBody,
): Promise<Course> {
  const { userId } = session;
  const { title, subject, description = '', coverKey, published = false } = details;
  const newCourse = await runInTransaction(pool, async (client) => {
    await lockActiveUser(client, userId);
    if (coverKey) await requireOwnImages(client, userId, 'cover', [coverKey]);
    return queryOptionalRow<Course>(
      client,
      `INSERT INTO courses AS course (id, teacher_id, title, subject, description, cover_key, published)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (id) DO NOTHING RETURNING ${COURSE_COLUMNS_SQL}`,
      [id, userId, title, subject, description, coverKey, published],
    );
  });
  return newCourse ?? updateCourse(pool, session, id, details);
}

export function updateCourse(
  pool: Pool,
  session: Session,
  courseId: string,
  changes: UpdateCourseBody,
): Promise<Course> {
  const { userId } = session;
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, userId);
    await requireCourseOwner(client, session, courseId);
    if (changes.coverKey) await requireOwnImages(client, userId, 'cover', [changes.coverKey]);

    const previous = await queryRow<Course>(
      client,
      `SELECT ${COURSE_COLUMNS_SQL} FROM courses course WHERE id = $1 FOR NO KEY UPDATE`,
      [courseId],
    );
    const { title, subject, description, coverKey, published } = { ...previous, ...changes };
    const course = await queryRow<Course>(
      client,
      `UPDATE courses course
       SET title = $2, subject = $3, description = $4, cover_key = $5, published = $6
       WHERE id = $1 RETURNING ${COURSE_COLUMNS_SQL}`,
      [courseId, title, subject, description, coverKey, published],
    );

    if (previous.coverKey && previous.coverKey !== coverKey) {
      await enqueueImageDeletion(client, [previous.coverKey]);
    }
    if (changes.published) await releaseLectures(client, courseId);
    return course;
  });
}
