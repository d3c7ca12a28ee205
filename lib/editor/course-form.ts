import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { formatCount } from '../format/numbers';
import type { CompressedImage } from '../images';
import { countCharacters } from '../typed-input';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 5000;

export interface CourseFormValues {
  title: string;
  subject: string;
  description: string;
  /** The stored cover, which `newCover` replaces on saving. */
  coverUrl: string | null;
  newCover: CompressedImage | null;
}

export type CourseFormErrors = Record<'title' | 'subject' | 'description', string | undefined>;

function getLengthError(i18n: I18n, text: string, maxLength: number): string | undefined {
  const limit = formatCount(maxLength);
  return countCharacters(text) > maxLength
    ? i18n.t(msg`Use at most ${limit} characters.`)
    : undefined;
}

/** The rule for the title of a course or a lecture. */
export function getTitleError(i18n: I18n, title: string): string | undefined {
  return title.trim() ? getLengthError(i18n, title, MAX_TITLE_LENGTH) : i18n.t(msg`Enter a title.`);
}

export function validateCourseForm(i18n: I18n, values: CourseFormValues): CourseFormErrors {
  return {
    title: getTitleError(i18n, values.title),
    subject: values.subject.trim()
      ? getLengthError(i18n, values.subject, MAX_TITLE_LENGTH)
      : i18n.t(msg`Choose or type a subject.`),
    description: getLengthError(i18n, values.description, MAX_DESCRIPTION_LENGTH),
  };
}
