import { createCourse, createTeacher, generateClip } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseFile, createUplinkLimiter, MEBIBYTE, writePaddedClip } from '../support/uploads';

async function openLectureForm(backend, openApp, totalBytes) {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  const page = await openApp(`/teacher/courses/${course.id}/upload`, { user: teacher });
  await chooseFile(page, 'Choose a video', await writePaddedClip(await generateClip(), totalBytes));
  await page.getByLabel('Lecture title').fill('Charging and discharging');
  const getLectures = async () => (await teacher.api.get(`/courses/${course.id}`)).lectures;
  return { page, getLectures };
}

test('Acceptance 8: a 500 MB upload counts up while the teacher is in Chats, and becomes ready', async ({
  backend,
  openApp,
}) => {
  const { page, getLectures } = await openLectureForm(backend, openApp, 500 * MEBIBYTE);
  const limitUplink = await createUplinkLimiter(page);
  await limitUplink(5 * MEBIBYTE);
  await page.getByRole('button', { name: 'Upload lecture' }).click();
  await expect(page.getByRole('heading', { name: 'Uploads' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Chats' }).click();

  const badge = page.getByRole('tab', { name: 'Dashboard' }).getByText(/\d+%/);
  const readPercentage = async () => Number((await badge.innerText()).replace(/\D/g, ''));
  const firstPercentage = await readPercentage();
  await expect.poll(readPercentage).toBeGreaterThan(firstPercentage + 2);
  await limitUplink(-1);

  await expect(page.getByText('Ready to watch')).toBeVisible({ timeout: 120_000 });
  await expect(page).toHaveURL(/\/chats$/);
  expect(await getLectures()).toMatchObject([{ status: 'ready', durationSec: 4 }]);
});

test('an upload resumes after the app is killed, and sends no part twice', async ({
  backend,
  openApp,
}) => {
  const { page, getLectures } = await openLectureForm(backend, openApp, 25 * MEBIBYTE);
  const note = {
    name: 'note.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-\n%%EOF'),
  };
  await chooseFile(page, 'Attach a PDF note', note);
  const secondPart = page.waitForRequest('**/parts/2');
  await page.route('**/parts/2', () => {}, { times: 1 });
  await page.getByRole('button', { name: 'Upload lecture' }).click();
  await secondPart;

  const resumedParts = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT') resumedParts.push(request.url().split('/').at(-1));
  });
  await page.reload();

  await expect(page.getByText('Ready to watch')).toBeVisible({ timeout: 120_000 });
  expect(resumedParts).toEqual(['2', '3']);
  expect(await getLectures()).toMatchObject([{ status: 'ready', hasNote: true }]);
});
