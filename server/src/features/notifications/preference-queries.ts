import { type Database, executeStatement, queryRow } from '../../database/query.ts';
import { TEACHER_JOIN_SQL } from '../courses/columns.ts';
import type { NotificationType, Preferences } from './schemas.ts';

// A teacher can still reply in the thread of a student whose code was revoked.
const NOTIFYING_COURSE_IDS_SQL = `SELECT course_id FROM enrollments WHERE user_id = $1
  UNION SELECT course_id FROM threads WHERE student_id = $1`;

export function selectPreferences(database: Database, userId: string): Promise<Preferences> {
  return queryRow(
    database,
    `SELECT coalesce(preferences.muted_types, '{}') AS "mutedTypes", (
       SELECT coalesce(json_agg(json_build_object(
         'id', course.id,
         'title', course.title,
         'teacherName', coalesce(teacher.display_name, ''),
         'isMuted', coalesce(course.id = ANY (preferences.muted_course_ids), false)
       ) ORDER BY course.title, course.id), '[]')
       FROM courses course ${TEACHER_JOIN_SQL}
       WHERE course.id IN (${NOTIFYING_COURSE_IDS_SQL})
     ) AS courses
     FROM users LEFT JOIN notification_preferences preferences ON preferences.user_id = users.id
     WHERE users.id = $1`,
    [userId],
  );
}

// Each update adds or removes one element, so concurrent changes from two devices both apply.

export async function updateTypeMute(
  database: Database,
  userId: string,
  type: NotificationType,
  isMuted: boolean,
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO notification_preferences AS preferences (user_id, muted_types) VALUES ($1, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET muted_types = array_remove(preferences.muted_types, $2) || excluded.muted_types`,
    [userId, type, isMuted ? [type] : []],
  );
}

/** Returns false if `courseId` is not a course that can notify the user. */
export async function updateCourseMute(
  database: Database,
  userId: string,
  courseId: string,
  isMuted: boolean,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO notification_preferences AS preferences (user_id, muted_course_ids)
     SELECT $1::uuid, $3::uuid[] WHERE $2::uuid IN (${NOTIFYING_COURSE_IDS_SQL})
     ON CONFLICT (user_id) DO UPDATE
     SET muted_course_ids = array_remove(preferences.muted_course_ids, $2) || excluded.muted_course_ids`,
    [userId, courseId, isMuted ? [courseId] : []],
  );
  return rowCount > 0;
}

export async function deletePreferences(database: Database, userId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM notification_preferences WHERE user_id = $1', [
    userId,
  ]);
}
