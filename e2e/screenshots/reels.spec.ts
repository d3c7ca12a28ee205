import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { createClass, createReel, createStudent, createTeacher } from '../support/factories';
import { test } from '../support/fixtures';

test('reels', async ({ backend, openApp }) => {
  const { teacher, student } = await createClass(backend);
  await createReel(teacher, 'قاعدة سريعة: سعة التوالي أصغر دائماً من أصغر متسعة');
  await teacher.api.post('/reels', { caption: 'قانون لنز في دقيقة' });
  for (const variant of VARIANTS) {
    await captureScreen(await openApp('/reels', { user: student, ...variant }), 'reels', variant);
    const page = await openApp('/teacher/reels', { user: teacher, ...variant });
    await captureScreen(page, 'my-reels', variant);
    await page
      .getByRole('button', { name: translateMessage(variant, 'Delete reel') })
      .first()
      .click();
    await captureScreen(page, 'my-reels-delete', variant);
  }
});

test('reel states', async ({ backend, openApp }) => {
  const emptyPage = await openApp('/reels', {
    user: await createStudent(backend),
    ...STATE_VARIANT,
  });
  await captureScreen(emptyPage, 'reels-empty', STATE_VARIANT);

  const teacher = await createTeacher(backend, LONG_NAME);
  await createReel(teacher, LONG_TITLE);
  const narrowPage = await openApp(`/teachers/${teacher.id}/reels`, NARROW_VARIANT);
  await captureScreen(narrowPage, 'reels', NARROW_VARIANT);
  await captureScreen(
    await openApp('/teacher/reels', { user: teacher, ...NARROW_VARIANT }),
    'my-reels',
    NARROW_VARIANT,
  );

  const page = await openApp('/reels', STATE_VARIANT);
  await page.getByRole('button', { name: translateMessage(STATE_VARIANT, 'Pause') }).click();
  await captureScreen(page, 'reels-paused', STATE_VARIANT);
  await page.route('**/*.m3u8', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: translateMessage(STATE_VARIANT, 'Try again') }).waitFor();
  await captureScreen(page, 'reels-playback-error', STATE_VARIANT);
});
