import { type Database, queryOptionalRow, queryRow, queryRows } from '../../database/query.ts';
import { AVERAGE_PERCENTAGE_SQL } from '../../lib/percentage.ts';
import type { AttemptSummary, CourseProgress, IncorrectAnswer } from './schemas.ts';

type TimeCursor = [time: string, id: string];

export type AttemptSummaryRow = Omit<AttemptSummary, 'percentage'>;

/** The columns of an AttemptSummaryRow, from the rows aliased `attempt` and `quiz`. */
export const ATTEMPT_SUMMARY_COLUMNS_SQL = `attempt.id, attempt.quiz_id AS "quizId",
  quiz.title AS "quizTitle", attempt.course_id AS "courseId",
  attempt.attempt_number AS "attemptNumber", attempt.score, attempt.max_score AS "maxScore",
  attempt.is_late AS "isLate", attempt.submitted_at AS "submittedAt"`;

export interface AttemptFilter {
  userId: string;
  courseId?: string;
  quizId?: string;
}

/** Submitted attempts before `cursor`, newest first. */
export function selectAttempts(
  database: Database,
  { userId, courseId, quizId }: AttemptFilter,
  cursor: TimeCursor,
  limit: number,
): Promise<AttemptSummaryRow[]> {
  return queryRows(
    database,
    `SELECT ${ATTEMPT_SUMMARY_COLUMNS_SQL}
     FROM attempts attempt JOIN quizzes quiz ON quiz.id = attempt.quiz_id
     WHERE attempt.user_id = $1 AND attempt.submitted_at IS NOT NULL
       AND ($2::uuid IS NULL OR attempt.course_id = $2)
       AND ($3::uuid IS NULL OR attempt.quiz_id = $3)
       AND (attempt.submitted_at, attempt.id) < ($4, $5)
     ORDER BY attempt.submitted_at DESC, attempt.id DESC LIMIT $6`,
    [userId, courseId, quizId, ...cursor, limit],
  );
}

/** The last `limit` submitted attempts in each course, oldest first. */
export function selectRecentAttempts(
  database: Database,
  userId: string,
  courseIds: string[],
  limit: number,
): Promise<AttemptSummaryRow[]> {
  return queryRows(
    database,
    `SELECT ${ATTEMPT_SUMMARY_COLUMNS_SQL}
     FROM unnest($2::uuid[]) course (id)
     CROSS JOIN LATERAL (
       SELECT * FROM attempts
       WHERE course_id = course.id AND user_id = $1 AND submitted_at IS NOT NULL
       ORDER BY submitted_at DESC, id DESC LIMIT $3
     ) attempt
     JOIN quizzes quiz ON quiz.id = attempt.quiz_id
     ORDER BY attempt.submitted_at, attempt.id`,
    [userId, courseIds, limit],
  );
}

export function selectAttemptTotals(
  database: Database,
  userId: string,
): Promise<{ attemptCount: number; averagePercentage: number | null }> {
  return queryRow(
    database,
    `SELECT count(*) AS "attemptCount", ${AVERAGE_PERCENTAGE_SQL} AS "averagePercentage"
     FROM attempts attempt WHERE user_id = $1 AND submitted_at IS NOT NULL`,
    [userId],
  );
}

type CourseProgressRow = Omit<
  CourseProgress,
  'completionPercentage' | 'incorrectAnswerCount' | 'recentScores'
>;

