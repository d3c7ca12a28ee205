import { type Database, queryRow, queryRows } from '../../database/query.ts';
import { createPage, decodeTimeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { AVERAGE_PERCENTAGE_SQL } from '../../lib/percentage.ts';
import type { QuizReport } from './schemas.ts';
import type { AnswerCount, ScoreCount } from './statistics.ts';

/** The submitted attempts of a quiz, without those of deleted users and of the course's teacher. */
function buildAttemptsSql(quizIdSql: string): string {
  return `(
    SELECT * FROM attempts
    WHERE attempts.quiz_id = ${quizIdSql} AND attempts.submitted_at IS NOT NULL
      AND NOT EXISTS (SELECT FROM users WHERE id = attempts.user_id AND deleted_at IS NOT NULL)
      AND attempts.user_id <> (
        SELECT teacher_id FROM courses JOIN quizzes ON quizzes.course_id = courses.id
        WHERE quizzes.id = ${quizIdSql})
  ) attempt`;
}

/** The report of each row that `quizzesSql` selects from the quizzes table, newest first. */
function buildReportSql(quizzesSql: string): string {
  return `
    SELECT quiz.id, quiz.course_id AS "courseId", quiz.title, quiz.published,
      quiz.time_limit_sec AS "timeLimitSec", quiz.created_at AS "createdAt",
      revision.question_count AS "questionCount", revision.max_score AS "maxScore",
      all_attempts.*, first_attempts.*
    FROM (${quizzesSql}) quiz
    JOIN quiz_revisions revision ON revision.id = quiz.revision_id
    CROSS JOIN LATERAL (
      SELECT count(*) AS "attemptCount", count(*) FILTER (WHERE is_late) AS "lateAttemptCount",
        ${AVERAGE_PERCENTAGE_SQL} AS "averagePercentage"
      FROM ${buildAttemptsSql('quiz.id')}
    ) all_attempts
    CROSS JOIN LATERAL (
      SELECT count(*) AS "attemptedStudentCount",
        ${AVERAGE_PERCENTAGE_SQL} AS "firstAttemptAveragePercentage"
      FROM ${buildAttemptsSql('quiz.id')} WHERE attempt_number = 1
    ) first_attempts
    ORDER BY quiz.created_at DESC, quiz.id DESC`;
}

export async function selectQuizReportPage(
  database: Database,
  courseId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<QuizReport>> {
  const rows = await queryRows<QuizReport>(
    database,
    buildReportSql(
      `SELECT * FROM quizzes
       WHERE course_id = $1 AND deleted_at IS NULL AND (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT $4`,
    ),
    [courseId, ...decodeTimeCursor(cursor), limit + 1],
  );
  return createPage(rows, limit, (quiz) => [quiz.createdAt, quiz.id]);
}

export function selectQuizReport(database: Database, quizId: string): Promise<QuizReport> {
  return queryRow(database, buildReportSql('SELECT * FROM quizzes WHERE id = $1'), [quizId]);
}

export async function countQuizzes(database: Database, courseId: string): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM quizzes WHERE course_id = $1 AND deleted_at IS NULL',
    [courseId],
  );
  return count;
}

export function selectFirstScoreCounts(database: Database, quizId: string): Promise<ScoreCount[]> {
  return queryRows(
    database,
    `SELECT score, max_score AS "maxScore", count(*) AS "studentCount"
     FROM ${buildAttemptsSql('$1')} WHERE attempt_number = 1 GROUP BY score, max_score`,
    [quizId],
  );
}

export function selectFirstAnswerCounts(
  database: Database,
  quizId: string,
): Promise<AnswerCount[]> {
  return queryRows(
    database,
    `SELECT question.id AS "questionId", question.options, question.correct_index AS "correctIndex",
       tally.option_index AS "optionIndex", sum(tally.count) AS "studentCount"
     FROM (
       SELECT attempt.revision_id, answer.position, answer.option_index, count(*)
       FROM ${buildAttemptsSql('$1')},
         unnest(attempt.answers) WITH ORDINALITY answer (option_index, position)
       WHERE attempt.attempt_number = 1
       GROUP BY attempt.revision_id, answer.position, answer.option_index
     ) tally
     JOIN questions question USING (revision_id, position)
     GROUP BY question.id, question.options, question.correct_index, tally.option_index`,
    [quizId],
  );
}

export interface ExportedAttempt {
  displayName: string | null;
  attemptNumber: number;
  score: number;
  maxScore: number;
  originalScore: number | null;
  elapsedSec: number | null;
  submittedAt: string;
  isLate: boolean;
}

export function selectAllAttempts(database: Database, quizId: string): Promise<ExportedAttempt[]> {
  return queryRows(
    database,
    `SELECT display_name AS "displayName", attempt_number AS "attemptNumber", score,
       max_score AS "maxScore", original_score AS "originalScore", elapsed_sec AS "elapsedSec",
       submitted_at AS "submittedAt", is_late AS "isLate"
     FROM ${buildAttemptsSql('$1')} JOIN users student ON student.id = attempt.user_id
     ORDER BY search_text, user_id, attempt_number`,
    [quizId],
  );
}
