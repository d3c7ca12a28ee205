import { readFile } from 'node:fs/promises';
import {
  createClass,
  createCode,
  createCourse,
  createLecture,
  createStudent,
  createTeacher,
  signInDevice,
} from '../support/factories';
import { expect, test } from '../support/fixtures';

function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function redeemCode(page, { code }) {
  await page.getByRole('textbox', { name: 'Subscription code' }).fill(code.toLowerCase());
  await tapButton(page, 'Redeem');
}

async function expectVideoToPlay(page) {
  const getCurrentTime = () =>
    page
      .locator('video')
      .last()
      .evaluate((video) => video.currentTime);
  await expect.poll(getCurrentTime).toBeGreaterThan(0);
}

test('Acceptance 4: redeeming a code unlocks every lecture', async ({ backend, openApp }) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  await createLecture(teacher, course, { title: 'Capacitors' });
  await createLecture(teacher, course, { title: 'Dielectrics' });
  const page = await openApp(`/courses/${course.id}`, { user: await createStudent(backend) });

  await page.getByText('Capacitors').click();
  await redeemCode(page, await createCode(teacher, course));
  await tapButton(page, 'Not now');
  await expect(page.getByText(course.title).last()).toBeVisible();
  await tapButton(page, 'Start learning');
  await expectVideoToPlay(page);

  await page.goto(`/courses/${course.id}`);
  await page
    .getByRole('button', { name: /Dielectrics/ })
    .first()
    .click();
  await expectVideoToPlay(page);
});

test('Acceptance 5: a second device is over the limit and stays locked', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student, code } = await createClass(backend);
  const lecture = await createLecture(teacher, course);
  const page = await openApp('/redeem', { user: await signInDevice(backend, student.phone) });

  await redeemCode(page, code);
  await expect(page.getByText('Device limit reached')).toBeVisible();
  await page.goto(`/lectures/${lecture.id}`);
  await expect(page.getByRole('heading', { name: 'Not active on this device' })).toBeVisible();
});

test('Acceptance 12: revoking a code shows the student the lock screen', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const lecture = await createLecture(teacher, course);
  const studentPage = await openApp(`/lectures/${lecture.id}`, { user: student });
  await expectVideoToPlay(studentPage);

  const teacherPage = await openApp(`/teacher/courses/${course.id}/codes`, { user: teacher });
  await teacherPage.getByText(student.displayName).click();
  await tapButton(teacherPage, 'Revoke code');
  await expect(teacherPage.getByText('Revoke this code?')).toBeVisible();
  await tapButton(teacherPage, 'Revoke code');
  await expect(teacherPage.getByRole('button', { name: 'Revoked 1' })).toBeVisible();

  await studentPage.reload();
  await expect(
    studentPage.getByRole('heading', { name: 'Your subscription has ended' }),
  ).toBeVisible();
});

test("a batch expires at the end of the chosen day in the teacher's time zone, and exports", async ({
  backend,
  openApp,
}) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  const page = await openApp(`/teacher/courses/${course.id}/codes`, {
    user: teacher,
    timezoneId: 'Asia/Baghdad',
  });

  await tapButton(page, 'Create codes');
  await page.getByRole('textbox', { name: 'Number of codes' }).fill('٣');
  await page.getByRole('switch', { name: 'Last day to redeem' }).click();
  await page.getByRole('button', { name: /^20 / }).click();
  await tapButton(page, 'Generate');
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Export as CSV');

  const csv = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFCode,.*\r\n(\S+,Unused,.*\r\n){3}$/);
  const { items } = await teacher.api.get(`/courses/${course.id}/codes`);
  expect(items[0].expiresAt).toMatch(/-20T20:59:59.999Z$/);
});
