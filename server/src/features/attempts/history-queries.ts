import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { AVERAGE_PERCENTAGE_SQL } from '../../lib/percentage.ts';
import { buildHasRedeemedSql } from '../access/course-access.ts';
import { TEACHER_JOIN_SQL } from '../courses/columns.ts';
import {
  ATTEMPT_SUMMARY_COLUMNS_SQL,
  type AttemptSummaryRow,
  QUESTION_COLUMNS_SQL,
} from './columns.ts';
import type { CourseProgress, IncorrectAnswer } from './schemas.ts';

type TimeCursor = [time: string, id: string];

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

interface RecentAttemptRow extends AttemptSummaryRow {
  totalCount: number;
  totalAveragePercentage: number;
}

/**
 * The last `limit` submitted attempts in each course, oldest first. Each row repeats the totals of
 * all the user's attempts.
 */
export function selectRecentAttempts(
  database: Database,
  userId: string,
  limit: number,
): Promise<RecentAttemptRow[]> {
  return queryRows(
    database,
    `SELECT ${ATTEMPT_SUMMARY_COLUMNS_SQL}, totals.*
     FROM (
       SELECT *, row_number() OVER (PARTITION BY course_id ORDER BY submitted_at DESC, id DESC)
       FROM attempts WHERE user_id = $1 AND submitted_at IS NOT NULL
     ) attempt
     JOIN quizzes quiz ON quiz.id = attempt.quiz_id
     CROSS JOIN (
       SELECT count(*) AS "totalCount", ${AVERAGE_PERCENTAGE_SQL} AS "totalAveragePercentage"
       FROM attempts attempt WHERE user_id = $1 AND submitted_at IS NOT NULL
     ) totals
     WHERE attempt.row_number <= $2
     ORDER BY attempt.submitted_at, attempt.id`,
    [userId, limit],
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
     ), completion AS (
       SELECT lecture.course_id, count(*) AS lecture_count
       FROM lecture_progress progress JOIN lectures lecture ON lecture.id = progress.lecture_id
       WHERE progress.user_id = $1 AND progress.completed AND lecture.status = 'ready'
       GROUP BY lecture.course_id
     )
     SELECT course.id, course.title, coalesce(results.attempt_count, 0) AS "attemptCount",
       results.average_percentage AS "averagePercentage",
       coalesce(completion.lecture_count, 0) AS "completedLectureCount",
       (SELECT count(*) FROM lectures WHERE course_id = course.id AND status = 'ready')
         AS "lectureCount"
     FROM courses course
     ${TEACHER_JOIN_SQL}
     LEFT JOIN results ON results.course_id = course.id
     LEFT JOIN completion ON completion.course_id = course.id
     WHERE course.id = ANY (ARRAY(
       SELECT course_id FROM results UNION ALL SELECT course_id FROM enrollments WHERE user_id = $1))
     ORDER BY results.last_submitted_at DESC NULLS LAST, course.title, course.id`,
    [userId],
  );
}

/**
 * Defines `incorrect`: the current questions whose latest submitted answer by user $1 was wrong. A
 * question whose options changed since that answer is left out: the student has not earned its key.
 */
const WITH_INCORRECT_ANSWERS_SQL = `
  WITH latest AS MATERIALIZED (
    SELECT attempt.*, quiz.course_id, quiz.title AS quiz_title, quiz.revision_id AS current_revision_id,
      attempt.attempt_number = max(attempt.attempt_number) OVER (PARTITION BY attempt.quiz_id)
        AS is_last_of_quiz
    FROM (
      SELECT DISTINCT ON (revision_id) revision_id, quiz_id, attempt_number, submitted_at, answers
      FROM attempts WHERE user_id = $1 AND submitted_at IS NOT NULL
      ORDER BY revision_id, attempt_number DESC
    ) attempt
    JOIN quizzes quiz ON quiz.id = attempt.quiz_id AND quiz.published AND quiz.deleted_at IS NULL
    JOIN courses course ON course.id = quiz.course_id
    ${TEACHER_JOIN_SQL}
  ), incorrect AS (
    SELECT latest.*, seen.id, latest.answers[seen.position] AS chosen_index
    FROM latest
    -- OFFSET 0 keeps these lookups on the index; as joins they are planned as scans of all questions.
    CROSS JOIN LATERAL (SELECT * FROM questions WHERE revision_id = latest.revision_id OFFSET 0) seen
    WHERE latest.answers[seen.position] IS DISTINCT FROM seen.correct_index
      AND (latest.revision_id = latest.current_revision_id OR (seen.options, seen.correct_index) = (
        SELECT options, correct_index FROM questions
        WHERE id = seen.id AND revision_id = latest.current_revision_id))
      AND (latest.is_last_of_quiz OR NOT EXISTS (
        SELECT FROM latest later
        WHERE later.quiz_id = latest.quiz_id AND later.attempt_number > latest.attempt_number
          AND EXISTS (SELECT FROM questions WHERE id = seen.id AND revision_id = later.revision_id OFFSET 0)))
  )`;

export function selectIncorrectAnswers(
  database: Database,
  { userId, courseId }: AttemptFilter,
  cursor: TimeCursor,
  limit: number,
): Promise<IncorrectAnswer[]> {
  return queryRows(
    database,
    `${WITH_INCORRECT_ANSWERS_SQL}
     SELECT ${QUESTION_COLUMNS_SQL},
       incorrect.chosen_index AS "chosenIndex", incorrect.submitted_at AS "submittedAt",
       incorrect.quiz_id AS "quizId", incorrect.quiz_title AS "quizTitle"
     FROM (
       SELECT * FROM incorrect
       WHERE ($2::uuid IS NULL OR course_id = $2) AND (submitted_at, id) < ($3, $4)
       ORDER BY submitted_at DESC, id DESC LIMIT $5
     ) incorrect
     JOIN questions question
       ON question.id = incorrect.id AND question.revision_id = incorrect.current_revision_id
     ORDER BY incorrect.submitted_at DESC, incorrect.id DESC`,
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
    `${WITH_INCORRECT_ANSWERS_SQL}
     SELECT course_id AS id, count(*) FROM incorrect GROUP BY course_id`,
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
       AND ${buildHasRedeemedSql('$2', '$1')}`,
    [courseId, userId],
  );
  return row !== undefined;
}
