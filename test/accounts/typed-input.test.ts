import { getCountries } from 'libphonenumber-js/mobile';
import { searchCountries } from '@/lib/accounts/countries';
import { formatPhone, parsePhoneInput, updatePhoneInput } from '@/lib/accounts/phone';
import { updateCode } from '@/lib/accounts/sign-in-code';

test.each([
  '07701234567',
  '7701234567',
  '٠٧٧٠١٢٣٤٥٦٧',
  '+964 770 123 4567',
  '00964-770-123-4567',
  '\u202A+964 770 123 4567\u202C',
])('%j is read as +9647701234567', (text) => {
  expect(parsePhoneInput(updatePhoneInput('IQ', text))).toBe('+9647701234567');
});

test('a pasted international number selects its country', () => {
  expect(updatePhoneInput('IQ', '+962 7 9012 3456')).toEqual({
    countryCode: 'JO',
    text: '07 9012 3456',
  });
});

test('an incomplete number is invalid', () => {
  expect(parsePhoneInput({ countryCode: 'IQ', text: '0770123' })).toBeUndefined();
});

test('a phone number is isolated left-to-right', () => {
  expect(formatPhone('+9647700000000')).toBe('\u2066+964 770 000 0000\u2069');
});

test.each([
  ['', '١٢٣٤٥٦', '123456'],
  ['', '123456 is your code. It expires in 10 minutes.', '123456'],
  ['12', '12654321', '654321'],
  ['123456', '1234567', '7'],
  ['123456', '12345', '12345'],
])('code=%j with text=%j becomes %j', (code, text, expectedCode) => {
  expect(updateCode(code, text)).toBe(expectedCode);
});

test.each(['ar', 'en'])('every country is listed for locale=%s, Iraq first', (locale) => {
  const countries = searchCountries('', locale);
  expect(countries[0].callingCode).toBe('+964');
  expect(countries).toHaveLength(getCountries().length);
  expect(countries.filter(({ code, names }) => names[locale] === code)).toEqual([]);
});

test.each(['الاردن', 'JORDAN', '+962', '00962', '٩٦٢'])(
  'a search for %j finds Jordan',
  (search) => {
    expect(searchCountries(search, 'ar').map(({ code }) => code)).toEqual(['JO']);
  },
);
