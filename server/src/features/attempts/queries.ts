import type { PoolClient } from 'pg';
import { type Database, queryOptionalRow, queryRow, queryRows } from '../../database/query.ts';
import { buildAccessSql, type CourseAccess } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import {
  ATTEMPT_SUMMARY_COLUMNS_SQL,
  type AttemptSummaryRow,
  QUESTION_COLUMNS_SQL,
  type QuestionRow,
} from './columns.ts';
import type { AttemptTiming } from './timing.ts';

type Score = [score: number, maxScore: number];

export interface QuizAccess {
  courseId: string;
  published: boolean;
  isDeleted: boolean;
  isCoursePublished: boolean;
  access: CourseAccess;
}

/** Reads the rows aliased `quiz` and `course`; $2 is the user id and $3 the install id. */
const QUIZ_ACCESS_COLUMNS_SQL = `quiz.course_id AS "courseId", quiz.published,
  quiz.deleted_at IS NOT NULL AS "isDeleted", course.published AS "isCoursePublished",
  ${buildAccessSql('$2', '$3')} AS access`;

/** A subquery for the best Score among the submitted attempts, aliased `other`, that match. */
function buildBestScoreSql(conditionSql: string): string {
  return `(SELECT ARRAY[other.score, other.max_score] FROM attempts other
    WHERE other.attempt_number IS NOT NULL AND ${conditionSql}
    ORDER BY other.score::float8 / other.max_score DESC LIMIT 1)`;
}

export interface QuizRow extends QuizAccess {
  id: string;
  title: string;
  courseTitle: string;
  revisionId: string;
  timeLimitSec: number | null;
  questionCount: number;
  maxScore: number;
  bestScore: Score | null;
}

export function selectQuiz(
  database: Database,
  session: Session,
  quizId: string,
): Promise<QuizRow | undefined> {
  return queryOptionalRow(
    database,
    `SELECT quiz.id, quiz.title, course.title AS "courseTitle", quiz.revision_id AS "revisionId",
       quiz.time_limit_sec AS "timeLimitSec", revision.question_count AS "questionCount",
       revision.max_score AS "maxScore", ${QUIZ_ACCESS_COLUMNS_SQL},
       ${buildBestScoreSql('other.user_id = $2 AND other.quiz_id = $1')} AS "bestScore"
     FROM quizzes quiz
     JOIN courses course ON course.id = quiz.course_id
     JOIN quiz_revisions revision ON revision.id = quiz.revision_id
     WHERE quiz.id = $1`,
    [quizId, session.userId, session.installId],
  );
}

export function selectQuestions(database: Database, revisionId: string): Promise<QuestionRow[]> {
  return queryRows(
    database,
    `SELECT ${QUESTION_COLUMNS_SQL} FROM questions question WHERE revision_id = $1 ORDER BY position`,
    [revisionId],
  );
}

export function insertOpenAttempt(
  database: Database,
  userId: string,
  quiz: QuizRow,
): Promise<{ attemptId: string; serverTime: string; deadlineAt: string | null }> {
  return queryRow(
    database,
    `INSERT INTO attempts (user_id, course_id, quiz_id, revision_id, time_limit_sec)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING id AS "attemptId", started_at AS "serverTime",
       started_at + time_limit_sec * interval '1 second' AS "deadlineAt"`,
    [userId, quiz.courseId, quiz.id, quiz.revisionId, quiz.timeLimitSec],
  );
}

/** What a submission is graded against: the started attempt, or else the quiz as it stands. */
export interface SubmissionTarget extends AttemptTiming {
  courseId: string;
  revisionId: string;
}

/**
 * Locks the user's row so that their submissions get consecutive attempt numbers, and then the quiz
 * row against a correction of the answer key; account deletion uses the same order.
 */
const SUBMISSION_LOCKS_SQL = 'FOR NO KEY UPDATE OF users FOR SHARE OF quiz';

/** The snapshot predates any wait for the locks, so this reads only constant columns. */
export function lockStartedAttempt(
  client: PoolClient,
  userId: string,
  quizId: string,
  attemptId: string,
): Promise<SubmissionTarget | undefined> {
  return queryOptionalRow(
    client,
    `SELECT attempt.course_id AS "courseId", attempt.revision_id AS "revisionId",
       attempt.time_limit_sec AS "timeLimitSec",
       extract(epoch FROM now() - attempt.started_at) AS "ageSec"
     FROM attempts attempt
     JOIN users ON users.id = attempt.user_id
     JOIN quizzes quiz ON quiz.id = attempt.quiz_id
     WHERE attempt.id = $3 AND attempt.user_id = $2 AND attempt.quiz_id = $1
     ${SUBMISSION_LOCKS_SQL}`,
    [quizId, userId, attemptId],
  );
}

