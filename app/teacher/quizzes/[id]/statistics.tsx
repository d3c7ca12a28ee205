import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { NotAttemptedStudents } from '@/components/reports/NotAttemptedStudents';
import { QuizResults } from '@/components/reports/QuizResults';
import { ReportSkeleton } from '@/components/reports/ReportSkeleton';
import { IconButton } from '@/components/ui/IconButton';
import { getBlockingError, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCsvExport } from '@/hooks/reports/useCsvExport';
import { useQuizStatistics } from '@/hooks/reports/useReportQueries';
import { formatCount } from '@/lib/format/numbers';

export default function QuizStatisticsScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuizStatistics(id);
  const csvExport = useCsvExport('attempts', id);
  const [tab, setTab] = useState<'results' | 'notAttempted'>('results');
  const quiz = getBlockingError(query) ? undefined : query.data;
  const notAttemptedCount = formatCount(quiz?.notAttemptedCount ?? 0);

  return (
    <Screen
      header={
        <ScreenHeader
          title={quiz?.title ?? t`Quiz statistics`}
          subtitle={quiz && t`Quiz statistics`}
        >
          {quiz && (
            <View className="flex-row gap-2">
              <IconButton
                icon="create-outline"
                label={t`Edit quiz`}
                onPress={() => router.navigate(`/teacher/quizzes/${id}/edit`)}
              />
              <IconButton
                icon="download-outline"
                label={t`Export the attempts as CSV`}
                isLoading={csvExport.isPending}
                isDisabled={quiz.attemptCount === 0}
                onPress={csvExport.mutate}
              />
            </View>
          )}
        </ScreenHeader>
      }
    >
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(statistics) => (
          <>
            <View className="px-4 pb-3">
              <SegmentedControl<typeof tab>
                value={tab}
                onChange={setTab}
                segments={[
                  { value: 'results', label: t`Results` },
                  { value: 'notAttempted', label: t`Not attempted ${notAttemptedCount}` },
                ]}
              />
            </View>
            {tab === 'results' ? (
              <QuizResults statistics={statistics} />
            ) : (
              <NotAttemptedStudents statistics={statistics} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
