import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { revokeCode } from '../codes/support.ts';
import { addDevice, createStudent } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createChat,
  emitMessage,
  getMessagePage,
  joinThread,
  recordEvents,
  sendMessage,
} from './support.ts';

const server = await startTestServer();

function getSequences(page) {
  return page.items.map((message) => message.sequence);
}

describe('sending', () => {
  it('stores a message before it is emitted', async () => {
    const { teacher, thread, studentSocket, teacherSocket } = await createChat(server);
    const arrival = waitForEvent(teacherSocket, 'message:new');
    void emitMessage(studentSocket, thread);
    const message = await arrival;
    expect((await getMessagePage(teacher, thread)).items).toEqual([message]);
  });

  it("reaches the sender's other device, which has not joined the room", async () => {
    const { teacher, thread, teacherSocket } = await createChat(server);
    const otherSocket = await connectSocket(server, await addDevice(server, teacher));
    const arrival = waitForEvent(otherSocket, 'message:new');
    const message = await sendMessage(teacherSocket, thread);
    expect(await arrival).toEqual(message);
  });

  it('numbers parallel messages of both participants without a gap', async () => {
    const { student, thread, studentSocket, teacherSocket } = await createChat(server);
    const sockets = Array(4).fill([studentSocket, teacherSocket]).flat();
    await Promise.all(sockets.map((socket) => sendMessage(socket, thread)));
    expect(getSequences(await getMessagePage(student, thread))).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  });

  it('accepts 2,000 code points', async () => {
    const { thread, studentSocket } = await createChat(server);
    const text = '😀'.repeat(2000);
    expect((await sendMessage(studentSocket, thread, { text })).text).toBe(text);
  });

  it.each([
    ['2,001 characters', { text: 'م'.repeat(2001) }],
    ['blank text', { text: ' \n ' }],
    ['neither text nor an image', { text: undefined }],
    ['NUL in the text', { text: 'a\0b' }],
    ['an id that is not a UUID', { id: '1' }],
  ])('refuses %s and stores nothing', async (_name, fields) => {
    const { student, thread, studentSocket } = await createChat(server);
    expect((await emitMessage(studentSocket, thread, fields)).error.code).toBe('invalid_input');
    expect((await getMessagePage(student, thread)).items).toEqual([]);
  });
});

describe('racing with account deletion', () => {
  it.each(['studentSocket', 'teacherSocket'])('leaves no message of %s behind', async (sender) => {
    const chat = await createChat(server);
    const sends = Array.from({ length: 10 }, () => emitMessage(chat[sender], chat.thread));
    await Promise.all([chat.student.api.delete('/me').expect(204), Promise.allSettled(sends)]);
    const sql = 'SELECT FROM messages WHERE thread_id = $1';
    expect(await server.query(sql, [chat.thread.id])).toEqual([]);
  });
});

describe('resending', () => {
  it('stores and emits three parallel sends of one id once', async () => {
    const { thread, studentSocket, teacherSocket } = await createChat(server);
    const arrivals = recordEvents(teacherSocket, 'message:new');
    const fields = { id: randomUUID() };
    const [first, ...others] = await Promise.all(
      [1, 2, 3].map(() => sendMessage(studentSocket, thread, fields)),
    );
    const next = await sendMessage(studentSocket, thread);

    expect(others).toEqual([first, first]);
    await expect.poll(() => arrivals).toEqual([first, { ...next, sequence: 2 }]);
  });

  it('returns the stored message after the sender lost access', async () => {
    const { teacher, code, thread, studentSocket } = await createChat(server);
    const message = await sendMessage(studentSocket, thread);
    await revokeCode(teacher, code);
    expect(await sendMessage(studentSocket, thread, { id: message.id })).toEqual(message);
  });

  it("refuses the id of another user's message and reveals nothing of it", async () => {
    const first = await createChat(server);
    const second = await createChat(server);
    const { id } = await sendMessage(first.studentSocket, first.thread, { text: 'خاص' });
    expect(await emitMessage(second.studentSocket, second.thread, { id })).toEqual({
      error: { code: 'invalid_input', message: 'id: is already used' },
    });
  });
});

