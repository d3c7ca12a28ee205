import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema, idSchema, searchSchema, timestampSchema } from '../../http/schemas.ts';

export const studentParamsSchema = idParamsSchema.extend({ studentId: idSchema });

const studentSortSchema = z
  .enum(['name', 'lastActive', 'average', 'lowestAverage', 'completion', 'lowestCompletion'])
  .meta({ id: 'StudentSort' });
export type StudentSort = z.output<typeof studentSortSchema>;

export const studentQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  sort: studentSortSchema.optional(),
});
export type StudentQuery = z.output<typeof studentQuerySchema>;

export const courseStudentSchema = z
  .object({
    id: idSchema,
    displayName: z.string().nullable(),
    completedLectureCount: z.int(),
    lectureCount: z.int(),
    completionPercentage: z.int(),
    attemptCount: z.int(),
    averagePercentage: z.int().nullable(),
    firstAttemptAveragePercentage: z.int().nullable(),
    lastActiveAt: timestampSchema
      .nullable()
      .meta({ description: 'The last time the student watched or submitted in this course' }),
  })
  .meta({ id: 'CourseStudent' });
export type CourseStudent = z.output<typeof courseStudentSchema>;

export const studentPageSchema = createPageSchema(courseStudentSchema);

const quizReportShape = {
  id: idSchema,
  courseId: idSchema,
  title: z.string(),
  published: z.boolean(),
  timeLimitSec: z.int().nullable(),
  questionCount: z.int(),
  maxScore: z.int(),
  createdAt: timestampSchema,
  attemptCount: z.int(),
  attemptedStudentCount: z.int(),
  lateAttemptCount: z.int(),
  averagePercentage: z.int().nullable(),
  firstAttemptAveragePercentage: z.int().nullable(),
};

export const quizReportSchema = z.object(quizReportShape).meta({ id: 'QuizReport' });
export type QuizReport = z.output<typeof quizReportSchema>;

const scoreRangeSchema = z
  .object({ minPercentage: z.int(), maxPercentage: z.int(), studentCount: z.int() })
  .meta({ id: 'ScoreRange' });
export type ScoreRange = z.output<typeof scoreRangeSchema>;

const shareShape = { studentCount: z.int(), percentage: z.int() };

const questionStatisticsSchema = z
  .object({
    id: idSchema,
    text: z.string().nullable(),
    imageKey: idSchema.nullable(),
    correctIndex: z.int(),
    studentCount: z.int().meta({ description: 'Students whose first attempt had this question' }),
    correctPercentage: z.int().nullable(),
    options: z.array(z.object({ text: z.string(), ...shareShape })),
    unanswered: z.object(shareShape),
    removedOptions: z.object(shareShape),
  })
  .meta({ id: 'QuestionStatistics' });
export type QuestionStatistics = z.output<typeof questionStatisticsSchema>;

export const quizStatisticsSchema = z
  .object({
    ...quizReportShape,
    notAttemptedCount: z.int(),
    distribution: z.array(scoreRangeSchema).meta({ description: 'Of first attempts' }),
    questions: z.array(questionStatisticsSchema).meta({ description: 'Of first attempts' }),
  })
  .meta({ id: 'QuizStatistics' });
export type QuizStatistics = z.output<typeof quizStatisticsSchema>;
