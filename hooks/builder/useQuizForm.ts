import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useStorageUserId } from '@/hooks/app/useUser';
import { getDraftKey, quizDrafts } from '@/lib/builder/drafts';
import { createQuizForm, type Quiz, type QuizForm } from '@/lib/builder/quiz-form';

export interface QuizFormSource {
  courseId: string;
  /** Absent for a new quiz. */
  quiz?: Quiz;
  restoredForm?: QuizForm;
}

export interface QuizFormState {
  form: QuizForm;
  isDirty: boolean;
  updateForm(getChanges: (form: QuizForm) => Partial<QuizForm>): void;
  removeDraft(): Promise<void>;
}

/** The builder's form. It follows `quiz` until the first edit, and stores each edit as a draft. */
export function useQuizForm({ courseId, quiz, restoredForm }: QuizFormSource): QuizFormState {
  const userId = useStorageUserId();
  const showError = useErrorToast();
  const savedForm = useMemo(() => createQuizForm(quiz), [quiz]);
  const [editedForm, setEditedForm] = useState(restoredForm);
  const target = { courseId, quizId: quiz?.id };

  const storeDraft = useEffectEvent((form: QuizForm) => {
    const draft = { ...target, form, editedAt: Date.now() };
    quizDrafts.put(userId, getDraftKey(target), draft).catch(showError);
  });
  useEffect(() => {
    if (editedForm) storeDraft(editedForm);
  }, [editedForm]);

  const updateForm = useCallback<QuizFormState['updateForm']>(
    (getChanges) => setEditedForm((form = savedForm) => ({ ...form, ...getChanges(form) })),
    [savedForm],
  );

  return {
    form: editedForm ?? savedForm,
    isDirty: editedForm !== undefined,
    updateForm,
    removeDraft: () => quizDrafts.remove(userId, getDraftKey(target)),
  };
}
