import fc from 'fast-check';
import { runBackgroundWork } from '@/lib/background-work';
import { getDeviceServices } from '@/lib/device/services';
import { pollNotifications } from '@/lib/notifications/poll';
import { endSession } from '@/lib/session/store';
import { settingsStore } from '@/lib/settings';
import { createErrorReply, getRequests, mockRoute } from '../support/mock-api';
import { signIn, signInTeacher } from '../support/users';
import { FakeInbox, setUpStudent } from './helpers';

const runBackgroundTask = () => runBackgroundWork(getDeviceServices());

test("the background task presents a new lecture under the server's id", async () => {
  const { inbox, device } = await setUpStudent('background');
  const { id } = inbox.addLecture();
  await runBackgroundTask();
  expect(device.presented).toMatchObject([
    { id, channelId: 'new_lecture', title: 'New lecture', body: 'Capacitors', subtitle: 'Physics' },
  ]);
});

test('a lecture alerts once, also after the app is restarted', async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addLecture();
  await runBackgroundTask();
  // New services make the task load the stored state again, as a new process does.
  await runBackgroundWork({ ...getDeviceServices() });
  expect(device.presented).toHaveLength(1);
});

test("a second reply alerts again and replaces the thread's notification in the tray", async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addReply('thread-1', 'First');
  await runBackgroundTask();
  inbox.addReply('thread-1', 'Second');
  await runBackgroundTask();
  expect(device.presented).toHaveLength(2);
  expect([...device.tray.values()]).toMatchObject([
    { title: expect.stringContaining('2 replies from'), body: 'Second' },
  ]);
});

test.each([
  [3, ['New lecture', 'New lecture', 'New lecture']],
  [4, ['4 new notifications']],
])('%i notifications at once are presented as %j', async (lectureCount, expectedTitles) => {
  const { inbox, device } = await setUpStudent('background');
  for (let index = 0; index < lectureCount; index++) inbox.addLecture();
  await runBackgroundTask();
  expect(device.presented.map(({ title }) => title)).toEqual(expectedTitles);
});

test('the text and the channel names are in the language of the app', async () => {
  const { inbox, device } = await setUpStudent('background');
  settingsStore.setState({ locale: 'ar' });
  inbox.addLecture();
  await runBackgroundTask();
  expect(device.presented[0].title).toBe('محاضرة جديدة');
  expect(device.channels).toContainEqual({ id: 'new_lecture', name: 'المحاضرات الجديدة' });
});

test('the backlog at a first sign-in does not alert', async () => {
  const { device } = await setUpStudent('background');
  new FakeInbox().addLecture();
  await signIn();
  await runBackgroundTask();
  expect(device.presented).toEqual([]);
  expect(device.badgeCount).toBe(1);
});

test('a muted notification does not alert, even after it is unmuted', async () => {
  const { inbox, device } = await setUpStudent('background');
  const notification = inbox.addLecture({ isMuted: true });
  await runBackgroundTask();
  notification.isMuted = false;
  await runBackgroundTask();
  expect(device.presented).toEqual([]);
});

test('with the permission denied, a poll presents nothing and still counts', async () => {
  const { inbox, device } = await setUpStudent('background');
  device.permission = 'denied';
  const present = jest.spyOn(device, 'present');
  inbox.addLecture();
  expect(await pollNotifications()).toBe(1);
  expect(present).not.toHaveBeenCalled();
});

test('a failed poll leaves the alert to the next one', async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addLecture();
  mockRoute('GET /notifications/unread', createErrorReply(503, 'service_unavailable'));
  await runBackgroundTask();
  mockRoute('GET /notifications/unread', () => inbox.getUnread());
  await runBackgroundTask();
  expect(device.presented).toHaveLength(1);
});

test('a notification that is read on another device leaves the tray', async () => {
  const { inbox, device } = await setUpStudent('background');
  const [readLecture, unreadLecture] = [inbox.addLecture(), inbox.addLecture()];
  await runBackgroundTask();
  inbox.markRead([readLecture.id]);
  await runBackgroundTask();
  expect([...device.tray.keys()]).toEqual([unreadLecture.id]);
});

test('signing out empties the tray and the badge', async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addLecture();
  await runBackgroundTask();
  await endSession();
  expect(device.tray.size).toBe(0);
  expect(device.badgeCount).toBe(0);
});

test('a session that the server ended empties the tray from the background task', async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addLecture();
  await runBackgroundTask();
  mockRoute('GET /notifications/unread', createErrorReply(401, 'unauthenticated'));
  await runBackgroundTask();
  expect(device.tray.size).toBe(0);
});

test('a sign-out during a poll stops its alerts', async () => {
  const { inbox, device } = await setUpStudent('background');
  inbox.addLecture();
  device.setChannels = () => endSession();
  await runBackgroundTask();
  expect(device.presented).toEqual([]);
});

test("a teacher's phone does not poll", async () => {
  await signInTeacher();
  await runBackgroundTask();
  expect(getRequests('GET /notifications/unread')).toEqual([]);
});

// A socket event and the background task both call pollNotifications.
const stepArbitrary = fc.oneof(
  fc.constant({ action: 'lecture' }),
  fc.record({ action: fc.constant('reply'), threadId: fc.constantFrom('thread-1', 'thread-2') }),
  fc.record({ action: fc.constant('read'), index: fc.nat(3) }),
  { weight: 3, arbitrary: fc.constant({ action: 'poll' }) },
  { weight: 2, arbitrary: fc.constant({ action: 'deliverReply' }) },
);

/** Runs `steps` with the server's replies delayed and reordered, and returns the alerts' bodies. */
async function runSteps(steps, scheduler, unreadLimit) {
  const { inbox, device } = await setUpStudent('background', { unreadLimit });
  device.presented = [];
  mockRoute('GET /notifications/unread', () =>
    scheduler.schedule(Promise.resolve(inbox.getUnread())),
  );
  const polls = [];
  for (const [stepIndex, step] of steps.entries()) {
    if (step.action === 'lecture') inbox.addLecture({ lectureTitle: `Lecture ${stepIndex}` });
    if (step.action === 'reply') inbox.addReply(step.threadId, `Reply ${stepIndex}`);
    if (step.action === 'read') inbox.markRead([inbox.items[step.index]?.id]);
    if (step.action === 'poll') polls.push(pollNotifications());
    if (step.action === 'deliverReply' && scheduler.count() > 0) await scheduler.waitNext(1);
    await new Promise(setImmediate);
  }
  await scheduler.waitFor(Promise.all([...polls, pollNotifications()]));
  return { inbox, bodies: device.presented.map(({ body }) => body) };
}

// With at most three unread notifications in a reply there is no summary, so each alert is named.
const UNREAD_LIMIT = 3;
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

test('no interleaving of socket events and polls alerts twice for a lecture or a reply', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.scheduler(), async (steps, scheduler) => {
      const { bodies } = await runSteps(steps, scheduler, UNREAD_LIMIT);
      expect(bodies).toEqual([...new Set(bodies)]);
    }),
  );
});

test('in every interleaving, the newest notification has alerted if it is unread', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.scheduler(), async (steps, scheduler) => {
      const { inbox, bodies } = await runSteps(steps, scheduler, UNREAD_LIMIT);
      const [newest] = inbox.items;
      fc.pre(newest?.read === false);
      expect(bodies).toContain(newest.lectureTitle ?? newest.replyPreview);
    }),
  );
});
