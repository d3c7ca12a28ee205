import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listMessages } from './message-service.ts';
import {
  messagePageSchema,
  messageQuerySchema,
  openThreadSchema,
  threadPageSchema,
  threadQuerySchema,
  threadSchema,
} from './schemas.ts';
import { countUnreadThreads } from './thread-queries.ts';
import { listThreads, loadThread, openThread } from './thread-service.ts';

export const chatRoutes = [
  defineRoute({
    operationId: 'openThread',
    summary: 'Get the thread of a student and a course, and create it on first use',
    method: 'post',
    path: '/threads',
    auth: 'user',
    body: openThreadSchema,
    reply: threadSchema,
    status: 201,
    handler: ({ context, session, body }) => openThread(context.pool, session, body),
  }),

  defineRoute({
    operationId: 'listThreads',
    summary: "List the caller's threads, most recently active first",
    method: 'get',
    path: '/threads',
    auth: 'user',
    query: threadQuerySchema,
    reply: threadPageSchema,
    handler: ({ context, session, query }) => listThreads(context.pool, session, query),
  }),

  defineRoute({
    operationId: 'getUnreadThreadCount',
    summary: "Count the caller's threads that have unread messages",
    method: 'get',
    path: '/me/unread-thread-count',
    auth: 'user',
    reply: z.object({ unreadThreadCount: z.int() }),
    handler: ({ context, session }) => countUnreadThreads(context.pool, session.userId),
  }),

  defineRoute({
    operationId: 'getThread',
    summary: 'Get a thread of the caller',
    method: 'get',
    path: '/threads/:id',
    auth: 'user',
    params: idParamsSchema,
    reply: threadSchema,
    handler: ({ context, session, params }) => loadThread(context.pool, session, params.id),
  }),

  defineRoute({
    operationId: 'listMessages',
    summary: "List a thread's messages, newest first; with afterSequence, only the later ones",
    method: 'get',
    path: '/threads/:id/messages',
    auth: 'user',
    params: idParamsSchema,
    query: messageQuerySchema,
    reply: messagePageSchema,
    handler: ({ context, session, params, query }) =>
      listMessages(context.pool, session, params.id, query),
  }),
];
