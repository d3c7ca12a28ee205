import { convertToWesternDigits } from '../typed-input';

export const CODE_LENGTH = 10;
const GROUP_LENGTH = CODE_LENGTH / 2;

// Codes leave out 0, O, 1 and I.
const EXCLUDED_CHARACTER = /[0O1I]/;
const HYPHENATED_CODE = /\b[A-HJ-NP-Z2-9]{5}-[A-HJ-NP-Z2-9]{5}\b/g;
const PLAIN_CODE = /\b[A-HJ-NP-Z2-9]{10}\b/g;

/** "K7M2PXQ9RD" becomes "K7M2P-XQ9RD". A partial code gets the hyphen with its sixth character. */
export function formatCode(code: string): string {
  if (code.length <= GROUP_LENGTH) return code;
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

function normalizeText(text: string): string {
  return convertToWesternDigits(text).toUpperCase();
}

function removeSeparators(text: string): string {
  return text.replace(/[^A-Z0-9]/g, '');
}

/** Finds a whole code in pasted text. The last match wins, as a share message ends with its code. */
export function findCode(text: string): string | undefined {
  const normalizedText = normalizeText(text);
  const matches = normalizedText.match(HYPHENATED_CODE) ?? normalizedText.match(PLAIN_CODE);
  const code = removeSeparators(matches?.pop() ?? normalizedText);
  return code.length === CODE_LENGTH ? code : undefined;
}

/** The whole or partial code in what was typed or pasted into the field. */
export function parseCodeInput(text: string): string {
  return findCode(text) ?? removeSeparators(normalizeText(text)).slice(0, CODE_LENGTH);
}

export function hasExcludedCharacter(code: string): boolean {
  return EXCLUDED_CHARACTER.test(code);
}
