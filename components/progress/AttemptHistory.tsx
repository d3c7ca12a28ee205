import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { UnsentAttemptRows } from '@/components/quiz/UnsentAttemptRows';
import { PagedList } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { AttemptHistoryQuery } from '@/hooks/progress/useProgressQueries';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { StoredAttempt } from '@/lib/quiz/stored-attempts';
import { AttemptRow } from './AttemptRow';

interface AttemptHistoryProps {
  query: AttemptHistoryQuery;
  unsentAttempts: StoredAttempt[];
  hasQuizTitles?: boolean;
  /** The part of the screen above the list. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Shown at the end of the list's title. */
  titleAccessory?: ReactNode;
}

/** A screen's scrolling body that ends with the student's attempts, unsent ones first. */
export function AttemptHistory({
  query,
  unsentAttempts,
  hasQuizTitles,
  header,
  emptyState,
  titleAccessory,
}: AttemptHistoryProps): ReactNode {
  const { t } = useLingui();
  const hasUnsentAttempts = unsentAttempts.length > 0;
  const hasAttempts = hasUnsentAttempts || Boolean(query.data?.pages[0]?.items.length);

  return (
    <PagedList
      query={query}
      isGrouped
      header={
        <>
          {header}
          {hasAttempts && <SectionTitle title={t`Attempts`}>{titleAccessory}</SectionTitle>}
          <UnsentAttemptRows attempts={unsentAttempts} />
        </>
      }
      renderItem={(attempt) => <AttemptRow attempt={attempt} hasQuizTitle={hasQuizTitles} />}
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={hasUnsentAttempts ? null : emptyState}
      onRefresh={() => invalidateQueryGroups('progress', 'quizzes')}
    />
  );
}