/** For a submission without a started attempt. */
export function lockCurrentQuiz(
  client: PoolClient,
  session: Session,
  quizId: string,
): Promise<(SubmissionTarget & QuizAccess) | undefined> {
  return queryOptionalRow(
    client,
    `SELECT ${QUIZ_ACCESS_COLUMNS_SQL}, quiz.revision_id AS "revisionId",
       quiz.time_limit_sec AS "timeLimitSec", NULL AS "ageSec"
     FROM quizzes quiz
     JOIN courses course ON course.id = quiz.course_id
     JOIN users ON users.id = $2
     WHERE quiz.id = $1
     ${SUBMISSION_LOCKS_SQL}`,
    [quizId, session.userId, session.installId],
  );
}

export interface AttemptRow extends AttemptSummaryRow {
  revisionId: string;
  studentId: string;
  studentName: string | null;
  answers: (number | null)[];
  elapsedSec: number | null;
  originalScore: number | null;
  isQuizAvailable: boolean;
  previousScore: Score | null;
  bestOtherScore: Score | null;
}

const SAME_STUDENT_AND_QUIZ_SQL =
  'other.user_id = attempt.user_id AND other.quiz_id = attempt.quiz_id';

/** Selects an AttemptRow for each row of `tableName`, which has the columns of `attempts`. */
function buildAttemptSql(tableName: string): string {
  return `SELECT ${ATTEMPT_SUMMARY_COLUMNS_SQL}, attempt.revision_id AS "revisionId",
       to_json(attempt.answers) AS answers,
       student.id AS "studentId", student.display_name AS "studentName",
       attempt.elapsed_sec AS "elapsedSec", attempt.original_score AS "originalScore",
       quiz.published AND quiz.deleted_at IS NULL AND teacher.deleted_at IS NULL
         AS "isQuizAvailable",
       (SELECT ARRAY[other.score, other.max_score] FROM attempts other
        WHERE ${SAME_STUDENT_AND_QUIZ_SQL} AND other.attempt_number = attempt.attempt_number - 1)
         AS "previousScore",
       ${buildBestScoreSql(`${SAME_STUDENT_AND_QUIZ_SQL} AND other.id <> attempt.id`)} AS "bestOtherScore"
     FROM ${tableName} attempt
     JOIN quizzes quiz ON quiz.id = attempt.quiz_id
     JOIN courses course ON course.id = attempt.course_id
     JOIN users teacher ON teacher.id = course.teacher_id
     JOIN users student ON student.id = attempt.user_id AND student.deleted_at IS NULL`;
}

/** A submitted attempt, if `readerId` is its student or the teacher of its course. */
export function selectSubmittedAttempt(
  database: Database,
  attemptId: string,
  readerId: string,
): Promise<AttemptRow | undefined> {
  return queryOptionalRow(
    database,
    `${buildAttemptSql('attempts')}
     WHERE attempt.id = $1 AND attempt.submitted_at IS NOT NULL
       AND $2 IN (attempt.user_id, course.teacher_id)`,
    [attemptId, readerId],
  );
}

interface GradedSubmission {
  id: string;
  userId: string;
  courseId: string;
  quizId: string;
  revisionId: string;
  timeLimitSec: number | null;
  answers: (number | null)[];
  score: number;
  maxScore: number;
  elapsedSec: number | null;
  isLate: boolean;
}

/** Completes the open attempt, or inserts one. Returns undefined if it was already submitted. */
export function upsertSubmission(
  client: PoolClient,
  submission: GradedSubmission,
): Promise<AttemptRow | undefined> {
  return queryOptionalRow(
    client,
    `WITH submitted AS (
       INSERT INTO attempts (id, user_id, course_id, quiz_id, revision_id, time_limit_sec, answers,
         score, max_score, elapsed_sec, is_late, submitted_at, attempt_number)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, clock_timestamp(),
         (SELECT coalesce(max(attempt_number), 0) + 1 FROM attempts WHERE user_id = $2 AND quiz_id = $4))
       ON CONFLICT (id) DO UPDATE
       SET answers = $7, score = $8, max_score = $9, elapsed_sec = $10, is_late = $11,
         submitted_at = excluded.submitted_at, attempt_number = excluded.attempt_number
       WHERE attempts.submitted_at IS NULL
       RETURNING *
     )
     ${buildAttemptSql('submitted')}`,
    [
      submission.id,
      submission.userId,
      submission.courseId,
      submission.quizId,
      submission.revisionId,
      submission.timeLimitSec,
      submission.answers,
      submission.score,
      submission.maxScore,
      submission.elapsedSec,
      submission.isLate,
    ],
  );
}
