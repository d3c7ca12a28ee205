import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { describeError } from '@/lib/api/error-messages';
import { getErrorCode } from '@/lib/api/errors';
import { refetchFailedQueries } from '@/lib/api/query-client';
import { goBack, openSignIn } from '@/lib/navigation';
import { EmptyState } from './EmptyState';

/** Why a screen could not load, and what to do next. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t, i18n } = useLingui();
  const message = describeError(i18n, error);
  const retryAction = { label: t`Try again`, onPress: retryLoading };
  const backAction = { label: t`Go back`, onPress: goBack };

  function retryLoading(): void {
    onRetry();
    void refetchFailedQueries();
  }

  switch (getErrorCode(error)) {
    case 'network_error':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t`No connection`}
          message={message}
          action={retryAction}
        />
      );
    case 'not_found':
      return (
        <EmptyState
          icon="search-outline"
          title={t`No longer available`}
          message={message}
          action={backAction}
        />
      );
    case 'unauthenticated':
      return (
        <EmptyState
          icon="person-outline"
          title={message}
          action={{ label: t`Sign in`, onPress: openSignIn }}
        />
      );
    case 'forbidden':
    case 'teacher_required':
      return <EmptyState icon="lock-closed-outline" title={message} action={backAction} />;
    default:
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t`We couldn't load this`}
          message={message}
          action={retryAction}
        />
      );
  }
}
