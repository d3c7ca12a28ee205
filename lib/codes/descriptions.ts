import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { Schemas } from '../api/types';
import { isolateText, joinDetails } from '../format/bidi';
import { formatDate } from '../format/dates';
import { formatFraction } from '../format/numbers';
import type { Tone } from '../theme/tones';
import { formatCode } from './code-text';

export type SubscriptionCode = Schemas['SubscriptionCode'];
export type CodeState = Schemas['CodeState'];

export const CODE_STATES: Record<CodeState, { label: MessageDescriptor; tone: Tone }> = {
  active: { label: msg({ message: 'Active', context: 'code state' }), tone: 'success' },
  unused: { label: msg({ message: 'Unused', context: 'code state' }), tone: 'accent' },
  revoked: { label: msg({ message: 'Revoked', context: 'code state' }), tone: 'danger' },
  expired: { label: msg({ message: 'Expired', context: 'code state' }), tone: 'neutral' },
};

function formatDeviceCount(i18n: I18n, count: number): string {
  return i18n.t(msg`${plural(count, { one: '1 device', other: `${count} devices` })}`);
}

function describeExpiry(i18n: I18n, { state, expiresAt }: SubscriptionCode): string {
  if (!expiresAt) return i18n.t(msg`No expiry`);
  const date = formatDate(i18n, expiresAt);
  return i18n.t(state === 'expired' ? msg`Expired on ${date}` : msg`Until ${date}`);
}

/** The line under a code: who uses it, or its limits, or when it ended. */
export function describeCode(i18n: I18n, code: SubscriptionCode): string {
  if (code.revokedAt) {
    const date = formatDate(i18n, code.revokedAt);
    return joinDetails(i18n, [code.student?.displayName, i18n.t(msg`Revoked on ${date}`)]);
  }
  if (code.state === 'active') {
    const usage = formatFraction(code.devices.length, code.maxDevices);
    const studentName = code.student?.displayName ?? i18n.t(msg`Deleted account`);
    return joinDetails(i18n, [studentName, i18n.t(msg`Devices ${usage}`)]);
  }
  return joinDetails(i18n, [
    code.state === 'unused' && formatDeviceCount(i18n, code.maxDevices),
    describeExpiry(i18n, code),
  ]);
}

/** The message for a student. The code is alone on the last line, where it is easy to copy. */
export function createShareMessage(i18n: I18n, code: SubscriptionCode, title: string): string {
  const courseTitle = isolateText(title);
  const date = code.state === 'unused' && code.expiresAt ? formatDate(i18n, code.expiresAt) : '';
  return [
    i18n.t(msg`This is your subscription code for "${courseTitle}".`),
    i18n.t(msg`Open the Mirqat app, tap the ticket icon, and paste this message.`),
    date && i18n.t(msg`The last day to redeem it is ${date}.`),
    formatCode(code.code),
  ]
    .filter(Boolean)
    .join('\n');
}
