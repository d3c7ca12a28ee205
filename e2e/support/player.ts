import { expect } from '@playwright/test';
import { getButton } from './controls';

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

/** Presses one of the player's controls, showing them first if they have hidden. */
export async function pressControl(page, name, variant = { locale: 'en' }) {
  const showButton = getButton(page, variant, 'Show controls');
  await expect(async () => {
    if (await showButton.isVisible()) await showButton.click();
    await getButton(page, variant, name).click({ timeout: 2000 });
  }).toPass();
}
