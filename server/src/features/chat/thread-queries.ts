import { type Database, queryOptionalRow, queryRow, queryRows } from '../../database/query.ts';
import { decodeTimeCursor } from '../../http/pagination.ts';
import { buildAccessSql, buildHasRedeemedSql, type CourseAccess } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import type { Thread, ThreadQuery } from './schemas.ts';

const PREVIEW_LENGTH = 120;

/** Joins `thread`, and leaves it out if the other participant deleted their account. */
const THREAD_JOINS_SQL = `
  JOIN users other_user ON other_user.id = thread.other_user_id AND other_user.deleted_at IS NULL
  JOIN courses course ON course.id = thread.course_id`;

/** The threads of the user in $1. */
const OWN_THREADS_SQL = `(SELECT * FROM user_threads WHERE user_id = $1) thread ${THREAD_JOINS_SQL}`;

const MEMBERSHIP_COLUMNS_SQL = `
  thread.id, thread.course_id AS "courseId", thread.student_id AS "studentId",
  thread.teacher_id AS "teacherId", ${buildAccessSql('$1', '$2')} AS access`;

const THREAD_COLUMNS_SQL = `
  ${MEMBERSHIP_COLUMNS_SQL},
    course.title AS "courseTitle", other_user.display_name AS "otherUserName",
    thread.last_message_at AS "lastMessageAt", thread.active_at AS "activeAt",
    thread.read_sequence AS "readSequence", thread.other_read_sequence AS "otherReadSequence",
    (SELECT count(*) FROM messages
     WHERE thread_id = thread.id AND sequence > thread.read_sequence AND sender_id <> $1
    ) AS "unreadCount",
    (SELECT json_build_object(
       'sequence', sequence, 'senderId', sender_id,
       'text', left(text, ${PREVIEW_LENGTH}), 'imageKey', image_key)
     FROM messages WHERE thread_id = thread.id AND sequence = thread.last_sequence
    ) AS "lastMessage"`;

/**
 * A condition that is false once either account is deleted. It locks both users before the thread
 * is written, which is the order of account deletion, so the two cannot interleave or deadlock.
 */
export function buildActiveUsersSql(studentIdSql: string, teacherIdSql: string): string {
  return `EXISTS (
    SELECT FROM users student, users teacher
    WHERE student.id = ${studentIdSql} AND student.deleted_at IS NULL
      AND teacher.id = ${teacherIdSql} AND teacher.deleted_at IS NULL
    FOR KEY SHARE)`;
}

/** What authorizing a participant's action needs to know about a thread. */
export interface Membership {
  id: string;
  courseId: string;
  studentId: string;
  teacherId: string;
  access: CourseAccess;
}

export function selectMembership(
  database: Database,
  session: Session,
  threadId: string,
): Promise<Membership | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${MEMBERSHIP_COLUMNS_SQL} FROM ${OWN_THREADS_SQL} WHERE thread.id = $3`,
    [session.userId, session.installId, threadId],
  );
}

export function selectThread(
  database: Database,
  session: Session,
  threadId: string,
): Promise<Thread | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${THREAD_COLUMNS_SQL} FROM ${OWN_THREADS_SQL} WHERE thread.id = $3`,
    [session.userId, session.installId, threadId],
  );
}

export function selectThreads(
  database: Database,
  session: Session,
  { search = '', filter, cursor, limit }: ThreadQuery,
): Promise<(Thread & { activeAt: string })[]> {
  return queryRows(
    database,
    // OFFSET 0 orders the threads before the joins, which then stop at the end of the page.
    `SELECT ${THREAD_COLUMNS_SQL}
     FROM (
       SELECT * FROM user_threads WHERE user_id = $1 AND (active_at, id) < ($5, $6)
       ORDER BY active_at DESC, id DESC OFFSET 0
     ) thread ${THREAD_JOINS_SQL}
     WHERE (thread.last_sequence > 0 OR thread.opened_by = $1)
       AND ($3 = '' OR other_user.search_text LIKE (SELECT build_search_pattern($3))
         OR course.search_text LIKE (SELECT build_search_pattern($3)))
       AND ($4 = 'all' OR thread.other_sent_sequence > thread.sent_sequence)
     ORDER BY thread.active_at DESC, thread.id DESC
     LIMIT $7`,
    [session.userId, session.installId, search, filter, ...decodeTimeCursor(cursor), limit + 1],
  );
}

export function countUnreadThreads(
  database: Database,
  userId: string,
): Promise<{ unreadThreadCount: number }> {
  return queryRow(
    database,
    `SELECT count(*) AS "unreadThreadCount" FROM ${OWN_THREADS_SQL}
     WHERE thread.other_sent_sequence > thread.read_sequence`,
    [userId],
  );
}

/** Returns the id of the new or existing thread, or undefined if the student never had a code. */
export async function upsertThread(
  database: Database,
  thread: { courseId: string; studentId: string; teacherId: string; openedBy: string },
): Promise<string | undefined> {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    `INSERT INTO threads (course_id, student_id, teacher_id, opened_by)
     SELECT $1::uuid, $2::uuid, $3::uuid, $4::uuid
     WHERE ${buildHasRedeemedSql('$2', '$1')}
       AND ${buildActiveUsersSql('$2', '$3')}
     ON CONFLICT (student_id, course_id) DO UPDATE SET opened_by = $4
     RETURNING id`,
    [thread.courseId, thread.studentId, thread.teacherId, thread.openedBy],
  );
  return row?.id;
}

/** Moves the user's read mark towards `sequence`, never backwards or past the last message. */
export function advanceReadSequence(
  database: Database,
  threadId: string,
  userId: string,
  sequence: number,
): Promise<{ readSequence: number; hasReadAllReplies: boolean } | undefined> {
  return queryOptionalRow(
    database,
    `UPDATE threads SET
       student_read_sequence = greatest(
         student_read_sequence, CASE WHEN student_id = $2 THEN least($3, last_sequence) END),
       teacher_read_sequence = greatest(
         teacher_read_sequence, CASE WHEN teacher_id = $2 THEN least($3, last_sequence) END)
     WHERE id = $1
     RETURNING
       CASE WHEN student_id = $2 THEN student_read_sequence ELSE teacher_read_sequence END
         AS "readSequence",
       student_id = $2 AND student_read_sequence >= teacher_sent_sequence AS "hasReadAllReplies"`,
    [threadId, userId, sequence],
  );
}
