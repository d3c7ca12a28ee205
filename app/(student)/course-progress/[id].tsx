import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AttemptHistory } from '@/components/progress/AttemptHistory';
import { CompletionSummary } from '@/components/progress/CompletionSummary';
import { CourseScores } from '@/components/progress/CourseScores';
import { MistakesCard } from '@/components/progress/MistakesCard';
import { NoResultsState } from '@/components/progress/NoResultsState';
import { ProgressSkeleton } from '@/components/progress/ProgressSkeleton';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatTiles } from '@/components/ui/StatTiles';
import {
  useAttemptHistory,
  useCourseScores,
  useProgress,
} from '@/hooks/progress/useProgressQueries';
import { useStoredAttempts } from '@/hooks/quiz/useStoredAttempts';
import { formatCount, formatPercentage } from '@/lib/format/numbers';

export default function CourseProgressScreen(): ReactNode {
  const { t } = useLingui();
  const { id: courseId } = useLocalSearchParams<{ id: string }>();
  const [quizId, setQuizId] = useState<string>();
  const progressQuery = useProgress();
  const scoresQuery = useCourseScores(courseId);
  const historyQuery = useAttemptHistory({ courseId, quizId });
  const { unsentAttempts } = useStoredAttempts({ courseId, quizId });
  const course = progressQuery.data?.items.find(({ id }) => id === courseId);

  const openCourse = (): void => router.navigate(`/courses/${courseId}`);
  const emptyState = <NoResultsState courseId={course?.id} />;

  return (
    <Screen header={<ScreenHeader title={t`Course progress`} />}>
      <QueryView query={progressQuery} skeleton={<ProgressSkeleton />}>
        {() =>
          course ? (
            <AttemptHistory
              query={historyQuery}
              unsentAttempts={unsentAttempts}
              emptyState={emptyState}
              header={
                <>
                  <Card className="px-4 py-1">
                    <CompletionSummary course={course} onPress={openCourse} />
                  </Card>
                  <StatTiles
                    stats={[
                      {
                        value: formatPercentage(course.averagePercentage),
                        label: t`Average score`,
                        isAccented: true,
                      },
                      { value: formatCount(course.attemptCount), label: t`Attempts` },
                    ]}
                  />
                  <CourseScores
                    points={scoresQuery.data?.points ?? course.recentScores}
                    quizId={quizId}
                    onQuizChange={setQuizId}
                  />
                  <MistakesCard questionCount={course.incorrectAnswerCount} courseId={courseId} />
                </>
              }
            />
          ) : (
            emptyState
          )
        }
      </QueryView>
    </Screen>
  );
}
