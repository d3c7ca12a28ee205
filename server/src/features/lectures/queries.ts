import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.ts';
import type { Lecture, LectureChanges, LectureInput } from './schemas.ts';

const LECTURE_COLUMNS_SQL = `id, course_id AS "courseId", title, position, is_free AS "isFree",
  status, failure_reason AS "failureReason", duration_sec AS "durationSec",
  note_key IS NOT NULL AS "hasNote", published_at AS "publishedAt"`;

/** Serializes changes to a course's lecture list. Take it before any lock on a lecture row. */
export async function lockCourse(database: Database, courseId: string): Promise<void> {
  await executeStatement(database, 'SELECT FROM courses WHERE id = $1 FOR NO KEY UPDATE', [
    courseId,
  ]);
}

export function selectLectureById(database: Database, id: string): Promise<Lecture | undefined> {
  return queryOptionalRow(database, `SELECT ${LECTURE_COLUMNS_SQL} FROM lectures WHERE id = $1`, [
    id,
  ]);
}

export async function selectLectureIds(database: Database, courseId: string): Promise<string[]> {
  const lectures = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM lectures WHERE course_id = $1 ORDER BY position',
    [courseId],
  );
  return lectures.map((lecture) => lecture.id);
}

export function insertLecture(
  database: Database,
  lecture: LectureInput & { courseId: string; position: number },
): Promise<Lecture> {
  return queryRow(
    database,
    `INSERT INTO lectures (course_id, title, is_free, position) VALUES ($1, $2, $3, $4)
     RETURNING ${LECTURE_COLUMNS_SQL}`,
    [lecture.courseId, lecture.title, lecture.isFree, lecture.position],
  );
}

export function updateLectureRow(
  database: Database,
  id: string,
  changes: LectureChanges,
): Promise<Lecture | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE lectures SET title = coalesce($2, title), is_free = coalesce($3, is_free)
     WHERE id = $1 RETURNING ${LECTURE_COLUMNS_SQL}`,
    [id, changes.title, changes.isFree],
  );
}

export async function deleteLectureRow(database: Database, id: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM lectures WHERE id = $1', [id]);
}

/** Numbers the lectures from 1 in the order of `lectureIds`. */
export async function updateLecturePositions(
  database: Database,
  lectureIds: string[],
): Promise<void> {
  await executeStatement(
    database,
    `UPDATE lectures SET position = ordered.position
     FROM unnest($1::uuid[]) WITH ORDINALITY ordered (id, position)
     WHERE lectures.id = ordered.id AND lectures.position <> ordered.position`,
    [lectureIds],
  );
}
