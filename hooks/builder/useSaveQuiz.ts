import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateQueryGroups, queryClient } from '@/lib/api/query-client';
import { detachQuestions, findCorrectedQuestions } from '@/lib/builder/key-changes';
import { isFormStale, type QuestionForm, type Quiz, type QuizForm } from '@/lib/builder/quiz-form';
import { createQuiz, fetchQuiz, replaceQuiz } from '@/lib/builder/requests';
import { cacheCourseQuiz } from '@/lib/editor/course-cache';
import { showToast } from '@/lib/toast';
import { getEditableQuizKey } from './useEditableQuiz';

interface SaveRequest {
  form: QuizForm;
  published: boolean;
  isOverwriteConfirmed?: boolean;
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

export interface ConflictPrompt {
  isVisible: boolean;
  overwrite(): void;
  close(): void;
}

export interface QuizSaver {
  save(request: SaveRequest): void;
  /** The request in progress. */
  pendingRequest?: SaveRequest;
  error: Error | null;
  conflictPrompt: ConflictPrompt;
  regradePrompt: RegradePrompt;
}

export function invalidateQuizQueries(): Promise<void> {
  return invalidateQueryGroups('quizzes', 'courses', 'reports', 'attempts', 'progress');
}

/** Saves a quiz. A save that would undo a newer one, or regrade attempts, asks first. */
export function useSaveQuiz({ courseId, quiz, onSaved, onError }: SaveQuizOptions): QuizSaver {
  const { t } = useLingui();
  const [correctedQuestions, setCorrectedQuestions] = useState<QuestionForm[]>([]);
  const [openPrompt, setOpenPrompt] = useState<'conflict' | 'regrade'>();
  const closePrompt = (): void => setOpenPrompt(undefined);

  /** Returns null if it opened a prompt instead of saving. */
  async function sendQuiz(request: SaveRequest): Promise<SavedQuiz | null> {
    const { form, published } = request;
    if (!quiz) return createQuiz(courseId, form, published);
    if (request.isRegradeConfirmed) return replaceQuiz(form, published);

    // The quiz may have changed on another phone, so the cached copy cannot decide this.
    const storedQuiz = await fetchQuiz(quiz.id);
    if (isFormStale(form, storedQuiz) && !request.isOverwriteConfirmed) {
      setOpenPrompt('conflict');
      return null;
    }
    const questions = findCorrectedQuestions(storedQuiz, form);
    if (questions.length === 0) return replaceQuiz(form, published);
    setCorrectedQuestions(questions);
    setOpenPrompt('regrade');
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
      await cacheCourseQuiz(savedQuiz);
      void invalidateQuizQueries();
      await onSaved();
    },
    onError,
  });

  function confirmOverwrite(): void {
    closePrompt();
    if (variables && !isPending) mutate({ ...variables, isOverwriteConfirmed: true });
  }

  function confirmKeyChange(detachedQuestions: QuestionForm[]): void {
    closePrompt();
    if (!variables || isPending) return;
    const form = detachQuestions(variables.form, detachedQuestions);
    mutate({ ...variables, form, isRegradeConfirmed: true });
  }

  const promptedQuestions = variables?.form.questions ?? [];
  return {
    save: mutate,
    pendingRequest: isPending ? variables : undefined,
    error,
    conflictPrompt: {
      isVisible: openPrompt === 'conflict',
      overwrite: confirmOverwrite,
      close: closePrompt,
    },
    regradePrompt: {
      isVisible: openPrompt === 'regrade',
      questionNumbers: correctedQuestions.map(
        ({ key }) => promptedQuestions.findIndex((question) => question.key === key) + 1,
      ),
      regrade: () => confirmKeyChange([]),
      saveAsNewQuestions: () => confirmKeyChange(correctedQuestions),
      close: closePrompt,
    },
  };
}
