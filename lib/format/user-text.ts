import { isolateLtr } from './bidi';

// Group 1 matches a Hebrew or Arabic letter, and the alternative a Latin, Greek or Cyrillic one.
const FIRST_STRONG_CHARACTER = /([\u05D0-\u05EA\u0620-\u064A\u066E-\u06D3])|[a-z\u0370-\u04FF]/i;

// The last two ranges are Greek letters, and superscripts with subscripts.
const SYMBOL = /\d[.,:](?=\d)|[\dA-Za-z%°µ√¹²³\u0370-\u03FF\u2070-\u209F]/.source;
const PARENTHESES = /\([^()\u0600-\u06FF]*\)/.source;
const OPERAND = `(?:${SYMBOL}|${PARENTHESES})+`;
const OPERATOR = /[-−+×÷*/^_=≈<>≤≥ ]+/.source;
const SIGN = /(?<=^|[\s(])[-−+]/.source;
const FORMULA = new RegExp(`(?:${SIGN})?${OPERAND}(?:${OPERATOR}${OPERAND})*`, 'g');
const PLAIN_NUMBER = /^[\d.,]+$/;

/** The direction of the first strong character, or undefined for digits and symbols alone. */
export function getTextDirection(text: string): 'rtl' | 'ltr' | undefined {
  const match = FIRST_STRONG_CHARACTER.exec(text);
  if (!match) return undefined;
  return match[1] ? 'rtl' : 'ltr';
}

/** Keeps each formula in right-to-left `text` in order. Otherwise "-3 m/s²" shows as "m/s² 3-". */
export function isolateFormulas(text: string): string {
  if (getTextDirection(text) !== 'rtl') return text;
  return text.replace(FORMULA, (match) => (PLAIN_NUMBER.test(match) ? match : isolateLtr(match)));
}
