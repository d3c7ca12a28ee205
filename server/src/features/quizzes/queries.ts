import type { PoolClient } from 'pg';
import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRows,
} from '../../database/query.ts';
import { calculateMaxScore } from '../attempts/grading.ts';
import type { Question, Quiz, QuizInput } from './schemas.ts';

export type QuizRow = Omit<Quiz, 'questions'> & { revisionId: string };

export function selectQuiz(database: Database, quizId: string): Promise<QuizRow | undefined> {
  return queryOptionalRow<QuizRow>(
    database,
    `SELECT id, course_id AS "courseId", title, time_limit_sec AS "timeLimitSec", published,
       revision_id AS "revisionId", created_at AS "createdAt", updated_at AS "updatedAt",
       EXISTS (SELECT FROM attempts WHERE quiz_id = $1 AND submitted_at IS NOT NULL) AS "hasAttempts"
     FROM quizzes WHERE id = $1 AND deleted_at IS NULL`,
    [quizId],
  );
}

/** Waits for submissions in progress, which hold the row FOR SHARE, and blocks later ones. */
export async function lockQuiz(client: PoolClient, quizId: string): Promise<void> {
  await executeStatement(client, 'SELECT FROM quizzes WHERE id = $1 FOR UPDATE', [quizId]);
}

export function selectQuestions(database: Database, revisionId: string): Promise<Question[]> {
  return queryRows<Question>(
    database,
    `SELECT id, text, image_key AS "imageKey", options, correct_index AS "correctIndex", marks,
       explanation
     FROM questions WHERE revision_id = $1 ORDER BY position`,
    [revisionId],
  );
}

/** Returns those of `questionIds` that are in some revision of the quiz. */
export async function selectKnownQuestionIds(
  database: Database,
  quizId: string,
  questionIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT DISTINCT question.id
     FROM questions question JOIN quiz_revisions revision ON revision.id = question.revision_id
     WHERE revision.quiz_id = $1 AND question.id = ANY($2)`,
    [quizId, questionIds],
  );
  return rows.map(({ id }) => id);
}

interface QuizWrite extends Omit<QuizInput, 'questions'> {
  id: string;
  revisionId: string;
}

/** Returns false, and inserts nothing, if `quiz.id` exists. */
export async function insertQuiz(
  client: PoolClient,
  courseId: string,
  quiz: QuizWrite,
): Promise<boolean> {
  const rowCount = await executeStatement(
    client,
    `INSERT INTO quizzes (id, title, time_limit_sec, published, revision_id, course_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
    [quiz.id, quiz.title, quiz.timeLimitSec, quiz.published, quiz.revisionId, courseId],
  );
  return rowCount === 1;
}

export async function updateQuiz(client: PoolClient, quiz: QuizWrite): Promise<void> {
  await executeStatement(
    client,
    `UPDATE quizzes SET title = $2, time_limit_sec = $3, published = $4, revision_id = $5,
       updated_at = clock_timestamp()
     WHERE id = $1`,
    [quiz.id, quiz.title, quiz.timeLimitSec, quiz.published, quiz.revisionId],
  );
}

export async function insertRevision(
  client: PoolClient,
  { id, revisionId, questions }: QuizInput & QuizWrite,
): Promise<void> {
  const maxScore = calculateMaxScore(questions);
  await executeStatement(
    client,
    'INSERT INTO quiz_revisions (id, quiz_id, question_count, max_score) VALUES ($1, $2, $3, $4)',
    [revisionId, id, questions.length, maxScore],
  );
  const rows = questions.map((question, index) => ({ ...question, position: index + 1 }));
  await executeStatement(
    client,
    `INSERT INTO questions
       (revision_id, position, id, text, image_key, options, correct_index, marks, explanation)
     SELECT $1, position, coalesce(id, gen_random_uuid()), text, "imageKey", options,
       "correctIndex", marks, explanation
     FROM jsonb_to_recordset($2) AS question (
       position integer, id uuid, text text, "imageKey" uuid, options text[],
       "correctIndex" integer, marks integer, explanation text)`,
    [revisionId, JSON.stringify(rows)],
  );
}

export async function markQuizDeleted(database: Database, quizId: string): Promise<void> {
  await executeStatement(database, 'UPDATE quizzes SET deleted_at = now() WHERE id = $1', [quizId]);
}
