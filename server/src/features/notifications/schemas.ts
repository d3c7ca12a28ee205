import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';

const MAX_READ_IDS = 100;

const notificationTypeSchema = z
  .enum(['new_lecture', 'chat_reply'])
  .meta({ id: 'NotificationType' });
export type NotificationType = z.output<typeof notificationTypeSchema>;

const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    type: notificationTypeSchema,
    targetId: idSchema,
    read: z.boolean(),
    createdAt: timestampSchema,
    courseId: idSchema,
    courseTitle: z.string(),
    teacherName: z.string(),
    lectureTitle: z.string().nullable(),
    replyCount: z.int(),
    replyPreview: z.string().nullable().describe('Null if the latest reply is only an image'),
    isMuted: z.boolean().describe('The phone lists a muted notification but does not alert'),
  })
  .meta({ id: 'Notification' });
export type Notification = z.output<typeof notificationSchema>;

export const unreadCountSchema = z
  .object({ unreadCount: z.int() })
  .meta({ id: 'NotificationUnreadCount' });

export const notificationQuerySchema = pageQuerySchema.extend({
  type: notificationTypeSchema.optional(),
});
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend(unreadCountSchema.shape)
  .meta({ id: 'NotificationPage' });
export type NotificationPage = z.output<typeof notificationPageSchema>;

export const unreadNotificationsSchema = z
  .object({ items: z.array(notificationSchema), ...unreadCountSchema.shape })
  .meta({ id: 'UnreadNotifications' });
export type UnreadNotifications = z.output<typeof unreadNotificationsSchema>;

export const readRequestSchema = z.object({
  ids: z.array(idSchema).max(MAX_READ_IDS).optional(),
});

/** The payload of `notification:new`. It is the same for every recipient, so one emit serves many. */
export const newNotificationEventSchema = z
  .object({ type: notificationTypeSchema, targetId: idSchema })
  .meta({ id: 'NewNotificationEvent' });
export type NotificationTarget = z.output<typeof newNotificationEventSchema>;

export const preferencesSchema = z
  .object({
    mutedTypes: z.array(notificationTypeSchema),
    courses: z.array(
      z.object({ id: idSchema, title: z.string(), teacherName: z.string(), isMuted: z.boolean() }),
    ),
  })
  .meta({ id: 'NotificationPreferences' });
export type Preferences = z.output<typeof preferencesSchema>;

export const typeParamsSchema = z.object({ type: notificationTypeSchema });
export const muteRequestSchema = z.object({ isMuted: z.boolean() });
