import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoQuizzesState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="document-text-outline"
      title={t`No quizzes yet`}
      message={t`Write a quiz or paste your questions. It is graded as soon as a student submits.`}
    />
  );
}
