import { randomUUID } from 'expo-crypto';
import { api } from '../api/client';
import { getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import { createQuizInput, type Quiz, type QuizForm } from './quiz-form';

/** A quiz can be megabytes, and a regrade runs within its request. */
const SAVE_TIMEOUT_MS = 120_000;

export function fetchQuiz(id: string): Promise<Quiz> {
  return api.get('/quizzes/{id}', { path: { id } });
}

export async function createQuiz(
  courseId: string,
  form: QuizForm,
  published: boolean,
): Promise<Quiz> {
  const postQuiz = (id: string): Promise<Quiz> =>
    api.post('/courses/{id}/quizzes', {
      path: { id: courseId },
      body: { ...createQuizInput(form, published), id },
      timeoutMs: SAVE_TIMEOUT_MS,
    });
  try {
    return await postQuiz(form.id);
  } catch (error) {
    // An earlier request whose reply was lost created this quiz, and the teacher has deleted it.
    if (getErrorCode(error) === 'quiz_id_in_use') return postQuiz(randomUUID());
    throw error;
  }
}

export function replaceQuiz(form: QuizForm, published: boolean): Promise<Schemas['SavedQuiz']> {
  return api.put('/quizzes/{id}', {
    path: { id: form.id },
    body: createQuizInput(form, published),
    timeoutMs: SAVE_TIMEOUT_MS,
  });
}
