import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import { exportQuerySchema, sendCsvExport } from '../exports/csv-export.ts';
import { requireQuizOwner } from '../quizzes/service.ts';
import { ATTEMPT_CSV_COLUMNS } from './export.ts';
import { countQuizzes, selectAllAttempts, selectQuizReportPage } from './quiz-queries.ts';
import {
  quizReportSchema,
  quizStatisticsSchema,
  studentPageSchema,
  studentQuerySchema,
} from './schemas.ts';
import { loadQuizStatistics } from './service.ts';
import { selectStudentPage } from './student-queries.ts';

export const quizReportRoutes = [
  defineRoute({
    operationId: 'listQuizReports',
    summary: "List an own course's quizzes with their figures, newest first",
    method: 'get',
    path: '/courses/:id/quizzes',
    auth: 'teacher',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(quizReportSchema).extend({ totalCount: z.int() }),
    handler: async ({ context: { pool }, session, params, query }) => {
      await requireCourseOwner(pool, session, params.id);
      const page = await selectQuizReportPage(pool, params.id, query);
      return { ...page, totalCount: await countQuizzes(pool, params.id) };
    },
  }),

  defineRoute({
    operationId: 'getQuizStatistics',
    summary: "Get a quiz's score distribution and each question's answers",
    method: 'get',
    path: '/quizzes/:id/statistics',
    auth: 'teacher',
    params: idParamsSchema,
    reply: quizStatisticsSchema,
    handler: async ({ context: { pool }, session, params }) =>
      loadQuizStatistics(pool, await requireQuizOwner(pool, session, params.id)),
  }),

  defineRoute({
    operationId: 'listNotAttemptedStudents',
    summary: 'List the enrolled students who have not submitted a quiz',
    method: 'get',
    path: '/quizzes/:id/not-attempted-students',
    auth: 'teacher',
    params: idParamsSchema,
    query: studentQuerySchema,
    reply: studentPageSchema,
    handler: async ({ context: { pool }, session, params, query }) => {
      const { courseId } = await requireQuizOwner(pool, session, params.id);
      return selectStudentPage(pool, { courseId, notAttemptedQuizId: params.id }, query);
    },
  }),

  defineRoute({
    operationId: 'exportQuizAttempts',
    summary: "Export a quiz's attempts as CSV, in the teacher's locale",
    method: 'get',
    path: '/quizzes/:id/attempts/export',
    auth: 'teacher',
    params: idParamsSchema,
    query: exportQuerySchema,
    rawReplyType: 'text/csv',
    handler: async ({ context, session, params, query, response }) => {
      await requireQuizOwner(context.pool, session, params.id);
      const attempts = await selectAllAttempts(context.pool, params.id);
      await sendCsvExport(
        { context, session, query, response },
        'attempts.csv',
        ATTEMPT_CSV_COLUMNS,
        attempts,
      );
    },
  }),
];
