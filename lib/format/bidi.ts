import type { I18n } from '@lingui/core';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** Keeps a score, time, code or phone number left-to-right inside Arabic text. */
export function isolateLtr(text: string): string {
  return `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Lets user text inside a sentence take the direction of its own first strong character. */
export function isolateText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty `parts` with " · ", ordered in the direction of the interface. */
export function joinDetails(i18n: I18n, parts: (string | false | null | undefined)[]): string {
  const mark = i18n.locale === 'ar' ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return mark + parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}
