const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Folds width variants, drops direction marks, and converts Arabic and Persian digits. */
export function normalizeTypedInput(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // Both digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
  );
}
