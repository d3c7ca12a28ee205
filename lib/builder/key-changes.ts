import type { QuestionForm, Quiz, QuizForm } from './quiz-form';

/** `correction` regrades earlier attempts. With `options_edited`, the server regrades none. */
export type KeyChange = 'correction' | 'options_edited';

/** How `question` changes the correct option that `quiz` has stored for it, if students saw it. */
export function getKeyChange(
  quiz: Quiz | undefined,
  question: QuestionForm,
): KeyChange | undefined {
  // A published quiz without submissions can still have open attempts.
  if (!quiz?.published && !quiz?.hasAttempts) return undefined;
  const stored = quiz.questions.find(({ id }) => id === question.id);
  const { correctIndex } = question;
  if (!stored || correctIndex === null) return undefined;

  const options = question.options.map((option) => option.trim());
  const isSameIndex = correctIndex === stored.correctIndex;
  if (JSON.stringify(options) === JSON.stringify(stored.options)) {
    return isSameIndex ? undefined : 'correction';
  }
  if (options[correctIndex] === stored.options[stored.correctIndex]) return undefined;
  const isReordered =
    JSON.stringify([...options].sort()) === JSON.stringify([...stored.options].sort());
  if (isReordered) return 'correction';
  // A new text at the same index is an edit of the correct option, not another answer.
  const isReworded = isSameIndex && !stored.options.includes(options[correctIndex] ?? '');
  return isReworded ? undefined : 'options_edited';
}

export function findCorrectedQuestions(quiz: Quiz, form: QuizForm): QuestionForm[] {
  return form.questions.filter((question) => getKeyChange(quiz, question) === 'correction');
}

/** Drops the ids of `questions`, so the server stores them as new ones and regrades nothing. */
export function detachQuestions(form: QuizForm, questions: QuestionForm[]): QuizForm {
  return {
    ...form,
    questions: form.questions.map((question) =>
      questions.includes(question) ? { ...question, id: undefined } : question,
    ),
  };
}
