import { randomUUID } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { calculatePercentage } from '../../lib/percentage.ts';
import { assertAccess, hasAccess, isCourseVisible } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import type { QuestionRow } from './columns.ts';
import { calculateMaxScore, findAnswerError, gradeAnswers } from './grading.ts';
import {
  type AttemptRow,
  insertOpenAttempt,
  lockCurrentQuiz,
  lockStartedAttempt,
  type QuizAccess,
  selectQuestions,
  selectQuiz,
  selectSubmittedAttempt,
  type SubmissionTarget,
  upsertSubmission,
} from './queries.ts';
import type { AttemptResult, QuizOverview, StartedAttempt, Submission } from './schemas.ts';
import { calculateElapsedSec, isSubmissionLate } from './timing.ts';

function isQuizVisible({ published, isDeleted, isCoursePublished, access }: QuizAccess): boolean {
  if (isDeleted) return false;
  if (access === 'owner') return true;
  return published && isCourseVisible({ published: isCoursePublished, access });
}

function assertQuizAccess(quiz: QuizAccess | undefined, quizId: string): asserts quiz {
  if (!quiz || !isQuizVisible(quiz)) throw createNotFoundError('Quiz', quizId);
  assertAccess(quiz.access, quiz.courseId);
}

function buildResult(attempt: AttemptRow, questions: QuestionRow[]): AttemptResult {
  const percentage = calculatePercentage(attempt.score, attempt.maxScore);
  const bestOtherPercentage = attempt.bestOtherScore
    ? calculatePercentage(...attempt.bestOtherScore)
    : 0;
  return {
    ...attempt,
    percentage,
    previousPercentage: attempt.previousScore && calculatePercentage(...attempt.previousScore),
    bestPercentage: Math.max(percentage, bestOtherPercentage),
    isPersonalBest: attempt.attemptNumber > 1 && percentage > bestOtherPercentage,
    correctIndexes: questions.map((question) => question.correctIndex),
    questions: questions.map((question, index) => ({
      ...question,
      chosenIndex: attempt.answers[index] ?? null,
    })),
  };
}

export async function getQuizOverview(
  pool: Pool,
  session: Session,
  quizId: string,
): Promise<QuizOverview> {
  const quiz = await selectQuiz(pool, session, quizId);
  if (!quiz || !isQuizVisible(quiz)) throw createNotFoundError('Quiz', quizId);
  return {
    ...quiz,
    hasAccess: hasAccess(quiz.access),
    bestPercentage: quiz.bestScore && calculatePercentage(...quiz.bestScore),
  };
}

export async function startAttempt(
  pool: Pool,
  session: Session,
  quizId: string,
): Promise<StartedAttempt> {
  const quiz = await selectQuiz(pool, session, quizId);
  assertQuizAccess(quiz, quizId);
  const questions = await selectQuestions(pool, quiz.revisionId);
  const attempt = await insertOpenAttempt(pool, session.userId, quiz);
  const { title: quizTitle, courseId, timeLimitSec } = quiz;
  return { ...attempt, quizId, quizTitle, courseId, timeLimitSec, questions };
}

async function lockSubmissionTarget(
  client: PoolClient,
  session: Session,
  quizId: string,
  attemptId: string | undefined,
): Promise<SubmissionTarget> {
  if (attemptId === undefined) {
    const quiz = await lockCurrentQuiz(client, session, quizId);
    assertQuizAccess(quiz, quizId);
    return quiz;
  }
  // A started attempt needs ownership only, so no later change of access can cost its answers.
  const attempt = await lockStartedAttempt(client, session.userId, quizId, attemptId);
  if (!attempt) throw createNotFoundError('Attempt', attemptId);
  return attempt;
}

/** Grades and stores a submission. Repeating one returns the result that was stored first. */
export function submitAttempt(
  pool: Pool,
  session: Session,
  quizId: string,
  { attemptId, answers, elapsedSec }: Submission,
): Promise<AttemptResult> {
  return runInTransaction(pool, async (client) => {
    const target = await lockSubmissionTarget(client, session, quizId, attemptId);

    // Read after the lock, so a correction that committed meanwhile supplies the key.
    const questions = await selectQuestions(client, target.revisionId);
    const answerError = findAnswerError(questions, answers);
    if (answerError) {
      throw new ApiError(400, 'answers_invalid', `${answerError} for quizId=${quizId}`);
    }

    const id = attemptId ?? randomUUID();
    const newAttempt = await upsertSubmission(client, {
      ...target,
      id,
      quizId,
      userId: session.userId,
      answers,
      score: gradeAnswers(questions, answers),
      maxScore: calculateMaxScore(questions),
      elapsedSec: calculateElapsedSec(target, elapsedSec),
      isLate: isSubmissionLate(target),
    });
    const attempt = newAttempt ?? (await selectSubmittedAttempt(client, id, session.userId));
    if (!attempt) throw createNotFoundError('Attempt', id);
    return buildResult(attempt, questions);
  });
}

export async function getAttemptResult(
  pool: Pool,
  session: Session,
  attemptId: string,
): Promise<AttemptResult> {
  const attempt = await selectSubmittedAttempt(pool, attemptId, session.userId);
  if (!attempt) throw createNotFoundError('Attempt', attemptId);
  return buildResult(attempt, await selectQuestions(pool, attempt.revisionId));
}
