import { defineRoute } from '../../http/route.ts';
import { selectUserById } from './queries.ts';
import { userSchema } from './schemas.ts';

export const profileRoutes = [
  defineRoute({
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    auth: 'user',
    reply: userSchema,
    handler: ({ context, session }) => selectUserById(context.pool, session.userId),
  }),
];
