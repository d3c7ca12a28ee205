import type { Dayjs } from 'dayjs';

const DAYS_PER_WEEK = 7;

/** The weeks that cover `month`, each starting on `firstWeekday` (0 is Sunday). */
export function getMonthWeeks(month: Dayjs, firstWeekday: number): Dayjs[][] {
  const firstDay = month.startOf('month');
  const leadingDayCount = (firstDay.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + month.daysInMonth()) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      firstDay.add(weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount, 'day'),
    ),
  );
}
