import { randomUUID } from 'expo-crypto';
import type { Schemas } from '../api/types';
import { MAX_QUESTION_COUNT } from './limits';

export type Quiz = Schemas['EditableQuiz'];

export interface QuestionForm {
  /** Identifies the question within the form. */
  key: string;
  /** The server's id. A new question has none. */
  id?: string;
  text: string;
  imageKey: string | null;
  options: string[];
  correctIndex: number | null;
  marks: number;
  explanation: string;
}

export interface QuizForm {
  /** Generated here for a new quiz, so a repeated request cannot create a second one. */
  id: string;
  /** The `updatedAt` of the saved quiz on which editing began. A new quiz has none. */
  baseUpdatedAt?: string;
  title: string;
  timeLimitSec: number | null;
  questions: QuestionForm[];
}

/** A new question, with its own key and no id even when `values` come from another question. */
export function createQuestion(values: Partial<QuestionForm> = {}): QuestionForm {
  return {
    text: '',
    imageKey: null,
    options: ['', '', '', ''],
    correctIndex: null,
    marks: 1,
    explanation: '',
    ...values,
    key: randomUUID(),
    id: undefined,
  };
}

export function createQuizForm(quiz?: Quiz): QuizForm {
  if (!quiz)
    return { id: randomUUID(), title: '', timeLimitSec: null, questions: [createQuestion()] };
  return {
    id: quiz.id,
    baseUpdatedAt: quiz.updatedAt,
    title: quiz.title,
    timeLimitSec: quiz.timeLimitSec,
    questions: quiz.questions.map((question) => ({
      ...question,
      key: question.id,
      text: question.text ?? '',
      explanation: question.explanation ?? '',
    })),
  };
}

export function isQuestionBlank({ text, imageKey, options, explanation }: QuestionForm): boolean {
  return !imageKey && [text, explanation, ...options].every((value) => !value.trim());
}

/** How many pasted questions fit. They replace the blank ones. */
export function calculateCapacity(questions: QuestionForm[]): number {
  return MAX_QUESTION_COUNT - questions.filter((question) => !isQuestionBlank(question)).length;
}

export function sumMarks(questions: { marks: number }[]): number {
  return questions.reduce((sum, { marks }) => sum + marks, 0);
}

/** True if `quiz` was saved after the editing of `form` began, so saving `form` would undo that. */
export function isFormStale(form: QuizForm, quiz: Quiz): boolean {
  return form.baseUpdatedAt !== quiz.updatedAt;
}

/** The same option stays correct. If it is the removed one, none is. */
export function removeOption(question: QuestionForm, removedIndex: number): QuestionForm {
  const options = question.options.filter((_, index) => index !== removedIndex);
  const { correctIndex } = question;
  if (correctIndex === null || correctIndex < removedIndex) return { ...question, options };
  return {
    ...question,
    options,
    correctIndex: correctIndex === removedIndex ? null : correctIndex - 1,
  };
}

/** `form` must have passed validation. */
export function createQuizInput(form: QuizForm, published: boolean): Schemas['QuizInput'] {
  const questions = form.questions.map(({ key, correctIndex, ...question }) => {
    if (correctIndex === null) throw new Error(`correctIndex is null for question key=${key}`);
    return { ...question, correctIndex };
  });
  return { title: form.title, timeLimitSec: form.timeLimitSec, published, questions };
}
