import { createClass, createReel, createStudent } from '../support/factories';
import { expect, test } from '../support/fixtures';

function getPlayingReelIds(page) {
  return page
    .locator('video')
    .evaluateAll((videos) =>
      videos
        .filter((video) => !video.paused && video.currentTime > 0)
        .map((video) => video.src.match(/reels\/([^/]+)/)[1]),
    );
}

async function openFeed(backend, openApp) {
  const { teacher, student } = await createClass(backend);
  const olderReel = await createReel(teacher, 'الريل الأقدم');
  const newerReel = await createReel(teacher, 'الريل الأحدث');
  const page = await openApp('/reels', { user: student });
  await expect.poll(() => getPlayingReelIds(page)).toEqual([newerReel.id]);
  return { page, olderReel };
}

test('only the visible reel plays, and a swipe starts the next', async ({ backend, openApp }) => {
  const { page, olderReel } = await openFeed(backend, openApp);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 780);
  await expect.poll(() => getPlayingReelIds(page)).toEqual([olderReel.id]);
});

test('leaving the tab stops the reel', async ({ backend, openApp }) => {
  const { page } = await openFeed(backend, openApp);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a student with no subscription is led to the catalogue', async ({ backend, openApp }) => {
  const page = await openApp('/reels', { user: await createStudent(backend) });
  await page.getByRole('button', { name: 'Browse courses' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a teacher deletes a reel', async ({ backend, openApp }) => {
  const { teacher } = await createClass(backend);
  await createReel(teacher);
  const page = await openApp('/teacher/reels', { user: teacher });
  await page.getByRole('button', { name: 'Delete reel' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No reels yet')).toBeVisible();
});
