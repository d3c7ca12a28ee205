import { buildAspectRatioSql } from '../images/columns.ts';
import type { AttemptSummary, GradedQuestion } from './schemas.ts';

export type AttemptSummaryRow = Omit<AttemptSummary, 'percentage'>;

/** The columns of an AttemptSummaryRow, from the rows aliased `attempt` and `quiz`. */
export const ATTEMPT_SUMMARY_COLUMNS_SQL = `attempt.id, attempt.quiz_id AS "quizId",
  quiz.title AS "quizTitle", attempt.course_id AS "courseId",
  attempt.attempt_number AS "attemptNumber", attempt.score, attempt.max_score AS "maxScore",
  attempt.is_late AS "isLate", attempt.submitted_at AS "submittedAt"`;

export type QuestionRow = Omit<GradedQuestion, 'chosenIndex'>;

/** The columns of a QuestionRow, from the row aliased `question`. JSON parses faster than text[]. */
export const QUESTION_COLUMNS_SQL = `question.id, question.text, question.image_key AS "imageKey",
  ${buildAspectRatioSql('question.image_key')} AS "imageAspectRatio",
  to_json(question.options) AS options, question.marks, question.correct_index AS "correctIndex",
  question.explanation`;
