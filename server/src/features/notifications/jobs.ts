import { runInTransaction } from '../../database/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { emitToUsers } from './events.ts';
import { enqueuePushes, sendPushesJob } from './push.ts';
import { insertLectureNotifications, selectUnreadUserIds } from './queries.ts';

export const createLectureNotificationsJob: Job<{ lectureId: string }> = {
  name: 'create_lecture_notifications',
  async run(context, { lectureId }) {
    const target = { type: 'new_lecture', targetId: lectureId } as const;
    await runInTransaction(context.pool, async (client) => {
      const userIds = await insertLectureNotifications(client, lectureId);
      await enqueuePushes(context, client, { ...target, userIds });
    });
    // Selected again so that a retry after the commit still emits. Phones ignore a repeated event.
    const recipientIds = await selectUnreadUserIds(context.pool, lectureId);
    emitToUsers(context.io, recipientIds, 'notification:new', target);
  },
};

export const emitDeletionJob: Job<{ userIds: string[] }> = {
  name: 'emit_notification_deletion',
  async run({ io }, { userIds }) {
    emitToUsers(io, userIds, 'notification:deleted', {});
  },
};

export const notificationJobs: Job[] = [
  createLectureNotificationsJob,
  emitDeletionJob,
  sendPushesJob,
];
