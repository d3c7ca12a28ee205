import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Pool, PoolClient } from 'pg';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { requireOwnImages } from '../images/service.ts';
import {
  insertQuiz,
  insertRevision,
  lockQuiz,
  type QuizRow,
  selectKnownQuestionIds,
  selectQuestions,
  selectQuiz,
  updateQuiz,
} from './queries.ts';
import { applyKeyCorrections } from './regrading.ts';
import type {
  NewQuizInput,
  Question,
  QuestionInput,
  Quiz,
  QuizInput,
  SavedQuiz,
} from './schemas.ts';

async function loadQuizRow(database: Database, quizId: string): Promise<QuizRow> {
  const quiz = await selectQuiz(database, quizId);
  if (!quiz) throw createNotFoundError('Quiz', quizId);
  return quiz;
}

/** Throws a 404 for an unknown or deleted quiz, and as `requireCourseOwner` does. */
export async function requireQuizOwner(
  database: Database,
  session: Session,
  quizId: string,
): Promise<QuizRow> {
  const quiz = await loadQuizRow(database, quizId);
  await requireCourseOwner(database, session, quiz.courseId);
  return quiz;
}

export async function attachQuestions(database: Database, quiz: QuizRow): Promise<Quiz & QuizRow> {
  return { ...quiz, questions: await selectQuestions(database, quiz.revisionId) };
}

/** Throws a 400 for a repeated question id, an id from elsewhere, or another user's image. */
async function checkReferences(
  client: PoolClient,
  session: Session,
  quizId: string,
  questions: QuestionInput[],
): Promise<void> {
  const questionIds = questions.flatMap(({ id }) => id ?? []);
  const unusedIds = new Set(await selectKnownQuestionIds(client, quizId, questionIds));
  const invalidId = questionIds.find((id) => !unusedIds.delete(id));
  if (invalidId) {
    const message = `questions: id=${invalidId} is repeated or is not in quizId=${quizId}`;
    throw new ApiError(400, 'invalid_input', message);
  }
  const imageKeys = questions.flatMap(({ imageKey }) => imageKey ?? []);
  await requireOwnImages(client, session.userId, 'question', imageKeys);
}

/** A question without an id matches by content, so a repeated request adds no revision. */
function areQuestionsEqual(stored: Question[], edited: QuestionInput[]): boolean {
  const identified = edited.map((question, index) => ({ id: stored[index]?.id, ...question }));
  return isDeepStrictEqual(stored, identified);
}

async function applyQuizEdit(
  client: PoolClient,
  session: Session,
  quizId: string,
  input: QuizInput,
): Promise<SavedQuiz> {
  await lockQuiz(client, quizId);
  const stored = await attachQuestions(client, await loadQuizRow(client, quizId));
  await checkReferences(client, session, quizId, input.questions);
  const regradedAttemptCount = await applyKeyCorrections(
    client,
    quizId,
    stored.questions,
    input.questions,
  );

  // A corrected key is already in the current revision, so by itself it needs no new one.
  const correctedQuestions = await selectQuestions(client, stored.revisionId);
  const needsRevision = !areQuestionsEqual(correctedQuestions, input.questions);
  const revisionId = needsRevision ? randomUUID() : stored.revisionId;
  const quiz = { ...input, id: quizId, revisionId };
  if (needsRevision) await insertRevision(client, quiz);
  await updateQuiz(client, quiz);

  const saved = await attachQuestions(client, await loadQuizRow(client, quizId));
  return { ...saved, regradedAttemptCount };
}

export async function replaceQuiz(
  pool: Pool,
  session: Session,
  quizId: string,
  input: QuizInput,
): Promise<SavedQuiz> {
  await requireQuizOwner(pool, session, quizId);
  return runInTransaction(pool, (client) => applyQuizEdit(client, session, quizId, input));
}

export async function createQuiz(
  pool: Pool,
  session: Session,
  courseId: string,
  { id = randomUUID(), ...input }: NewQuizInput,
): Promise<Quiz> {
  await requireCourseOwner(pool, session, courseId);
  return runInTransaction(pool, async (client) => {
    const quiz = { ...input, id, revisionId: randomUUID() };
    if (await insertQuiz(client, courseId, quiz)) {
      await checkReferences(client, session, id, input.questions);
      await insertRevision(client, quiz);
      return attachQuestions(client, await loadQuizRow(client, id));
    }

    // An earlier request created the quiz, and its reply was lost.
    const existingQuiz = await selectQuiz(client, id);
    if (existingQuiz?.courseId !== courseId) {
      throw new ApiError(409, 'quiz_id_in_use', `id=${id} is deleted or in another course`);
    }
    return applyQuizEdit(client, session, id, input);
  });
}
