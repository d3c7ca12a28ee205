import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PUSH_TIMEOUT_MS, sendPushesJob } from '../../src/features/notifications/push.ts';
import { createClass } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  announceLecture,
  getNotifications,
  insertEnrolledStudents,
  prepareReplies,
  releaseLecture,
  setMute,
} from './support.ts';

const send = vi.fn();
const server = await startTestServer({ pushSender: { send }, logger: pino({ level: 'silent' }) });

beforeEach(async () => {
  await server.query('DELETE FROM graphile_worker._private_jobs');
  send.mockReset().mockResolvedValue(undefined);
});

afterEach(() => vi.useRealTimers());

async function runRetries() {
  // A worker records a failure after `runJobs` has resolved.
  await expect
    .poll(() => server.query('SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL'), {
      timeout: 30_000,
    })
    .toEqual([]);
  await server.query('UPDATE graphile_worker._private_jobs SET run_at = now()');
  await server.runJobs();
}

/** Makes the next `send` hang. The returned promise resolves to the function that ends the call. */
function hangNextSend() {
  return new Promise((resolveStarted) => {
    send.mockImplementationOnce(() => new Promise((resolveSend) => resolveStarted(resolveSend)));
  });
}

test('a lecture is pushed once to each student', async () => {
  const { course, student } = await createClass(server);
  const userIds = [student.id, ...(await insertEnrolledStudents(server, course, 250))];
  const lecture = await announceLecture(server, course);
  const expectedCalls = userIds.map((userId) => [userId, 'new_lecture', lecture.id]);
  expect(send.mock.calls.toSorted()).toEqual(expectedCalls.toSorted());
});

test('each reply is pushed, by a job and not during its request', async () => {
  const members = await createClass(server);
  const { thread, sendReply } = await prepareReplies(server, members);
  await sendReply('First');
  await sendReply('Second');
  expect(send).not.toHaveBeenCalled();

  await server.runJobs();
  const expectedCall = [members.student.id, 'chat_reply', thread.id];
  expect(send.mock.calls).toEqual([expectedCall, expectedCall]);
});

test('a muted type is not pushed', async () => {
  const { course, student } = await createClass(server);
  await setMute(student, 'types/new_lecture', true).expect(200);
  await announceLecture(server, course);
  expect(send).not.toHaveBeenCalled();
});

test('a reply in a muted course is not pushed', async () => {
  const members = await createClass(server);
  await setMute(members.student, `courses/${members.course.id}`, true).expect(200);
  await (await prepareReplies(server, members)).sendReply('Reply');
  await server.runJobs();
  expect(send).not.toHaveBeenCalled();
});

test('a sender that throws loses no notification', async () => {
  const { course, student } = await createClass(server);
  send.mockImplementation(() => {
    throw new Error('Push service is unavailable');
  });
  await announceLecture(server, course);
  expect((await getNotifications(student)).unreadCount).toBe(1);
});

test('a failed push is retried without repeating the successful ones', async () => {
  const { course, student } = await createClass(server);
  const otherIds = await insertEnrolledStudents(server, course, 2);
  const deliveredIds = [];
  let unreachableId = student.id;
  send.mockImplementation(async (userId) => {
    if (userId === unreachableId) throw new Error('Push service is unavailable');
    deliveredIds.push(userId);
  });
  await announceLecture(server, course);
  unreachableId = undefined;
  await runRetries();
  expect(deliveredIds.toSorted()).toEqual([student.id, ...otherIds].toSorted());
});

test('a failed push is not retried once its notification is read', async () => {
  const { course, student } = await createClass(server);
  send.mockRejectedValueOnce(new Error('Push service is unavailable'));
  await announceLecture(server, course);
  await student.api.post('/notifications/read').send({}).expect(200);
  await runRetries();
  expect(send).toHaveBeenCalledTimes(1);
});

test('while a sender hangs, replies are acknowledged and listed', async () => {
  const members = await createClass(server);
  const { sendReply } = await prepareReplies(server, members);
  const hangingSend = hangNextSend();
  await sendReply('First');
  const blockedWorker = server.runJobs();
  const finishSend = await hangingSend;

  await sendReply('Second');
  expect((await getNotifications(members.student)).items).toMatchObject([{ replyCount: 2 }]);

  finishSend();
  await blockedWorker;
});

test('a later job runs before the pushes that are waiting', async () => {
  const members = await createClass(server);
  const { sendReply } = await prepareReplies(server, members);
  await sendReply('Reply');
  await releaseLecture(server, members.course);
  let unreadCountAtFirstPush;
  send.mockImplementationOnce(async () => {
    unreadCountAtFirstPush = (await getNotifications(members.student)).unreadCount;
  });
  await server.runJobs();
  expect(unreadCountAtFirstPush).toBe(2);
});

test('a push that hangs fails its job at the timeout', async () => {
  const { course, student } = await createClass(server);
  const lecture = await announceLecture(server, course);
  const hangingSend = hangNextSend();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const batch = { type: 'new_lecture', targetId: lecture.id, userIds: [student.id] };
  const job = sendPushesJob.run(server.context, batch);
  await hangingSend;
  vi.advanceTimersByTime(PUSH_TIMEOUT_MS);
  await expect(job).rejects.toThrow('timed out');
});
