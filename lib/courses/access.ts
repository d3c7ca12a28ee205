import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';

type CourseAccess = Schemas['CourseAccess'];

const DENIED_ACCESS_VALUES = ['not_enrolled', 'device_not_bound', 'access_revoked'] as const;

/** The access that a 403 reported, or undefined for any other error. */
export function getDeniedAccess(error: unknown): CourseAccess | undefined {
  return DENIED_ACCESS_VALUES.find((access) => access === getErrorCode(error));
}

interface LockDescription {
  title: string;
  message: string;
  actionLabel: string;
}

export function describeLock(i18n: I18n, access: CourseAccess): LockDescription {
  switch (access) {
    case 'device_not_bound':
      return {
        title: i18n.t(msg`Not active on this device`),
        message: i18n.t(msg`You subscribed on another device. Activate this one to continue.`),
        actionLabel: i18n.t(msg`Activate on this device`),
      };
    case 'access_revoked':
      return {
        title: i18n.t(msg`Your subscription has ended`),
        message: i18n.t(msg`Your teacher cancelled your code. Enter a new one to continue.`),
        actionLabel: i18n.t(msg`Enter subscription code`),
      };
    default:
      return {
        title: i18n.t(msg`For subscribers only`),
        message: i18n.t(msg`Enter the code from your teacher to unlock the whole course.`),
        actionLabel: i18n.t(msg`Enter subscription code`),
      };
  }
}
