import type { Database } from '../../database/query.ts';
import { type QuizRow, selectQuestions } from '../quizzes/queries.ts';
import {
  selectFirstAnswerCounts,
  selectFirstScoreCounts,
  selectQuizReport,
} from './quiz-queries.ts';
import type { QuizStatistics } from './schemas.ts';
import { calculateDistribution, calculateQuestionStatistics } from './statistics.ts';
import { countStudents } from './student-queries.ts';

export async function loadQuizStatistics(
  database: Database,
  quiz: QuizRow,
): Promise<QuizStatistics> {
  const report = await selectQuizReport(database, quiz.id);
  const questions = await selectQuestions(database, quiz.revisionId);
  const scoreCounts = await selectFirstScoreCounts(database, quiz.id);
  const answerCounts = await selectFirstAnswerCounts(database, quiz.id);
  const roster = { courseId: quiz.courseId, notAttemptedQuizId: quiz.id };
  return {
    ...report,
    notAttemptedCount: await countStudents(database, roster),
    distribution: calculateDistribution(scoreCounts),
    questions: questions.map((question) => calculateQuestionStatistics(question, answerCounts)),
  };
}
