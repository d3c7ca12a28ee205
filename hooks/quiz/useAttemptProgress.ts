import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useStorageUserId } from '@/hooks/app/useUser';
import { playSelectionHaptic } from '@/lib/haptics';
import {
  type AttemptProgress,
  type StoredAttempt,
  updateAttempt,
} from '@/lib/quiz/stored-attempts';
import { enqueueSubmission } from '@/lib/quiz/submission-queue';
import { showToast } from '@/lib/toast';

const SAVE_FAILURE_MESSAGE = msg`We couldn't save your answers on this device. Free some storage and try again.`;

export interface AttemptControls extends AttemptProgress {
  chooseOption(optionIndex: number): void;
  showQuestion(questionIndex: number): void;
  submitAnswers(): void;
}

/** The answers and position in an open attempt. Each change shows at once and is then stored. */
export function useAttemptProgress(attempt: StoredAttempt): AttemptControls {
  const { i18n } = useLingui();
  const userId = useStorageUserId();
  const [progress, setProgress] = useState<AttemptProgress>({
    answers: attempt.answers,
    questionIndex: attempt.questionIndex,
  });

  const reportSaveFailure = (): void => showToast(i18n.t(SAVE_FAILURE_MESSAGE), 'danger');

  function saveProgress(changes: Partial<AttemptProgress>): void {
    const nextProgress = { ...progress, ...changes };
    setProgress(nextProgress);
    updateAttempt(userId, attempt.attemptId, 'open', () => nextProgress).catch(reportSaveFailure);
  }

  return {
    ...progress,
    chooseOption(optionIndex) {
      playSelectionHaptic();
      const answers = [...progress.answers];
      answers[progress.questionIndex] = optionIndex;
      saveProgress({ answers });
    },
    showQuestion: (questionIndex) => saveProgress({ questionIndex }),
    submitAnswers: () =>
      void enqueueSubmission(userId, attempt.attemptId, progress).catch(reportSaveFailure),
  };
}
