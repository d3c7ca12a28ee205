import {
  captureScreen,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { getButton } from '../support/controls';
import { createCourse, createTeacher, generateClip } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { chooseFile, createUplinkLimiter, MEBIBYTE, writePaddedClip } from '../support/uploads';

const NOTE = {
  name: 'ملزمة المتسعات.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(`%PDF-1.4\n${' '.repeat(2.4 * MEBIBYTE)}%%EOF`),
};

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const name = `${variant.locale}-${variant.theme}${variant.viewport ? '-narrow' : ''}`;

  test(`uploads ${name}`, async ({ backend, openApp }) => {
    const translate = (message) => translateMessage(variant, message);
    const teacher = await createTeacher(backend);
    const course = await createCourse(teacher, variant.viewport ? { title: LONG_TITLE } : {});
    const uploadPath = `/teacher/courses/${course.id}/upload`;
    const page = await openApp(uploadPath, { user: teacher, ...variant });
    const pressButton = (label) => getButton(page, variant, label).first().click();
    const chooseVideo = (file) => chooseFile(page, translate('Choose a video'), file);
    const clip = await generateClip();

    await captureScreen(page, 'lecture-upload-empty', variant);
    await chooseVideo(await writePaddedClip(clip.subarray(0, 900), MEBIBYTE, 'VID_0107.mp4'));
    await page.getByLabel(translate('Lecture title')).fill('ربط المتسعات');
    await chooseFile(page, translate('Attach a PDF note'), NOTE);
    await pressButton('Upload lecture');
    await expect(page.getByText(translate('Choose another file'))).toBeVisible();

    await pressButton('Choose another file');
    await captureScreen(page, 'lecture-upload-again', variant);
    await page.goto(page.url().replace('mode=video', 'mode=note'));
    await chooseFile(page, translate('Attach a PDF note'), NOTE);
    await captureScreen(page, 'note-upload', variant);

    await page.goto(uploadPath);
    const limitUplink = await createUplinkLimiter(page);
    await limitUplink(MEBIBYTE);
    await chooseVideo(await writePaddedClip(clip, 60 * MEBIBYTE, 'VID_0111.mp4'));
    await page
      .getByLabel(translate('Lecture title'))
      .fill(variant.viewport ? LONG_TITLE : 'الشحن والتفريغ');
    await captureScreen(page, 'lecture-upload', variant);
    await pressButton('Upload lecture');
    await expect(page.getByText(/\b1\d \/ 60 MB/).last()).toBeVisible();
    await captureScreen(page, 'upload-queue', variant);
    await pressButton('Cancel upload');
    await captureScreen(page, 'upload-cancel-sheet', variant);
    await pressButton('Keep it');

    await page.goto('/teacher/reels/new');
    const reel = await generateClip({ size: '180x320' });
    await chooseVideo(await writePaddedClip(reel, 8 * MEBIBYTE, 'VID_0112.mp4'));
    await page.getByLabel(translate('Caption')).fill('طريقة سريعة لحفظ قوانين ربط المتسعات');
    await captureScreen(page, 'reel-upload', variant);
    await pressButton('Publish reel');
    await expect(page.getByRole('heading', { name: translate('Uploads') })).toBeVisible();
    await pressButton('Back');
    await page.getByRole('tab', { name: translate('Dashboard') }).click();
    await captureScreen(page, 'dashboard-uploading', variant);

    if (variant !== STATE_VARIANT) return;
    await pressButton('Pause upload');
    await page.getByRole('button', { name: translate('Uploads') }).click();
    await page.context().setOffline(true);
    await captureScreen(page, 'upload-queue-offline', variant);
  });
}

test('upload states', async ({ backend, openApp }) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);

  const uploadPath = `/teacher/courses/${course.id}/upload`;
  const page = await openApp('/teacher/uploads', { user: teacher, ...STATE_VARIANT });
  await captureScreen(page, 'upload-queue-empty', STATE_VARIANT);

  await page.goto(uploadPath);
  await getButton(page, STATE_VARIANT, 'Upload lecture').click();
  await captureScreen(page, 'lecture-upload-invalid', STATE_VARIANT);
});
