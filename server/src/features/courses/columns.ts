import { buildImageUrlSql } from '../images/columns.ts';

// SQL fragments over the rows aliased `course` and `teacher`.

/** Joining through this hides the courses of a deleted teacher. */
export const TEACHER_JOIN_SQL =
  'JOIN users teacher ON teacher.id = course.teacher_id AND teacher.deleted_at IS NULL';

const COMMON_COLUMNS_SQL = `course.id, course.teacher_id AS "teacherId", course.title, course.subject,
  ${buildImageUrlSql('course.cover_key')} AS "coverUrl", course.published, course.created_at AS "createdAt"`;

export const COURSE_COLUMNS_SQL = `${COMMON_COLUMNS_SQL}, course.description, course.cover_key AS "coverKey"`;

export const COURSE_SUMMARY_COLUMNS_SQL = `${COMMON_COLUMNS_SQL},
  coalesce(teacher.display_name, '') AS "teacherName",
  (SELECT count(*) FROM lectures
   WHERE course_id = course.id AND status = 'ready') AS "lectureCount",
  (SELECT count(*) FROM lectures
   WHERE course_id = course.id AND status = 'ready' AND is_free) AS "freeLectureCount"`;

export const TEACHER_JSON_SQL = `json_build_object(
  'id', teacher.id,
  'displayName', coalesce(teacher.display_name, ''),
  'courseCount', (SELECT count(*) FROM courses WHERE teacher_id = teacher.id AND published),
  'reelCount', (SELECT count(*) FROM reels WHERE teacher_id = teacher.id AND status = 'ready'))`;
