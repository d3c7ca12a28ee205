import { expect } from '@playwright/test';

/** The position of the top screen's video. */
export function getVideoTime(page) {
  return page
    .locator('video')
    .last()
    .evaluate((video) => video.currentTime);
}

export function waitForVideoTime(page, timeSec) {
  return expect.poll(() => getVideoTime(page), { timeout: 60_000 }).toBeGreaterThan(timeSec);
}
