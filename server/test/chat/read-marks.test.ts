import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { createChat, getThread, markRead, sendMessage } from './support.ts';

const server = await startTestServer();

describe('read marks', () => {
  it('tells the sender how far the recipient has read', async () => {
    const { teacher, student, thread, studentSocket, teacherSocket } = await createChat(server);
    await sendMessage(studentSocket, thread);
    const arrival = waitForEvent(studentSocket, 'message:read');
    await markRead(teacherSocket, thread, 1);

    expect(await arrival).toEqual({ threadId: thread.id, userId: teacher.id, sequence: 1 });
    expect((await getThread(student, thread)).otherReadSequence).toBe(1);
  });

  it('leaves incoming messages unread when the recipient only sends', async () => {
    const { student, thread, studentSocket, teacherSocket } = await createChat(server);
    await sendMessage(teacherSocket, thread);
    await sendMessage(studentSocket, thread);
    expect((await getThread(student, thread)).unreadCount).toBe(1);
  });

  it('covers every message when no sequence is given', async () => {
    const { teacher, thread, studentSocket, teacherSocket } = await createChat(server);
    await sendMessage(studentSocket, thread);
    await sendMessage(studentSocket, thread);
    await teacherSocket.emitWithAck('message:read', { threadId: thread.id });
    expect((await getThread(teacher, thread)).unreadCount).toBe(0);
  });

  it('ends at the highest reported sequence, capped at the last message', async () => {
    const sequencesArbitrary = fc.array(fc.nat(5), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(sequencesArbitrary, async (sequences) => {
      const { teacher, thread, studentSocket, teacherSocket } = await createChat(server);
      await Promise.all([1, 2, 3].map(() => sendMessage(studentSocket, thread)));
      for (const sequence of sequences) await markRead(teacherSocket, thread, sequence);

      const readSequence = Math.min(3, Math.max(...sequences));
      expect(await getThread(teacher, thread)).toMatchObject({
        readSequence,
        unreadCount: 3 - readSequence,
        otherReadSequence: 0,
      });
    });
    await fc.assert(property, { numRuns: 12 });
  });
});
