import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chatSocketEvents } from '../../src/features/chat/socket-events.ts';
import { disconnectEndedSessions } from '../../src/realtime/ended-sessions.ts';
import { revokeCode } from '../codes/support.ts';
import { createStudent } from '../support/factories.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { createChat, emitMessage, joinThread, recordEvents, sendMessage } from './support.ts';

const server = await startTestServer();

/** Ends the user's sessions as if the packet that disconnects their sockets was lost. */
function deleteSessions(user) {
  return server.query(
    'DELETE FROM sessions WHERE device_id IN (SELECT id FROM devices WHERE user_id = $1)',
    [user.id],
  );
}

function emitTyping(socket, thread, isTyping) {
  return socket.emitWithAck('typing', { threadId: thread.id, isTyping });
}

describe.each(chatSocketEvents)('$name', ({ name, maxPerMinute }) => {
  it('refuses and disconnects a session that has ended', async () => {
    const student = await createStudent(server);
    const socket = await connectSocket(server, student);
    const disconnection = waitForEvent(socket, 'disconnect');
    await deleteSessions(student);

    const { error } = await socket.emitWithAck(name, { threadId: randomUUID() });
    expect(error.code).toBe('unauthenticated');
    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses arbitrary JSON as invalid input', async () => {
    const socket = await connectSocket(server, await createStudent(server));
    const property = fc.asyncProperty(fc.jsonValue(), async (payload) => {
      expect((await socket.emitWithAck(name, payload)).error.code).toBe('invalid_input');
    });
    await fc.assert(property, { numRuns: 25 });
  });

  it("refuses the event after its limit, on the user's other sockets too", async () => {
    const student = await createStudent(server);
    const socket = await connectSocket(server, student);
    await Promise.all(Array.from({ length: maxPerMinute }, () => socket.emitWithAck(name, {})));

    const { error } = await (await connectSocket(server, student)).emitWithAck(name, {});
    expect(error).toMatchObject({
      code: 'rate_limited',
      details: { retryAfterSec: expect.any(Number) },
    });
  });
});

describe('the connection', () => {
  it('is refused for an unknown token', async () => {
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  it('survives events without a payload or with a non-function acknowledgement', async () => {
    const { thread, studentSocket } = await createChat(server);
    studentSocket.emit('message:send');
    studentSocket.emit('message:send', {}, 'not a function');
    expect((await emitMessage(studentSocket, thread)).data.sequence).toBe(1);
  });

  it('is closed by the periodic check only when its session has ended', async () => {
    const { student, thread, studentSocket, teacherSocket } = await createChat(server);
    const disconnection = waitForEvent(studentSocket, 'disconnect');
    await deleteSessions(student);
    await disconnectEndedSessions(server.context);

    expect(await disconnection).toBe('io server disconnect');
    expect(await joinThread(teacherSocket, thread)).toEqual({ data: null });
  });
});

describe('typing', () => {
  it('reaches the other participant and not the typist', async () => {
    const { thread, studentSocket, teacherSocket } = await createChat(server);
    await Promise.all([joinThread(studentSocket, thread), joinThread(teacherSocket, thread)]);
    const studentArrivals = recordEvents(studentSocket, 'typing');
    const teacherArrival = waitForEvent(teacherSocket, 'typing');

    await emitTyping(studentSocket, thread, true);
    expect(await teacherArrival).toEqual({ threadId: thread.id, isTyping: true });
    await emitTyping(teacherSocket, thread, false);
    await expect.poll(() => studentArrivals).toEqual([{ threadId: thread.id, isTyping: false }]);
  });

  it('no longer reaches a socket that left the room', async () => {
    const { thread, studentSocket, teacherSocket } = await createChat(server);
    await joinThread(teacherSocket, thread);
    await teacherSocket.emitWithAck('thread:leave', { threadId: thread.id });
    const arrivals = recordEvents(teacherSocket, 'typing');
    const laterMessage = waitForEvent(teacherSocket, 'message:new');

    await emitTyping(studentSocket, thread, true);
    await sendMessage(studentSocket, thread);
    await laterMessage;
    expect(arrivals).toEqual([]);
  });

  it('is refused without access', async () => {
    const { teacher, code, thread, studentSocket } = await createChat(server);
    await revokeCode(teacher, code);
    expect((await emitTyping(studentSocket, thread, true)).error.code).toBe('access_revoked');
  });
});
