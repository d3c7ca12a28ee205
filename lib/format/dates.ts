import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import dayjs from 'dayjs';
import 'dayjs/locale/ar-iq';
import { getCalendars } from 'expo-localization';
import { isolateLtr } from './bidi';

type Time = string | number | Date;

/** "11 كانون الثاني" or "11 Jan", with the year when it is not the current one. */
export function formatDate(i18n: I18n, time: Time): string {
  const date = dayjs(time).locale(i18n.locale === 'ar' ? 'ar-iq' : 'en');
  return date.format(date.isSame(dayjs(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday" or the date. */
export function formatDay(i18n: I18n, time: Time): string {
  if (dayjs().isSame(time, 'day')) return i18n.t(msg`Today`);
  if (dayjs().subtract(1, 'day').isSame(time, 'day')) return i18n.t(msg`Yesterday`);
  return formatDate(i18n, time);
}

const uses24HourClock = getCalendars()[0]?.uses24hourClock ?? false;

/** The time of day, on the clock that the phone is set to. */
export function formatTime(i18n: I18n, time: Time): string {
  const date = dayjs(time);
  if (uses24HourClock) return isolateLtr(date.format('HH:mm'));
  const clock = isolateLtr(date.format('h:mm'));
  return date.hour() < 12 ? i18n.t(msg`${clock} AM`) : i18n.t(msg`${clock} PM`);
}

/** "Just now", "4 minutes ago", "3 days ago", and the date after a month. */
export function formatRelativeTime(i18n: I18n, time: Time): string {
  const minuteCount = dayjs().diff(time, 'minute');
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');
  if (minuteCount < 1) return i18n.t(msg`Just now`);
  if (hourCount < 1) {
    return i18n.t(
      msg`${plural(minuteCount, { one: 'A minute ago', other: `${minuteCount} minutes ago` })}`,
    );
  }
  if (hourCount < 24) {
    return i18n.t(
      msg`${plural(hourCount, { one: 'An hour ago', other: `${hourCount} hours ago` })}`,
    );
  }
  if (dayCount > 30) return formatDate(i18n, time);
  return i18n.t(msg`${plural(dayCount, { one: 'Yesterday', other: `${dayCount} days ago` })}`);
}

/** "45 seconds" below a minute, otherwise the nearest number of minutes. */
export function formatDuration(i18n: I18n, durationSec: number): string {
  const secondCount = Math.round(durationSec);
  if (secondCount < 60) {
    return i18n.t(
      msg`${plural(secondCount, { one: '1 second', other: `${secondCount} seconds` })}`,
    );
  }
  const minuteCount = Math.round(secondCount / 60);
  return i18n.t(msg`${plural(minuteCount, { one: '1 minute', other: `${minuteCount} minutes` })}`);
}
