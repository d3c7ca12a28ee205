import { msg } from '@lingui/core/macro';
import type { ErrorMessages } from '../api/error-messages';

export const REDEMPTION_MESSAGES: ErrorMessages = {
  code_unknown: msg`We couldn't find this code. Check each character and try again.`,
  code_revoked: msg`Your teacher cancelled this code. Ask for a new one.`,
  code_expired: msg`The last day to redeem this code has passed. Ask your teacher for a new one.`,
  code_already_used: msg`This code is already used by another account.`,
  code_own_course: msg`This code is for your own course. Give it to a student.`,
  device_limit_reached: msg`Device limit reached. Ask your teacher to reset your code's devices.`,
  course_unavailable: msg`This course isn't published right now. Keep your code and try again later.`,
  rate_limited: msg`Too many wrong codes. Try again in an hour.`,
};
