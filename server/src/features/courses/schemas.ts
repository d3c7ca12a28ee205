import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  searchSchema,
  timestampSchema,
  titleSchema,
} from '../../http/schemas.ts';
import { courseAccessSchema } from '../access/course-access.ts';
import { failureReasonSchema, uploadStatusSchema } from '../media/schemas.ts';

export const createCourseBodySchema = z.object({
  /** Chosen by the client, so that a retry after a lost reply updates the same course. */
  id: idSchema.optional(),
  title: titleSchema,
  subject: titleSchema,
  description: createTextSchema(0, 5000).optional(),
  coverKey: idSchema.nullable().optional(),
  published: z.boolean().optional(),
});
export type CreateCourseBody = z.output<typeof createCourseBodySchema>;

export const updateCourseBodySchema = createCourseBodySchema.omit({ id: true }).partial();
export type UpdateCourseBody = z.output<typeof updateCourseBodySchema>;

export const catalogueQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  subject: searchSchema,
});
export type CatalogueQuery = z.output<typeof catalogueQuerySchema>;

const commonCourseFields = {
  id: idSchema,
  teacherId: idSchema,
  title: z.string(),
  subject: z.string(),
  coverUrl: z.string().nullable(),
  published: z.boolean(),
  createdAt: timestampSchema,
};

const courseFields = {
  ...commonCourseFields,
  description: z.string(),
  coverKey: idSchema.nullable(),
};
export const courseSchema = z.object(courseFields).meta({ id: 'Course' });
export type Course = z.output<typeof courseSchema>;

const summaryFields = {
  ...commonCourseFields,
  teacherName: z.string(),
  lectureCount: z.int(),
  freeLectureCount: z.int(),
};
export const courseSummarySchema = z.object(summaryFields).meta({ id: 'CourseSummary' });
export type CourseSummary = z.output<typeof courseSummarySchema>;

export const enrolledCourseSchema = z
  .object({
    ...summaryFields,
    access: courseAccessSchema,
    completedLectureCount: z.int(),
    completionPercentage: z.int(),
    enrolledAt: timestampSchema,
  })
  .meta({ id: 'EnrolledCourse' });
export type EnrolledCourse = z.output<typeof enrolledCourseSchema>;

const teacherFields = {
  id: idSchema,
  displayName: z.string(),
  courseCount: z.int(),
  reelCount: z.int(),
};
const courseTeacherSchema = z.object(teacherFields).meta({ id: 'CourseTeacher' });
export type CourseTeacher = z.output<typeof courseTeacherSchema>;

export const teacherProfileSchema = z
  .object({ ...teacherFields, courses: z.array(courseSummarySchema) })
  .meta({ id: 'TeacherProfile' });
export type TeacherProfile = z.output<typeof teacherProfileSchema>;

const courseLectureSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    position: z.int().meta({ description: 'Contiguous from 1 among the lectures of this reply' }),
    isFree: z.boolean(),
    status: uploadStatusSchema,
    failureReason: createNullableSchema(failureReasonSchema),
    durationSec: z.int().nullable(),
    hasNote: z.boolean(),
    publishedAt: timestampSchema.nullable(),
    isNew: z.boolean().meta({ description: 'The user was notified of it and has not played it' }),
    positionSec: z.int(),
    completed: z.boolean(),
  })
  .meta({ id: 'CourseLecture' });
export type CourseLecture = z.output<typeof courseLectureSchema>;

const courseQuizSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    published: z.boolean(),
    timeLimitSec: z.int().nullable(),
    questionCount: z.int(),
    maxScore: z.int(),
    attemptCount: z.int().meta({ description: "The user's own submitted attempts" }),
    bestPercentage: z.int().nullable(),
  })
  .meta({ id: 'CourseQuiz' });
export type CourseQuiz = z.output<typeof courseQuizSchema>;

export const courseDetailSchema = z
  .object({
    ...courseFields,
    teacher: courseTeacherSchema,
    access: courseAccessSchema,
    hasAccess: z.boolean(),
    lectures: z.array(courseLectureSchema),
    quizzes: z.array(courseQuizSchema),
  })
  .meta({ id: 'CourseDetail' });
export type CourseDetail = z.output<typeof courseDetailSchema>;
