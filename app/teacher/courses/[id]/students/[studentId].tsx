import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttemptRow } from '@/components/progress/AttemptRow';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { StudentSummary } from '@/components/reports/StudentSummary';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenThread } from '@/hooks/chat/useOpenThread';
import {
  type StudentPath,
  useCourseStudent,
  useStudentAttempts,
  useStudentScores,
} from '@/hooks/reports/useReportQueries';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import { formatRelativeTime } from '@/lib/format/dates';

export default function StudentScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const { id, studentId } = useLocalSearchParams<StudentPath>();
  const studentQuery = useCourseStudent({ id, studentId });
  const scoresQuery = useStudentScores({ id, studentId });
  const attemptsQuery = useStudentAttempts({ id, studentId });
  const { openThread, isOpening } = useOpenThread();
  const student = getBlockingError(studentQuery) ? undefined : studentQuery.data;
  const lastActive = student?.lastActiveAt && formatRelativeTime(i18n, student.lastActiveAt);

  return (
    <Screen
      header={
        <ScreenHeader
          leading={student && <Avatar name={student.displayName} />}
          title={student?.displayName ?? t`Student`}
          subtitle={student && (lastActive ? t`Last active: ${lastActive}` : t`Not started`)}
        />
      }
      footer={
        student && (
          <Button
            icon="chatbubble-outline"
            label={t`Message the student`}
            isLoading={isOpening}
            onPress={() => openThread({ courseId: id, studentId })}
          />
        )
      }
    >
      <QueryView query={studentQuery} skeleton={<ReportSkeleton />}>
        {(loadedStudent) => (
          <PagedList
            query={attemptsQuery}
            isGrouped
            header={<StudentSummary student={loadedStudent} points={scoresQuery.data?.points} />}
            renderItem={(attempt) => <AttemptRow attempt={attempt} />}
            emptyState={
              <EmptyState
                icon="document-text-outline"
                title={t`No attempts yet`}
                message={t`This student's quiz results will appear here.`}
              />
            }
            onRefresh={() => invalidateQueryGroups('reports')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
