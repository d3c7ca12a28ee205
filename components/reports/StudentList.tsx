import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PagedList } from '@/components/ui/PagedList';
import type { StudentListQuery } from '@/hooks/reports/useReportQueries';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { StudentRow } from './StudentRow';

interface StudentListProps {
  courseId: string;
  query: StudentListQuery;
  emptyState: ReactNode;
}

export function StudentList({ courseId, query, emptyState }: StudentListProps): ReactNode {
  const { t } = useLingui();
  const hasRows = Boolean(query.data?.pages[0]?.items.length);
  return (
    <PagedList
      query={query}
      isGrouped
      header={
        hasRows && (
          <View aria-hidden className="flex-row justify-between gap-3">
            <AppText
              variant="caption"
              color="textMuted"
              className="shrink"
            >{t`Student and completion`}</AppText>
            <AppText variant="caption" color="textMuted" className="me-4">{t`Average`}</AppText>
          </View>
        )
      }
      renderItem={(student) => <StudentRow courseId={courseId} student={student} />}
      emptyState={emptyState}
      onRefresh={() => invalidateQueryGroups('reports')}
    />
  );
}
