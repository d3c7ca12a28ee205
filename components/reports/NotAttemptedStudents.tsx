import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNotAttemptedStudents } from '@/hooks/reports/useReportQueries';
import type { Schemas } from '@/lib/api/types';
import { NoStudentsState } from './NoStudentsState';
import { StudentList } from './StudentList';

export function NotAttemptedStudents({
  statistics,
}: {
  statistics: Schemas['QuizStatistics'];
}): ReactNode {
  const { t } = useLingui();
  const query = useNotAttemptedStudents(statistics.id);
  const emptyState =
    statistics.attemptCount > 0 ? (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t`Every student has taken this quiz`}
      />
    ) : (
      <NoStudentsState courseId={statistics.courseId} />
    );
  return <StudentList courseId={statistics.courseId} query={query} emptyState={emptyState} />;
}
