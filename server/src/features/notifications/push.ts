import type { Context } from '../../context.ts';
import { type Database, executeStatement } from '../../database/query.ts';
import type { Job } from '../../jobs/job.ts';
import { splitIntoBatches } from './batches.ts';
import { selectPushRecipientIds } from './queries.ts';
import type { NotificationTarget } from './schemas.ts';

export const PUSH_TIMEOUT_MS = 10_000;
const PUSH_BATCH_SIZE = 100;
// With graphile-worker's exponential backoff, the last attempt is about 3.5 hours after the first.
const MAX_PUSH_ATTEMPTS = 10;
// A lower number runs first, so a reply does not wait behind the batches of a lecture.
const PRIORITY_BY_TYPE = { chat_reply: 1, new_lecture: 2 };

interface PushBatch extends NotificationTarget {
  userIds: string[];
}

/** Adds one job for each batch of `userIds`, or none without a PushSender. */
export async function enqueuePushes(
  { pushSender }: Context,
  database: Database,
  { userIds, ...target }: PushBatch,
): Promise<void> {
  if (!pushSender || userIds.length === 0) return;
  const batches = splitIntoBatches(userIds, PUSH_BATCH_SIZE).map((batchUserIds): PushBatch => ({
    ...target,
    userIds: batchUserIds,
  }));
  await executeStatement(
    database,
    `SELECT graphile_worker.add_job($1, batch, max_attempts => $3, priority => $4)
     FROM json_array_elements($2) batch`,
    [sendPushesJob.name, JSON.stringify(batches), MAX_PUSH_ATTEMPTS, PRIORITY_BY_TYPE[target.type]],
  );
}

async function runWithTimeout(send: () => Promise<void>): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`PushSender.send timed out after ${PUSH_TIMEOUT_MS} ms`);
    timer = setTimeout(reject, PUSH_TIMEOUT_MS, error);
  });
  try {
    await Promise.race([send(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export const sendPushesJob: Job<PushBatch> = {
  name: 'send_pushes',
  callsExternalService: true,
  async run(context, { type, targetId, userIds }) {
    const { pool, pushSender } = context;
    if (!pushSender) return;
    const recipientIds = await selectPushRecipientIds(pool, targetId, userIds);
    const results = await Promise.allSettled(
      recipientIds.map((userId) => runWithTimeout(() => pushSender.send(userId, type, targetId))),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;

    // Throwing retries the whole batch with backoff, which is right only if none of it was sent.
    const failedIds = recipientIds.filter((_, index) => results[index]?.status === 'rejected');
    if (failedIds.length === recipientIds.length) throw failure.reason;
    await enqueuePushes(context, pool, { type, targetId, userIds: failedIds });
  },
};