/** The courses in which the user is enrolled or has results, most recently attempted first. */
export function selectCourseProgress(
  database: Database,
  userId: string,
): Promise<CourseProgressRow[]> {
  return queryRows(
    database,
    `WITH results AS (
       SELECT course_id, count(*) AS attempt_count, max(submitted_at) AS last_submitted_at,
         ${AVERAGE_PERCENTAGE_SQL} AS average_percentage
       FROM attempts attempt WHERE user_id = $1 AND submitted_at IS NOT NULL GROUP BY course_id
     )
     SELECT course.id, course.title, coalesce(results.attempt_count, 0) AS "attemptCount",
       results.average_percentage AS "averagePercentage", completion.*
     FROM (SELECT course_id FROM results UNION SELECT course_id FROM enrollments WHERE user_id = $1) own
     JOIN courses course ON course.id = own.course_id
     JOIN users teacher ON teacher.id = course.teacher_id AND teacher.deleted_at IS NULL
     LEFT JOIN results ON results.course_id = course.id
     CROSS JOIN LATERAL (
       SELECT count(*) AS "lectureCount",
         count(*) FILTER (WHERE progress.completed) AS "completedLectureCount"
       FROM lectures lecture
       LEFT JOIN lecture_progress progress ON progress.lecture_id = lecture.id AND progress.user_id = $1
       WHERE lecture.course_id = course.id AND lecture.status = 'ready'
     ) completion
     ORDER BY results.last_submitted_at DESC NULLS LAST, course.title, course.id`,
    [userId],
  );
}

/**
 * The FROM and WHERE clauses for the current questions (`question`) whose latest submitted answer
 * (`latest`) by user $1 was wrong. A question whose options changed since that answer is left out:
 * the student has not earned its key.
 */
const INCORRECT_ANSWERS_SQL = `
  FROM (
    SELECT DISTINCT ON (attempt.quiz_id, seen.id) attempt.quiz_id, attempt.submitted_at, seen.id,
      seen.options, seen.correct_index, attempt.answers[seen.position] AS chosen_index
    FROM (
      SELECT DISTINCT ON (revision_id) revision_id, quiz_id, attempt_number, submitted_at, answers
      FROM attempts WHERE user_id = $1 AND submitted_at IS NOT NULL
      ORDER BY revision_id, attempt_number DESC
    ) attempt
    JOIN questions seen USING (revision_id)
    ORDER BY attempt.quiz_id, seen.id, attempt.attempt_number DESC
  ) latest
  JOIN quizzes quiz ON quiz.id = latest.quiz_id AND quiz.published AND quiz.deleted_at IS NULL
  JOIN courses course ON course.id = quiz.course_id
  JOIN users teacher ON teacher.id = course.teacher_id AND teacher.deleted_at IS NULL
  JOIN questions question ON question.id = latest.id AND question.revision_id = quiz.revision_id
  WHERE latest.chosen_index IS DISTINCT FROM latest.correct_index
    AND question.options = latest.options AND question.correct_index = latest.correct_index`;

export function selectIncorrectAnswers(
  database: Database,
  { userId, courseId }: AttemptFilter,
  cursor: TimeCursor,
  limit: number,
): Promise<IncorrectAnswer[]> {
  return queryRows(
    database,
    `SELECT question.id, question.text, question.image_key AS "imageKey", question.options,
       question.marks, question.correct_index AS "correctIndex", question.explanation,
       latest.chosen_index AS "chosenIndex", latest.submitted_at AS "submittedAt",
       quiz.id AS "quizId", quiz.title AS "quizTitle"
     ${INCORRECT_ANSWERS_SQL}
       AND ($2::uuid IS NULL OR course.id = $2) AND (latest.submitted_at, question.id) < ($3, $4)
     ORDER BY latest.submitted_at DESC, question.id DESC LIMIT $5`,
    [userId, courseId, ...cursor, limit],
  );
}

/** The number of incorrect answers, by course id. */
export async function countIncorrectAnswers(
  database: Database,
  userId: string,
): Promise<Map<string, number>> {
  const rows = await queryRows<{ id: string; count: number }>(
    database,
    `SELECT course.id, count(*) ${INCORRECT_ANSWERS_SQL} GROUP BY course.id`,
    [userId],
  );
  return new Map(rows.map(({ id, count }) => [id, count]));
}

/** Whether the user still has an account and has redeemed a code of the course. */
export async function isCourseStudent(
  database: Database,
  courseId: string,
  userId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT FROM users WHERE id = $2 AND deleted_at IS NULL
       AND EXISTS (SELECT FROM subscription_codes WHERE redeemed_by = $2 AND course_id = $1)`,
    [courseId, userId],
  );
  return row !== undefined;
}
