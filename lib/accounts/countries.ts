import { type CountryCode, getCountries, getCountryCallingCode } from 'libphonenumber-js/mobile';
import type { Settings } from '../settings';
import { convertToWesternDigits } from '../typed-input';
// Region names from Unicode CLDR. Hermes has no Intl.DisplayNames.
import countryNames from './country-names.json';

export interface Country {
  code: CountryCode;
  /** Such as "+964". */
  callingCode: string;
  names: Record<Settings['locale'], string>;
}

export const DEFAULT_COUNTRY_CODE = 'IQ';

/** Listed first, in this order: Iraq, its neighbours and the nearby Arab countries. */
const NEARBY_COUNTRY_CODES = 'IQ SY JO SA KW TR IR LB PS EG AE QA BH OM YE'.split(' ');

const namesByCode: Partial<Record<CountryCode, Country['names']>> = countryNames;

export function getCountry(code: CountryCode): Country {
  return {
    code,
    callingCode: `+${getCountryCallingCode(code)}`,
    names: namesByCode[code] ?? { ar: code, en: code },
  };
}

/** Folds case, accents, diacritics, and the alef, ta marbuta and ya variants. */
function normalizeSearchText(text: string): string {
  return convertToWesternDigits(text)
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F\u0640\u064B-\u065F]/g, '')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي');
}

function getRank({ code }: Country): number {
  const index = NEARBY_COUNTRY_CODES.indexOf(code);
  return index === -1 ? NEARBY_COUNTRY_CODES.length : index;
}

/** The countries whose calling code, or name in either language, contains `search`. */
export function searchCountries(search: string, locale: Settings['locale']): Country[] {
  const term = normalizeSearchText(search).replace(/^00/, '+');
  return getCountries()
    .map(getCountry)
    .filter(({ names, callingCode }) =>
      normalizeSearchText(`${names.ar} ${names.en} ${callingCode}`).includes(term),
    )
    .map((country) => ({ country, sortKey: normalizeSearchText(country.names[locale]) }))
    .sort((a, b) => getRank(a.country) - getRank(b.country) || (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ country }) => country);
}
