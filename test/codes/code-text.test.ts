import dayjs from 'dayjs';
import { getMonthWeeks } from '@/lib/codes/calendar';
import { findCode, formatCode, parseCodeInput } from '@/lib/codes/code-text';
import { createShareMessage } from '@/lib/codes/descriptions';
import { i18n } from '@/lib/i18n';

test.each([
  ['k7m2p-xq9rd', 'K7M2PXQ9RD'],
  ['k٧m٢p xq٩rd', 'K7M2PXQ9RD'],
  ['k7m2', 'K7M2'],
  ['K7M2P-', 'K7M2P'],
  ['K7M2P-XQ9RDZ', 'K7M2PXQ9RD'],
  ['رمزك هو k7m2pxq9rd، واتصل على 07701234567', 'K7M2PXQ9RD'],
  ['Your assessment code: K7M2P-XQ9RD. Thanks!', 'K7M2PXQ9RD'],
])('reads %j as %s', (text, expectedCode) => {
  expect(parseCodeInput(text)).toBe(expectedCode);
});

test('adds the hyphen with the sixth character, so backspace can remove it', () => {
  expect(['K7M2P', 'K7M2PX'].map(formatCode)).toEqual(['K7M2P', 'K7M2P-X']);
});

test('finds no code in unrelated text', () => {
  expect(findCode('See you in class tomorrow')).toBeUndefined();
});

test('finds the code in a share message whose course title resembles a code', () => {
  const code = { code: 'K7M2PXQ9RD', state: 'unused', expiresAt: '2090-06-30T20:59:59.999Z' };
  expect(findCode(createShareMessage(i18n, code, 'Crash-class'))).toBe('K7M2PXQ9RD');
});

test('the calendar covers a month in whole weeks from the first weekday', () => {
  const weeks = getMonthWeeks(dayjs('2028-02-10'), 6);
  const firstDays = weeks.map(([day]) => day.format('ddd D MMM'));
  expect(firstDays).toEqual(['Sat 29 Jan', 'Sat 5 Feb', 'Sat 12 Feb', 'Sat 19 Feb', 'Sat 26 Feb']);
});
