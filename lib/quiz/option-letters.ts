const ARABIC_LETTERS = ['أ', 'ب', 'ج', 'د', 'هـ', 'و'];
const LATIN_LETTERS = ['A', 'B', 'C', 'D', 'E', 'F'];

export function getOptionLetter(locale: string, optionIndex: number): string {
  const letters = locale === 'ar' ? ARABIC_LETTERS : LATIN_LETTERS;
  return letters[optionIndex] ?? String(optionIndex + 1);
}
