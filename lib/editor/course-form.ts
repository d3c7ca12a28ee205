import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { CompressedImage } from '../images';
import { MAX_TITLE_LENGTH, validateLength, validateTitle } from '../validation';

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

export function validateCourseForm(i18n: I18n, values: CourseFormValues): CourseFormErrors {
  return {
    title: validateTitle(i18n, values.title),
    subject: values.subject.trim()
      ? validateLength(i18n, values.subject, MAX_TITLE_LENGTH)
      : i18n.t(msg`Choose or type a subject.`),
    description: validateLength(i18n, values.description, MAX_DESCRIPTION_LENGTH),
  };
}
