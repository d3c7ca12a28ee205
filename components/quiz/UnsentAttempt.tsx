import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useStorageUserId } from '@/hooks/app/useUser';
import type { ErrorMessages } from '@/lib/api/error-messages';
import { goBack } from '@/lib/navigation';
import type { StoredAttempt } from '@/lib/quiz/stored-attempts';
import { resendSubmission, submissionQueueStore } from '@/lib/quiz/submission-queue';

const REFUSAL_REASONS: ErrorMessages = {
  not_found: msg`We have no record of this attempt.`,
  answers_invalid: msg`The answers don't match the quiz's questions.`,
};
const OTHER_REFUSAL_REASON = msg`We couldn't read this submission.`;

/** Stands in for the result until the server has graded the attempt. */
export function UnsentAttempt({ attempt }: { attempt: StoredAttempt }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      header={
        <ScreenHeader title={t`Quiz result`} subtitle={attempt.quizTitle} navigation="close" />
      }
      offlineMessage={t`No connection. Your answers are saved on this device.`}
    >
      <ScreenScrollView>
        <SubmissionStatus attempt={attempt} />
      </ScreenScrollView>
    </Screen>
  );
}

function SubmissionStatus({ attempt }: { attempt: StoredAttempt }): ReactNode {
  const { t, i18n } = useLingui();
  const userId = useStorageUserId();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const { isSending, failureCount } = useStore(submissionQueueStore);
  const resendAction = {
    label: t`Send again`,
    isLoading: isSending,
    onPress: () => resendSubmission(userId, attempt.attemptId).catch(showError),
  };

  if (attempt.status === 'refused') {
    const reason = i18n.t(
      (attempt.refusalCode && REFUSAL_REASONS[attempt.refusalCode]) ?? OTHER_REFUSAL_REASON,
    );
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t`Your answers weren't accepted`}
        message={t`${reason} Your answers are kept on this device. If this happens again, tell your teacher.`}
        action={resendAction}
      />
    );
  }
  if (isOnline && failureCount === 0) {
    return <EmptyState icon="hourglass-outline" title={t`Grading your answers…`} />;
  }
  return (
    <EmptyState
      icon="cloud-upload-outline"
      tone="warning"
      title={t`Waiting to send`}
      message={
        isOnline
          ? t`We can't reach Mirqat right now. Your answers are saved, and we'll keep trying.`
          : t`We'll send your answers when the connection returns, and your result will appear in My Progress.`
      }
      action={
        isOnline ? resendAction : { label: t`Go back`, variant: 'secondary', onPress: goBack }
      }
    />
  );
}
