import { sendReply } from '../support/chat';
import { createClass, createLecture, signInDevice } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { insertLectureNotification } from '../support/notifications';
import { waitForVideoTime } from '../support/player';

function getBell(page, unreadCount) {
  const name = unreadCount > 0 ? `Notifications, ${unreadCount}` : 'Notifications';
  return page.getByRole('button', { name, exact: true });
}

test('a lecture turns ready, the bell counts up without a reload, and the tap plays it', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const page = await openApp('/', { user: student });
  await expect(getBell(page, 0)).toBeVisible();

  await createLecture(teacher, course, { title: 'Stored energy' });
  await getBell(page, 1).click();
  await page.getByRole('button', { name: /New lecture.*Unread.*Stored energy/ }).click();
  await waitForVideoTime(page, 0);

  await page.goBack();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getBell(page, 0)).toBeVisible();
});

test('a released lecture appears in the open course with a "New" tag', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const page = await openApp(`/courses/${course.id}`, { user: student });
  await expect(page.getByText(course.description)).toBeVisible();
  await createLecture(teacher, course);
  await expect(page.getByText('New', { exact: true })).toBeVisible();
});

test('the count agrees on two devices, after a reconnection and after marking all read', async ({
  backend,
  openApp,
}) => {
  const members = await createClass(backend);
  await insertLectureNotification(backend, members, { title: 'Stored energy' });
  const firstPage = await openApp('/notifications', { user: members.student });
  const secondPage = await openApp('/', {
    user: await signInDevice(backend, members.student.phone),
  });
  await expect(getBell(secondPage, 1)).toBeVisible();

  await secondPage.context().setOffline(true);
  await sendReply(backend, members, 'The charge is constant');
  await expect(firstPage.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await secondPage.context().setOffline(false);
  await expect(getBell(secondPage, 2)).toBeVisible();

  await firstPage.getByRole('button', { name: 'Mark all read' }).click();
  await expect(firstPage.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await expect(getBell(secondPage, 0)).toBeVisible();
});

test('a locked target says so', async ({ backend, openApp }) => {
  const members = await createClass(backend);
  await insertLectureNotification(backend, members, { title: 'Stored energy' });
  await members.teacher.api.post(`/codes/${members.code.id}/revoke`);
  const page = await openApp('/notifications', { user: members.student });
  await page.getByText('Stored energy').click();
  await expect(page.getByText('Your subscription has ended')).toBeVisible();
});

test('a target that is gone says so', async ({ backend, openApp }) => {
  const members = await createClass(backend);
  const lecture = await insertLectureNotification(backend, members, { title: 'Stored energy' });
  const page = await openApp('/notifications', { user: members.student });
  await expect(page.getByText('Stored energy')).toBeVisible();
  // The list cannot refresh, so it still shows the notification after the deletion.
  await page.route('**/notifications', (route) => route.abort());
  await members.teacher.api.delete(`/lectures/${lecture.id}`);
  await page.getByText('Stored energy').click();
  await expect(page.getByText('No longer available')).toBeVisible();
});
