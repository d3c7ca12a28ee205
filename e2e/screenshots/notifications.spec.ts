import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  VARIANTS,
} from '../support/capture';
import { sendReply } from '../support/chat';
import { getButton } from '../support/controls';
import {
  createClass,
  createCode,
  createCourse,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { insertLectureNotification } from '../support/notifications';

async function addCourse(backend, student, teacherName, title) {
  const teacher = await createTeacher(backend, teacherName);
  const course = await createCourse(teacher, { title });
  await enrollStudent(teacher, course, student);
  return { teacher, course, student };
}

async function createInbox(backend) {
  const physics = await createClass(backend);
  const { student } = physics;
  const chemistry = await addCourse(backend, student, 'أ. نور جاسم', 'الكيمياء من الأساس');
  await sendReply(backend, chemistry, 'أحسنتِ، الحل صحيح.');
  await backend.query(
    "UPDATE notifications SET read = true, created_at = now() - interval '25 hours' WHERE user_id = $1",
    [student.id],
  );
  await insertLectureNotification(backend, physics, {
    title: 'ربط المتسعات على التوازي',
    age: '26 hours',
    read: true,
  });
  await insertLectureNotification(backend, chemistry, { title: 'قاعدة لو شاتليه', age: '1 hour' });
  await insertLectureNotification(backend, physics, {
    title: 'الطاقة المختزنة في المتسعة',
    age: '25 minutes',
  });
  await sendReply(backend, physics, 'سؤال جيد.');
  await sendReply(backend, physics, 'لاحظي أن الشحنة تبقى ثابتة هنا.');
  await student.api.put(`/me/notification-preferences/courses/${chemistry.course.id}`, {
    isMuted: true,
  });
  return physics;
}

async function captureSettings(page, name, variant, permission) {
  await page.evaluate((value) => localStorage.setItem('notificationPermission', value), permission);
  await page.goto('/notification-settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, name, variant);
}

async function captureBanner(page, variant, sendMessage) {
  await page.goto('/');
  await expect(getButton(page, variant, 'Notifications', { exact: false })).toHaveAccessibleName(
    /\d/,
  );
  await sendMessage();
  await expect(getButton(page, variant, 'Dismiss notification')).toBeVisible();
  await captureScreen(page, 'notification-banner', variant);
}

for (const variant of VARIANTS) {
  test(`notifications in ${variant.locale}-${variant.theme}`, async ({ backend, openApp }) => {
    const members = await createInbox(backend);
    const page = await openApp('/notifications', { user: members.student, ...variant });
    await captureScreen(page, 'notifications', variant);
    await captureSettings(page, 'notification-settings', variant, 'requestable');
    await captureBanner(page, variant, () =>
      sendReply(backend, members, 'راجعي المثال الثالث في الملزمة.'),
    );

    const code = await createCode(
      members.teacher,
      await createCourse(members.teacher, { title: 'مراجعة الفيزياء' }),
    );
    await page.goto('/redeem');
    await page.getByRole('textbox').fill(code.code);
    await getButton(page, variant, 'Redeem').click();
    await expect(getButton(page, variant, 'Not now')).toBeVisible();
    await captureScreen(page, 'notification-permission', variant);
  });
}

test('notification states', async ({ backend, openApp }) => {
  const variant = STATE_VARIANT;
  const emptyPage = await openApp('/notifications', {
    user: await createStudent(backend),
    ...variant,
  });
  await captureScreen(emptyPage, 'notifications-empty', variant);
  await captureSettings(emptyPage, 'notification-settings-denied', variant, 'denied');
  await captureScreen(await openApp('/notifications', variant), 'notifications-guest', variant);
});

test('notifications with long text', async ({ backend, openApp }) => {
  const variant = NARROW_VARIANT;
  const members = await addCourse(backend, await createStudent(backend), LONG_NAME, LONG_TITLE);
  await insertLectureNotification(backend, members, { title: LONG_TITLE, age: '12 minutes' });
  await sendReply(backend, members, LONG_TITLE);
  const page = await openApp('/notifications', { user: members.student, ...variant });
  await captureScreen(page, 'notifications', variant);
  await captureSettings(page, 'notification-settings', variant, 'granted');
  await captureBanner(page, variant, () => sendReply(backend, members, LONG_TITLE));
});
