import { executeStatement } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { emitToUsers } from './events.ts';
import { enqueuePushes, sendPushesJob } from './push.ts';
import { insertLectureNotifications, selectUnreadUserIds } from './queries.ts';

const createLectureNotificationsJob: Job<{ lectureId: string }> = {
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

const deliveryJobs = [createLectureNotificationsJob, emitDeletionJob, sendPushesJob];

/**
 * graphile-worker keeps the locks of a killed worker for 4 hours. A delivery job takes seconds, so
 * a worker that has held one for JOB_HEARTBEAT_TIMEOUT_SEC is dead, and its jobs can run again.
 */
const recoverJobsJob: Job = {
  name: 'recover_notification_jobs',
  schedule: '* * * * *',
  async run({ pool, config }) {
    await executeStatement(
      pool,
      `SELECT graphile_worker.force_unlock_workers(ARRAY(
         SELECT locked_by FROM graphile_worker.jobs
         WHERE task_identifier = ANY ($1) AND locked_at < now() - make_interval(secs => $2)
       ))`,
      [deliveryJobs.map((job) => job.name), config.JOB_HEARTBEAT_TIMEOUT_SEC],
    );
  },
};

export const notificationJobs: Job[] = [...deliveryJobs, recoverJobsJob];
