import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { markRead } from '../chat/support.ts';
import { addDevice, createClass } from '../support/factories.ts';
import { uploadImage } from '../support/images.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { announceLecture, getNotifications, prepareReplies } from './support.ts';

const server = await startTestServer({ pushSender: undefined });

async function createConversation() {
  const members = await createClass(server);
  return { ...members, ...(await prepareReplies(server, members)) };
}

async function readThread(student, thread, sequence) {
  const socket = await connectSocket(server, student);
  await markRead(socket, thread, sequence);
}

test('replies in one thread share a notification with their count and the latest preview', async () => {
  const { student, thread, sendReply } = await createConversation();
  for (const text of ['First', 'Second', 'Third']) await sendReply(text);
  expect((await getNotifications(student)).items).toMatchObject([
    { type: 'chat_reply', targetId: thread.id, replyCount: 3, replyPreview: 'Third' },
  ]);
});

test('concurrent replies are all counted', async () => {
  const { student, sendReply } = await createConversation();
  await Promise.all(Array.from({ length: 8 }, () => sendReply('Reply')));
  expect((await getNotifications(student)).items).toMatchObject([{ replyCount: 8 }]);
});

test('a resent reply is counted once', async () => {
  const { student, sendReply } = await createConversation();
  const id = randomUUID();
  await sendReply('Reply', { id });
  await sendReply('Reply', { id });
  expect((await getNotifications(student)).items).toMatchObject([{ replyCount: 1 }]);
});

test('the preview is the first 140 characters', async () => {
  const { student, sendReply } = await createConversation();
  await sendReply('س'.repeat(2000));
  expect((await getNotifications(student)).items[0].replyPreview).toBe('س'.repeat(140));
});

test('a reply that is only an image has no preview', async () => {
  const { teacher, student, sendReply } = await createConversation();
  await sendReply('First');
  await sendReply(undefined, { imageKey: await uploadImage(teacher, 'chat') });
  expect((await getNotifications(student)).items).toMatchObject([
    { replyCount: 2, replyPreview: null },
  ]);
});

test('a reply moves its notification to the top', async () => {
  const { course, student, sendReply } = await createConversation();
  await sendReply('First');
  await announceLecture(server, course);
  await sendReply('Second');
  const { items } = await getNotifications(student);
  expect(items.map(({ type }) => type)).toEqual(['chat_reply', 'new_lecture']);
});

test("the student's socket is told about a reply", async () => {
  const { student, thread, sendReply } = await createConversation();
  const event = waitForEvent(await connectSocket(server, student), 'notification:new');
  await sendReply('Reply');
  expect(await event).toEqual({ type: 'chat_reply', targetId: thread.id });
});

test("a student's message notifies neither participant", async () => {
  const { teacher, student, thread } = await createConversation();
  const socket = await connectSocket(server, student);
  await socket.emitWithAck('message:send', { id: randomUUID(), threadId: thread.id, text: 'Why?' });
  expect((await getNotifications(teacher)).items).toEqual([]);
  expect((await getNotifications(student)).items).toEqual([]);
});

test('three replies and one lecture count 2, and 1 on every device once the thread is read', async () => {
  const { course, student, thread, sendReply } = await createConversation();
  for (const text of ['First', 'Second', 'Third']) await sendReply(text);
  await announceLecture(server, course);
  expect((await getNotifications(student)).unreadCount).toBe(2);

  const otherSocket = await connectSocket(server, await addDevice(server, student));
  const event = waitForEvent(otherSocket, 'notification:read');
  await readThread(student, thread, 3);
  expect(await event).toEqual({ unreadCount: 1 });
});

test('the notification stays unread until the student has read the latest reply', async () => {
  const { student, thread, sendReply } = await createConversation();
  for (const text of ['First', 'Second']) await sendReply(text);

  await readThread(student, thread, 1);
  expect((await getNotifications(student)).unreadCount).toBe(1);
  await readThread(student, thread, 2);
  expect((await getNotifications(student)).unreadCount).toBe(0);
});

test('a reply after the thread was read starts a new notification', async () => {
  const { student, thread, sendReply } = await createConversation();
  await sendReply('First');
  await readThread(student, thread, 1);
  await sendReply('Second');
  expect((await getNotifications(student)).items).toMatchObject([
    { read: false, replyCount: 1, replyPreview: 'Second' },
    { read: true, replyCount: 1, replyPreview: 'First' },
  ]);
});

test('no push job is enqueued without a PushSender', async () => {
  const { sendReply } = await createConversation();
  await sendReply('Reply');
  expect(await server.query('SELECT task_identifier FROM graphile_worker.jobs')).toEqual([]);
});
