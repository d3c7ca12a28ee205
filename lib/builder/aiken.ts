import { type AikenLine, parseAnswerLetter, readLines, removeQuestionNumber } from './aiken-lines';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from './limits';

export interface ParsedQuestion {
  lineNumber: number;
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

export type ParseErrorReason =
  | 'missing_text'
  | 'too_few_options'
  | 'too_many_options'
  | 'option_order'
  | 'empty_option'
  | 'missing_answer'
  | 'unknown_answer';

export interface ParseError {
  /** The first line of the block. */
  lineNumber: number;
  reason: ParseErrorReason;
  source: string;
}

/** Latin, Arabic abjad, and Arabic alphabetical order. */
const ALPHABETS = ['abcdefghij', 'ابجدهوزحطي', 'ابتثجحخدذر'];

function getLetterIndexes(letter: string): number[] {
  return ALPHABETS.map((alphabet) => alphabet.indexOf(letter)).filter((index) => index >= 0);
}

function isFirstOption({ letter }: AikenLine): boolean {
  return letter !== undefined && getLetterIndexes(letter).includes(0);
}

/**
 * The index, among the `lines` before a first option, at which that option's question starts. The
 * question is the last paragraph, unless every line of the text is followed by a blank one.
 */
function findQuestionStart(lines: AikenLine[], isDoubleSpaced: boolean): number {
  const hasOptions = lines.some(isFirstOption);
  const start = lines.findLastIndex((line) => hasOptions && line.kind === 'option') + 1;
  if (isDoubleSpaced) return start;
  return Math.max(
    start,
    lines.findLastIndex((line) => line.followsBlankLine),
  );
}

/** Without options or a letter, a line such as "Answer: which is larger?" starts a question. */
function isAnswered(block: AikenLine[]): boolean {
  return block.some(
    (line, index) =>
      line.kind === 'answer' &&
      (parseAnswerLetter(line.text) !== undefined || block.slice(0, index).some(isFirstOption)),
  );
}

/** A block ends with its answer and explanation or, if those are missing, at the next question. */
function splitBlocks(lines: AikenLine[]): AikenLine[][] {
  const blocks: AikenLine[][] = [];
  let block: AikenLine[] = [];
  for (const [index, line] of lines.entries()) {
    const nextLine = lines[index + 1];
    if (isFirstOption(line)) {
      const isDoubleSpaced = line.followsBlankLine && nextLine?.followsBlankLine === true;
      blocks.push(block.splice(0, findQuestionStart(block, isDoubleSpaced)));
    }
    block.push(line);
    const isComplete = (line.kind === 'answer' || line.kind === 'explanation') && isAnswered(block);
    if (isComplete && nextLine?.kind !== 'explanation') {
      blocks.push(block);
      block = [];
    }
  }
  return [...blocks, block].filter((lines) => lines.length > 0);
}

interface Option {
  letter: string;
  text: string;
}

function readOptions(lines: AikenLine[]): Option[] {
  const options: Option[] = [];
  for (const { kind, letter, text } of lines) {
    const lastOption = options.at(-1);
    if (letter) options.push({ letter, text });
    else if (kind === 'text' && lastOption) lastOption.text = `${lastOption.text} ${text}`.trim();
  }
  return options;
}

/** An answer names an option by its letter, in either script, or by its whole text. */
function findCorrectIndex(options: Option[], answer: string): number {
  const letter = parseAnswerLetter(answer);
  if (!letter) return options.findIndex((option) => option.text === answer);
  const index = options.findIndex((option) => option.letter === letter);
  return index >= 0 ? index : (getLetterIndexes(letter)[0] ?? -1);
}

function parseBlock(lines: AikenLine[]): Omit<ParsedQuestion, 'lineNumber'> | ParseErrorReason {
  const optionsStart = lines.findIndex(isFirstOption);
  if (optionsStart < 0) return 'too_few_options';
  const [firstLine = '', ...otherLines] = lines.slice(0, optionsStart).map((line) => line.source);
  const text = [removeQuestionNumber(firstLine), ...otherLines].join('\n').trim();
  if (!text) return 'missing_text';

  const options = readOptions(lines.slice(optionsStart));
  if (options.length < MIN_OPTION_COUNT) return 'too_few_options';
  if (options.length > MAX_OPTION_COUNT) return 'too_many_options';
  if (options.some(({ letter }, index) => !getLetterIndexes(letter).includes(index))) {
    return 'option_order';
  }
  if (options.some((option) => !option.text)) return 'empty_option';

  const answer = lines.slice(optionsStart).find((line) => line.kind === 'answer')?.text;
  if (!answer) return 'missing_answer';
  const correctIndex = findCorrectIndex(options, answer);
  if (!options[correctIndex]) return 'unknown_answer';

  const explanation = lines.find((line) => line.kind === 'explanation')?.text ?? '';
  return { text, options: options.map((option) => option.text), correctIndex, explanation };
}

/** Reads questions in Aiken format. A block that cannot be read is reported, and the rest kept. */
export function parseAiken(text: string): { questions: ParsedQuestion[]; errors: ParseError[] } {
  const questions: ParsedQuestion[] = [];
  const errors: ParseError[] = [];
  for (const lines of splitBlocks(readLines(text))) {
    const lineNumber = lines[0]?.number ?? 0;
    const result = parseBlock(lines);
    if (typeof result === 'string') {
      errors.push({
        lineNumber,
        reason: result,
        source: lines.map((line) => line.source).join('\n'),
      });
    } else {
      questions.push({ ...result, lineNumber });
    }
  }
  return { questions, errors };
}
