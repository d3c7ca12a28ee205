import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { formatCount } from './format/numbers';
import { countCharacters } from './typed-input';

export const MAX_TITLE_LENGTH = 120;

/** The message for a `text` longer than `maxLength`, or undefined. */
export function validateLength(i18n: I18n, text: string, maxLength: number): string | undefined {
  if (countCharacters(text) <= maxLength) return undefined;
  const limit = formatCount(maxLength);
  return i18n.t(msg`Use at most ${limit} characters.`);
}

/** The rule for the title of a course, a lecture or a quiz. */
export function validateTitle(i18n: I18n, title: string): string | undefined {
  return title.trim() ? validateLength(i18n, title, MAX_TITLE_LENGTH) : i18n.t(msg`Enter a title.`);
}
