import type { PoolClient } from 'pg';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { createPage, decodeTimeCursor } from '../../http/pagination.ts';
import { enqueueJob } from '../../jobs/enqueue.ts';
import { emitToUsers } from './events.ts';
import { emitDeletionJob } from './jobs.ts';
import { deletePreferences } from './preference-queries.ts';
import { enqueuePushes } from './push.ts';
import {
  countUnreadNotifications,
  deleteNotificationsByRecipient,
  deleteNotificationsByTarget,
  deleteNotificationsByTeacher,
  type Reply,
  selectNotifications,
  selectUnreadNotifications,
  updateNotificationsRead,
  upsertReplyNotification,
} from './queries.ts';
import type { NotificationPage, NotificationQuery, UnreadNotifications } from './schemas.ts';

export const UNREAD_LIMIT = 30;

export async function listNotifications(
  database: Database,
  userId: string,
  { type, cursor, limit }: NotificationQuery,
): Promise<NotificationPage> {
  const before = decodeTimeCursor(cursor);
  const rows = await selectNotifications(database, userId, { type, before, limit: limit + 1 });
  return {
    ...createPage(rows, limit, ({ createdAt, id }) => [createdAt, id]),
    unreadCount: await countUnreadNotifications(database, userId),
  };
}

export async function listUnreadNotifications(
  database: Database,
  userId: string,
): Promise<UnreadNotifications> {
  const items = await selectUnreadNotifications(database, userId, UNREAD_LIMIT);
  if (items.length < UNREAD_LIMIT) return { items, unreadCount: items.length };
  return { items, unreadCount: await countUnreadNotifications(database, userId) };
}

/** Marks `ids` read, or all of the user's notifications without `ids`. Returns the unread count. */
export async function markNotificationsRead(
  { pool, io }: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<number> {
  const changedCount = await updateNotificationsRead(pool, userId, { ids });
  const unreadCount = await countUnreadNotifications(pool, userId);
  if (changedCount > 0) emitToUsers(io, [userId], 'notification:read', { unreadCount });
  return unreadCount;
}

/** Call it, outside a transaction, when the user opens a lecture or reads a thread. */
export async function markTargetRead(
  { pool, io }: Context,
  userId: string,
  targetId: string,
): Promise<void> {
  if ((await updateNotificationsRead(pool, userId, { targetId })) === 0) return;
  emitToUsers(io, [userId], 'notification:read', {
    unreadCount: await countUnreadNotifications(pool, userId),
  });
}

/** Call it in the transaction that stores a teacher's message, once for each new message. */
export async function recordReplyNotification(
  context: Context,
  client: PoolClient,
  reply: Reply,
): Promise<void> {
  await upsertReplyNotification(client, reply);
  await enqueuePushes(context, client, {
    type: 'chat_reply',
    targetId: reply.threadId,
    userIds: [reply.studentId],
  });
}

/** Call it after the transaction of `recordReplyNotification` commits. */
export function emitReplyNotification(
  { io }: Context,
  { threadId, studentId }: Pick<Reply, 'threadId' | 'studentId'>,
): void {
  emitToUsers(io, [studentId], 'notification:new', { type: 'chat_reply', targetId: threadId });
}

async function enqueueDeletionEvent(client: PoolClient, userIds: string[]): Promise<void> {
  if (userIds.length > 0) await enqueueJob(client, emitDeletionJob.name, { userIds });
}

/** Call it after deleting the target's row: that waits for a running fan-out to commit. */
export async function deleteTargetNotifications(
  client: PoolClient,
  targetId: string,
): Promise<void> {
  await enqueueDeletionEvent(client, await deleteNotificationsByTarget(client, targetId));
}

/**
 * Deletes a user's notifications and preferences, and the notifications about a teacher's courses.
 * Call it after locking the user's row FOR UPDATE: that waits for a running fan-out to commit.
 */
export async function deleteUserNotifications(client: PoolClient, userId: string): Promise<void> {
  await deleteNotificationsByRecipient(client, userId);
  await deletePreferences(client, userId);
  await enqueueDeletionEvent(client, await deleteNotificationsByTeacher(client, userId));
}
