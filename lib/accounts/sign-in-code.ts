import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { describeError } from '../api/error-messages';
import { ApiError, getErrorCode } from '../api/errors';
import { extractDigits } from '../typed-input';

export const CODE_LENGTH = 6;

/** The code after the field's text became `text`. Digits that do not fit start a new code. */
export function updateCode(code: string, text: string): string {
  const digits = extractDigits(text);
  const hasOverflow = digits.length > CODE_LENGTH && digits.startsWith(code);
  return (hasOverflow ? digits.slice(code.length) : digits).slice(0, CODE_LENGTH);
}

function getNumericDetail(error: unknown, name: string): number | undefined {
  const value = error instanceof ApiError ? error.details[name] : undefined;
  return typeof value === 'number' ? value : undefined;
}

export function getRetryAfterSec(error: unknown): number | undefined {
  return getNumericDetail(error, 'retryAfterSec');
}

function isLockout(error: unknown): boolean {
  return (
    getErrorCode(error) === 'sign_in_code_locked' ||
    getNumericDetail(error, 'remainingTryCount') === 0
  );
}

/** True when no further try can succeed with the code that was sent. */
export function isNewCodeRequired(error: unknown): boolean {
  return isLockout(error) || getErrorCode(error) === 'sign_in_code_expired';
}

export function describeVerifyError(i18n: I18n, error: unknown): string {
  if (isLockout(error)) return i18n.t(msg`Too many wrong tries. Ask for a new code.`);
  const tryCount = getNumericDetail(error, 'remainingTryCount');
  if (tryCount !== undefined) {
    return i18n.t(
      msg`That code isn't right. ${plural(tryCount, { one: '1 try left.', other: `${tryCount} tries left.` })}`,
    );
  }
  return describeError(i18n, error, {
    sign_in_code_expired: msg`This code has expired or was already used. Ask for a new one.`,
  });
}

export function describeSendError(i18n: I18n, error: unknown): string {
  const retryAfterSec = getRetryAfterSec(error);
  if (retryAfterSec !== undefined) {
    const minuteCount = Math.ceil(retryAfterSec / 60);
    return i18n.t(
      msg`Too many codes were requested. Try again in ${plural(minuteCount, { one: '1 minute', other: `${minuteCount} minutes` })}.`,
    );
  }
  return describeError(i18n, error, {
    code_send_failed: msg`We couldn't send the code over WhatsApp. Try again.`,
  });
}
