import pg from 'pg';
import { type Database, queryOptionalRow, queryRows } from '../../database/query.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildAspectRatioSql, buildImageUrlSql } from '../images/columns.ts';
import type { Message, MessageInput } from './schemas.ts';
import { buildActiveUsersSql } from './thread-queries.ts';

const MESSAGE_COLUMNS_SQL = `
  id, thread_id AS "threadId", sequence, sender_id AS "senderId", text, created_at AS "createdAt",
  image_key AS "imageKey", ${buildImageUrlSql('image_key')} AS "imageUrl",
  ${buildAspectRatioSql('image_key')} AS "imageAspectRatio"`;

/**
 * Stores a message with the thread's next sequence. The UPDATE holds the thread's row lock until
 * commit, so sequences become visible in order, and a failed INSERT leaves no gap.
 */
export async function insertMessage(
  database: Database,
  senderId: string,
  input: MessageInput,
): Promise<Message> {
  const message = await queryOptionalRow<Message>(
    database,
    `WITH thread AS (
       UPDATE threads SET
         student_sent_sequence =
           CASE WHEN student_id = $3 THEN last_sequence + 1 ELSE student_sent_sequence END,
         teacher_sent_sequence =
           CASE WHEN teacher_id = $3 THEN last_sequence + 1 ELSE teacher_sent_sequence END,
         last_message_at = clock_timestamp()
       WHERE id = $2 AND ${buildActiveUsersSql('student_id', 'teacher_id')}
       RETURNING last_sequence, last_message_at)
     INSERT INTO messages (id, thread_id, sender_id, text, image_key, sequence, created_at)
     SELECT $1, $2, $3, $4, $5, last_sequence, last_message_at FROM thread
     RETURNING ${MESSAGE_COLUMNS_SQL}`,
    [input.id, input.threadId, senderId, input.text || null, input.imageKey],
  );
  if (!message) throw createNotFoundError('Thread', input.threadId);
  return message;
}

export function isDuplicateIdError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === 'messages_pkey';
}

export function selectSentMessage(
  database: Database,
  senderId: string,
  input: MessageInput,
): Promise<Message | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM messages
     WHERE id = $1 AND thread_id = $2 AND sender_id = $3`,
    [input.id, input.threadId, senderId],
  );
}

/** The newest messages strictly between the two sequences, newest first. */
export function selectMessages(
  database: Database,
  threadId: string,
  range: { afterSequence: number; beforeSequence: number; limit: number },
): Promise<Message[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS_SQL} FROM messages
     WHERE thread_id = $1 AND sequence > $2 AND sequence < $3
     ORDER BY sequence DESC
     LIMIT $4`,
    [threadId, range.afterSequence, range.beforeSequence, range.limit],
  );
}
