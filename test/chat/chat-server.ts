import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { getDeviceServices } from '@/lib/device/services';
import { mockRoute } from '../support/mock-api';

export const THREAD_ID = 'thread-1';
export const TEACHER_ID = 'teacher-1';

export function createThread(overrides = {}) {
  return {
    id: THREAD_ID,
    courseId: 'course-1',
    courseTitle: 'Physics',
    studentId: 'student-1',
    teacherId: TEACHER_ID,
    otherUserName: 'Haider Kadhim',
    access: 'enrolled',
    lastMessage: null,
    lastMessageAt: null,
    unreadCount: 0,
    readSequence: 0,
    otherReadSequence: 0,
    ...overrides,
  };
}

export function createMessage(sequence, overrides = {}) {
  return {
    id: randomUUID(),
    threadId: THREAD_ID,
    sequence,
    senderId: TEACHER_ID,
    text: `Message ${sequence}`,
    imageKey: null,
    imageUrl: null,
    imageAspectRatio: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An in-process Socket.IO server and the mocked routes of one thread, as its student sees it. */
export class ChatServer {
  thread = createThread();
  /** Oldest first. */
  messages = [];
  /** Every event from the app, as `{ name, payload, token }`. */
  events = [];
  /** Error codes with which the next sends are refused, one each. */
  sendErrorCodes = [];
  losesNextAcknowledgement = false;

  constructor(studentId) {
    this.studentId = studentId;
  }

  async start() {
    const httpServer = createServer();
    this.io = new Server(httpServer);
    this.io.on('connection', (socket) => this.addListeners(socket));
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    getDeviceServices().apiBaseUrl = `http://127.0.0.1:${httpServer.address().port}`;

    mockRoute('GET /threads', () => ({ items: [this.thread], nextCursor: null }));
    mockRoute(`GET /threads/${THREAD_ID}`, () => this.thread);
    mockRoute(`GET /threads/${THREAD_ID}/messages`, ({ query }) => this.getPage(query));
  }

  stop() {
    return this.io.close();
  }

  getPayloads(eventName) {
    return this.events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  }

  /** Stores a message, from the teacher by default, without emitting it. */
  storeMessage(fields = {}) {
    const message = createMessage(this.messages.length + 1, fields);
    this.messages.push(message);
    return message;
  }

  sendReply(text) {
    this.io.emit('message:new', this.storeMessage({ text }));
  }

  markReadByTeacher(sequence) {
    this.thread = { ...this.thread, otherReadSequence: sequence };
    this.io.emit('message:read', { threadId: THREAD_ID, userId: TEACHER_ID, sequence });
  }

  addListeners(socket) {
    const { token } = socket.handshake.auth;
    socket.onAny((name, payload) => this.events.push({ name, payload, token }));
    socket.on('message:send', (input, acknowledge) => {
      const code = this.sendErrorCodes.shift();
      if (code) return acknowledge({ error: { code, message: code } });

      const message =
        this.messages.find(({ id }) => id === input.id) ??
        this.storeMessage({ ...input, senderId: this.studentId });
      if (this.losesNextAcknowledgement) {
        this.losesNextAcknowledgement = false;
        return socket.conn.close();
      }
      this.io.emit('message:new', message);
      return acknowledge({ data: message });
    });
  }

  getPage({ afterSequence = 0, cursor = Infinity, limit }) {
    const messages = this.messages
      .filter(({ sequence }) => sequence > afterSequence && sequence < Number(cursor))
      .reverse();
    const items = messages.slice(0, limit);
    return { items, nextCursor: messages.length > limit ? String(items.at(-1).sequence) : null };
  }
}
