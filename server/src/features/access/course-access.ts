import { z } from 'zod';
import { type Database, queryOptionalRow } from '../../database/query.ts';
import { ApiError, createNotFoundError } from '../../http/errors.ts';
import type { Session } from '../accounts/sessions.ts';

export const courseAccessSchema = z
  .enum(['owner', 'enrolled', 'device_not_bound', 'access_revoked', 'not_enrolled'])
  .meta({ id: 'CourseAccess' });
export type CourseAccess = z.output<typeof courseAccessSchema>;

/** A SQL condition: the user has redeemed a code of the course, even one that is now revoked. */
export function buildHasRedeemedSql(userIdSql: string, courseIdSql: string): string {
  return `EXISTS (
    SELECT FROM subscription_codes
    WHERE redeemed_by = ${userIdSql} AND subscription_codes.course_id = ${courseIdSql})`;
}

/**
 * The one access check, as a SQL expression that yields a CourseAccess. It reads the row aliased
 * `course`. The arguments are SQL expressions, such as '$2', and are NULL for a guest.
 */
export function buildAccessSql(userIdSql: string, installIdSql: string): string {
  return `CASE
    WHEN course.teacher_id = ${userIdSql} THEN 'owner'
    WHEN EXISTS (
      SELECT FROM enrollments JOIN code_devices USING (code_id)
      WHERE enrollments.user_id = ${userIdSql} AND enrollments.course_id = course.id
        AND code_devices.install_id = ${installIdSql}
    ) THEN 'enrolled'
    WHEN EXISTS (
      SELECT FROM enrollments
      WHERE enrollments.user_id = ${userIdSql} AND enrollments.course_id = course.id
    ) THEN 'device_not_bound'
    WHEN ${buildHasRedeemedSql(userIdSql, 'course.id')} THEN 'access_revoked'
    ELSE 'not_enrolled'
  END`;
}

export interface CourseVisibility {
  published: boolean;
  access: CourseAccess;
}

export function hasAccess(access: CourseAccess): boolean {
  return access === 'owner' || access === 'enrolled';
}

/** An unpublished course is visible only to its teacher and its enrolled students. */
export function isCourseVisible({ published, access }: CourseVisibility): boolean {
  return published || hasAccess(access) || access === 'device_not_bound';
}

/** Throws a 403 whose code is the reason that `access` is insufficient. */
export function assertAccess(access: CourseAccess, courseId: string): void {
  if (!hasAccess(access)) throw new ApiError(403, access, `No access to courseId=${courseId}`);
}

/** Loads the caller's access to a course, or throws a 404 if the course is hidden from them. */
export async function loadCourseAccess(
  database: Database,
  session: Session | null,
  courseId: string,
): Promise<CourseVisibility & { teacherId: string }> {
  const course = await queryOptionalRow<CourseVisibility & { teacherId: string }>(
    database,
    `SELECT course.published, course.teacher_id AS "teacherId", ${buildAccessSql('$2', '$3')} AS access
     FROM courses course WHERE course.id = $1`,
    [courseId, session?.userId, session?.installId],
  );
  if (!course || !isCourseVisible(course)) throw createNotFoundError('Course', courseId);
  return course;
}

/** Throws a 404 for a hidden course, and a 403 for a visible course of another teacher. */
export async function requireCourseOwner(
  database: Database,
  session: Session,
  courseId: string,
): Promise<void> {
  const { access } = await loadCourseAccess(database, session, courseId);
  if (access !== 'owner') {
    throw new ApiError(
      403,
      'forbidden',
      `userId=${session.userId} does not own courseId=${courseId}`,
    );
  }
}
