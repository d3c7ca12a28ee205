import { z } from 'zod';
import { type Database, queryOptionalRow, queryRow, queryRows } from '../../database/query.ts';
import { createPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { AVERAGE_PERCENTAGE_SQL, calculatePercentage } from '../../lib/percentage.ts';
import { buildHasRedeemedSql } from '../access/course-access.ts';
import type { CourseStudent, StudentQuery, StudentSort } from './schemas.ts';

// In these fragments $1 is the course id, and `student` is a row with the user's `id`.

/** The enrolled students, once each. A quiz id in $2 leaves out those who submitted that quiz. */
const ROSTER_SQL = `
  FROM users student
  WHERE student.deleted_at IS NULL
    AND student.id IN (SELECT user_id FROM enrollments WHERE course_id = $1)
    AND ($2::uuid IS NULL OR NOT EXISTS (
      SELECT FROM attempts WHERE user_id = student.id AND quiz_id = $2 AND attempt_number = 1))`;

const LECTURES_SQL = `FROM lectures WHERE course_id = $1 AND status = 'ready'`;
const PROGRESS_SQL = `
  FROM lecture_progress
  WHERE user_id = student.id AND lecture_id = ANY (ARRAY(SELECT id ${LECTURES_SQL}))`;
const ATTEMPTS_SQL = `
  FROM attempts attempt
  WHERE course_id = $1 AND user_id = student.id AND submitted_at IS NOT NULL`;

const COMPLETED_COUNT_SQL = `(SELECT count(*) ${PROGRESS_SQL} AND completed)`;
const AVERAGE_SQL = `(SELECT ${AVERAGE_PERCENTAGE_SQL} ${ATTEMPTS_SQL})`;
const LAST_ACTIVE_SQL = `greatest(
  (SELECT max(updated_at) ${PROGRESS_SQL}), (SELECT max(submitted_at) ${ATTEMPTS_SQL}))`;

const STUDENT_COLUMNS_SQL = `
  student.id, student.display_name AS "displayName",
  (SELECT count(*) ${LECTURES_SQL}) AS "lectureCount",
  ${COMPLETED_COUNT_SQL} AS "completedLectureCount",
  (SELECT count(*) ${ATTEMPTS_SQL}) AS "attemptCount",
  ${AVERAGE_SQL} AS "averagePercentage",
  (SELECT ${AVERAGE_PERCENTAGE_SQL} ${ATTEMPTS_SQL} AND attempt_number = 1)
    AS "firstAttemptAveragePercentage",
  ${LAST_ACTIVE_SQL} AS "lastActiveAt"`;

/** Each sort as a number in ascending order, with students who have no value last. */
const RANK_SQL: Record<StudentSort, string> = {
  name: '0',
  lastActive: `coalesce(-1000 * extract(epoch FROM ${LAST_ACTIVE_SQL}), 0)`,
  average: `coalesce(-${AVERAGE_SQL}, 1)`,
  lowestAverage: `coalesce(${AVERAGE_SQL}, 101)`,
  completion: `-${COMPLETED_COUNT_SQL}`,
  lowestCompletion: COMPLETED_COUNT_SQL,
};

const sortKeySchema = z.tuple([z.int(), z.string().regex(/^[^\0]*$/), idSchema]);

type StudentRow = Omit<CourseStudent, 'completionPercentage'>;

function addCompletion<Row extends StudentRow>(row: Row): Row & CourseStudent {
  const completionPercentage = calculatePercentage(row.completedLectureCount, row.lectureCount);
  return { ...row, completionPercentage };
}

export interface Roster {
  courseId: string;
  /** Keeps only the students who have not submitted this quiz. */
  notAttemptedQuizId?: string;
}

/** Computes the sorted figure for every student, and the other figures for the page only. */
export async function selectStudentPage(
  database: Database,
  { courseId, notAttemptedQuizId }: Roster,
  { search, sort = 'name', cursor, limit }: StudentQuery,
): Promise<Page<CourseStudent>> {
  const [rank, name, id] = cursor ? decodeCursor(cursor, sortKeySchema) : [];
  const rows = await queryRows<StudentRow & { rank: number; name: string }>(
    database,
    // NFKC can make search_text many times longer than the name, and the cursor must stay short.
    `WITH ranked AS MATERIALIZED (
       SELECT student.id, student.display_name, (${RANK_SQL[sort]})::bigint AS rank,
         coalesce(left(student.search_text, 40), '') AS name
       ${ROSTER_SQL}
         AND ($3::text IS NULL OR student.search_text LIKE (SELECT build_search_pattern($3)))
     )
     SELECT rank, name, ${STUDENT_COLUMNS_SQL}
     FROM (
       SELECT * FROM ranked WHERE $4::bigint IS NULL OR (rank, name, id) > ($4, $5, $6)
       ORDER BY rank, name, id LIMIT $7
     ) student
     ORDER BY rank, name, id`,
    [courseId, notAttemptedQuizId, search || null, rank, name, id, limit + 1],
  );
  return createPage(rows.map(addCompletion), limit, (row) => [row.rank, row.name, row.id]);
}

export async function selectAllStudents(
  database: Database,
  courseId: string,
): Promise<CourseStudent[]> {
  const rows = await queryRows<StudentRow>(
    database,
    `SELECT ${STUDENT_COLUMNS_SQL} ${ROSTER_SQL} ORDER BY student.search_text, student.id`,
    [courseId, null],
  );
  return rows.map(addCompletion);
}

export async function countStudents(database: Database, roster: Roster): Promise<number> {
  const { count } = await queryRow<{ count: number }>(database, `SELECT count(*) ${ROSTER_SQL}`, [
    roster.courseId,
    roster.notAttemptedQuizId,
  ]);
  return count;
}

/** Also finds a student whose code was revoked, because their results are kept. */
export async function selectStudent(
  database: Database,
  courseId: string,
  studentId: string,
): Promise<CourseStudent | undefined> {
  const row = await queryOptionalRow<StudentRow>(
    database,
    `SELECT ${STUDENT_COLUMNS_SQL} FROM users student
     WHERE student.id = $2 AND student.deleted_at IS NULL
       AND ${buildHasRedeemedSql('$2', '$1')}`,
    [courseId, studentId],
  );
  return row && addCompletion(row);
}
