import { isolateLtr } from './bidi';

// Formatted by hand: on iOS the Arabic Intl locale gives Arabic digits even with -u-nu-latn.

/** 1284 becomes "1,284". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 80 becomes "80%". Null, which means no attempts, becomes a dash. */
export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '–' : isolateLtr(`${percentage}%`);
}

/** A score or another part of a whole, such as "5/10". */
export function formatFraction(part: number, total: number): string {
  return isolateLtr(`${part}/${total}`);
}

/** 462 becomes "7:42", and 3723 becomes "1:02:03". */
export function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const prefix = hours > 0 ? `${hours}:${padNumber(minutes)}` : String(minutes);
  return isolateLtr(`${prefix}:${padNumber(wholeSec % 60)}`);
}

/** A tab's or filter's label, such as "Students 1,284". `count` is undefined while it loads. */
export function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${formatCount(count)}`;
}
