import { type Database, queryRow, queryRows } from '../../database/query.ts';
import { buildImageUrlSql } from '../images/columns.ts';
import type { DashboardCourse, DashboardTotals } from './schemas.ts';

export function selectDashboardCourses(
  database: Database,
  teacherId: string,
): Promise<DashboardCourse[]> {
  return queryRows(
    database,
    `SELECT course.id, course.title, course.subject, ${buildImageUrlSql('course.cover_key')} AS "coverUrl",
       course.published,
       (SELECT count(*) FROM lectures WHERE course_id = course.id) AS "lectureCount",
       (SELECT count(DISTINCT user_id) FROM enrollments WHERE course_id = course.id)
         AS "studentCount",
       EXISTS (SELECT FROM subscription_codes WHERE course_id = course.id) AS "hasCodes"
     FROM courses course WHERE course.teacher_id = $1
     ORDER BY course.created_at DESC, course.id`,
    [teacherId],
  );
}

/** The average leaves out the teacher's own trial attempts. */
export function selectDashboardTotals(
  database: Database,
  teacherId: string,
  courseIds: string[],
): Promise<DashboardTotals> {
  // Summing by max_score first gives the mean percentage without one division for each attempt.
  return queryRow(
    database,
    `SELECT
       (SELECT count(DISTINCT user_id) FROM enrollments WHERE course_id = ANY ($1))
         AS "studentCount",
       round(sum(100.0 * score_sum / max_score) / sum(attempt_count)) AS "averagePercentage"
     FROM (
       SELECT max_score, sum(score) AS score_sum, count(*) AS attempt_count
       FROM attempts WHERE course_id = ANY ($1) AND submitted_at IS NOT NULL AND user_id <> $2
       GROUP BY max_score
     ) score_sums`,
    [courseIds, teacherId],
  );
}
