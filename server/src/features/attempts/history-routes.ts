import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idSchema } from '../../http/schemas.ts';
import { studentParamsSchema } from '../reports/schemas.ts';
import {
  getProgress,
  getScoreSeries,
  listAttempts,
  listIncorrectAnswers,
  MAX_SCORE_POINTS,
  requireOwnStudent,
} from './history-service.ts';
import {
  attemptPageSchema,
  incorrectAnswerPageSchema,
  progressSchema,
  scoreSeriesSchema,
} from './schemas.ts';

const filterShape = { courseId: idSchema.optional(), quizId: idSchema.optional() };

export const historyRoutes = [
  defineRoute({
    operationId: 'listMyAttempts',
    summary: "List the caller's submitted attempts, newest first",
    method: 'get',
    path: '/me/attempts',
    auth: 'user',
    query: pageQuerySchema.extend(filterShape),
    reply: attemptPageSchema,
    handler: ({ context, session, query: { courseId, quizId, ...page } }) =>
      listAttempts(context.pool, { userId: session.userId, courseId, quizId }, page),
  }),

  defineRoute({
    operationId: 'getMyScores',
    summary: `Get the caller's last ${MAX_SCORE_POINTS} scores, for a chart`,
    method: 'get',
    path: '/me/scores',
    auth: 'user',
    query: z.object(filterShape),
    reply: scoreSeriesSchema,
    handler: ({ context, session, query }) =>
      getScoreSeries(context.pool, { ...query, userId: session.userId }),
  }),

  defineRoute({
    operationId: 'getMyProgress',
    summary: "Get the caller's totals, and each course in which they are enrolled or have results",
    method: 'get',
    path: '/me/progress',
    auth: 'user',
    reply: progressSchema,
    handler: ({ context, session }) => getProgress(context.pool, session.userId),
  }),

  defineRoute({
    operationId: 'listMyIncorrectAnswers',
    summary: 'List the current questions whose latest submitted answer was wrong, newest first',
    method: 'get',
    path: '/me/incorrect-answers',
    auth: 'user',
    query: pageQuerySchema.extend({ courseId: filterShape.courseId }),
    reply: incorrectAnswerPageSchema,
    handler: ({ context, session, query: { courseId, ...page } }) =>
      listIncorrectAnswers(context.pool, { userId: session.userId, courseId }, page),
  }),

  defineRoute({
    operationId: 'listStudentAttempts',
    summary: "List a student's submitted attempts in the caller's course, newest first",
    method: 'get',
    path: '/courses/:id/students/:studentId/attempts',
    auth: 'teacher',
    params: studentParamsSchema,
    query: pageQuerySchema,
    reply: attemptPageSchema,
    handler: async ({ context, session, params: { id, studentId }, query }) => {
      await requireOwnStudent(context.pool, session, id, studentId);
      return listAttempts(context.pool, { userId: studentId, courseId: id }, query);
    },
  }),

  defineRoute({
    operationId: 'getStudentScores',
    summary: `Get a student's last ${MAX_SCORE_POINTS} scores in the caller's course, for a chart`,
    method: 'get',
    path: '/courses/:id/students/:studentId/scores',
    auth: 'teacher',
    params: studentParamsSchema,
    reply: scoreSeriesSchema,
    handler: async ({ context, session, params: { id, studentId } }) => {
      await requireOwnStudent(context.pool, session, id, studentId);
      return getScoreSeries(context.pool, { userId: studentId, courseId: id });
    },
  }),
];
