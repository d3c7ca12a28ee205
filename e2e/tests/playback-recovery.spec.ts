import { createClass, createLecture } from '../support/factories';
import { expect, test } from '../support/fixtures';
import { getVideoTime, waitForVideoTime } from '../support/player';

/** Segments last 4 s, so the player can buffer 16 s before it needs a delayed one. */
const FIRST_DELAYED_SEGMENT_INDEX = 4;
const INTERRUPTION_TIME_SEC = 5;

/**
 * Plays a lecture up to INTERRUPTION_TIME_SEC. Later segments of the first stream URL are delayed
 * until `releaseSegments(handleRoute)` says how to answer them.
 */
async function startLecture(backend, openApp) {
  const { teacher, course, student, code } = await createClass(backend);
  const lecture = await createLecture(teacher, course, { durationSec: 60 });
  const page = await openApp(`/courses/${course.id}`, { user: student });
  let releaseSegments;
  const routeHandler = new Promise((resolve) => (releaseSegments = resolve));
  let firstToken;
  await page.route('**/streams/*/*.ts', async (route) => {
    const [, token, index] = route
      .request()
      .url()
      .match(/streams\/(.+)\/.+_(\d+)\.ts/);
    firstToken ??= token;
    if (token !== firstToken || index < FIRST_DELAYED_SEGMENT_INDEX) await route.continue();
    else await (await routeHandler)(route);
  });
  await page.getByRole('button', { name: lecture.title }).click();
  await waitForVideoTime(page, INTERRUPTION_TIME_SEC);
  return { page, teacher, code, releaseSegments };
}

/** Resolves with the position at which the video plays after its next load. */
function getResumedTime(page) {
  return page.locator('video').evaluate(async (video) => {
    const waitForEvent = (name) => new Promise((resolve) => video.addEventListener(name, resolve));
    await waitForEvent('loadedmetadata');
    await waitForEvent('playing');
    return video.currentTime;
  });
}

test('an expired link is replaced, and the lecture continues at the same position', async ({
  backend,
  openApp,
}) => {
  const { page, releaseSegments } = await startLecture(backend, openApp);
  const resumedTime = getResumedTime(page);

  // The server's reply to an expired token. A real one lasts over 30 minutes.
  releaseSegments((route) => route.fulfill({ status: 403, json: { code: 'forbidden' } }));

  expect(await resumedTime).toBeGreaterThan(INTERRUPTION_TIME_SEC - 1);
  await waitForVideoTime(page, 17);
});

test('after a dropped connection, the lecture continues at the same position', async ({
  backend,
  openApp,
}) => {
  const { page, releaseSegments } = await startLecture(backend, openApp);
  await page.context().setOffline(true);
  releaseSegments((route) => route.abort('internetdisconnected'));
  await expect(page.getByText("We couldn't connect")).toBeVisible({ timeout: 60_000 });
  const stoppedTimeSec = await getVideoTime(page);
  const resumedTime = getResumedTime(page);

  await page.context().setOffline(false);

  expect(Math.abs((await resumedTime) - stoppedTimeSec)).toBeLessThan(1);
  await waitForVideoTime(page, 17);
});

test('revoking the code in mid-play shows the lock screen', async ({ backend, openApp }) => {
  const { page, teacher, code, releaseSegments } = await startLecture(backend, openApp);

  await teacher.api.post(`/codes/${code.id}/revoke`);
  releaseSegments((route) => route.continue());

  await expect(page.getByText('Your subscription has ended')).toBeVisible({ timeout: 60_000 });
  await expect(page.locator('video')).toHaveCount(0);
});
