import { type Database, queryOptionalRow } from '../../database/query.ts';
import { buildAccessSql } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { TEACHER_JOIN_SQL } from '../courses/columns.ts';
import type { LectureProgress, ProgressReport, ResumableLecture } from './schemas.ts';

export function selectProgress(
  database: Database,
  userId: string,
  lectureId: string,
): Promise<LectureProgress | undefined> {
  return queryOptionalRow<LectureProgress>(
    database,
    `SELECT position_sec AS "positionSec", completed FROM lecture_progress
     WHERE user_id = $1 AND lecture_id = $2`,
    [userId, lectureId],
  );
}

/**
 * Merges `report`, whose positions are whole seconds within the lecture. The newest position wins
 * and completion is permanent. Returns undefined if the lecture was deleted meanwhile.
 */
export function upsertProgress(
  database: Database,
  userId: string,
  lecture: { id: string; durationSec: number },
  { positionSec, watchedRanges, ageSec = 0 }: ProgressReport,
): Promise<LectureProgress | undefined> {
  const multirange = `{${watchedRanges.map(([start, end]) => `[${start},${end})`).join()}}`;
  return queryOptionalRow<LectureProgress>(
    database,
    `INSERT INTO lecture_progress AS progress
       (user_id, lecture_id, position_sec, watched_seconds, completed, updated_at)
     SELECT $1, id, $3, $4, is_lecture_watched($4, $5), now() - make_interval(secs => $6)
     FROM lectures WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (user_id, lecture_id) DO UPDATE SET
       position_sec = CASE WHEN excluded.updated_at >= progress.updated_at
         THEN excluded.position_sec ELSE progress.position_sec END,
       watched_seconds = progress.watched_seconds + excluded.watched_seconds,
       completed = progress.completed
         OR is_lecture_watched(progress.watched_seconds + excluded.watched_seconds, $5),
       updated_at = greatest(progress.updated_at, excluded.updated_at)
     RETURNING position_sec AS "positionSec", completed`,
    [userId, lecture.id, positionSec, multirange, lecture.durationSec, ageSec],
  );
}

/**
 * The lecture played last or, if it was left in its final 5 %, the next one that is not completed.
 * A course with nothing left to play gives way to the course played before it.
 */
export function selectResumableLecture(
  database: Database,
  session: Session,
): Promise<ResumableLecture | undefined> {
  return queryOptionalRow<ResumableLecture>(
    database,
    `WITH last_played AS (
       SELECT DISTINCT ON (lecture.course_id) lecture.course_id, lecture.position, progress.updated_at
       FROM lecture_progress progress JOIN lectures lecture ON lecture.id = progress.lecture_id
       WHERE progress.user_id = $1
       ORDER BY lecture.course_id, progress.updated_at DESC
     )
     SELECT lecture.id, lecture.title, course.id AS "courseId", course.subject,
       lecture.duration_sec AS "durationSec", coalesce(progress.position_sec, 0) AS "positionSec"
     FROM last_played
     JOIN courses course ON course.id = last_played.course_id ${TEACHER_JOIN_SQL}
     JOIN lectures lecture ON lecture.course_id = course.id AND lecture.status = 'ready'
       AND lecture.position >= last_played.position
     LEFT JOIN lecture_progress progress ON progress.lecture_id = lecture.id AND progress.user_id = $1
     WHERE coalesce(progress.position_sec, 0) < 0.95 * lecture.duration_sec
       AND (lecture.position = last_played.position OR progress.completed IS NOT TRUE)
       AND ((lecture.is_free AND course.published)
         OR ${buildAccessSql('$1', '$2')} IN ('owner', 'enrolled'))
     ORDER BY last_played.updated_at DESC, lecture.position LIMIT 1`,
    [session.userId, session.installId],
  );
}
