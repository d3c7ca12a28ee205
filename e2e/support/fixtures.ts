import { test as baseTest } from '@playwright/test';
import { startBackend } from './backend';

export { expect } from '@playwright/test';

// expo-video's web player leaves the promise of video.play() unhandled. A phone has no such promise.
const PLAY_REJECTION = /play\(\) request was interrupted|no supported source/;

async function createStorageState(backend, origin, { user, locale, theme }) {
  const values = { apiBaseUrl: backend.url };
  if (locale) values.settings = JSON.stringify({ state: { locale, theme }, version: 1 });
  if (user) {
    const profile = await user.api.patch('/me', { locale, theme });
    values.session = JSON.stringify({ token: user.token, user: profile });
    values.installId = user.installId;
  }
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = baseTest.extend({
  /** The real server. The tests of one worker share it, so each creates its own users. */
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /**
   * Opens the app at `path` on a new device, as `user` or as a guest, and returns the page.
   * `locale: null` leaves the settings empty, as after a fresh install.
   */
  openApp: async ({ browser, backend, baseURL }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(
      async (path, { user = null, locale = 'en', theme = 'night', ...options } = {}) => {
        const settings = { user, locale: locale ?? undefined, theme };
        const storageState = await createStorageState(backend, baseURL, settings);
        const context = await browser.newContext({ storageState, ...options });
        contexts.push(context);
        // Against a running preview, Metro would reload the page whenever a file is saved.
        await context.routeWebSocket(/\/(hot|message)$/, () => {});
        const page = await context.newPage();
        page.on('pageerror', (error) => {
          if (!PLAY_REJECTION.test(error.message)) pageErrors.push(error);
        });
        await page.goto(path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors.length > 0) throw pageErrors[0];
  },
});
