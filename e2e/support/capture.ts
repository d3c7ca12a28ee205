import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatter } from '@lingui/format-po';
import { expect } from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANIMATION_DURATION_MS = 900;

/** The language and theme combinations in which every loaded screen is captured. */
export const VARIANTS = [
  { locale: 'ar', theme: 'night' },
  { locale: 'ar', theme: 'day' },
  { locale: 'en', theme: 'night' },
  { locale: 'en', theme: 'day' },
];

/** The variant for loading, empty, error, offline and locked states. */
export const STATE_VARIANT = VARIANTS[0];

/** The variant for the pass with the longest names and titles. */
export const NARROW_VARIANT = { locale: 'ar', theme: 'day', viewport: { width: 320, height: 640 } };

export const LONG_NAME = 'عبد الرحمن عبد الكريم محمد حسين الجبوري';
export const LONG_TITLE =
  'المراجعة المركّزة الشاملة لفيزياء السادس العلمي مع حلول الأسئلة الوزارية لجميع الأدوار والسنوات السابقة بالتفصيل';

const arabicEntries = Object.values(
  formatter().parse(readFileSync(path.join(ROOT_DIRECTORY, 'locales/ar.po'), 'utf8'), {}),
);

/** The text that the English `message`, which has no placeholders, has in the variant's language. */
export function translateMessage({ locale }, message) {
  if (locale === 'en') return message;
  return arabicEntries.find((entry) => entry.message === message)?.translation || message;
}

/** Saves `screenshots/<name>.<locale>-<theme>[-narrow].png` once the screen has loaded. */
export async function captureScreen(page, name, variant, { isLoading = false } = {}) {
  await expect(page.locator('#root [role]').first()).toBeAttached();
  if (!isLoading) {
    const loadingLabel = translateMessage(variant, 'Loading');
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const suffix = `${variant.locale}-${variant.theme}${variant.viewport ? '-narrow' : ''}`;
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${suffix}.png`),
  });
}
