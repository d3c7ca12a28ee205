import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { QuizzesTab } from '@/components/reports/QuizzesTab';
import { StudentsTab } from '@/components/reports/StudentsTab';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';
import { useCsvExport } from '@/hooks/reports/useCsvExport';
import {
  type StudentFilter,
  useCourseStudents,
  useQuizReports,
} from '@/hooks/reports/useReportQueries';
import { isRefusal } from '@/lib/api/errors';
import { openNewQuiz } from '@/lib/editor/navigation';
import { appendCount } from '@/lib/format/numbers';

export default function StudentProgressScreen(): ReactNode {
  const { t } = useLingui();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const [filter, setFilter] = useState<StudentFilter>({ search: '', sort: 'name' });
  const search = useDebouncedValue(filter.search.trim());
  const studentsQuery = useCourseStudents(id, { ...filter, search });
  const quizzesQuery = useQuizReports(id);
  const csvExport = useCsvExport('students', id);
  const studentCount = studentsQuery.data?.pages[0]?.totalCount;
  const quizCount = quizzesQuery.data?.pages[0]?.totalCount;
  const isQuizzesTab = tab === 'quizzes';

  return (
    <Screen
      header={
        <ScreenHeader title={t`Student progress`}>
          {!isQuizzesTab && (
            <IconButton
              icon="download-outline"
              label={t`Export the students as CSV`}
              isLoading={csvExport.isPending}
              isDisabled={!studentCount}
              onPress={csvExport.mutate}
            />
          )}
        </ScreenHeader>
      }
      footer={
        isQuizzesTab &&
        !isRefusal(quizzesQuery.error) && (
          <Button icon="add" label={t`New quiz`} onPress={() => openNewQuiz(id)} />
        )
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl
          value={isQuizzesTab ? 'quizzes' : 'students'}
          onChange={(value) => router.setParams({ tab: value })}
          segments={[
            { value: 'students', label: appendCount(t`Students`, studentCount) },
            { value: 'quizzes', label: appendCount(t`Quizzes`, quizCount) },
          ]}
        />
      </View>
      {isQuizzesTab ? (
        <QuizzesTab courseId={id} query={quizzesQuery} />
      ) : (
        <StudentsTab
          courseId={id}
          query={studentsQuery}
          filter={filter}
          onFilterChange={setFilter}
        />
      )}
    </Screen>
  );
}
