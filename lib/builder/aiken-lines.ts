// Aiken is a plain-text quiz format: a question, lettered options and an "ANSWER:" line. This module
// classifies its lines as people paste them from Word and WhatsApp.

export interface AikenLine {
  /** 1-based, in the pasted text. */
  number: number;
  kind: 'text' | 'option' | 'answer' | 'explanation';
  /** The line without its label. */
  text: string;
  /** The whole line, cleaned. */
  source: string;
  /** An option's normalized letter. */
  letter?: string;
  followsBlankLine: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// Direction marks, zero-width spaces and the BOM. Joiners are part of words and emoji, so they stay.
const INVISIBLE_CHARACTER =
  /[\0\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
// WhatsApp puts "[11/1, 8:15 PM] Name: " before each of several copied messages.
const MESSAGE_HEADER = /^\[[^\]]*[\d٠-٩]:[\d٠-٩]{2}[^\]]*\] [^:]+: /;
const BOLD_START = /^\*+([^*]+)\*+/;

const LETTER = '([A-Za-z\u0621-\u063A\u0641-\u064A])\u0640?';
// A Latin letter needs a space after "-" or "/", because "a-b" and "a/b" are formulas.
const LABEL = `[([]? ?${LETTER} ?(?:[.)\\]:]|[-–—/](?![A-Za-z0-9]))`;
const OPTION_LINE = new RegExp(`^${LABEL} ?(.*)$`);
const GAP_BEFORE_OPTION = new RegExp(`(?:\\t|\\s{2})\\s*(?=\\(?[B-Fb-fبجدهو]\u0640?[.)-]\\s)`);
const ANSWER_LETTER = new RegExp(`^(?:[([]? ?${LETTER} ?[.)\\]]*$|${LABEL})`);

const ANSWER_LINE =
  /^(?:(?:correct )?ans(?:wer)?|الجواب(?: الصحيح)?|ال[إاأ]جاب[ةه](?: الصحيح[ةه])?)(?: (?:is|هو|هي))?(?: ?[:：=/–-] ?| (?=\(?.\u0640?\)?$))(.*)$/i;
const EXPLANATION_LINE = /^(?:explanation|الشرح|التوضيح|التعليل) ?[:：] ?(.*)$/i;

const DIGITS = '[0-9٠-٩۰-۹]{1,3}';
// "3.5 + 1" and "5 - x" start a question's text, so a bare number needs a clear separator.
const QUESTION_NUMBER = new RegExp(
  [
    `^(?:question|q|السؤال|سؤال|س) ?${DIGITS} ?(?:[.):/–]|-(?! ?${DIGITS})|$)`,
    `^س ?[:/](?= )`,
    `^\\(${DIGITS}\\)(?= )`,
    `^${DIGITS} ?\\)`,
    `^${DIGITS}[.:/–-](?= |$)`,
    `^${DIGITS}\\.(?=[a-z]{2})`,
    `^${DIGITS} ?[.:/–\u0640-] ?(?=[\u0621-\u064A]{2})`,
  ].join('|'),
  'i',
);

function normalizeLetter(letter: string): string {
  return letter.toLowerCase().replace(/[أإآ]/, 'ا');
}

/** The option letter that an answer such as "B", "(ب)" or "b) Farad" names. */
export function parseAnswerLetter(answer: string): string | undefined {
  const match = ANSWER_LETTER.exec(answer);
  const letter = match?.[1] ?? match?.[2];
  return letter && normalizeLetter(letter);
}

export function removeQuestionNumber(text: string): string {
  return text.replace(QUESTION_NUMBER, '').trim();
}

function classifyLine(source: string): Pick<AikenLine, 'kind' | 'text' | 'letter'> {
  const [, answer] = ANSWER_LINE.exec(source) ?? [];
  if (answer !== undefined) return { kind: 'answer', text: answer };
  const [, explanation] = EXPLANATION_LINE.exec(source) ?? [];
  if (explanation !== undefined) return { kind: 'explanation', text: explanation };
  const [, letter, text = ''] = OPTION_LINE.exec(source) ?? [];
  if (letter) return { kind: 'option', text, letter: normalizeLetter(letter) };
  return { kind: 'text', text: source };
}

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cleans a pasted line, and separates options that share it, as in a Word table. */
function splitLine(pastedLine: string): string[] {
  const line = pastedLine
    .replace(INVISIBLE_CHARACTER, '')
    .trim()
    .replace(MESSAGE_HEADER, '')
    .replace(BOLD_START, '$1');
  const isOption = OPTION_LINE.test(collapseSpaces(line));
  return (isOption ? line.split(GAP_BEFORE_OPTION) : [line]).map(collapseSpaces).filter(Boolean);
}

/** The non-blank lines of `text`. */
export function readLines(text: string): AikenLine[] {
  const lines: AikenLine[] = [];
  for (const [index, pastedLine] of text.split(LINE_BREAK).entries()) {
    const followsBlankLine = index > (lines.at(-1)?.number ?? 0);
    for (const source of splitLine(pastedLine)) {
      lines.push({ ...classifyLine(source), number: index + 1, source, followsBlankLine });
    }
  }
  return lines;
}
