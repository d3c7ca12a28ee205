import { calculatePercentage } from '../../lib/percentage.ts';
import { type CsvColumn, formatLocalTime } from '../exports/csv-export.ts';
import type { ExportedAttempt } from './quiz-queries.ts';
import type { CourseStudent } from './schemas.ts';

const YES = { ar: 'نعم', en: 'Yes' };
const NO = { ar: 'لا', en: 'No' };

export const STUDENT_CSV_COLUMNS: CsvColumn<CourseStudent>[] = [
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
    getCell: (row, format) => formatLocalTime(row.lastActiveAt, format),
  },
];

export const ATTEMPT_CSV_COLUMNS: CsvColumn<ExportedAttempt>[] = [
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
