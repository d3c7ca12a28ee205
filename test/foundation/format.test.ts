import fc from 'fast-check';
import { formatLectureCount } from '@/lib/format/counts';
import { formatDate } from '@/lib/format/dates';
import { formatClock, formatCount, formatFraction, formatPercentage } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';
import { settingsStore } from '@/lib/settings';
import { extractDigits } from '@/lib/typed-input';

test.each([
  [0, 'لا محاضرات'],
  [1, 'محاضرة واحدة'],
  [2, 'محاضرتان'],
  [3, '3 محاضرات'],
  [11, '11 محاضرة'],
  [100, '100 محاضرة'],
])('Arabic has a plural form for %i, with Western digits', (count, expected) => {
  settingsStore.setState({ locale: 'ar' });
  expect(formatLectureCount(i18n, count)).toBe(expected);
});

test('Arabic dates use Iraqi month names and Western digits', () => {
  settingsStore.setState({ locale: 'ar' });
  expect(formatDate(i18n, new Date(2020, 0, 11))).toBe('11 كانون الثاني 2020');
});

test('a score is isolated as left-to-right text', () => {
  expect(formatFraction(5, 10)).toBe('\u20665/10\u2069');
});

test('no attempts shows a dash, not 0%', () => {
  expect(formatPercentage(null)).toBe('–');
});

test.each([
  [0, '0:00'],
  [462, '7:42'],
  [3723, '1:02:03'],
])('%i seconds is shown as %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(`\u2066${expected}\u2069`);
});

test('a count is grouped as in English', () => {
  fc.assert(fc.property(fc.nat(), (count) => formatCount(count) === count.toLocaleString('en-US')));
});

test('Arabic digits are read as Western digits', () => {
  expect(extractDigits('١٢٣ ۴۵۶')).toBe('123456');
});
