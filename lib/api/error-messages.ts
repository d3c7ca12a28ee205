import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type ApiErrorCode, getErrorCode } from './errors';

export type ErrorMessages = Partial<Record<ApiErrorCode, MessageDescriptor>>;

const COMMON_MESSAGES: ErrorMessages = {
  network_error: msg`We couldn't connect. Check your internet and try again.`,
  service_unavailable: msg`Mirqat is busy right now. Try again in a moment.`,
  internal_error: msg`Something failed on our side. Try again in a moment.`,
  invalid_input: msg`Some details aren't valid. Check them and try again.`,
  unauthenticated: msg`Sign in to continue.`,
  forbidden: msg`Your account can't do this.`,
  teacher_required: msg`Only approved teachers can do this.`,
  not_enrolled: msg`You need a subscription code for this course.`,
  device_not_bound: msg`Your subscription isn't active on this device.`,
  access_revoked: msg`Your teacher cancelled your subscription code.`,
  not_found: msg`It may have been deleted or unpublished.`,
  payload_too_large: msg`This is too large to send.`,
  rate_limited: msg`Too many tries. Wait a while and try again.`,
  image_invalid: msg`We couldn't read this image. Choose another one.`,
};

/** The user's wording for `error`. `messages` adds or replaces wording for one screen. */
export function describeError(i18n: I18n, error: unknown, messages: ErrorMessages = {}): string {
  const code = getErrorCode(error);
  const message = code && (messages[code] ?? COMMON_MESSAGES[code]);
  return i18n.t(message ?? msg`Something went wrong. Try again.`);
}
