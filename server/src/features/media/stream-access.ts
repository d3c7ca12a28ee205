import { type Database, queryOptionalRow } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import {
  assertAccess,
  buildAccessSql,
  type CourseVisibility,
  isCourseVisible,
} from '../access/course-access.ts';
import { TEACHER_JOIN_SQL } from '../courses/columns.ts';
import type { MediaClaims } from './media-token.ts';

interface LectureFiles extends CourseVisibility {
  courseId: string;
  isFree: boolean;
  isReady: boolean;
  videoKey: string;
  durationSec: number;
  noteKey: string | null;
}

/**
 * Checks access in one statement, since it runs for every playlist and segment. A session that has
 * ended counts as a guest.
 */
async function loadAccessibleLecture(
  database: Database,
  { lectureId, sessionId }: MediaClaims,
): Promise<LectureFiles> {
  const lecture = await queryOptionalRow<LectureFiles>(
    database,
    `SELECT course.id AS "courseId", course.published, lecture.is_free AS "isFree",
       lecture.status = 'ready' AS "isReady", lecture.video_key AS "videoKey",
       lecture.duration_sec AS "durationSec", lecture.note_key AS "noteKey",
       ${buildAccessSql('device.user_id', 'device.install_id')} AS access
     FROM lectures lecture
     JOIN courses course ON course.id = lecture.course_id
     ${TEACHER_JOIN_SQL}
     LEFT JOIN sessions session ON session.id = $2
     LEFT JOIN devices device ON device.id = session.device_id
     WHERE lecture.id = $1`,
    [lectureId, sessionId],
  );
  const isVisible =
    lecture && isCourseVisible(lecture) && (lecture.isReady || lecture.access === 'owner');
  if (!isVisible) throw createNotFoundError('Lecture', lectureId);
  if (!lecture.isFree) assertAccess(lecture.access, lecture.courseId);
  return lecture;
}

export async function loadLectureVideo(
  database: Database,
  claims: MediaClaims,
): Promise<{ videoKey: string; durationSec: number }> {
  const lecture = await loadAccessibleLecture(database, claims);
  if (!lecture.isReady) throw createNotFoundError('Lecture video', claims.lectureId);
  return lecture;
}

export async function loadNoteKey(database: Database, claims: MediaClaims): Promise<string> {
  const { noteKey } = await loadAccessibleLecture(database, claims);
  if (!noteKey) throw createNotFoundError('Lecture note', claims.lectureId);
  return noteKey;
}

export async function loadReelVideoKey(database: Database, reelId: string): Promise<string> {
  const reel = await queryOptionalRow<{ videoKey: string }>(
    database,
    `SELECT reel.video_key AS "videoKey" FROM reels reel
     JOIN users teacher ON teacher.id = reel.teacher_id AND teacher.deleted_at IS NULL
     WHERE reel.id = $1 AND reel.video_key IS NOT NULL`,
    [reelId],
  );
  if (!reel) throw createNotFoundError('Reel', reelId);
  return reel.videoKey;
}
