import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  lectureChangesSchema,
  lectureInputSchema,
  lectureOrderSchema,
  lectureSchema,
} from './schemas.ts';
import { createLecture, deleteLecture, reorderLectures, updateLecture } from './service.ts';

export const lectureRoutes = [
  defineRoute({
    operationId: 'createLecture',
    summary: 'Add a lecture at the end of a course, to await its video',
    method: 'post',
    path: '/courses/:id/lectures',
    auth: 'teacher',
    params: idParamsSchema,
    body: lectureInputSchema,
    reply: lectureSchema,
    status: 201,
    errorCodes: ['lecture_limit_reached'],
    handler: ({ context, session, params, body }) =>
      createLecture(context.pool, session, params.id, body),
  }),

  defineRoute({
    operationId: 'updateLecture',
    summary: 'Rename a lecture or change whether it is free',
    method: 'patch',
    path: '/lectures/:id',
    auth: 'teacher',
    params: idParamsSchema,
    body: lectureChangesSchema,
    reply: lectureSchema,
    handler: ({ context, session, params, body }) =>
      updateLecture(context.pool, session, params.id, body),
  }),

  defineRoute({
    operationId: 'deleteLecture',
    summary: 'Delete a lecture with its files and notifications',
    method: 'delete',
    path: '/lectures/:id',
    auth: 'teacher',
    params: idParamsSchema,
    handler: ({ context, session, params }) => deleteLecture(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'reorderLectures',
    summary: "Set the order of all of a course's lectures",
    method: 'put',
    path: '/courses/:id/lecture-order',
    auth: 'teacher',
    params: idParamsSchema,
    body: lectureOrderSchema,
    errorCodes: ['lecture_order_stale'],
    handler: ({ context, session, params, body }) =>
      reorderLectures(context.pool, session, params.id, body.lectureIds),
  }),
];
