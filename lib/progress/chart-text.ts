import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import dayjs from 'dayjs';
import type { Schemas } from '../api/types';
import { formatAttemptCount } from '../format/counts';
import { formatDay, formatTime } from '../format/dates';
import { formatPercentage } from '../format/numbers';

type ScorePoint = Schemas['ScorePoint'];

const MIN_POINTS_FOR_MIDDLE_LABEL = 5;

/** The chart in one sentence. */
export function describeScores(i18n: I18n, points: ScorePoint[]): string {
  const percentages = points.map((point) => point.percentage);
  const first = formatPercentage(percentages[0] ?? null);
  if (points.length === 1) return i18n.t(msg`One attempt so far, with ${first}.`);
  const attempts = formatAttemptCount(i18n, points.length);
  const latest = formatPercentage(percentages.at(-1) ?? null);
  const best = formatPercentage(Math.max(...percentages));
  return i18n.t(msg`${attempts}: first ${first}, latest ${latest}, best ${best}.`);
}

/** Labels for the first, middle and last points: dates, or times when all fall on one day. */
export function formatAxisLabels(i18n: I18n, points: ScorePoint[]): string[] {
  const times = points.map((point) => point.submittedAt);
  if (times.length === 1) return times.map((time) => formatDay(i18n, time));

  const lastIndex = times.length - 1;
  const middleIndex = times.length >= MIN_POINTS_FOR_MIDDLE_LABEL ? Math.round(lastIndex / 2) : 0;
  const isOneDay = dayjs(times[0]).isSame(times[lastIndex], 'day');
  return times
    .filter((_, index) => [0, middleIndex, lastIndex].includes(index))
    .map((time) => {
      if (isOneDay) return formatTime(i18n, time);
      // Three years, or three Iraqi month names, do not fit under the chart.
      return dayjs(time).format(i18n.locale === 'ar' ? 'D/M' : 'D MMM');
    });
}
