import { getThreadRoom, getUserRoom } from '../../realtime/rooms.ts';
import { defineSocketEvent } from '../../realtime/socket-event.ts';
import { assertAccess } from '../access/course-access.ts';
import { markMessagesRead, sendMessage } from './message-service.ts';
import {
  messageInputSchema,
  messageSchema,
  readInputSchema,
  readMarkSchema,
  threadReferenceSchema,
  typingSchema,
} from './schemas.ts';
import { requireMembership } from './thread-service.ts';

export const chatSocketEvents = [
  defineSocketEvent({
    name: 'thread:join',
    payload: threadReferenceSchema,
    maxPerMinute: 120,
    handler: async ({ context, session, socket, payload: { threadId } }) => {
      await requireMembership(context.pool, session, threadId);
      // Joining after a disconnect would leave the socket's id in the room for good.
      if (socket.connected) await socket.join(getThreadRoom(threadId));
    },
  }),

  defineSocketEvent({
    name: 'thread:leave',
    payload: threadReferenceSchema,
    maxPerMinute: 120,
    handler: async ({ socket, payload: { threadId } }) => {
      await socket.leave(getThreadRoom(threadId));
    },
  }),

  defineSocketEvent({
    name: 'message:send',
    payload: messageInputSchema,
    reply: messageSchema,
    maxPerMinute: 120,
    handler: ({ context, session, payload }) => sendMessage(context, session, payload),
  }),

  defineSocketEvent({
    name: 'message:read',
    payload: readInputSchema,
    reply: readMarkSchema,
    maxPerMinute: 240,
    handler: ({ context, session, payload }) => markMessagesRead(context, session, payload),
  }),

  defineSocketEvent({
    name: 'typing',
    payload: typingSchema,
    maxPerMinute: 120,
    handler: async ({ context, session, payload }) => {
      const thread = await requireMembership(context.pool, session, payload.threadId);
      assertAccess(thread.access, thread.courseId);
      context.io
        .to(getThreadRoom(thread.id))
        .except(getUserRoom(session.userId))
        .emit('typing', payload);
    },
  }),
];
