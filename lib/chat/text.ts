export const MAX_MESSAGE_LENGTH = 2000;

// Group 1 matches a Hebrew or Arabic letter, and the alternative a Latin, Greek or Cyrillic one.
const FIRST_STRONG_CHARACTER = /([\u05D0-\u05EA\u0620-\u064A\u066E-\u06D3])|[a-z\u0370-\u04FF]/i;

/** The length as the server counts it: in code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** The direction of the first strong character, or undefined for digits and symbols alone. */
export function getTextDirection(text: string): 'rtl' | 'ltr' | undefined {
  const match = FIRST_STRONG_CHARACTER.exec(text);
  if (!match) return undefined;
  return match[1] ? 'rtl' : 'ltr';
}
