import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './deletion.ts';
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
  defineRoute({
    operationId: 'deleteMe',
    summary: 'Delete the account and erase its personal data',
    method: 'delete',
    path: '/me',
    auth: 'user',
    errorCodes: ['courses_still_published'],
    handler: ({ context, session }) => deleteAccount(context, session.userId),
  }),
];
