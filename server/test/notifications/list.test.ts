import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UNREAD_LIMIT } from '../../src/features/notifications/service.ts';
import { addDevice, createClass, createLecture, createStudent } from '../support/factories.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { startTestServer } from '../support/test-server.ts';
import { announceLecture, getNotifications, prepareReplies } from './support.ts';

const server = await startTestServer();

/** A class whose student has `notificationCount` unread notifications. */
async function createNotifiedClass(notificationCount) {
  const members = await createClass(server);
  for (let index = 1; index < notificationCount; index++) {
    await createLecture(server, members.course);
  }
  await announceLecture(server, members.course);
  return members;
}

async function getUnread(student) {
  return (await student.api.get('/notifications/unread').expect(200)).body;
}

test('paging with any limit returns each notification once, also when their times are equal', async () => {
  const { student } = await createNotifiedClass(9);
  await server.query('UPDATE notifications SET created_at = now() WHERE user_id = $1', [
    student.id,
  ]);
  const { items: expectedItems } = await getNotifications(student);
  expect(expectedItems).toHaveLength(9);

  const property = fc.asyncProperty(fc.integer({ min: 1, max: 10 }), async (limit) => {
    const items = [];
    let cursor;
    do {
      const page = await getNotifications(student, { limit, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(items).toEqual(expectedItems);
  });
  await fc.assert(property, { numRuns: 10 });
});

test('the type filter narrows the items but not the unread count', async () => {
  const members = await createNotifiedClass(2);
  await (await prepareReplies(server, members)).sendReply('Reply');
  expect(await getNotifications(members.student, { type: 'chat_reply' })).toMatchObject({
    items: [{ type: 'chat_reply' }],
    unreadCount: 3,
  });
});

test.each([{ type: 'quiz' }, { cursor: 'broken' }, { limit: 0 }])(
  'the query %o is refused',
  async (query) => {
    const student = await createStudent(server);
    const response = await student.api.get('/notifications').query(query).expect(400);
    expect(response.body.code).toBe('invalid_input');
  },
);

test('marking by id leaves the other notifications unread', async () => {
  const { student } = await createNotifiedClass(2);
  const [first, second] = (await getNotifications(student)).items;
  await student.api
    .post('/notifications/read')
    .send({ ids: [first.id] })
    .expect({ unreadCount: 1 });
  expect((await getUnread(student)).items).toEqual([second]);
});

test('an empty list of ids marks nothing', async () => {
  const { student } = await createNotifiedClass(1);
  const response = await student.api.post('/notifications/read').send({ ids: [] });
  expect(response.body).toEqual({ unreadCount: 1 });
});

test("marking all read reaches the student's other device", async () => {
  const { student } = await createNotifiedClass(3);
  const otherSocket = await connectSocket(server, await addDevice(server, student));
  const event = waitForEvent(otherSocket, 'notification:read');
  await student.api.post('/notifications/read').send({}).expect({ unreadCount: 0 });
  expect(await event).toEqual({ unreadCount: 0 });
});

test("a student cannot mark another student's notification read", async () => {
  const { student } = await createNotifiedClass(1);
  const [notification] = (await getNotifications(student)).items;
  const otherStudent = await createStudent(server);
  await otherStudent.api
    .post('/notifications/read')
    .send({ ids: [notification.id] })
    .expect(200);
  expect((await getUnread(student)).unreadCount).toBe(1);
});

test('the unread list is bounded, and its count is not', async () => {
  const { student } = await createNotifiedClass(UNREAD_LIMIT + 2);
  const { items, unreadCount } = await getUnread(student);
  expect(items).toHaveLength(UNREAD_LIMIT);
  expect(unreadCount).toBe(UNREAD_LIMIT + 2);
});
