import { type Database, executeStatement, queryRow, queryRows } from '../../database/query.ts';
import type { Notification, NotificationType } from './schemas.ts';

const REPLY_PREVIEW_LENGTH = 140;

export interface Reply {
  threadId: string;
  courseId: string;
  studentId: string;
  /** Absent for a message that is only an image. */
  text?: string | null;
}

const PREFERENCES_JOIN_SQL = `LEFT JOIN notification_preferences preferences
  ON preferences.user_id = notification.user_id`;

const IS_MUTED_SQL = `coalesce(notification.type = ANY (preferences.muted_types)
  OR notification.course_id = ANY (preferences.muted_course_ids), false)`;

/** `conditionSql` filters the notifications of user $1, of which the newest $2 are returned. */
function buildListSql(conditionSql: string): string {
  return `SELECT notification.id, notification.user_id AS "userId", notification.type,
      notification.target_id AS "targetId", notification.read,
      notification.created_at AS "createdAt", notification.reply_count AS "replyCount",
      notification.reply_preview AS "replyPreview", ${IS_MUTED_SQL} AS "isMuted",
      course.id AS "courseId", course.title AS "courseTitle",
      (SELECT coalesce(display_name, '') FROM users WHERE id = course.teacher_id) AS "teacherName",
      (SELECT title FROM lectures WHERE id = notification.target_id) AS "lectureTitle"
    FROM (
      SELECT * FROM notifications WHERE user_id = $1 AND ${conditionSql}
      ORDER BY created_at DESC, id DESC LIMIT $2
    ) notification
    JOIN courses course ON course.id = notification.course_id
    ${PREFERENCES_JOIN_SQL}
    ORDER BY notification.created_at DESC, notification.id DESC`;
}

const PAGE_SQL = buildListSql('(created_at, id) < ($3, $4) AND type = coalesce($5, type)');
const UNREAD_SQL = buildListSql('NOT read');

export function selectNotifications(
  database: Database,
  userId: string,
  filter: { type?: NotificationType; before: [time: string, id: string]; limit: number },
): Promise<Notification[]> {
  return queryRows(database, PAGE_SQL, [userId, filter.limit, ...filter.before, filter.type]);
}

export function selectUnreadNotifications(
  database: Database,
  userId: string,
  limit: number,
): Promise<Notification[]> {
  return queryRows(database, UNREAD_SQL, [userId, limit]);
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const { count } = await queryRow<{ count: number }>(
    database,
    'SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT read',
    [userId],
  );
  return count;
}

/** Marks the user's notifications that match `filter` read, and returns how many changed. */
export function updateNotificationsRead(
  database: Database,
  userId: string,
  filter: { ids?: string[]; targetId?: string },
): Promise<number> {
  return executeStatement(
    database,
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND NOT read
       AND ($2::uuid[] IS NULL OR id = ANY ($2)) AND ($3::uuid IS NULL OR target_id = $3)`,
    [userId, filter.ids, filter.targetId],
  );
}

async function queryUserIds(
  database: Database,
  text: string,
  values: unknown[],
): Promise<string[]> {
  const rows = await queryRows<{ user_id: string }>(database, text, values);
  return rows.map((row) => row.user_id);
}

/**
 * Adds a notification for each student who was enrolled when the lecture was released and has none
 * yet, and returns those students. The row locks make a concurrent deletion of the lecture, its
 * teacher or a student either wait and delete the new rows, or commit first and be skipped.
 */
export function insertLectureNotifications(
  database: Database,
  lectureId: string,
): Promise<string[]> {
  return queryUserIds(
    database,
    `WITH lecture AS MATERIALIZED (
       SELECT lectures.id, lectures.course_id, lectures.published_at
       FROM lectures
       JOIN courses ON courses.id = lectures.course_id
       JOIN users teacher ON teacher.id = courses.teacher_id
       WHERE lectures.id = $1 AND teacher.deleted_at IS NULL
       FOR KEY SHARE OF teacher, lectures
     )
     INSERT INTO notifications (user_id, type, target_id, course_id)
     SELECT student.id, 'new_lecture', lecture.id, lecture.course_id
     FROM lecture
     JOIN enrollments ON enrollments.course_id = lecture.course_id
       AND enrollments.created_at <= lecture.published_at
     JOIN users student ON student.id = enrollments.user_id AND student.deleted_at IS NULL
     FOR KEY SHARE OF student
     ON CONFLICT (target_id, user_id) WHERE type = 'new_lecture' DO NOTHING
     RETURNING user_id`,
    [lectureId],
  );
}

export async function upsertReplyNotification(database: Database, reply: Reply): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO notifications (user_id, type, target_id, course_id, reply_count, reply_preview)
     VALUES ($1, 'chat_reply', $2, $3, 1, left(nullif($4, ''), ${REPLY_PREVIEW_LENGTH}))
     ON CONFLICT (target_id) WHERE type = 'chat_reply' AND NOT read DO UPDATE
     SET reply_count = notifications.reply_count + 1, reply_preview = excluded.reply_preview,
       created_at = greatest(notifications.created_at, excluded.created_at)`,
    [reply.studentId, reply.threadId, reply.courseId, reply.text],
  );
}

export function selectUnreadUserIds(database: Database, targetId: string): Promise<string[]> {
  return queryUserIds(
    database,
    'SELECT user_id FROM notifications WHERE target_id = $1 AND NOT read',
    [targetId],
  );
}

/** Those of `userIds` whose notification for `targetId` still exists, unread and not muted. */
export function selectPushRecipientIds(
  database: Database,
  targetId: string,
  userIds: string[],
): Promise<string[]> {
  return queryUserIds(
    database,
    `SELECT notification.user_id FROM notifications notification ${PREFERENCES_JOIN_SQL}
     WHERE notification.target_id = $1 AND notification.user_id = ANY ($2)
       AND NOT notification.read AND NOT ${IS_MUTED_SQL}`,
    [targetId, userIds],
  );
}

/** Returns the users who lost a notification. */
export function deleteNotificationsByTarget(
  database: Database,
  targetId: string,
): Promise<string[]> {
  return queryUserIds(
    database,
    'DELETE FROM notifications WHERE target_id = $1 RETURNING user_id',
    [targetId],
  );
}

/** Deletes the notifications about a teacher's courses, and returns the users who lost one. */
export function deleteNotificationsByTeacher(
  database: Database,
  teacherId: string,
): Promise<string[]> {
  return queryUserIds(
    database,
    `WITH deleted AS (
       DELETE FROM notifications USING courses
       WHERE courses.id = notifications.course_id AND courses.teacher_id = $1
       RETURNING user_id
     )
     SELECT DISTINCT user_id FROM deleted`,
    [teacherId],
  );
}

export async function deleteNotificationsByRecipient(
  database: Database,
  userId: string,
): Promise<void> {
  await executeStatement(database, 'DELETE FROM notifications WHERE user_id = $1', [userId]);
}
