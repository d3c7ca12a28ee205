import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useStorageUserId } from '@/hooks/app/useUser';
import { useStoredAttempts } from '@/hooks/quiz/useStoredAttempts';
import { isRefusal } from '@/lib/api/errors';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { removeAttempt, startAttempt } from '@/lib/quiz/stored-attempts';

/** Starts the quiz, or continues the attempt that is already open. */
export function StartActions({ quizId }: { quizId: string }): ReactNode {
  const { t } = useLingui();
  const userId = useStorageUserId();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const [openAttempt] = useStoredAttempts({ quizId }).openAttempts;
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  const start = useMutation({
    mutationFn: () => startAttempt(userId, quizId),
    // A student who left while the request was under way continues from the attempt's card.
    onSuccess: (attemptId) => navigation.isFocused() && router.replace(`/take/${attemptId}`),
    onError: (error) => isRefusal(error) && void invalidateQueryGroups('quizzes', 'courses'),
  });

  function discardAttempt(): void {
    setIsDiscardVisible(false);
    if (openAttempt) removeAttempt(userId, openAttempt.attemptId).catch(showError);
  }

  return (
    <>
      <ErrorNotice error={start.error} />
      {openAttempt && !start.isPending ? (
        <Button
          label={t`Continue your quiz`}
          onPress={() => router.replace(`/take/${openAttempt.attemptId}`)}
        />
      ) : (
        <Button
          label={t`Start the quiz`}
          isDisabled={!isOnline}
          isLoading={start.isPending}
          onPress={start.mutate}
        />
      )}
      {/* A timed attempt ends by itself, and dropping it would hide a poor result. */}
      {openAttempt?.deadlineAt === null && start.isIdle && (
        <Button
          variant="link"
          label={t`Discard this attempt`}
          onPress={() => setIsDiscardVisible(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isDiscardVisible}
        onClose={() => setIsDiscardVisible(false)}
        icon="trash-outline"
        title={t`Discard this attempt?`}
        message={t`Its answers will be deleted, and it won't count in your results.`}
        confirmLabel={t({ message: 'Discard', context: 'attempt' })}
        isDestructive
        onConfirm={discardAttempt}
      />
    </>
  );
}
