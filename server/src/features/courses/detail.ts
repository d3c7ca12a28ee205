import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { calculatePercentage } from '../../lib/percentage.ts';
import { buildAccessSql, hasAccess, isCourseVisible } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { COURSE_COLUMNS_SQL, TEACHER_JOIN_SQL, TEACHER_JSON_SQL } from './columns.ts';
import type { CourseDetail, CourseLecture, CourseQuiz } from './schemas.ts';

type CourseRow = Omit<CourseDetail, 'hasAccess' | 'lectures' | 'quizzes'>;
type QuizRow = Omit<CourseQuiz, 'bestPercentage'> & {
  bestScore: number | null;
  bestMaxScore: number | null;
};

/** Only the owner gets the lectures that are not ready. */
function selectLectures(
  database: Database,
  session: Session | null,
  course: CourseRow,
): Promise<CourseLecture[]> {
  return queryRows<CourseLecture>(
    database,
    `SELECT lecture.id, lecture.title, row_number() OVER (ORDER BY lecture.position) AS position,
       lecture.is_free AS "isFree", lecture.status, lecture.failure_reason AS "failureReason",
       lecture.duration_sec AS "durationSec", lecture.note_key IS NOT NULL AS "hasNote",
       lecture.published_at AS "publishedAt",
       coalesce(progress.position_sec, 0) AS "positionSec",
       coalesce(progress.completed, false) AS completed,
       progress.user_id IS NULL AND EXISTS (
         SELECT FROM notifications
         WHERE type = 'new_lecture' AND target_id = lecture.id AND user_id = $2
       ) AS "isNew"
     FROM lectures lecture
     LEFT JOIN lecture_progress progress ON progress.lecture_id = lecture.id AND progress.user_id = $2
     WHERE lecture.course_id = $1 AND (lecture.status = 'ready' OR $3)
     ORDER BY lecture.position`,
    [course.id, session?.userId, course.access === 'owner'],
  );
}

/** Only the owner gets drafts. */
async function selectQuizzes(
  database: Database,
  session: Session | null,
  course: CourseRow,
): Promise<CourseQuiz[]> {
  const rows = await queryRows<QuizRow>(
    database,
    `SELECT quiz.id, quiz.title, quiz.published, quiz.time_limit_sec AS "timeLimitSec",
       revision.question_count AS "questionCount", revision.max_score AS "maxScore",
       coalesce(best.attempt_count, 0) AS "attemptCount",
       best.score AS "bestScore", best.max_score AS "bestMaxScore"
     FROM quizzes quiz
     JOIN quiz_revisions revision ON revision.id = quiz.revision_id
     LEFT JOIN LATERAL (
       SELECT score, max_score, count(*) OVER () AS attempt_count FROM attempts
       WHERE user_id = $2 AND quiz_id = quiz.id AND attempt_number IS NOT NULL
       ORDER BY score::float / max_score DESC LIMIT 1
     ) best ON true
     WHERE quiz.course_id = $1 AND quiz.deleted_at IS NULL AND (quiz.published OR $3)
     ORDER BY quiz.created_at, quiz.id`,
    [course.id, session?.userId, course.access === 'owner'],
  );
  return rows.map(({ bestScore, bestMaxScore, ...quiz }) => ({
    ...quiz,
    bestPercentage:
      bestScore === null || bestMaxScore === null
        ? null
        : calculatePercentage(bestScore, bestMaxScore),
  }));
}

export async function loadCourseDetail(
  database: Database,
  session: Session | null,
  courseId: string,
): Promise<CourseDetail> {
  const course = await queryOptionalRow<CourseRow>(
    database,
    `SELECT ${COURSE_COLUMNS_SQL}, ${TEACHER_JSON_SQL} AS teacher, ${buildAccessSql('$2', '$3')} AS access
     FROM courses course ${TEACHER_JOIN_SQL} WHERE course.id = $1`,
    [courseId, session?.userId, session?.installId],
  );
  if (!course || !isCourseVisible(course)) throw createNotFoundError('Course', courseId);
  return {
    ...course,
    hasAccess: hasAccess(course.access),
    lectures: await selectLectures(database, session, course),
    quizzes: await selectQuizzes(database, session, course),
  };
}

/** Loads the course that contains the ready lecture `lectureId`. */
export async function loadLectureCourse(
  database: Database,
  session: Session | null,
  lectureId: string,
): Promise<CourseDetail> {
  const lecture = await queryOptionalRow<{ courseId: string }>(
    database,
    `SELECT course_id AS "courseId" FROM lectures WHERE id = $1 AND status = 'ready'`,
    [lectureId],
  );
  if (!lecture) throw createNotFoundError('Lecture', lectureId);
  return loadCourseDetail(database, session, lecture.courseId);
}
