import type { Pool } from 'pg';
import { createNotFoundError } from '../../http/errors.ts';
import { createPage, decodeTimeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { calculatePercentage } from '../../lib/percentage.ts';
import { requireCourseOwner } from '../access/course-access.ts';
import type { Session } from '../accounts/sessions.ts';
import type { AttemptSummaryRow } from './columns.ts';
import {
  type AttemptFilter,
  countIncorrectAnswers,
  isCourseStudent,
  selectAttempts,
  selectCourseProgress,
  selectIncorrectAnswers,
  selectRecentAttempts,
} from './history-queries.ts';
import type { AttemptSummary, IncorrectAnswer, Progress, ScoreSeries } from './schemas.ts';

export const MAX_SCORE_POINTS = 500;
const RECENT_SCORE_COUNT = 12;

function addPercentage(row: AttemptSummaryRow): AttemptSummary {
  return { ...row, percentage: calculatePercentage(row.score, row.maxScore) };
}

function getSortKey(item: { submittedAt: string; id: string }): string[] {
  return [item.submittedAt, item.id];
}

function sumNumbers(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

export async function listAttempts(
  pool: Pool,
  filter: AttemptFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<AttemptSummary>> {
  const rows = await selectAttempts(pool, filter, decodeTimeCursor(cursor), limit + 1);
  return createPage(rows.map(addPercentage), limit, getSortKey);
}

export async function getScoreSeries(pool: Pool, filter: AttemptFilter): Promise<ScoreSeries> {
  const { items } = await listAttempts(pool, filter, { limit: MAX_SCORE_POINTS });
  return { points: items.reverse() };
}

export async function getProgress(pool: Pool, userId: string): Promise<Progress> {
  const courses = await selectCourseProgress(pool, userId);
  const recentAttempts = await selectRecentAttempts(pool, userId, RECENT_SCORE_COUNT);
  const incorrectCounts = await countIncorrectAnswers(pool, userId);
  return {
    items: courses.map((course) => ({
      ...course,
      completionPercentage: calculatePercentage(course.completedLectureCount, course.lectureCount),
      incorrectAnswerCount: incorrectCounts.get(course.id) ?? 0,
      recentScores: recentAttempts.filter((row) => row.courseId === course.id).map(addPercentage),
    })),
    nextCursor: null,
    totals: {
      attemptCount: recentAttempts[0]?.totalCount ?? 0,
      averagePercentage: recentAttempts[0]?.totalAveragePercentage ?? null,
      completedLectureCount: sumNumbers(courses.map((course) => course.completedLectureCount)),
      incorrectAnswerCount: sumNumbers([...incorrectCounts.values()]),
    },
  };
}

export async function listIncorrectAnswers(
  pool: Pool,
  filter: AttemptFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<IncorrectAnswer> & { totalCount: number }> {
  const rows = await selectIncorrectAnswers(pool, filter, decodeTimeCursor(cursor), limit + 1);
  const counts = await countIncorrectAnswers(pool, filter.userId);
  const totalCount = filter.courseId
    ? (counts.get(filter.courseId) ?? 0)
    : sumNumbers([...counts.values()]);
  return { ...createPage(rows, limit, getSortKey), totalCount };
}

/** Throws unless the caller teaches the course and `studentId` is one of its students. */
export async function requireOwnStudent(
  pool: Pool,
  session: Session,
  courseId: string,
  studentId: string,
): Promise<void> {
  await requireCourseOwner(pool, session, courseId);
  if (!(await isCourseStudent(pool, courseId, studentId))) {
    throw createNotFoundError('Student', studentId);
  }
}
