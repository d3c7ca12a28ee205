import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export function formatLectureCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 lecture', other: `${count} lectures` })}`);
}

export function formatQuestionCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 question', other: `${count} questions` })}`);
}

export function formatMarkCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 mark', other: `${count} marks` })}`);
}

export function formatStudentCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 student', other: `${count} students` })}`);
}

export function formatAttemptCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 attempt', other: `${count} attempts` })}`);
}
