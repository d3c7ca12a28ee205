import {
  createClass,
  createCourse,
  createLecture,
  createTeacher,
  enrollStudent,
  signInDevice,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getVideoTime, pressControl, waitForVideoTime } from '../support/player';

async function seekToFraction(page, fraction) {
  const seekBar = page.getByRole('slider', { name: 'Playback position' });
  const { width, height } = await seekBar.boundingBox();
  await seekBar.click({ position: { x: width * fraction, y: height / 2 } });
}

test('Acceptance 1: a guest plays the free lecture, and a locked one opens Sign-in', async ({
  backend,
  openApp,
}) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher, { title: 'Trial Physics' });
  await createLecture(teacher, course, { title: 'Capacitors', isFree: true });
  await createLecture(teacher, course, { title: 'Dielectrics' });

  const page = await openApp('/');
  await page.getByRole('button', { name: 'Trial Physics' }).click();
  await page.getByRole('button', { name: 'Capacitors' }).click();
  await waitForVideoTime(page, 1);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Dielectrics' }).click();
  await expect(page).toHaveURL(/\/sign-in/);
});

test('a lecture resumes on another device where it was left', async ({ backend, openApp }) => {
  const { teacher, course, student } = await createClass(backend);
  const lecture = await createLecture(teacher, course, { title: 'Capacitors', durationSec: 120 });
  const secondDevice = await signInDevice(backend, student.phone);
  await enrollStudent(teacher, course, secondDevice);

  const firstPage = await openApp(`/lectures/${lecture.id}`, { user: student });
  await waitForVideoTime(firstPage, 0.5);
  await pressControl(firstPage, 'Pause');
  await seekToFraction(firstPage, 0.5);
  await firstPage.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(
    firstPage.getByRole('button', { name: /Continue watching.*1 minute/ }),
  ).toBeVisible();

  const secondPage = await openApp('/', { user: secondDevice });
  await secondPage.getByRole('button', { name: /Continue watching.*Capacitors/ }).click();
  await waitForVideoTime(secondPage, 0.5);
  expect(await getVideoTime(secondPage)).toBeGreaterThan(58);
});

test('seeking to the end does not complete a lecture, and watching it does', async ({
  backend,
  openApp,
}) => {
  const { teacher, course, student } = await createClass(backend);
  const lecture = await createLecture(teacher, course, { durationSec: 24 });
  const page = await openApp(`/lectures/${lecture.id}`, { user: student });
  await waitForVideoTime(page, 0.5);

  await pressControl(page, 'Pause');
  await seekToFraction(page, 0.95);
  await pressControl(page, 'Play');
  await expect
    .poll(() => student.api.get(`/lectures/${lecture.id}/progress`))
    .toEqual({ positionSec: 24, completed: false });

  await page.getByRole('button', { name: 'Speed' }).click();
  await page.getByRole('button', { name: '2×' }).click();
  await pressControl(page, 'Watch again');
  await expect(page.getByRole('img', { name: 'Completed' })).toBeVisible();
});