describe('history', () => {
  async function createHistory(messageCount) {
    const chat = await createChat(server);
    for (let index = 0; index < messageCount; index++) {
      await sendMessage(chat.studentSocket, chat.thread);
    }
    return chat;
  }

  it('pages from the newest message, unaffected by new messages', async () => {
    const { student, thread, teacherSocket } = await createHistory(3);
    const first = await getMessagePage(student, thread, { limit: 2 });
    await sendMessage(teacherSocket, thread);
    const second = await getMessagePage(student, thread, { cursor: first.nextCursor });
    expect([first, second].map(getSequences)).toEqual([[3, 2], [1]]);
  });

  it('returns exactly the messages after a sequence', async () => {
    const { student, thread } = await createHistory(4);
    const page = await getMessagePage(student, thread, { afterSequence: 2, limit: 2 });
    expect(getSequences(page)).toEqual([4, 3]);
    expect(page.nextCursor).toBeNull();
  });

  it.each([{ cursor: 'x' }, { afterSequence: -1 }, { afterSequence: 2 ** 31 }])(
    'refuses the query %o',
    async (query) => {
      const { student, thread } = await createChat(server);
      await student.api.get(`/threads/${thread.id}/messages`).query(query).expect(400);
    },
  );
});

describe('after revocation', () => {
  it('keeps the history readable', async () => {
    const { teacher, student, code, thread, studentSocket } = await createChat(server);
    const message = await sendMessage(studentSocket, thread);
    await revokeCode(teacher, code);
    expect((await getMessagePage(student, thread)).items).toEqual([message]);
  });

  it('refuses a send from a socket that joined earlier', async () => {
    const { teacher, code, thread, studentSocket } = await createChat(server);
    await joinThread(studentSocket, thread);
    await revokeCode(teacher, code);
    expect((await emitMessage(studentSocket, thread)).error.code).toBe('access_revoked');
  });

  it('lets the teacher reply', async () => {
    const { teacher, code, thread, teacherSocket } = await createChat(server);
    await revokeCode(teacher, code);
    expect((await emitMessage(teacherSocket, thread)).data.sequence).toBe(1);
  });
});

describe('images', () => {
  it('lets the recipient load an image only once it is sent', async () => {
    const { teacher, student, thread, studentSocket } = await createChat(server);
    const imageKey = await uploadImage(student, 'chat');
    await teacher.api.get(`/images/${imageKey}`).expect(404);

    const message = await sendMessage(studentSocket, thread, { text: undefined, imageKey });
    expect(message.imageAspectRatio).toBe(64 / 48);
    await teacher.api.get(message.imageUrl).expect(200);
  });

  it('refuses an image that another user uploaded', async () => {
    const { thread, studentSocket } = await createChat(server);
    const imageKey = await uploadImage(await createStudent(server), 'chat');
    const { error } = await emitMessage(studentSocket, thread, { imageKey });
    expect(error.code).toBe('image_unknown');
  });
});

describe('a third user', () => {
  it.each(['thread:join', 'typing', 'message:read', 'message:send'])(
    'is refused %s',
    async (eventName) => {
      const { thread } = await createChat(server);
      const socket = await connectSocket(server, await createStudent(server));
      const payload = { threadId: thread.id, id: randomUUID(), text: 'مرحبا', sequence: 1 };
      expect((await socket.emitWithAck(eventName, payload)).error.code).toBe('not_found');
    },
  );

  it('receives no message after a refused join', async () => {
    const { thread, studentSocket } = await createChat(server);
    const other = await createChat(server);
    const arrivals = recordEvents(other.studentSocket, 'message:new');
    await joinThread(other.studentSocket, thread);
    await sendMessage(studentSocket, thread);
    const ownMessage = await sendMessage(other.teacherSocket, other.thread);
    await expect.poll(() => arrivals).toEqual([ownMessage]);
  });

  it('cannot load the history', async () => {
    const { thread } = await createChat(server);
    const { api } = await createStudent(server);
    await api.get(`/threads/${thread.id}/messages`).expect(404);
  });

  it("cannot load the thread's images, signed in or not", async () => {
    const { student, thread, studentSocket } = await createChat(server);
    const imageKey = await uploadImage(student, 'chat');
    const { imageUrl } = await sendMessage(studentSocket, thread, { imageKey });
    await (await createStudent(server)).api.get(imageUrl).expect(404);
    await server.guest.get(imageUrl).expect(404);
  });
});
