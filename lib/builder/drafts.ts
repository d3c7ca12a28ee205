import { Collection } from '../storage/collection';
import type { QuizForm } from './quiz-form';

/** Unsaved work in the Quiz Builder. */
export interface QuizDraft {
  courseId: string;
  /** Absent for a quiz that is not on the server yet. */
  quizId?: string;
  form: QuizForm;
  editedAt: number;
}

export const quizDrafts = new Collection<QuizDraft>('quiz-drafts');

/** Each quiz has one draft, and each course has one for a new quiz. */
export function getDraftKey({ courseId, quizId }: Pick<QuizDraft, 'courseId' | 'quizId'>): string {
  return quizId ?? `new:${courseId}`;
}
