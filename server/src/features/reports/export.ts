import { formatCsv } from '../../lib/csv.ts';
import { calculatePercentage } from '../../lib/percentage.ts';
import type { User } from '../accounts/schemas.ts';
import type { ExportedAttempt } from './quiz-queries.ts';
import type { CourseStudent } from './schemas.ts';

export interface ExportFormat {
  locale: User['locale'];
  utcOffsetMin: number;
}

interface Column<Row> extends Record<User['locale'], string> {
  getCell(row: Row, format: ExportFormat): string | number | null;
}

const YES = { ar: 'نعم', en: 'Yes' };
const NO = { ar: 'لا', en: 'No' };

/** "2027-01-11 20:15", which Excel reads as a date in every locale. */
function formatLocalTime(time: string, { utcOffsetMin }: ExportFormat): string {
  const localTime = new Date(Date.parse(time) + utcOffsetMin * 60_000);
  return localTime.toISOString().slice(0, 16).replace('T', ' ');
}

export const STUDENT_COLUMNS: Column<CourseStudent>[] = [
  { ar: 'الطالب', en: 'Student', getCell: (row) => row.displayName },
  {
    ar: 'المحاضرات المكتملة',
    en: 'Lectures completed',
    getCell: (row) => row.completedLectureCount,
  },
  { ar: 'عدد المحاضرات', en: 'Lectures', getCell: (row) => row.lectureCount },
  { ar: 'نسبة الإكمال %', en: 'Completion %', getCell: (row) => row.completionPercentage },
  { ar: 'المحاولات', en: 'Attempts', getCell: (row) => row.attemptCount },
  { ar: 'المعدّل %', en: 'Average %', getCell: (row) => row.averagePercentage },
  {
    ar: 'معدّل المحاولات الأولى %',
    en: 'First-attempt average %',
    getCell: (row) => row.firstAttemptAveragePercentage,
  },
  {
    ar: 'آخر نشاط',
    en: 'Last active',
    getCell: (row, format) => row.lastActiveAt && formatLocalTime(row.lastActiveAt, format),
  },
];

export const ATTEMPT_COLUMNS: Column<ExportedAttempt>[] = [
  { ar: 'الطالب', en: 'Student', getCell: (row) => row.displayName },
  { ar: 'المحاولة', en: 'Attempt', getCell: (row) => row.attemptNumber },
  { ar: 'الدرجة', en: 'Score', getCell: (row) => row.score },
  { ar: 'الدرجة الكاملة', en: 'Maximum', getCell: (row) => row.maxScore },
  {
    ar: 'النسبة %',
    en: 'Percentage',
    getCell: (row) => calculatePercentage(row.score, row.maxScore),
  },
  {
    ar: 'الدرجة قبل إعادة التصحيح',
    en: 'Score before regrading',
    getCell: (row) => row.originalScore,
  },
  { ar: 'الوقت بالثواني', en: 'Seconds taken', getCell: (row) => row.elapsedSec },
  {
    ar: 'وقت التسليم',
    en: 'Submitted',
    getCell: (row, format) => formatLocalTime(row.submittedAt, format),
  },
  {
    ar: 'وصلت متأخرة',
    en: 'Arrived late',
    getCell: (row, { locale }) => (row.isLate ? YES : NO)[locale],
  },
];

export function formatReportCsv<Row>(
  columns: Column<Row>[],
  rows: Row[],
  format: ExportFormat,
): string {
  return formatCsv([
    columns.map((column) => column[format.locale]),
    ...rows.map((row) => columns.map((column) => column.getCell(row, format))),
  ]);
}
