import { z } from 'zod';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { emitLocallyFirst } from '../../realtime/relay.ts';
import { getUserRoom } from '../../realtime/rooms.ts';
import { assertAccess } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import { requireOwnImages } from '../images/service.ts';
import {
  emitReplyNotification,
  markTargetRead,
  recordReplyNotification,
} from '../notifications/service.ts';
import {
  insertMessage,
  isDuplicateIdError,
  selectMessages,
  selectSentMessage,
} from './message-queries.ts';
import {
  MAX_SEQUENCE,
  type Message,
  type MessageInput,
  type MessageQuery,
  type ReadInput,
  type ReadMark,
  sequenceSchema,
} from './schemas.ts';
import { advanceReadSequence, type Membership } from './thread-queries.ts';
import { requireMembership } from './thread-service.ts';

const sortKeySchema = z.tuple([sequenceSchema]);

/** Reaches all devices of both participants, so that lists and badges are live too. */
function emitToParticipants(
  context: Context,
  thread: Membership,
  name: 'message:new' | 'message:read',
  payload: Message | ReadMark,
): void {
  const rooms = [thread.studentId, thread.teacherId].map(getUserRoom);
  emitLocallyFirst(context.io, { rooms, name, payload });
}

export async function listMessages(
  database: Database,
  session: Session,
  threadId: string,
  { cursor, afterSequence, limit }: MessageQuery,
): Promise<Page<Message>> {
  const [beforeSequence] = cursor ? decodeCursor(cursor, sortKeySchema) : [MAX_SEQUENCE];
  await requireMembership(database, session, threadId);
  const range = { afterSequence, beforeSequence, limit: limit + 1 };
  const messages = await selectMessages(database, threadId, range);
  return createPage(messages, limit, (message) => [message.sequence]);
}

async function createStudentMessage(
  context: Context,
  thread: Membership,
  input: MessageInput,
): Promise<Message> {
  const message = await insertMessage(context.pool, thread.studentId, input);
  emitToParticipants(context, thread, 'message:new', message);
  return message;
}

async function createTeacherMessage(
  context: Context,
  thread: Membership,
  input: MessageInput,
): Promise<Message> {
  const { id: threadId, courseId, studentId, teacherId } = thread;
  const reply = { threadId, courseId, studentId, text: input.text || null };
  const message = await runInTransaction(context.pool, async (client) => {
    const storedMessage = await insertMessage(client, teacherId, input);
    await recordReplyNotification(context, client, reply);
    return storedMessage;
  });
  emitToParticipants(context, thread, 'message:new', message);
  emitReplyNotification(context, reply);
  return message;
}

/** Stores and emits a message. Sending the same `id` again returns the stored message. */
export async function sendMessage(
  context: Context,
  session: Session,
  input: MessageInput,
): Promise<Message> {
  const { pool } = context;
  const thread = await requireMembership(pool, session, input.threadId);
  try {
    assertAccess(thread.access, thread.courseId);
    if (input.imageKey) await requireOwnImages(pool, session.userId, 'chat', [input.imageKey]);
    const createMessage = thread.access === 'owner' ? createTeacherMessage : createStudentMessage;
    return await createMessage(context, thread, input);
  } catch (error) {
    // A resend fails on its id, or on access that the sender lost after the first send.
    const storedMessage = await selectSentMessage(pool, session.userId, input);
    if (storedMessage) return storedMessage;
    if (isDuplicateIdError(error)) throw new ApiError(400, 'invalid_input', 'id: is already used');
    throw error;
  }
}

export async function markMessagesRead(
  context: Context,
  session: Session,
  { threadId, sequence = MAX_SEQUENCE }: ReadInput,
): Promise<ReadMark> {
  const { userId } = session;
  const thread = await requireMembership(context.pool, session, threadId);
  const result = await advanceReadSequence(context.pool, threadId, userId, sequence);
  if (!result) throw createNotFoundError('Thread', threadId);
  const readMark = { threadId, userId, sequence: result.readSequence };
  emitToParticipants(context, thread, 'message:read', readMark);
  if (result.hasReadAllReplies) await markTargetRead(context, userId, threadId);
  return readMark;
}
