import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { UnsentAttemptRows } from '@/components/quiz/UnsentAttemptRows';
import { QueryView } from '@/components/ui/QueryView';
import { StatTiles } from '@/components/ui/StatTiles';
import { useAttemptHistory, useProgress } from '@/hooks/progress/useProgressQueries';
import { useStoredAttempts } from '@/hooks/quiz/useStoredAttempts';
import type { Schemas } from '@/lib/api/types';
import { formatCount, formatPercentage } from '@/lib/format/numbers';
import { AttemptHistory } from './AttemptHistory';
import { CourseProgressCard } from './CourseProgressCard';
import { MistakesCard } from './MistakesCard';
import { NoResultsState } from './NoResultsState';
import { ProgressSkeleton } from './ProgressSkeleton';

/** The body of My Progress for a signed-in student. */
export function ProgressOverview(): ReactNode {
  const progressQuery = useProgress();
  const historyQuery = useAttemptHistory({});
  const { unsentAttempts } = useStoredAttempts({});

  return (
    <>
      {/* A waiting submission is listed even when there is no saved copy of the rest. */}
      {!progressQuery.data && unsentAttempts.length > 0 && (
        <View className="px-4 pb-3">
          <UnsentAttemptRows attempts={unsentAttempts} />
        </View>
      )}
      <QueryView query={progressQuery} skeleton={<ProgressSkeleton />}>
        {(progress) => (
          <AttemptHistory
            query={historyQuery}
            unsentAttempts={unsentAttempts}
            header={
              progress.items.length + progress.totals.attemptCount > 0 && (
                <Summary progress={progress} />
              )
            }
            emptyState={<NoResultsState courseId={progress.items[0]?.id} />}
          />
        )}
      </QueryView>
    </>
  );
}

function Summary({ progress }: { progress: Schemas['ProgressOverview'] }): ReactNode {
  const { t } = useLingui();
  const { totals, items: courses } = progress;
  const [latestCourse, ...otherCourses] = courses;
  return (
    <>
      <StatTiles
        stats={[
          {
            value: formatPercentage(totals.averagePercentage),
            label: t`Average score`,
            isAccented: true,
          },
          { value: formatCount(totals.attemptCount), label: t`Attempts` },
          { value: formatCount(totals.completedLectureCount), label: t`Lectures done` },
        ]}
      />
      {latestCourse && <CourseProgressCard key={latestCourse.id} course={latestCourse} />}
      <MistakesCard questionCount={totals.incorrectAnswerCount} />
      {otherCourses.map((course) => (
        <CourseProgressCard key={course.id} course={course} />
      ))}
    </>
  );
}
