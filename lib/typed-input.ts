const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts Arabic and Persian digits. Both ranges start at a multiple of 16. */
export function convertToWesternDigits(text: string): string {
  return text.replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Keeps only the digits of `text`, as Western digits. */
export function extractDigits(text: string): string {
  return convertToWesternDigits(text).replace(/\D/g, '');
}

/** The length that the server's limits count: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
