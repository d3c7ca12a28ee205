import { createNotFoundError } from '../../http/errors.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { selectPreferences, updateCourseMute, updateTypeMute } from './preference-queries.ts';
import {
  muteRequestSchema,
  notificationPageSchema,
  notificationQuerySchema,
  preferencesSchema,
  readRequestSchema,
  typeParamsSchema,
  unreadCountSchema,
  unreadNotificationsSchema,
} from './schemas.ts';
import {
  listNotifications,
  listUnreadNotifications,
  markNotificationsRead,
  UNREAD_LIMIT,
} from './service.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    summary: "List the user's notifications, newest first",
    method: 'get',
    path: '/notifications',
    auth: 'user',
    query: notificationQuerySchema,
    reply: notificationPageSchema,
    handler: ({ context, session, query }) =>
      listNotifications(context.pool, session.userId, query),
  }),

  defineRoute({
    operationId: 'listUnreadNotifications',
    summary: `Get the unread count and the newest ${UNREAD_LIMIT} unread notifications`,
    method: 'get',
    path: '/notifications/unread',
    auth: 'user',
    reply: unreadNotificationsSchema,
    handler: ({ context, session }) => listUnreadNotifications(context.pool, session.userId),
  }),

  defineRoute({
    operationId: 'markNotificationsRead',
    summary: 'Mark notifications read: those in `ids`, or all without `ids`',
    method: 'post',
    path: '/notifications/read',
    auth: 'user',
    body: readRequestSchema,
    reply: unreadCountSchema,
    handler: async ({ context, session, body }) => ({
      unreadCount: await markNotificationsRead(context, session.userId, body.ids),
    }),
  }),

  defineRoute({
    operationId: 'getNotificationPreferences',
    summary: 'Get the muted types, and the courses that can notify the user',
    method: 'get',
    path: '/me/notification-preferences',
    auth: 'user',
    reply: preferencesSchema,
    handler: ({ context, session }) => selectPreferences(context.pool, session.userId),
  }),

  defineRoute({
    operationId: 'setNotificationTypeMute',
    summary: 'Mute or unmute the alerts of one notification type',
    method: 'put',
    path: '/me/notification-preferences/types/:type',
    auth: 'user',
    params: typeParamsSchema,
    body: muteRequestSchema,
    reply: preferencesSchema,
    async handler({ context: { pool }, session: { userId }, params, body }) {
      await updateTypeMute(pool, userId, params.type, body.isMuted);
      return selectPreferences(pool, userId);
    },
  }),

  defineRoute({
    operationId: 'setNotificationCourseMute',
    summary: 'Mute or unmute the alerts of one course',
    method: 'put',
    path: '/me/notification-preferences/courses/:id',
    auth: 'user',
    params: idParamsSchema,
    body: muteRequestSchema,
    reply: preferencesSchema,
    async handler({ context: { pool }, session: { userId }, params, body }) {
      const isUpdated = await updateCourseMute(pool, userId, params.id, body.isMuted);
      if (!isUpdated) throw createNotFoundError('Course', params.id);
      return selectPreferences(pool, userId);
    },
  }),
];
