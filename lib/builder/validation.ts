import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { formatCount } from '../format/numbers';
import { countCharacters } from '../typed-input';
import { MAX_OPTION_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from './limits';
import type { QuestionForm } from './quiz-form';

export interface QuestionErrors {
  text?: string;
  options: (string | undefined)[];
  isCorrectOptionMissing: boolean;
  explanation?: string;
}

function validateLength(i18n: I18n, text: string, maxLength: number): string | undefined {
  if (countCharacters(text) <= maxLength) return undefined;
  const limit = formatCount(maxLength);
  return i18n.t(msg`This is too long. The limit is ${limit} characters.`);
}

export function validateTitle(i18n: I18n, title: string): string | undefined {
  if (!title.trim()) return i18n.t(msg`Enter a title for the quiz.`);
  return validateLength(i18n, title, MAX_TITLE_LENGTH);
}

/** The message for each field at fault, or undefined for a valid question. */
export function validateQuestion(i18n: I18n, question: QuestionForm): QuestionErrors | undefined {
  const text =
    question.text.trim() || question.imageKey
      ? validateLength(i18n, question.text, MAX_TEXT_LENGTH)
      : i18n.t(msg`Write the question or add an image.`);
  const options = question.options.map((option) =>
    option.trim()
      ? validateLength(i18n, option, MAX_OPTION_LENGTH)
      : i18n.t(msg`Write this option or remove it.`),
  );
  const isCorrectOptionMissing = question.correctIndex === null;
  const explanation = validateLength(i18n, question.explanation, MAX_TEXT_LENGTH);
  const hasError = [text, ...options, isCorrectOptionMissing, explanation].some(Boolean);
  return hasError ? { text, options, isCorrectOptionMissing, explanation } : undefined;
}
