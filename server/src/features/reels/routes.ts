import { runInTransaction } from '../../database/transaction.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { lockActiveUser } from '../accounts/queries.ts';
import { enqueueMediaDeletion } from '../media/deletion.ts';
import { lockOwnTarget } from '../media/upload-service.ts';
import { deleteReel, insertReel, selectReelPage } from './queries.ts';
import { reelInputSchema, reelSchema } from './schemas.ts';

export const reelRoutes = [
  defineRoute({
    operationId: 'listReels',
    summary: "List one teacher's reels, or else a student's teachers', or else everyone's",
    method: 'get',
    path: '/reels',
    auth: 'optional',
    query: pageQuerySchema.extend({ teacherId: idSchema.optional() }),
    reply: createPageSchema(reelSchema),
    handler: ({ context: { pool }, session, query }) => {
      if (query.teacherId) return selectReelPage(pool, 'teacher', query.teacherId, query);
      if (session?.role !== 'student') return selectReelPage(pool, 'everyone', null, query);
      return selectReelPage(pool, 'subscriptions', session.userId, query);
    },
  }),

  defineRoute({
    operationId: 'listMyReels',
    summary: "List the teacher's own reels in every status",
    method: 'get',
    path: '/me/reels',
    auth: 'teacher',
    query: pageQuerySchema,
    reply: createPageSchema(reelSchema),
    handler: ({ context, session, query }) =>
      selectReelPage(context.pool, 'own', session.userId, query),
  }),

  defineRoute({
    operationId: 'createReel',
    summary: 'Create a reel, whose video is then sent to /uploads',
    method: 'post',
    path: '/reels',
    auth: 'teacher',
    body: reelInputSchema,
    reply: reelSchema,
    status: 201,
    handler: ({ context, session, body }) =>
      runInTransaction(context.pool, async (client) => {
        await lockActiveUser(client, session.userId);
        return insertReel(client, session.userId, body.caption);
      }),
  }),

  defineRoute({
    operationId: 'deleteReel',
    summary: 'Delete a reel and its files',
    method: 'delete',
    path: '/reels/:id',
    auth: 'teacher',
    params: idParamsSchema,
    handler: ({ context, session, params: { id } }) =>
      runInTransaction(context.pool, async (client) => {
        await lockOwnTarget(client, session.userId, { targetType: 'reel', targetId: id });
        await deleteReel(client, id);
        await enqueueMediaDeletion(client, id);
      }),
  }),
];
