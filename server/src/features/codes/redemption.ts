import type { Pool, PoolClient } from 'pg';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../../http/rate-limit.ts';
import { assertAccess, loadCourseAccess } from '../access/course-access.ts';
import { lockActiveUser } from '../accounts/queries.ts';
import type { Session } from '../accounts/sessions.ts';
import { normalizeCode } from './code-text.ts';
import {
  insertDeviceBinding,
  insertEnrollment,
  isDeviceBound,
  lockActiveCodeIds,
  lockCodeByText,
  type LockedCode,
  selectRedeemedCourse,
} from './redemption-queries.ts';
import type { Redemption } from './schemas.ts';

const FAILED_REDEMPTION_LIMIT: RateLimit = {
  name: 'failed_redemptions',
  points: 20,
  durationSec: 3600,
};

async function bindDevice(client: PoolClient, session: Session, codeIds: string[]): Promise<void> {
  if (!(await insertDeviceBinding(client, codeIds, session))) {
    throw new ApiError(409, 'device_limit_reached', `maxDevices reached for codeIds=${codeIds}`);
  }
}

async function applyCode(client: PoolClient, session: Session, code: LockedCode): Promise<void> {
  const createRefusal = (errorCode: string, reason: string): ApiError =>
    new ApiError(409, errorCode, `codeId=${code.id} ${reason}`);
  const isFirstRedemption = code.redeemedBy === null;

  if (code.isRevoked) throw createRefusal('code_revoked', 'is revoked');
  if (!isFirstRedemption && code.redeemedBy !== session.userId) {
    throw createRefusal('code_already_used', 'is redeemed by another user');
  }
  if (code.teacherId === session.userId) {
    throw createRefusal('code_own_course', 'belongs to a course of the caller');
  }
  if (code.isTeacherDeleted) throw createRefusal('course_unavailable', 'has a deleted teacher');
  if (await isDeviceBound(client, code.id, session)) return;
  if (code.isPastExpiry) throw createRefusal('code_expired', 'is past expiresAt');

  if (isFirstRedemption) {
    if (!code.isCoursePublished) {
      throw createRefusal('course_unavailable', 'belongs to an unpublished course');
    }
    await insertEnrollment(client, code.id, session.userId);
  }
  await bindDevice(client, session, [code.id]);
}

export async function redeemCode(
  context: Context,
  session: Session,
  typedCode: string,
): Promise<Redemption> {
  // Counted first and refunded on success, so parallel guesses cannot exceed the limit.
  await consumeRateLimit(context, FAILED_REDEMPTION_LIMIT, session.userId);
  const course = await runInTransaction(context.pool, async (client) => {
    await lockActiveUser(client, session.userId);
    const code = await lockCodeByText(client, normalizeCode(typedCode));
    if (!code) throw new ApiError(404, 'code_unknown', 'code matches no subscription code');
    await applyCode(client, session, code);
    return selectRedeemedCourse(client, code.courseId);
  });
  await refundRateLimit(context, FAILED_REDEMPTION_LIMIT, session.userId);
  return { course };
}

/** Binds the session's device to a code that the student already redeemed, whatever its expiry. */
export function bindCourseDevice(
  pool: Pool,
  session: Session,
  courseId: string,
): Promise<Redemption> {
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, session.userId);
    const codeIds = await lockActiveCodeIds(client, session.userId, courseId);
    const { access } = await loadCourseAccess(client, session, courseId);
    if (access === 'device_not_bound') await bindDevice(client, session, codeIds);
    else assertAccess(access, courseId);
    return { course: await selectRedeemedCourse(client, courseId) };
  });
}
