import {
  type CountryCode,
  getExampleNumber,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import { isolateLtr } from '../format/bidi';
import { convertToWesternDigits } from '../typed-input';

export interface PhoneInput {
  countryCode: CountryCode;
  text: string;
}

/** Cleans typed or pasted `text`. A complete international number also selects its country. */
export function updatePhoneInput(countryCode: CountryCode, text: string): PhoneInput {
  const cleanText = convertToWesternDigits(text.normalize('NFKC'))
    .replace(/[^\d+ ]/g, '')
    .trimStart();
  const international = parsePhoneNumberFromString(cleanText.replace(/^00/, '+'));
  if (international?.country && international.isValid()) {
    return { countryCode: international.country, text: international.formatNational() };
  }
  return { countryCode, text: cleanText };
}

/** The input in E.164, or undefined if it is not a valid mobile number. */
export function parsePhoneInput({ countryCode, text }: PhoneInput): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(text, countryCode);
  return phoneNumber?.isValid() ? phoneNumber.number : undefined;
}

export function getExamplePhone(countryCode: CountryCode): string | undefined {
  return getExampleNumber(countryCode, examples)?.formatNational();
}

/** "+9647701234567" becomes "+964 770 123 4567", left-to-right in both languages. */
export function formatPhone(phone: string): string {
  return isolateLtr(parsePhoneNumberFromString(phone)?.formatInternational() ?? phone);
}
