import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, decodeTimeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { calculatePercentage } from '../../lib/percentage.ts';
import { buildAccessSql } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { COURSE_SUMMARY_COLUMNS_SQL, TEACHER_JOIN_SQL, TEACHER_JSON_SQL } from './columns.ts';
import type {
  CatalogueQuery,
  CourseSummary,
  CourseTeacher,
  EnrolledCourse,
  TeacherProfile,
} from './schemas.ts';

const MAX_SUBJECT_COUNT = 30;
const DEFINITE_ARTICLE = /^ال(?=.{3})/;

/** Words match as substrings, so dropping the article finds a word with or without it. */
function splitSearchWords(search = ''): string[] {
  return (search.match(/\S+/g) ?? []).map((word) => word.replace(DEFINITE_ARTICLE, ''));
}

const AFTER_CURSOR_SQL = 'course.published AND (course.created_at, course.id) < ($1, $2)';

// A trigram index takes one pattern, so only the first of the words in $4 selects the candidates.
const FIRST_PATTERN_SQL = '(SELECT build_search_pattern(($4::text[])[1]))';
const MATCHES_FIRST_WORD_SQL = `course.search_text LIKE ${FIRST_PATTERN_SQL}
  OR course.teacher_id = ANY (ARRAY(
    SELECT id FROM users WHERE role = 'teacher' AND search_text LIKE ${FIRST_PATTERN_SQL}))`;

export async function listCourses(
  database: Database,
  { search, subject, cursor, limit }: CatalogueQuery,
): Promise<Page<CourseSummary>> {
  // The longest word is likely to have the fewest matches.
  const words = splitSearchWords(search).sort((first, second) => second.length - first.length);
  const candidateSql = words.length > 0 ? MATCHES_FIRST_WORD_SQL : AFTER_CURSOR_SQL;
  const courses = await queryRows<CourseSummary>(
    database,
    // OFFSET 0 orders the candidates before the join, which then stops at the end of the page.
    `SELECT ${COURSE_SUMMARY_COLUMNS_SQL}
     FROM (
       SELECT * FROM courses course WHERE ${candidateSql}
       ORDER BY created_at DESC, id DESC OFFSET 0
     ) course ${TEACHER_JOIN_SQL}
     WHERE ${AFTER_CURSOR_SQL}
       AND ($3 = '' OR course.normalized_subject = (SELECT normalize_search_text($3)))
       AND concat_ws(' ', course.search_text, teacher.search_text)
         LIKE ALL (ARRAY(SELECT build_search_pattern(word) FROM unnest($4::text[]) word))
     ORDER BY course.created_at DESC, course.id DESC LIMIT $5`,
    [...decodeTimeCursor(cursor), subject ?? '', words, limit + 1],
  );
  return createPage(courses, limit, (course) => [course.createdAt, course.id]);
}

/** The subjects with the most published courses, each in its most common spelling. */
export async function listSubjects(database: Database): Promise<string[]> {
  const rows = await queryRows<{ subject: string }>(
    database,
    `SELECT mode() WITHIN GROUP (ORDER BY subject) AS subject
     FROM courses WHERE published
     GROUP BY normalized_subject ORDER BY count(*) DESC, normalized_subject LIMIT $1`,
    [MAX_SUBJECT_COUNT],
  );
  return rows.map((row) => row.subject);
}

export async function listEnrolledCourses(
  database: Database,
  session: Session,
  { cursor, limit }: PageQuery,
): Promise<Page<EnrolledCourse>> {
  const rows = await queryRows<Omit<EnrolledCourse, 'completionPercentage'>>(
    database,
    `SELECT ${COURSE_SUMMARY_COLUMNS_SQL}, enrollment.created_at AS "enrolledAt",
       ${buildAccessSql('$1', '$2')} AS access,
       (SELECT count(*) FROM lectures lecture
        JOIN lecture_progress progress ON progress.lecture_id = lecture.id AND progress.user_id = $1
        WHERE lecture.course_id = course.id AND lecture.status = 'ready' AND progress.completed
       ) AS "completedLectureCount"
     FROM (
       SELECT course_id, min(created_at) AS created_at
       FROM enrollments WHERE user_id = $1 GROUP BY course_id
     ) enrollment
     JOIN courses course ON course.id = enrollment.course_id ${TEACHER_JOIN_SQL}
     WHERE (enrollment.created_at, course.id) < ($3, $4)
     ORDER BY enrollment.created_at DESC, course.id DESC LIMIT $5`,
    [session.userId, session.installId, ...decodeTimeCursor(cursor), limit + 1],
  );
  const courses = rows.map((row) => ({
    ...row,
    completionPercentage: calculatePercentage(row.completedLectureCount, row.lectureCount),
  }));
  return createPage(courses, limit, (course) => [course.enrolledAt, course.id]);
}

export async function loadTeacherProfile(
  database: Database,
  teacherId: string,
): Promise<TeacherProfile> {
  const row = await queryOptionalRow<{ teacher: CourseTeacher }>(
    database,
    `SELECT ${TEACHER_JSON_SQL} AS teacher FROM users teacher
     WHERE teacher.id = $1 AND teacher.role = 'teacher' AND teacher.deleted_at IS NULL`,
    [teacherId],
  );
  if (!row) throw createNotFoundError('Teacher', teacherId);
  const courses = await queryRows<CourseSummary>(
    database,
    `SELECT ${COURSE_SUMMARY_COLUMNS_SQL} FROM courses course ${TEACHER_JOIN_SQL}
     WHERE course.teacher_id = $1 AND course.published
     ORDER BY course.created_at DESC, course.id DESC`,
    [teacherId],
  );
  return { ...row.teacher, courses };
}
