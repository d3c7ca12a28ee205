import {
  type Database,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.ts';
import type { Session } from '../accounts/sessions.ts';
import { buildImageUrlSql } from '../images/columns.ts';
import type { Redemption } from './schemas.ts';

export interface LockedCode {
  id: string;
  courseId: string;
  teacherId: string;
  redeemedBy: string | null;
  isRevoked: boolean;
  isPastExpiry: boolean;
  isCoursePublished: boolean;
  isTeacherDeleted: boolean;
}

export function lockCodeByText(database: Database, code: string): Promise<LockedCode | undefined> {
  return queryOptionalRow(
    database,
    `SELECT code.id, code.course_id AS "courseId", code.teacher_id AS "teacherId",
       code.redeemed_by AS "redeemedBy", code.revoked_at IS NOT NULL AS "isRevoked",
       coalesce(code.expires_at < now(), false) AS "isPastExpiry",
       course.published AS "isCoursePublished", teacher.deleted_at IS NOT NULL AS "isTeacherDeleted"
     FROM subscription_codes code
     JOIN courses course ON course.id = code.course_id
     JOIN users teacher ON teacher.id = code.teacher_id
     WHERE code.code = $1
     FOR NO KEY UPDATE OF code`,
    [code],
  );
}

/** Locks the user's active codes for a course, in id order to rule out a deadlock. */
export async function lockActiveCodeIds(
  database: Database,
  userId: string,
  courseId: string,
): Promise<string[]> {
  const codes = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM subscription_codes
     WHERE redeemed_by = $1 AND course_id = $2 AND revoked_at IS NULL
     ORDER BY id FOR NO KEY UPDATE`,
    [userId, courseId],
  );
  return codes.map((code) => code.id);
}

export async function insertEnrollment(
  database: Database,
  codeId: string,
  userId: string,
): Promise<void> {
  await executeStatement(
    database,
    `WITH code AS (
       UPDATE subscription_codes SET redeemed_by = $2, redeemed_at = now() WHERE id = $1
       RETURNING id, redeemed_by, course_id
     )
     INSERT INTO enrollments (code_id, user_id, course_id) SELECT * FROM code`,
    [codeId, userId],
  );
}

export async function isDeviceBound(
  database: Database,
  codeId: string,
  session: Session,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    'SELECT FROM code_devices WHERE code_id = $1 AND install_id = $2',
    [codeId, session.installId],
  );
  return rowCount > 0;
}

/**
 * Binds the device to one of `codeIds` that is below its device limit, and returns whether one was.
 * The caller holds the codes' row locks, which makes the count reliable.
 */
export async function insertDeviceBinding(
  database: Database,
  codeIds: string[],
  session: Session,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO code_devices (code_id, install_id)
     SELECT code.id, $2 FROM subscription_codes code
     WHERE code.id = ANY ($1)
       AND (SELECT count(*) FROM code_devices WHERE code_id = code.id) < code.max_devices
     ORDER BY code.redeemed_at LIMIT 1`,
    [codeIds, session.installId],
  );
  return rowCount > 0;
}

export function selectRedeemedCourse(
  database: Database,
  courseId: string,
): Promise<Redemption['course']> {
  return queryRow(
    database,
    `SELECT id, title, subject, ${buildImageUrlSql('cover_key')} AS "coverUrl" FROM courses WHERE id = $1`,
    [courseId],
  );
}
