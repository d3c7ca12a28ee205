import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listCourses, listEnrolledCourses, listSubjects, loadTeacherProfile } from './catalogue.ts';
import { loadCourseDetail, loadLectureCourse } from './detail.ts';
import { createCourse, updateCourse } from './editing.ts';
import {
  catalogueQuerySchema,
  courseDetailSchema,
  courseSchema,
  courseSummarySchema,
  createCourseBodySchema,
  enrolledCourseSchema,
  teacherProfileSchema,
  updateCourseBodySchema,
} from './schemas.ts';

export const courseRoutes = [
  defineRoute({
    operationId: 'listCourses',
    summary: 'List published courses, newest first, matching every word of `search`',
    method: 'get',
    path: '/courses',
    auth: 'none',
    query: catalogueQuerySchema,
    reply: createPageSchema(courseSummarySchema),
    handler: ({ context, query }) => listCourses(context.pool, query),
  }),
  defineRoute({
    operationId: 'listSubjects',
    summary: 'List the most common subjects of published courses',
    method: 'get',
    path: '/subjects',
    auth: 'none',
    reply: z.object({ subjects: z.array(z.string()) }),
    handler: async ({ context }) => ({ subjects: await listSubjects(context.pool) }),
  }),
  defineRoute({
    operationId: 'listEnrolledCourses',
    summary: 'List the courses that the user is enrolled in, latest enrollment first',
    method: 'get',
    path: '/me/courses',
    auth: 'user',
    query: pageQuerySchema,
    reply: createPageSchema(enrolledCourseSchema),
    handler: ({ context, session, query }) => listEnrolledCourses(context.pool, session, query),
  }),
  defineRoute({
    operationId: 'getCourse',
    summary: "Get a course with its teacher, lectures, quizzes and the user's progress",
    method: 'get',
    path: '/courses/:id',
    auth: 'optional',
    params: idParamsSchema,
    reply: courseDetailSchema,
    handler: ({ context, session, params }) => loadCourseDetail(context.pool, session, params.id),
  }),
  defineRoute({
    operationId: 'getLectureCourse',
    summary: 'Get the course that contains a lecture',
    method: 'get',
    path: '/lectures/:id/course',
    auth: 'optional',
    params: idParamsSchema,
    reply: courseDetailSchema,
    handler: ({ context, session, params }) => loadLectureCourse(context.pool, session, params.id),
  }),
  defineRoute({
    operationId: 'getTeacher',
    summary: "Get a teacher's profile and published courses",
    method: 'get',
    path: '/teachers/:id',
    auth: 'none',
    params: idParamsSchema,
    reply: teacherProfileSchema,
    handler: ({ context, params }) => loadTeacherProfile(context.pool, params.id),
  }),
  defineRoute({
    operationId: 'createCourse',
    summary: 'Create a course',
    method: 'post',
    path: '/courses',
    auth: 'teacher',
    body: createCourseBodySchema,
    reply: courseSchema,
    status: 201,
    errorCodes: ['image_unknown'],
    handler: ({ context, session, body }) => createCourse(context.pool, session, body),
  }),
  defineRoute({
    operationId: 'updateCourse',
    summary: 'Update, publish or unpublish a course',
    method: 'patch',
    path: '/courses/:id',
    auth: 'teacher',
    params: idParamsSchema,
    body: updateCourseBodySchema,
    reply: courseSchema,
    errorCodes: ['image_unknown'],
    handler: ({ context, session, params, body }) =>
      updateCourse(context.pool, session, params.id, body),
  }),
];
