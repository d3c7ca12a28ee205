import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatter } from '@lingui/format-po';
import { expect } from '@playwright/test';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANIMATION_DURATION_MS = 900;
const LARGE_FONT_SCALE = 1.3;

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

/** Imitates the phone's font size setting. It also scales the few texts that a phone would cap. */
function scaleText(page, factor) {
  return page.locator('[style*="font-size"][style*="IBMPlex"]').evaluateAll((elements, scale) => {
    for (const { style } of elements) {
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    }
  }, factor);
}

/**
 * Saves `screenshots/<name>.<locale>-<theme>.png` once the screen has loaded. The narrow variant
 * saves `…-narrow.png` and, at 130 % font size, `…-narrow-large-text.png`.
 */
export async function captureScreen(page, name, variant, { isLoading = false } = {}) {
  await expect(page.locator('#root [role]').first()).toBeAttached();
  if (!isLoading) {
    const loadingLabel = translateMessage(variant, 'Loading');
    await expect(page.getByRole('progressbar', { name: loadingLabel })).toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const basePath = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    `${name}.${variant.locale}-${variant.theme}`,
  );
  if (!variant.viewport) {
    await page.screenshot({ path: `${basePath}.png` });
    return;
  }
  await page.screenshot({ path: `${basePath}-narrow.png` });
  await scaleText(page, LARGE_FONT_SCALE);
  await page.screenshot({ path: `${basePath}-narrow-large-text.png` });
  await scaleText(page, 1 / LARGE_FONT_SCALE);
}
