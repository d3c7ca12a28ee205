import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createClass } from '../support/factories.ts';
import { connectSocket } from '../support/sockets.ts';

export async function openThread(user, course, student?) {
  const body = { courseId: course.id, studentId: student?.id };
  return (await user.api.post('/threads').send(body).expect(201)).body;
}

/** A class whose student has opened the thread, with a socket for each participant. */
export async function createChat(server) {
  const { teacher, course, student, code } = await createClass(server);
  const thread = await openThread(student, course);
  const studentSocket = await connectSocket(server, student);
  const teacherSocket = await connectSocket(server, teacher);
  return { teacher, course, student, code, thread, studentSocket, teacherSocket };
}

/** Emits `message:send` and returns the acknowledgement. */
export function emitMessage(socket, thread, fields = {}) {
  const payload = { id: randomUUID(), threadId: thread.id, text: 'سؤال', ...fields };
  return socket.emitWithAck('message:send', payload);
}

/** Sends a message that must be accepted, and returns it. */
export async function sendMessage(socket, thread, fields = {}) {
  const { data, error } = await emitMessage(socket, thread, fields);
  expect(error).toBeUndefined();
  return data;
}

export function markRead(socket, thread, sequence) {
  return socket.emitWithAck('message:read', { threadId: thread.id, sequence });
}

export function joinThread(socket, thread) {
  return socket.emitWithAck('thread:join', { threadId: thread.id });
}

/** Returns an array that collects the payload of each later `eventName`. */
export function recordEvents(socket, eventName) {
  const payloads = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

export async function getThread(user, thread) {
  return (await user.api.get(`/threads/${thread.id}`).expect(200)).body;
}

export async function listThreadIds(user, query = {}) {
  const { body } = await user.api.get('/threads').query(query).expect(200);
  return body.items.map((thread) => thread.id);
}

export async function getMessagePage(user, thread, query = {}) {
  return (await user.api.get(`/threads/${thread.id}/messages`).query(query).expect(200)).body;
}
