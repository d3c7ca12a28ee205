import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { courseAccessSchema } from '../access/course-access.ts';
import { MAX_QUESTION_COUNT } from '../quizzes/schemas.ts';

// Ids in replies come from uuid columns, so checking their format again would only cost CPU.
const storedIdSchema = z.string().meta({ format: 'uuid' });

export const quizOverviewSchema = z
  .object({
    id: storedIdSchema,
    title: z.string(),
    courseId: storedIdSchema,
    courseTitle: z.string(),
    access: courseAccessSchema,
    hasAccess: z.boolean(),
    timeLimitSec: z.int().nullable(),
    questionCount: z.int(),
    maxScore: z.int(),
    bestPercentage: z.int().nullable(),
  })
  .meta({ id: 'QuizOverview' });
export type QuizOverview = z.output<typeof quizOverviewSchema>;

/** A question before submission. It declares no answer key, so the reply cannot hold one. */
const attemptQuestionSchema = z
  .object({
    id: storedIdSchema,
    text: z.string().nullable(),
    imageKey: storedIdSchema.nullable(),
    imageAspectRatio: z.number().nullable().meta({ description: 'Width divided by height' }),
    options: z.array(z.string()),
    marks: z.int(),
  })
  .meta({ id: 'AttemptQuestion' });

const gradedQuestionSchema = z
  .object({
    ...attemptQuestionSchema.shape,
    correctIndex: z.int(),
    explanation: z.string().nullable(),
    chosenIndex: z.int().nullable(),
  })
  .meta({ id: 'GradedQuestion' });
export type GradedQuestion = z.output<typeof gradedQuestionSchema>;

export const startedAttemptSchema = z
  .object({
    attemptId: storedIdSchema,
    quizId: storedIdSchema,
    quizTitle: z.string(),
    courseId: storedIdSchema,
    timeLimitSec: z.int().nullable(),
    questions: z.array(attemptQuestionSchema),
    deadlineAt: timestampSchema.nullable(),
    serverTime: timestampSchema,
  })
  .meta({ id: 'StartedAttempt' });
export type StartedAttempt = z.output<typeof startedAttemptSchema>;

export const submissionSchema = z.object({
  answers: z.array(z.int().min(0).nullable()).max(MAX_QUESTION_COUNT),
  attemptId: idSchema.optional(),
  elapsedSec: z.int32().min(0).optional(),
});
export type Submission = z.output<typeof submissionSchema>;

const scorePointSchema = z
  .object({
    id: storedIdSchema,
    quizId: storedIdSchema,
    quizTitle: z.string(),
    attemptNumber: z.int(),
    percentage: z.int(),
    submittedAt: timestampSchema,
  })
  .meta({ id: 'ScorePoint' });

export const scoreSeriesSchema = z
  .object({ points: z.array(scorePointSchema).meta({ description: 'Oldest first' }) })
  .meta({ id: 'ScoreSeries' });
export type ScoreSeries = z.output<typeof scoreSeriesSchema>;

const attemptSummarySchema = z
  .object({
    ...scorePointSchema.shape,
    courseId: storedIdSchema,
    score: z.int(),
    maxScore: z.int(),
    isLate: z.boolean(),
  })
  .meta({ id: 'AttemptSummary' });
export type AttemptSummary = z.output<typeof attemptSummarySchema>;

export const attemptPageSchema = createPageSchema(attemptSummarySchema);

export const attemptResultSchema = z
  .object({
    ...attemptSummarySchema.shape,
    studentId: storedIdSchema,
    studentName: z.string().nullable(),
    elapsedSec: z.int().nullable(),
    originalScore: z.int().nullable().meta({ description: 'The score before regrading' }),
    previousPercentage: z.int().nullable(),
    bestPercentage: z.int().meta({ description: "The best of the student's attempts of the quiz" }),
    isPersonalBest: z.boolean().meta({ description: 'A retake that beats every other attempt' }),
    isQuizAvailable: z.boolean(),
    correctIndexes: z.array(z.int()),
    questions: z.array(gradedQuestionSchema),
  })
  .meta({ id: 'AttemptResult' });
export type AttemptResult = z.output<typeof attemptResultSchema>;

const courseProgressSchema = z
  .object({
    id: storedIdSchema,
    title: z.string(),
    lectureCount: z.int(),
    completedLectureCount: z.int(),
    completionPercentage: z.int(),
    attemptCount: z.int(),
    averagePercentage: z.int().nullable(),
    incorrectAnswerCount: z.int(),
    recentScores: z.array(scorePointSchema).meta({ description: 'Oldest first' }),
  })
  .meta({ id: 'CourseProgress' });
export type CourseProgress = z.output<typeof courseProgressSchema>;

export const progressSchema = z
  .object({
    items: z.array(courseProgressSchema),
    nextCursor: z.null(),
    totals: z.object({
      attemptCount: z.int(),
      averagePercentage: z.int().nullable(),
      completedLectureCount: z.int(),
      incorrectAnswerCount: z.int(),
    }),
  })
  .meta({ id: 'ProgressOverview' });
export type Progress = z.output<typeof progressSchema>;

const incorrectAnswerSchema = z
  .object({
    ...gradedQuestionSchema.shape,
    quizId: storedIdSchema,
    quizTitle: z.string(),
    submittedAt: timestampSchema,
  })
  .meta({ id: 'IncorrectAnswer' });
export type IncorrectAnswer = z.output<typeof incorrectAnswerSchema>;

export const incorrectAnswerPageSchema = createPageSchema(incorrectAnswerSchema).extend({
  totalCount: z.int(),
});
