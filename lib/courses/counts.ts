import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

export function formatCourseCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 course', other: `${count} courses` })}`);
}

export function formatReelCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 reel', other: `${count} reels` })}`);
}

export function formatCompletion(i18n: I18n, completedCount: number, totalCount: number): string {
  return i18n.t(msg`${completedCount} of ${totalCount} completed`);
}
