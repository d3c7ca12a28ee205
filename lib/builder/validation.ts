import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { validateLength } from '../validation';
import { MAX_OPTION_LENGTH, MAX_TEXT_LENGTH } from './limits';
import type { QuestionForm } from './quiz-form';

export interface QuestionErrors {
  text?: string;
  options: (string | undefined)[];
  isCorrectOptionMissing: boolean;
  explanation?: string;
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
