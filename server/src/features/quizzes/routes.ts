import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { MEBIBYTE } from '../../lib/bytes.ts';
import { markQuizDeleted } from './queries.ts';
import { newQuizInputSchema, quizInputSchema, quizSchema, savedQuizSchema } from './schemas.ts';
import { attachQuestions, createQuiz, replaceQuiz, requireQuizOwner } from './service.ts';

const MAX_QUIZ_BYTES = 4 * MEBIBYTE;

export const quizRoutes = [
  defineRoute({
    operationId: 'createQuiz',
    summary: 'Create a quiz in an own course',
    method: 'post',
    path: '/courses/:id/quizzes',
    auth: 'teacher',
    params: idParamsSchema,
    body: newQuizInputSchema,
    maxBodyBytes: MAX_QUIZ_BYTES,
    reply: quizSchema,
    status: 201,
    errorCodes: ['image_unknown', 'quiz_id_in_use'],
    handler: ({ context, session, params, body }) =>
      createQuiz(context.pool, session, params.id, body),
  }),

  defineRoute({
    operationId: 'getQuiz',
    summary: 'Get an own quiz with its answer key',
    method: 'get',
    path: '/quizzes/:id',
    auth: 'teacher',
    params: idParamsSchema,
    reply: quizSchema,
    handler: async ({ context: { pool }, session, params }) =>
      attachQuestions(pool, await requireQuizOwner(pool, session, params.id)),
  }),

  defineRoute({
    operationId: 'replaceQuiz',
    summary:
      'Replace a quiz; a changed correct option regrades the attempts that saw those options',
    method: 'put',
    path: '/quizzes/:id',
    auth: 'teacher',
    params: idParamsSchema,
    body: quizInputSchema,
    maxBodyBytes: MAX_QUIZ_BYTES,
    reply: savedQuizSchema,
    errorCodes: ['image_unknown'],
    handler: ({ context, session, params, body }) =>
      replaceQuiz(context.pool, session, params.id, body),
  }),

  defineRoute({
    operationId: 'deleteQuiz',
    summary: 'Delete a quiz and keep its attempts',
    method: 'delete',
    path: '/quizzes/:id',
    auth: 'teacher',
    params: idParamsSchema,
    handler: async ({ context, session, params }) => {
      await requireQuizOwner(context.pool, session, params.id);
      await markQuizDeleted(context.pool, params.id);
    },
  }),
];
