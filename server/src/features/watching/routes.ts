import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { createNullableSchema, idParamsSchema } from '../../http/schemas.ts';
import { selectProgress, selectResumableLecture } from './queries.ts';
import { lectureProgressSchema, progressReportSchema, resumableLectureSchema } from './schemas.ts';
import { saveProgress } from './service.ts';

const NO_PROGRESS = { positionSec: 0, completed: false };

export const watchingRoutes = [
  defineRoute({
    operationId: 'getLectureProgress',
    summary: "Get the user's own position in a lecture, which is 0 if they have not played it",
    method: 'get',
    path: '/lectures/:id/progress',
    auth: 'user',
    params: idParamsSchema,
    reply: lectureProgressSchema,
    handler: async ({ context, session, params }) =>
      (await selectProgress(context.pool, session.userId, params.id)) ?? NO_PROGRESS,
  }),
  defineRoute({
    operationId: 'saveLectureProgress',
    summary: 'Save the position and add the seconds played; repeating a request changes nothing',
    method: 'put',
    path: '/lectures/:id/progress',
    auth: 'user',
    params: idParamsSchema,
    body: progressReportSchema,
    reply: lectureProgressSchema,
    handler: ({ context, session, params, body }) =>
      saveProgress(context.pool, session, params.id, body),
  }),
  defineRoute({
    operationId: 'getContinueWatching',
    summary: 'Get the lecture that the user should play next',
    method: 'get',
    path: '/me/continue-watching',
    auth: 'user',
    reply: z.object({ lecture: createNullableSchema(resumableLectureSchema) }),
    handler: async ({ context, session }) => ({
      lecture: (await selectResumableLecture(context.pool, session)) ?? null,
    }),
  }),
];
