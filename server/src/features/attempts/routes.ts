import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  attemptResultSchema,
  quizOverviewSchema,
  startedAttemptSchema,
  submissionSchema,
} from './schemas.ts';
import { getAttemptResult, getQuizOverview, startAttempt, submitAttempt } from './service.ts';

export const attemptRoutes = [
  defineRoute({
    operationId: 'getQuizOverview',
    summary: "Get a quiz's size and time limit, with the caller's access and best result",
    method: 'get',
    path: '/quizzes/:id/overview',
    auth: 'user',
    params: idParamsSchema,
    reply: quizOverviewSchema,
    handler: ({ context, session, params }) => getQuizOverview(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'startAttempt',
    summary: 'Start an attempt, which fixes its questions and deadline',
    method: 'post',
    path: '/quizzes/:id/start',
    auth: 'user',
    params: idParamsSchema,
    reply: startedAttemptSchema,
    status: 201,
    handler: ({ context, session, params }) => startAttempt(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'submitAttempt',
    summary: 'Grade and store answers; idempotent by attemptId',
    method: 'post',
    path: '/quizzes/:id/attempts',
    auth: 'user',
    params: idParamsSchema,
    body: submissionSchema,
    reply: attemptResultSchema,
    status: 201,
    errorCodes: ['answers_invalid'],
    handler: ({ context, session, params, body }) =>
      submitAttempt(context.pool, session, params.id, body),
  }),

  defineRoute({
    operationId: 'getAttempt',
    summary: "Get a submitted attempt, as its student or as the course's teacher",
    method: 'get',
    path: '/attempts/:id',
    auth: 'user',
    params: idParamsSchema,
    reply: attemptResultSchema,
    handler: ({ context, session, params }) => getAttemptResult(context.pool, session, params.id),
  }),
];
