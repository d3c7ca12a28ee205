import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '@/lib/api/errors';
import { validateQuestion } from '@/lib/builder/validation';
import { playResultHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { validateTitle } from '@/lib/validation';
import { type QuestionListState, useQuestionList } from './useQuestionList';
import { type QuizFormSource, type QuizFormState, useQuizForm } from './useQuizForm';
import { type QuizSaver, useSaveQuiz } from './useSaveQuiz';

export interface QuizBuilderState
  extends QuizFormState, QuestionListState, Omit<QuizSaver, 'save'> {
  titleError?: string;
  /** The questions that failed the last validation. They show their errors until corrected. */
  invalidKeys: string[];
  /** Validates, and either saves or scrolls to the first fault. */
  submit(published: boolean): void;
  /** Removes the draft and leaves the screen without asking. */
  finish(): Promise<void>;
  isFinished: boolean;
}

export function useQuizBuilder(source: QuizFormSource): QuizBuilderState {
  const { i18n } = useLingui();
  const formState = useQuizForm(source);
  const listState = useQuestionList(formState);
  const [invalidKeys, setInvalidKeys] = useState<string[]>([]);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { form } = formState;
  const { actions } = listState;

  // Leaving waits for the render in which the leave guard is inactive.
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  async function finish(): Promise<void> {
    await formState.removeDraft();
    setIsFinished(true);
  }

  /** The server deletes an image that no saved quiz uses, so an old draft can lose one. */
  function showExpiredImage(error: Error): void {
    if (!(error instanceof ApiError) || error.code !== 'image_unknown') return;
    const question = form.questions.find(({ imageKey }) => imageKey === error.details.key);
    if (question) actions.expand(question.key);
  }

  const { save, ...saveState } = useSaveQuiz({
    ...source,
    onSaved: finish,
    onError: showExpiredImage,
  });

  function submit(published: boolean): void {
    Keyboard.dismiss();
    const keys = form.questions.flatMap((question) =>
      validateQuestion(i18n, question) ? [question.key] : [],
    );
    setInvalidKeys(keys);
    setHasSubmitted(true);
    if (validateTitle(i18n, form.title)) actions.showTitle();
    else if (keys[0]) actions.expand(keys[0]);
    else return save({ form, published });
    playResultHaptic(false);
  }

  const titleError = hasSubmitted ? validateTitle(i18n, form.title) : undefined;
  return {
    ...formState,
    ...listState,
    ...saveState,
    titleError,
    invalidKeys,
    submit,
    finish,
    isFinished,
  };
}
