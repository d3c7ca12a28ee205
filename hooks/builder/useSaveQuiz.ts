import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateQueryGroups, queryClient } from '@/lib/api/query-client';
import { detachQuestions, findCorrectedQuestions } from '@/lib/builder/key-changes';
import type { QuestionForm, Quiz, QuizForm } from '@/lib/builder/quiz-form';
import { createQuiz, fetchQuiz, replaceQuiz } from '@/lib/builder/requests';
import { showToast } from '@/lib/toast';
import { getEditableQuizKey } from './useEditableQuiz';

interface SaveRequest {
  form: QuizForm;
  published: boolean;
  isRegradeConfirmed?: boolean;
}

type SavedQuiz = Quiz & { regradedAttemptCount?: number };

interface SaveQuizOptions {
  courseId: string;
  quiz?: Quiz;
  onSaved(): Promise<void>;
  onError(error: Error): void;
}

export interface RegradePrompt {
  isVisible: boolean;
  /** The 1-based positions of the questions whose correct option changed. */
  questionNumbers: number[];
  regrade(): void;
  saveAsNewQuestions(): void;
  close(): void;
}

export interface QuizSaver {
  save(request: SaveRequest): void;
  /** The request in progress. */
  pendingRequest?: SaveRequest;
  error: Error | null;
  regradePrompt: RegradePrompt;
}

export function invalidateQuizQueries(): Promise<void> {
  return invalidateQueryGroups('quizzes', 'courses', 'reports', 'attempts', 'progress');
}

/** Saves a quiz. A save that would regrade attempts waits for an answer to `regradePrompt`. */
export function useSaveQuiz({ courseId, quiz, onSaved, onError }: SaveQuizOptions): QuizSaver {
  const { t } = useLingui();
  const [correctedQuestions, setCorrectedQuestions] = useState<QuestionForm[]>([]);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  async function sendQuiz({
    form,
    published,
    isRegradeConfirmed,
  }: SaveRequest): Promise<SavedQuiz | null> {
    if (!quiz) return createQuiz(courseId, form, published);
    // The key may have changed on another phone, so the cached quiz cannot decide this.
    const questions = isRegradeConfirmed
      ? []
      : findCorrectedQuestions(await fetchQuiz(quiz.id), form);
    if (questions.length === 0) return replaceQuiz(form, published);
    setCorrectedQuestions(questions);
    setIsPromptVisible(true);
    return null;
  }

  function describeSave({ published, regradedAttemptCount: count = 0 }: SavedQuiz): string {
    if (count > 0) {
      return t`${plural(count, { one: 'Saved. 1 attempt was regraded.', other: `Saved. ${count} attempts were regraded.` })}`;
    }
    if (!published) return t`Saved as a draft. Students can't see it.`;
    return quiz?.published ? t`The quiz was saved.` : t`The quiz was published.`;
  }

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: sendQuiz,
    onSuccess: async (savedQuiz) => {
      if (!savedQuiz) return;
      showToast(describeSave(savedQuiz));
      queryClient.setQueryData(getEditableQuizKey(savedQuiz.id), savedQuiz);
      void invalidateQuizQueries();
      await onSaved();
    },
    onError,
  });

  function resumeSave(detachedQuestions: QuestionForm[]): void {
    setIsPromptVisible(false);
    if (!variables || isPending) return;
    const form = detachQuestions(variables.form, detachedQuestions);
    mutate({ ...variables, form, isRegradeConfirmed: true });
  }

  const promptedQuestions = variables?.form.questions ?? [];
  return {
    save: mutate,
    pendingRequest: isPending ? variables : undefined,
    error,
    regradePrompt: {
      isVisible: isPromptVisible,
      questionNumbers: correctedQuestions.map(
        ({ key }) => promptedQuestions.findIndex((question) => question.key === key) + 1,
      ),
      regrade: () => resumeSave([]),
      saveAsNewQuestions: () => resumeSave(correctedQuestions),
      close: () => setIsPromptVisible(false),
    },
  };
}
