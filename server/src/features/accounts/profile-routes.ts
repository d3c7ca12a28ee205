import { defineRoute } from '../../http/route.ts';
import { selectUserById, updateUser } from './queries.ts';
import { profileChangesSchema, userSchema } from './schemas.ts';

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
  defineRoute({
    operationId: 'updateMe',
    summary: 'Change the name, language or theme, or request the teacher role',
    method: 'patch',
    path: '/me',
    auth: 'user',
    body: profileChangesSchema,
    reply: userSchema,
    handler: ({ context, session, body }) => updateUser(context.pool, session.userId, body),
  }),
];
